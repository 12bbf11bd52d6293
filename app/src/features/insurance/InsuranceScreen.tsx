import type { ReactElement } from 'react';
import type { TabScreenProps } from '../../navigation/routes';
import { PlanTabScreen } from '../plans/PlanTabScreen';
import { InsuranceOverview } from './InsuranceOverview';

export function InsuranceScreen(props: TabScreenProps<'Insurance'>): ReactElement {
  return (
    <PlanTabScreen {...props} type="insurance" getPlans={(home) => home.insurancePlans}>
      {(plan) => <InsuranceOverview plan={plan} />}
    </PlanTabScreen>
  );
}
