import { getHomeEndpoint, saveContributionRateEndpoint, type SavingsPlan } from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { useQueuedSave } from '../../forms/useQueuedSave';
import { useFormat } from '../../i18n/useFormat';
import type { StackScreenProps } from '../../navigation/routes';
import { Button, Screen, Text } from '../../ui';
import { PlanStatusNotice } from '../plans/PlanStatusNotice';
import { SavingsPlanScreen } from '../plans/SavingsPlanScreen';
import { getRateResourceKey, useContributionRate } from './queries';
import { RateEditor } from './RateEditor';

interface RateFormProps {
  plan: SavingsPlan;
  suggestedRatePct: number | undefined;
}

function RateForm({ plan, suggestedRatePct }: RateFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { ratePct: currentRatePct, entry } = useContributionRate(plan);
  const [editedRatePct, setEditedRatePct] = useState<number>();
  const ratePct = editedRatePct ?? suggestedRatePct ?? currentRatePct;
  const { saveAndLeave, leaveSheet } = useQueuedSave(editedRatePct !== undefined && ratePct !== currentRatePct);
  const save = useAsyncAction(() =>
    saveAndLeave({
      resourceKey: getRateResourceKey(plan.id),
      endpoint: saveContributionRateEndpoint,
      input: { params: { planId: plan.id }, body: { contributionRatePct: ratePct } },
      invalidatedEndpoints: [getHomeEndpoint],
    }),
  );

  const footer = (
    <>
      <ErrorBanner error={save.error} />
      <Text variant="secondary" align="center">
        {t('contributionRate.currentRate', { rate: formatPercent(plan.contributionRatePct) })}
      </Text>
      <Button label={t('common.save')} isLoading={save.isPending} onPress={save.run} />
    </>
  );

  return (
    <Screen title={t('contributionRate.title')} footer={footer}>
      <PlanStatusNotice entry={save.isPending ? undefined : entry} />
      <RateEditor plan={plan} ratePct={ratePct} onChange={setEditedRatePct} />
      {leaveSheet}
    </Screen>
  );
}

export function ContributionRateScreen({ route }: StackScreenProps<'ContributionRate'>): ReactElement {
  const { t } = useTranslation();

  return (
    <SavingsPlanScreen planId={route.params.planId} title={t('contributionRate.title')}>
      {(plan) => <RateForm plan={plan} suggestedRatePct={route.params.ratePct} />}
    </SavingsPlanScreen>
  );
}
