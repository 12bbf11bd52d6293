import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { QueryBoundary } from '../../query/QueryBoundary';
import { Button, Screen, Skeleton } from '../../ui';
import { usePlanQuery } from '../plans/queries';
import { DepositSummary } from './DepositSummary';

export function DirectDepositScreen({ route, navigation }: StackScreenProps<'DirectDeposit'>): ReactElement {
  const { t } = useTranslation();
  const planQuery = usePlanQuery(route.params.planId);

  const footer = planQuery.data && (
    <Button
      label={planQuery.data.depositAccount ? t('deposits.change') : t('deposits.add')}
      onPress={() => navigation.navigate('EditDepositAccount', route.params)}
    />
  );

  return (
    <Screen title={t('deposits.title')} onRefresh={planQuery.refetch} footer={footer}>
      <QueryBoundary query={planQuery} skeleton={<Skeleton height={226} />}>
        {(plan) => <DepositSummary plan={plan} />}
      </QueryBoundary>
    </Screen>
  );
}
