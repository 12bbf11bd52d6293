import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, Column, TextLink } from '../../../ui';
import type { ClaimFieldProps } from './claimFormSchema';
import { useExpenseCheck } from './useExpenseCheck';

/** A link until the member needs it. An HSA claim is only for what is still unpaid, so it has no such amount. */
export function OtherPlanField({ form, plan }: ClaimFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const type = useWatch({ control: form.control, name: 'type' });
  const { isOtherPlanAmountTooLarge } = useExpenseCheck({ form, plan });
  const [isPrefilled] = useState(() => form.getValues('otherPlanPaid') !== '');
  const [isRequested, setIsRequested] = useState(false);

  if (type === 'hsa') {
    return null;
  }
  return isPrefilled || isRequested ? (
    <AmountField
      control={form.control}
      name="otherPlanPaid"
      label={t('claimForm.otherPlanPaid')}
      hint={t('claimForm.otherPlanHint')}
      errorText={isOtherPlanAmountTooLarge ? t('fieldErrors.other_plan_amount_too_large') : undefined}
      autoFocus={isRequested}
    />
  ) : (
    <Column align="flex-start">
      <TextLink icon={Plus} label={t('claimForm.addOtherPlan')} onPress={() => setIsRequested(true)} />
    </Column>
  );
}
