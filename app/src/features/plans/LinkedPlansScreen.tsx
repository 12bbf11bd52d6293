import type { Home } from '@tandem/core';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { QueryBoundary } from '../../query/QueryBoundary';
import { Button, EmptyState, RowGroup, Screen, SkeletonRows } from '../../ui';
import { LinkedPlanRow } from './LinkedPlanRow';
import { useHomeQuery } from './queries';

function LinkedPlans({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  if (home.insurancePlans.length + home.savingsPlans.length === 0) {
    return <EmptyState icon={Link} title={t('plans.noneLinked')} message={t('plans.whereToFindNumbers')} />;
  }
  return (
    <RowGroup>
      {home.insurancePlans.map((plan) => (
        <LinkedPlanRow key={plan.id} type="insurance" plan={plan} />
      ))}
      {home.savingsPlans.map((plan) => (
        <LinkedPlanRow key={plan.id} type="savings" plan={plan} />
      ))}
    </RowGroup>
  );
}

export function LinkedPlansScreen({ navigation }: StackScreenProps<'LinkedPlans'>): ReactElement {
  const { t } = useTranslation();
  const homeQuery = useHomeQuery();

  return (
    <Screen
      title={t('plans.linkedPlans')}
      onRefresh={homeQuery.refetch}
      footer={<Button label={t('plans.link')} onPress={() => navigation.navigate('LinkPlan', {})} />}
    >
      <QueryBoundary query={homeQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {(home) => <LinkedPlans home={home} />}
      </QueryBoundary>
    </Screen>
  );
}
