import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../ui';
import { getPlanNumber, type Plan } from './planLabels';

interface PlanChooser {
  /** Calls `onChoose` at once when `plans` has one entry, and otherwise asks which. */
  choosePlan: (plans: Plan[], onChoose: (planId: string) => void) => void;
  /** Render it in the screen. */
  planSheet: ReactElement;
}

export function usePlanChooser(): PlanChooser {
  const { t } = useTranslation();
  const [request, setRequest] = useState<{ plans: Plan[]; onChoose: (planId: string) => void }>();

  return {
    choosePlan: (plans, onChoose) => {
      const [firstPlan, secondPlan] = plans;
      if (firstPlan && !secondPlan) {
        onChoose(firstPlan.id);
      } else {
        setRequest({ plans, onChoose });
      }
    },
    planSheet: (
      <OptionSheet
        isOpen={request !== undefined}
        title={t('plans.whichPlan')}
        options={(request?.plans ?? []).map((plan) => ({
          value: plan.id,
          label: plan.groupName,
          description: getPlanNumber(plan),
        }))}
        onChange={(planId) => request?.onChoose(planId)}
        onClose={() => setRequest(undefined)}
      />
    ),
  };
}
