import { claimRequestSchema, getEarliestServiceDate, type InsurancePlan } from '@tandem/core';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import { useFormat } from '../../../i18n/useFormat';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { useSession } from '../../../session/SessionContext';
import { Banner, DateField, FieldRow, Screen, useIsKeyboardVisible } from '../../../ui';
import { usePlanToday } from '../../plans/queries';
import { ClaimAmountField } from './ClaimAmountField';
import { ClaimFormGuard } from './ClaimFormGuard';
import { createClaimFormSchema, type ValidClaimForm } from './claimFormSchema';
import { ClaimTypeFields } from './ClaimTypeFields';
import { EstimateBanner } from './EstimateBanner';
import { OtherPlanField } from './OtherPlanField';
import { ProviderFields } from './ProviderFields';
import { ReceiptsField } from './ReceiptsField';
import { ReviewButton } from './ReviewButton';
import { getClaimFormStorage, type StoredClaimForm } from './storedClaimForm';
import { useClaimFormPersistence } from './useClaimFormPersistence';

interface ClaimFormScreenProps {
  plan: InsurancePlan;
  initialForm: StoredClaimForm;
  /** Given for a restored form. */
  onStartOver: (() => void) | undefined;
}

/** Does not subscribe to the form: each child watches the values that it needs. */
export function ClaimFormScreen({ plan, initialForm, onStartOver }: ClaimFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const navigation = useStackNavigation();
  const storage = getClaimFormStorage(useSession(), plan.id);
  const today = usePlanToday(plan);
  const isKeyboardVisible = useIsKeyboardVisible();
  const form = useSchemaForm(createClaimFormSchema(locale), initialForm.values);
  useClaimFormPersistence(form, plan.id, initialForm);

  function openReview({ receipts, amount, otherPlanPaid, ...fields }: ValidClaimForm): void {
    const request = v.parse(claimRequestSchema, {
      ...fields,
      id: initialForm.claimId,
      planId: plan.id,
      amountCents: amount,
      otherPlanPaidCents: otherPlanPaid,
      shouldClaimRemainder: storage.get()?.shouldClaimRemainder,
      attachmentKeys: receipts.map(({ storageKey }) => storageKey),
    });
    navigation.navigate('ClaimReview', { request, receipts });
  }

  // The keyboard would cover the estimate and the reason for a disabled button, so they move into the footer.
  const estimate = <EstimateBanner form={form} plan={plan} />;
  const footer = (
    <>
      {isKeyboardVisible && estimate}
      <ReviewButton form={form} plan={plan} onValid={openReview} />
    </>
  );

  return (
    <Screen
      header="close"
      title={t(initialForm.isDraftEdit ? 'claimForm.editTitle' : 'claims.newClaim')}
      step={{ current: 1, total: 2 }}
      footer={footer}
    >
      {onStartOver && (
        <Banner
          tone="info"
          icon={History}
          message={t('claimForm.restored')}
          action={{ label: t('claimForm.startOver'), onPress: onStartOver }}
        />
      )}
      <ReceiptsField form={form} />
      <ClaimTypeFields form={form} plan={plan} />
      <ProviderFields form={form} plan={plan} />
      <FieldRow>
        <DateField
          control={form.control}
          name="serviceDate"
          label={t('claimForm.serviceDate')}
          today={today}
          minDate={getEarliestServiceDate(today)}
          maxDate={today}
        />
        <ClaimAmountField form={form} plan={plan} />
      </FieldRow>
      {!isKeyboardVisible && estimate}
      <OtherPlanField form={form} plan={plan} />
      <ClaimFormGuard form={form} planId={plan.id} unchangedValues={onStartOver ? undefined : initialForm.values} />
    </Screen>
  );
}
