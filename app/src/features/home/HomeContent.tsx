import type { Home } from '@tandem/core';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { EmptyState } from '../../ui';
import { ActionItemList } from '../actionItems/ActionItemList';
import { PlanTypeRows } from '../plans/PlanTypeRows';
import { InsurancePlanCard } from './InsurancePlanCard';
import { RecentActivity } from './RecentActivity';
import { SavingsPlanCard } from './SavingsPlanCard';
import { Shortcuts } from './Shortcuts';

export function HomeContent({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  if (home.insurancePlans.length + home.savingsPlans.length === 0) {
    return (
      <>
        <EmptyState icon={Link} title={t('home.linkFirstPlan')} message={t('plans.whereToFindNumbers')} />
        <PlanTypeRows onChoose={(type) => navigation.navigate('LinkPlan', { type })} />
      </>
    );
  }

  return (
    <>
      <Shortcuts home={home} />
      {home.insurancePlans.map((plan) => (
        <InsurancePlanCard key={plan.id} plan={plan} />
      ))}
      {home.savingsPlans.map((plan) => (
        <SavingsPlanCard key={plan.id} plan={plan} />
      ))}
      <ActionItemList home={home} />
      <RecentActivity home={home} />
    </>
  );
}
