import type { Enrolment, SavingsPlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { Button } from '../../ui';
import { RateEditor } from '../contributionRate/RateEditor';
import { StepScreen, type StepControl } from './StepScreen';

interface RateStepProps {
  control: StepControl;
  plan: SavingsPlan;
  enrolment: Enrolment;
  ratePct: number;
  onChange: (ratePct: number) => void;
}

export function RateStep({ control, plan, enrolment, ratePct, onChange }: RateStepProps): ReactElement {
  const { t } = useTranslation();
  const save = useAsyncAction(() => control.saveStep({ step: 'contributionRate', contributionRatePct: ratePct }));
  const planOnceEnrolled = {
    ...plan,
    goals: enrolment.goal ? [{ id: 'enrolmentGoal', ...enrolment.goal }] : [],
    allocation: enrolment.allocation ?? plan.allocation,
  };

  return (
    <StepScreen
      control={control}
      error={save.error}
      footer={<Button label={t('common.continue')} isLoading={save.isPending} onPress={save.run} />}
    >
      <RateEditor plan={planOnceEnrolled} ratePct={ratePct} onChange={onChange} />
    </StepScreen>
  );
}
