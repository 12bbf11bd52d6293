import type { Home } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { RowGroup, SectionHeader } from '../../ui';
import { ClaimRow } from '../claims/ClaimRow';
import { useMergedPlans } from '../claims/useMergedPlan';
import { usePlanChooser } from '../plans/usePlanChooser';
import { TransactionRow } from '../transactions/TransactionRow';
import { useQueuedContributions } from '../transactions/useQueuedContributions';

const ACTIVITY_ROW_COUNT = 3;

export function RecentActivity({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { choosePlan, planSheet } = usePlanChooser();
  const plansWithClaims = useMergedPlans(home.insurancePlans).filter((plan) => plan.listedClaims.length > 0);
  const serverTransactions = home.savingsPlans.flatMap((plan) => plan.recentTransactions);
  const transactionActivities = [...useQueuedContributions(serverTransactions), ...serverTransactions].map(
    (transaction) => ({
      occurredAtMs: Date.parse(transaction.occurredAt),
      row: <TransactionRow key={transaction.id} transaction={transaction} />,
    }),
  );
  const claimActivities = plansWithClaims.flatMap((plan) =>
    plan.listedClaims.map((claim) => ({
      occurredAtMs: Date.parse(claim.submittedAt),
      row: <ClaimRow key={claim.id} plan={plan} claim={claim} />,
    })),
  );
  const activities = [...claimActivities, ...transactionActivities];
  if (activities.length === 0) {
    return null;
  }

  function openHistory(): void {
    if (plansWithClaims.length > 0) {
      choosePlan(plansWithClaims, (planId) => navigation.navigate('Claims', { planId }));
    } else {
      navigation.navigate('Transactions', {});
    }
  }

  return (
    <>
      <SectionHeader title={t('home.recentActivity')} action={{ label: t('common.seeAll'), onPress: openHistory }} />
      <RowGroup>
        {activities
          .sort((first, second) => second.occurredAtMs - first.occurredAtMs)
          .slice(0, ACTIVITY_ROW_COUNT)
          .map(({ row }) => row)}
      </RowGroup>
      {planSheet}
    </>
  );
}
