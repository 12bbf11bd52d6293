import { getAccountPerformanceEndpoint, type ChartRange } from '@tandem/core';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { QueryPlaceholder } from '../../query/QueryPlaceholder';
import { StaleDataBanner } from '../../query/StaleDataBanner';
import { useApiQuery } from '../../query/useApiQuery';
import { Screen, Skeleton } from '../../ui';
import { useSavingsPlanQuery } from '../plans/queries';
import { useTransactionList } from '../transactions/useTransactionList';
import { AccountPerformanceView } from './AccountPerformanceView';
import { LatestTransactions } from './LatestTransactions';

export function AccountDetailScreen({ route, navigation }: StackScreenProps<'AccountDetail'>): ReactElement {
  const { t } = useTranslation();
  const { planId, accountId } = route.params;
  const [range, setRange] = useState<ChartRange>('1Y');
  const planQuery = useSavingsPlanQuery(planId);
  const performanceQuery = useApiQuery(getAccountPerformanceEndpoint, { params: { accountId }, query: { range } });
  const transactionList = useTransactionList({ accountId });
  const plan = planQuery.data;
  const account = plan?.accounts.find(({ id }) => id === accountId);

  // The balance and the chart are cached separately. A price or a payment between the two reads makes them differ.
  const chartBalanceCents = performanceQuery.data?.balanceCents;
  const isInconsistent = account && chartBalanceCents !== undefined && chartBalanceCents !== account.balanceCents;
  const refetchOlderQuery = (planQuery.dataUpdatedAt < performanceQuery.dataUpdatedAt ? planQuery : performanceQuery)
    .refetch;
  useEffect(() => {
    if (isInconsistent) {
      void refetchOlderQuery();
    }
  }, [isInconsistent, refetchOlderQuery]);

  if (!plan || !account) {
    return (
      <Screen>
        <QueryPlaceholder query={planQuery} skeleton={<Skeleton height={320} />} />
      </Screen>
    );
  }

  const statementsAction = {
    icon: FileText,
    label: t('statements.title'),
    onPress: () => navigation.navigate('Statements', { planId }),
  };
  return (
    <Screen
      title={t(`savings.accountNames.${account.type}`)}
      action={plan.features.includes('statements') ? statementsAction : undefined}
      onRefresh={() => Promise.all([planQuery.refetch(), performanceQuery.refetch(), transactionList.query.refetch()])}
    >
      <StaleDataBanner query={performanceQuery.data ? performanceQuery : planQuery} />
      <AccountPerformanceView
        balanceCents={account.balanceCents}
        valuationDate={plan.valuationDate}
        query={performanceQuery}
        range={range}
        onRangeChange={setRange}
      />
      <LatestTransactions
        list={transactionList}
        fallbackTransactions={plan.recentTransactions.filter((transaction) => transaction.accountId === accountId)}
        onSeeAll={() => navigation.navigate('Transactions', { accountId })}
      />
    </Screen>
  );
}
