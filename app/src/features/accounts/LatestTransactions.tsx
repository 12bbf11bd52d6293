import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import { Card, RowGroup, SectionHeader, SkeletonRows, Text } from '../../ui';
import { TransactionRow } from '../transactions/TransactionRow';
import type { TransactionList } from '../transactions/useTransactionList';

const ROW_COUNT = 5;

interface LatestTransactionsProps {
  list: TransactionList;
  onSeeAll: () => void;
}

export function LatestTransactions({ list: { query, transactions }, onSeeAll }: LatestTransactionsProps): ReactElement {
  const { t } = useTranslation();
  const seeAllAction = { label: t('common.seeAll'), onPress: onSeeAll };

  return (
    <>
      <SectionHeader
        title={t('transactions.title')}
        action={transactions.length > ROW_COUNT ? seeAllAction : undefined}
      />
      <RowGroup>
        {transactions.slice(0, ROW_COUNT).map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} hasAccountType={false} />
        ))}
      </RowGroup>
      {query.isPending && <SkeletonRows />}
      {query.isLoadingError && (
        <ErrorBanner error={query.error} action={{ label: t('common.retry'), onPress: query.refetch }} />
      )}
      {query.data && transactions.length === 0 && (
        <Card>
          <Text variant="secondary">{t('transactions.emptyMessage')}</Text>
        </Card>
      )}
    </>
  );
}
