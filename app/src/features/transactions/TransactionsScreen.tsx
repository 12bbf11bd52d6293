import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { StackScreenProps } from '../../navigation/routes';
import { QueryPlaceholder } from '../../query/QueryPlaceholder';
import { StaleDataBanner } from '../../query/StaleDataBanner';
import { usePagingProps } from '../../query/usePagingProps';
import { EmptyState, ListScreen, SkeletonRows } from '../../ui';
import { TransactionRow } from './TransactionRow';
import { useTransactionList } from './useTransactionList';

export function TransactionsScreen({ route }: StackScreenProps<'Transactions'>): ReactElement {
  const { t } = useTranslation();
  const { formatMonthTitle } = useFormat();
  const { query, transactions } = useTransactionList(route.params);
  const pagingProps = usePagingProps(query);
  const placeholder = query.data ? (
    <EmptyState icon={ArrowLeftRight} title={t('transactions.emptyTitle')} message={t('transactions.emptyMessage')} />
  ) : (
    <QueryPlaceholder query={query} skeleton={<SkeletonRows rowCount={8} />} />
  );

  return (
    <ListScreen
      title={t('transactions.title')}
      items={transactions}
      getKey={({ id }) => id}
      getSectionTitle={({ occurredAt }) => formatMonthTitle(occurredAt)}
      renderItem={(transaction) => (
        <TransactionRow transaction={transaction} hasAccountType={route.params.accountId === undefined} />
      )}
      placeholder={placeholder}
      {...pagingProps}
    >
      <StaleDataBanner query={query} />
    </ListScreen>
  );
}
