import type { TransactionSummary } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup, SectionHeader, SkeletonRows, Text } from '../../ui';
import { TransactionRow } from '../transactions/TransactionRow';
import type { TransactionList } from '../transactions/useTransactionList';

const ROW_COUNT = 5;

interface LatestTransactionsProps {
  list: TransactionList;
  /** From Home's response. Shown when `list` failed and has no cached page. */
  fallbackTransactions: TransactionSummary[];
  onSeeAll: () => void;
}

export function LatestTransactions({ list, fallbackTransactions, onSeeAll }: LatestTransactionsProps): ReactElement {
  const { t } = useTranslation();
  const { isPending, isLoadingError } = list.query;
  const missingTransactions = fallbackTransactions.filter(
    ({ id }) => !list.transactions.some((listed) => listed.id === id),
  );
  const transactions = isLoadingError ? [...list.transactions, ...missingTransactions] : list.transactions;
  const hasMore = isLoadingError || transactions.length > ROW_COUNT;

  return (
    <>
      <SectionHeader
        title={t('transactions.title')}
        action={hasMore ? { label: t('common.seeAll'), onPress: onSeeAll } : undefined}
      />
      <RowGroup>
        {transactions.slice(0, ROW_COUNT).map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} hasAccountType={false} />
        ))}
      </RowGroup>
      {isPending && <SkeletonRows />}
      {!isPending && transactions.length === 0 && (
        <Card>
          <Text variant="secondary">{t(isLoadingError ? 'transactions.loadFailed' : 'transactions.emptyMessage')}</Text>
        </Card>
      )}
    </>
  );
}
