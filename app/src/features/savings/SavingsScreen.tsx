import type { ReactElement } from 'react';
import type { TabScreenProps } from '../../navigation/routes';
import { PlanTabScreen } from '../plans/PlanTabScreen';
import { SavingsOverview } from './SavingsOverview';

export function SavingsScreen(props: TabScreenProps<'Savings'>): ReactElement {
  return (
    <PlanTabScreen {...props} type="savings" getPlans={(home) => home.savingsPlans}>
      {(plan) => <SavingsOverview plan={plan} />}
    </PlanTabScreen>
  );
}
