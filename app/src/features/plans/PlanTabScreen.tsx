import type { Home, PlanType } from '@tandem/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabScreenProps } from '../../navigation/routes';
import { QueryBoundary } from '../../query/QueryBoundary';
import { Screen, Skeleton, SkeletonRows } from '../../ui';
import type { Plan } from './planLabels';
import { PlanSelector } from './PlanSelector';
import { useHomeQuery } from './queries';

type PlanTabScreenProps<P extends Plan> = TabScreenProps<'Insurance' | 'Savings'> & {
  type: PlanType;
  getPlans: (home: Home) => P[];
  children: (plan: P) => ReactNode;
};

/** The frame of the Insurance and Savings tabs. */
export function PlanTabScreen<P extends Plan>({
  route,
  navigation,
  type,
  getPlans,
  children,
}: PlanTabScreenProps<P>): ReactElement {
  const { t } = useTranslation();
  const homeQuery = useHomeQuery();
  const skeleton = (
    <>
      <Skeleton height={48} />
      <Skeleton height={190} />
      <SkeletonRows rowCount={4} hasValue={false} />
    </>
  );

  return (
    <Screen header="large" title={t(`tabs.${type}`)} onRefresh={homeQuery.refetch}>
      <QueryBoundary query={homeQuery} skeleton={skeleton}>
        {(home) => (
          <PlanSelector
            type={type}
            plans={getPlans(home)}
            selectedPlanId={route.params?.planId}
            onSelect={(planId) => navigation.setParams({ planId })}
          >
            {children}
          </PlanSelector>
        )}
      </QueryBoundary>
    </Screen>
  );
}
