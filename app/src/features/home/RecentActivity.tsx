import type { Home } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { RowGroup, SectionHeader } from '../../ui';
import { ClaimRow } from '../claims/ClaimRow';
import { useMergedPlans } from '../claims/useMergedPlan';
import { usePlanChooser } from '../plans/usePlanChooser';

const ACTIVITY_ROW_COUNT = 3;

export function RecentActivity({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { choosePlan, planSheet } = usePlanChooser();
  const plansWithClaims = useMergedPlans(home.insurancePlans).filter((plan) => plan.listedClaims.length > 0);
  const activities = plansWithClaims.flatMap((plan) =>
    plan.listedClaims.map((claim) => ({
      occurredAtMs: Date.parse(claim.submittedAt),
      row: <ClaimRow key={claim.id} plan={plan} claim={claim} />,
    })),
  );
  if (activities.length === 0) {
    return null;
  }

  const openClaims = (): void => choosePlan(plansWithClaims, (planId) => navigation.navigate('Claims', { planId }));
  return (
    <>
      <SectionHeader
        title={t('home.recentActivity')}
        action={plansWithClaims.length > 0 ? { label: t('common.seeAll'), onPress: openClaims } : undefined}
      />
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
