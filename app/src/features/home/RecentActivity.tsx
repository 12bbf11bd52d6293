import type { Home } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionHeader } from '../../ui';
import { ClaimRow } from '../claims/ClaimRow';
import { useMergedPlans } from '../claims/useMergedPlan';
import { TransactionRow } from '../transactions/TransactionRow';
import { useQueuedContributions } from '../transactions/useQueuedContributions';
import { useHistoryChooser } from './useHistoryChooser';

const ACTIVITY_ROW_COUNT = 3;

export function RecentActivity({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation();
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
  const { chooseHistory, historySheet } = useHistoryChooser(plansWithClaims, transactionActivities.length > 0);
  const activities = [...claimActivities, ...transactionActivities];
  if (activities.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('home.recentActivity')} action={{ label: t('common.seeAll'), onPress: chooseHistory }} />
      <RowGroup>
        {activities
          .sort((first, second) => second.occurredAtMs - first.occurredAtMs)
          .slice(0, ACTIVITY_ROW_COUNT)
          .map(({ row }) => row)}
      </RowGroup>
      {historySheet}
    </>
  );
}
