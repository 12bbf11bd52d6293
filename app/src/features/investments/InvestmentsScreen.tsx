import { allocationSchema, saveAllocationEndpoint, type SavingsPlan } from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useDevice } from '../../device/DeviceContext';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { useQueuedSave } from '../../forms/useQueuedSave';
import { useFormat } from '../../i18n/useFormat';
import type { StackScreenProps } from '../../navigation/routes';
import { BottomSheet, Button, Screen, SectionHeader, Text } from '../../ui';
import { PlanStatusNotice } from '../plans/PlanStatusNotice';
import { SavingsPlanScreen } from '../plans/SavingsPlanScreen';
import { LEDGER_ENDPOINTS } from '../transactions/ledgerEndpoints';
import { AllocatedBar } from './AllocatedBar';
import { createAllocationDraft, getAllocatedPct, getDraftAllocation, type AllocationDraft } from './allocationDraft';
import { AllocationEditor } from './AllocationEditor';
import { HoldingsCard } from './HoldingsCard';
import { getAllocationResourceKey, useAllocation } from './queries';

function InvestmentsForm({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { formatAmount } = useFormat();
  const { allocation: currentAllocation, entry } = useAllocation(plan);
  const [editedDraft, setEditedDraft] = useState<AllocationDraft>();
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const draft = editedDraft ?? createAllocationDraft('custom', currentAllocation);
  const allocation = getDraftAllocation(draft, plan.funds);
  const hasBalance = plan.balanceCents > 0;

  const { saveAndLeave, leaveSheet } = useQueuedSave(
    plan.funds.some((fund) => getAllocatedPct(allocation, fund) !== getAllocatedPct(currentAllocation, fund)),
  );
  const save = useAsyncAction((transferId: string | null) => {
    setIsChoosingScope(false);
    return saveAndLeave({
      resourceKey: getAllocationResourceKey(plan.id),
      endpoint: saveAllocationEndpoint,
      input: { params: { planId: plan.id }, body: { allocation, transferId } },
      invalidatedEndpoints: LEDGER_ENDPOINTS,
    });
  });

  const footer = (
    <>
      <ErrorBanner error={save.error} />
      <AllocatedBar funds={plan.funds} draft={draft} />
      <Button
        label={t('common.save')}
        isDisabled={!v.is(allocationSchema, allocation)}
        isLoading={save.isPending}
        onPress={() => (hasBalance ? setIsChoosingScope(true) : save.run(null))}
      />
    </>
  );
  const scopeButtons = (
    <>
      <Button label={t('investments.newMoneyOnly')} onPress={() => save.run(null)} />
      <Button variant="tonal" label={t('investments.moveBalance')} onPress={() => save.run(device.createUuid())} />
    </>
  );

  return (
    <Screen title={t('investments.title')} footer={footer}>
      <PlanStatusNotice entry={save.isPending ? undefined : entry} />
      {hasBalance && <HoldingsCard plan={plan} />}
      <SectionHeader title={t('investments.newMoney')} />
      <AllocationEditor funds={plan.funds} draft={draft} onChange={setEditedDraft} />
      <BottomSheet
        isOpen={isChoosingScope}
        title={t('investments.scopeTitle')}
        footer={scopeButtons}
        onClose={() => setIsChoosingScope(false)}
      >
        <Text color="onSurfaceVariant">
          {t('investments.scopeMessage', { amount: formatAmount(plan.balanceCents) })}
        </Text>
      </BottomSheet>
      {leaveSheet}
    </Screen>
  );
}

export function InvestmentsScreen({ route }: StackScreenProps<'Investments'>): ReactElement {
  const { t } = useTranslation();

  return (
    <SavingsPlanScreen planId={route.params.planId} title={t('investments.title')}>
      {(plan) => <InvestmentsForm plan={plan} />}
    </SavingsPlanScreen>
  );
}
