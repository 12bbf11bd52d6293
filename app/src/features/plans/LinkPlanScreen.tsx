import { getHomeEndpoint, linkPlanEndpoint, planNumbersSchema } from '@tandem/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useSchemaForm } from '../../forms/useSchemaForm';
import type { StackScreenProps } from '../../navigation/routes';
import { useApiMutation } from '../../query/useApiMutation';
import { Button, Intro, Screen, SegmentedControl, TextField, useToast } from '../../ui';
import { PLAN_TYPES } from './PlanTypeRows';

const FIELD_NAMES = { insurance: ['contractNo', 'certificateNo'], savings: ['groupNo', 'memberNo'] } as const;
const EMPTY_NUMBERS = { contractNo: '', certificateNo: '', groupNo: '', memberNo: '' };

export function LinkPlanScreen({ route, navigation }: StackScreenProps<'LinkPlan'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const linkPlan = useApiMutation(linkPlanEndpoint, [getHomeEndpoint]);
  const form = useSchemaForm(planNumbersSchema, { ...EMPTY_NUMBERS, type: route.params.type ?? 'insurance' });
  const type = useWatch({ control: form.control, name: 'type' });

  /** Rethrows any `error` other than a request for the link code. */
  function openVerification(error: unknown): void {
    if (!hasErrorCode(error, 'link_code_required') || !error.response.verification) {
      throw error;
    }
    const { verificationId, maskedEmail } = error.response.verification;
    navigation.navigate('VerifyLink', { verificationId, email: maskedEmail });
  }

  const link = useFormSubmit(form, async (body) => {
    try {
      await linkPlan({ body });
    } catch (error) {
      openVerification(error);
      return;
    }
    showToast(t('plans.linked'));
    navigation.goBack();
  });

  const footer = (
    <>
      <ErrorBanner error={link.error} />
      <Button label={t('plans.linkThisPlan')} isLoading={link.isPending} onPress={link.run} />
      {route.params.isSkippable && (
        <Button label={t('plans.skip')} variant="text" onPress={() => navigation.goBack()} />
      )}
    </>
  );

  return (
    <Screen header={route.params.isSkippable ? 'plain' : 'close'} footer={footer}>
      <Intro title={t('plans.link')} message={t('plans.whereToFindNumbers')} />
      <SegmentedControl
        label={t('plans.planType')}
        options={PLAN_TYPES.map((value) => ({ value, label: t(`plans.${value}.name`) }))}
        value={type}
        onChange={(value) => form.setValue('type', value)}
      />
      {FIELD_NAMES[type].map((name, index) => (
        <TextField
          key={name}
          control={form.control}
          name={name}
          label={t(`plans.fields.${name}`)}
          hint={t(`plans.hints.${name}`)}
          inputMode={name === 'contractNo' ? 'numeric' : 'text'}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={index === 1 ? link.run : undefined}
        />
      ))}
    </Screen>
  );
}
