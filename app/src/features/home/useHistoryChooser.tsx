import type { InsurancePlan } from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { BottomSheet, ListRow, RowGroup } from '../../ui';
import { getPlanLabel } from '../plans/planLabels';
import { PLAN_TYPE_ICONS } from '../plans/PlanTypeRows';

interface HistoryChooser {
  /** Opens the only history that has entries, and otherwise asks which. */
  chooseHistory: () => void;
  /** Render it in the screen. */
  historySheet: ReactElement;
}

/** Each insurance plan has a list of claims, and all savings plans share one list of transactions. */
export function useHistoryChooser(plansWithClaims: InsurancePlan[], hasTransactions: boolean): HistoryChooser {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openClaims(planId: string): void {
    setIsOpen(false);
    navigation.navigate('Claims', { planId });
  }

  function openTransactions(): void {
    setIsOpen(false);
    navigation.navigate('Transactions', {});
  }

  function chooseHistory(): void {
    const [firstPlan, secondPlan] = plansWithClaims;
    if (!firstPlan) {
      openTransactions();
    } else if (secondPlan || hasTransactions) {
      setIsOpen(true);
    } else {
      openClaims(firstPlan.id);
    }
  }

  const historySheet = (
    <BottomSheet isOpen={isOpen} title={t('home.allActivity')} onClose={() => setIsOpen(false)}>
      <RowGroup>
        {plansWithClaims.map((plan) => (
          <ListRow
            key={plan.id}
            icon={PLAN_TYPE_ICONS.insurance}
            title={t('home.claimHistory')}
            subtitle={plansWithClaims.length > 1 ? getPlanLabel(plan, plansWithClaims) : undefined}
            onPress={() => openClaims(plan.id)}
          />
        ))}
        {hasTransactions && (
          <ListRow
            icon={PLAN_TYPE_ICONS.savings}
            tone="savings"
            title={t('home.savingsHistory')}
            onPress={openTransactions}
          />
        )}
      </RowGroup>
    </BottomSheet>
  );
  return { chooseHistory, historySheet };
}
