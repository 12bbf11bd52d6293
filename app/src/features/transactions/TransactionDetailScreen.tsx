import { getTransactionEndpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { OutboxEntryNotice } from '../../outbox/OutboxEntryNotice';
import { QueryBoundary } from '../../query/QueryBoundary';
import { useApiQuery } from '../../query/useApiQuery';
import { Screen, Skeleton, SkeletonRows } from '../../ui';
import { useHomeQuery } from '../plans/queries';
import { RetryContributionButton } from './RetryContributionButton';
import { TransactionDetail } from './TransactionDetail';
import { TransactionHero } from './TransactionHero';
import { isFailedDebit } from './transactionLabels';
import { useQueuedContributions } from './useQueuedContributions';

/** Shows a contribution from the outbox until the server holds it. */
export function TransactionDetailScreen({ route, navigation }: StackScreenProps<'TransactionDetail'>): ReactElement {
  const { t } = useTranslation();
  const { transactionId } = route.params;
  const queued = useQueuedContributions().find(({ id }) => id === transactionId);
  const transactionQuery = useApiQuery(getTransactionEndpoint, { params: { transactionId } }, { isEnabled: !queued });
  const transaction = transactionQuery.data;
  const plan = useHomeQuery().data?.savingsPlans.find(({ id }) => id === transaction?.planId);

  if (queued) {
    const { planId, accountId, amountCents } = queued;
    return (
      <Screen title={t('transactions.detailTitle')}>
        <TransactionHero transaction={queued} />
        <OutboxEntryNotice
          entry={queued.entry}
          onEdit={() => navigation.replace('Contribute', { planId, accountId, amountCents, draftId: transactionId })}
          onDiscarded={navigation.goBack}
        />
      </Screen>
    );
  }

  const skeleton = (
    <>
      <Skeleton width="60%" height={120} isCentered />
      <Skeleton height={88} />
      <SkeletonRows hasIcon={false} />
    </>
  );
  const footer = plan && transaction && isFailedDebit(transaction) && (
    <RetryContributionButton plan={plan} transaction={transaction} />
  );
  return (
    <Screen title={t('transactions.detailTitle')} footer={footer} onRefresh={transactionQuery.refetch}>
      <QueryBoundary query={transactionQuery} skeleton={skeleton}>
        {(data) => <TransactionDetail transaction={data} />}
      </QueryBoundary>
    </Screen>
  );
}
