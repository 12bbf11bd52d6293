import type { IsoDate } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { Button } from '../../ui';
import { GoalEditor } from '../goals/GoalEditor';
import type { GoalForm } from '../goals/useGoalForm';
import { StepScreen, type StepControl } from './StepScreen';

interface GoalStepProps {
  control: StepControl;
  form: GoalForm;
  today: IsoDate;
}

export function GoalStep({ control, form, today }: GoalStepProps): ReactElement {
  const { t } = useTranslation();
  const save = useFormSubmit(form, async (goal) => {
    await control.saveStep({ step: 'goal', goal });
    form.reset(form.getValues());
  });
  const skip = useAsyncAction(async () => {
    await control.saveStep({ step: 'goal', goal: null });
    form.reset({ name: '', targetCents: '', targetDate: '' });
  });

  const footer = (
    <>
      <Button label={t('common.continue')} isLoading={save.isPending} isDisabled={skip.isPending} onPress={save.run} />
      <Button
        variant="text"
        label={t('enrolment.skipGoal')}
        isLoading={skip.isPending}
        isDisabled={save.isPending}
        onPress={skip.run}
      />
    </>
  );

  return (
    <StepScreen control={control} message={t('goals.emptyMessage')} error={save.error ?? skip.error} footer={footer}>
      <GoalEditor form={form} today={today} />
    </StepScreen>
  );
}
