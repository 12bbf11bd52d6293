import {
  confirmEnrolmentEndpoint,
  getAddressEndpoint,
  getHomeEndpoint,
  type Enrolment,
  type EnrolmentStep,
  type SavingsPlan,
} from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { useApiMutation } from '../../query/useApiMutation';
import { Banner, Button } from '../../ui';
import { EnrolmentSummary } from './EnrolmentSummary';
import { StepScreen, type StepControl } from './StepScreen';

interface ConfirmStepProps {
  control: StepControl;
  plan: SavingsPlan;
  enrolment: Enrolment;
  onEdit: (step: EnrolmentStep) => void;
  onConfirmed: () => void;
}

export function ConfirmStep({ control, plan, enrolment, onEdit, onConfirmed }: ConfirmStepProps): ReactElement {
  const { t } = useTranslation();
  const confirmEnrolment = useApiMutation(confirmEnrolmentEndpoint, [getHomeEndpoint, getAddressEndpoint]);
  const confirmation = useAsyncAction(async () => {
    await confirmEnrolment({ params: { planId: plan.id } });
    onConfirmed();
  });
  const irrevocableNames = (enrolment.beneficiaries ?? [])
    .filter(({ revocable }) => !revocable)
    .map(({ name }) => name);

  return (
    <StepScreen
      control={control}
      message={t('enrolment.authorization', { groupName: plan.groupName })}
      error={confirmation.error}
      footer={<Button label={t('enrolment.confirm')} isLoading={confirmation.isPending} onPress={confirmation.run} />}
    >
      {irrevocableNames.length > 0 && (
        <Banner
          tone="warning"
          lead={t('enrolment.irrevocable', { names: irrevocableNames.join(', '), count: irrevocableNames.length })}
          message={t('beneficiaries.consequence')}
        />
      )}
      <EnrolmentSummary plan={plan} enrolment={enrolment} onEdit={onEdit} />
    </StepScreen>
  );
}
