import { deleteGoalEndpoint, getHomeEndpoint, saveGoalEndpoint, type SavingsPlan } from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useDevice } from '../../device/DeviceContext';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useQueuedSave } from '../../forms/useQueuedSave';
import type { StackScreenProps } from '../../navigation/routes';
import { Button, ConfirmSheet, Screen } from '../../ui';
import { usePlanToday } from '../plans/queries';
import { SavingsPlanScreen } from '../plans/SavingsPlanScreen';
import { GoalEditor } from './GoalEditor';
import { getGoalResourceKey, useGoals } from './queries';
import { useGoalForm } from './useGoalForm';

interface EditGoalFormProps {
  plan: SavingsPlan;
  title: string;
  savedGoalId: string | undefined;
}

function EditGoalForm({ plan, title, savedGoalId }: EditGoalFormProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const today = usePlanToday(plan);
  const [goalId] = useState(() => savedGoalId ?? device.createUuid());
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useGoalForm(useGoals(plan).items.find(({ goal }) => goal.id === savedGoalId)?.goal, today);
  const { saveAndLeave, leaveSheet } = useQueuedSave(form.formState.isDirty);

  const params = { planId: plan.id, goalId };
  const resource = { resourceKey: getGoalResourceKey(plan.id, goalId), invalidatedEndpoints: [getHomeEndpoint] };
  const save = useFormSubmit(form, (body) =>
    saveAndLeave({ ...resource, endpoint: saveGoalEndpoint, input: { params, body } }),
  );
  const deletion = useAsyncAction(() => {
    setIsConfirmingDeletion(false);
    return saveAndLeave({ ...resource, endpoint: deleteGoalEndpoint, input: { params } });
  });

  const footer = (
    <>
      <ErrorBanner error={save.error ?? deletion.error} />
      <Button label={t('common.save')} isLoading={save.isPending} isDisabled={deletion.isPending} onPress={save.run} />
    </>
  );

  return (
    <Screen header="close" title={title} footer={footer}>
      <GoalEditor form={form} today={today} />
      {savedGoalId !== undefined && (
        <Button
          variant="destructiveText"
          label={t('goals.delete')}
          isLoading={deletion.isPending}
          isDisabled={save.isPending}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirmingDeletion}
        isDestructive
        title={t('goals.deleteTitle')}
        message={t('goals.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deletion.run}
        onClose={() => setIsConfirmingDeletion(false)}
      />
      {leaveSheet}
    </Screen>
  );
}

export function EditGoalScreen({ route }: StackScreenProps<'EditGoal'>): ReactElement {
  const { t } = useTranslation();
  const { planId, goalId } = route.params;
  const title = t(goalId === undefined ? 'goals.new' : 'goals.edit');

  return (
    <SavingsPlanScreen planId={planId} title={title}>
      {(plan) => <EditGoalForm plan={plan} title={title} savedGoalId={goalId} />}
    </SavingsPlanScreen>
  );
}
