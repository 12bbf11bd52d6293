import {
  getHomeEndpoint,
  isSameDesignation,
  saveBeneficiariesEndpoint,
  type Beneficiary,
  type SavingsPlan,
} from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { useQueuedSave } from '../../forms/useQueuedSave';
import type { StackScreenProps } from '../../navigation/routes';
import { Button, ConfirmSheet, Screen } from '../../ui';
import { PlanStatusNotice } from '../plans/PlanStatusNotice';
import { SavingsPlanScreen } from '../plans/SavingsPlanScreen';
import { BeneficiaryList } from './BeneficiaryList';
import { LockedBeneficiariesBanner } from './LockedBeneficiariesBanner';
import { getBeneficiariesResourceKey, useBeneficiaries } from './queries';
import { useBeneficiaryEditor } from './useBeneficiaryEditor';

function listChangedBeneficiaries(beneficiaries: Beneficiary[], earlierBeneficiaries: Beneficiary[]): Beneficiary[] {
  return beneficiaries.filter(
    (beneficiary) => !earlierBeneficiaries.some((earlier) => isSameDesignation(earlier, beneficiary)),
  );
}

function BeneficiariesForm({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const { beneficiaries: currentBeneficiaries, entry } = useBeneficiaries(plan);
  const [editedBeneficiaries, setEditedBeneficiaries] = useState<Beneficiary[]>();
  const [isConfirming, setIsConfirming] = useState(false);
  const beneficiaries = editedBeneficiaries ?? currentBeneficiaries;
  const editor = useBeneficiaryEditor(beneficiaries, plan.province, setEditedBeneficiaries);
  const changedBeneficiaries = listChangedBeneficiaries(beneficiaries, currentBeneficiaries);
  const newIrrevocableNames = changedBeneficiaries.filter(({ revocable }) => !revocable).map(({ name }) => name);
  const lockedBeneficiaries = plan.beneficiaries.filter(({ isLocked }) => isLocked);

  const { saveAndLeave, leaveSheet } = useQueuedSave(
    changedBeneficiaries.length > 0 || beneficiaries.length !== currentBeneficiaries.length,
  );
  const save = useAsyncAction(() => {
    setIsConfirming(false);
    return saveAndLeave({
      resourceKey: getBeneficiariesResourceKey(plan.id),
      endpoint: saveBeneficiariesEndpoint,
      input: { params: { planId: plan.id }, body: { beneficiaries } },
      invalidatedEndpoints: [getHomeEndpoint],
    });
  });

  function submitList(): void {
    if (!editor.validateList()) {
      return;
    }
    if (newIrrevocableNames.length > 0) {
      setIsConfirming(true);
    } else {
      save.run();
    }
  }

  const footer = (
    <>
      <ErrorBanner error={save.error} />
      <Button label={t('common.save')} isLoading={save.isPending} onPress={submitList} />
    </>
  );

  return (
    <Screen title={t('beneficiaries.title')} footer={footer}>
      <PlanStatusNotice entry={save.isPending ? undefined : entry} />
      <BeneficiaryList editor={editor} lockedBeneficiaries={lockedBeneficiaries} />
      <LockedBeneficiariesBanner beneficiaries={lockedBeneficiaries} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('beneficiaries.confirmTitle', { names: newIrrevocableNames.join(', ') })}
        message={t('beneficiaries.consequence')}
        confirmLabel={t('beneficiaries.confirm')}
        onConfirm={save.run}
        onClose={() => setIsConfirming(false)}
      />
      {leaveSheet}
    </Screen>
  );
}

export function BeneficiariesScreen({ route }: StackScreenProps<'Beneficiaries'>): ReactElement {
  const { t } = useTranslation();

  return (
    <SavingsPlanScreen planId={route.params.planId} title={t('beneficiaries.title')}>
      {(plan) => <BeneficiariesForm plan={plan} />}
    </SavingsPlanScreen>
  );
}
