import type { PlanType } from '@tandem/core';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ChipGroup, EmptyState } from '../../ui';
import { getPlanLabel, type Plan } from './planLabels';
import { PLAN_TYPE_ICONS } from './PlanTypeRows';

interface PlanSelectorProps<P extends Plan> {
  type: PlanType;
  plans: P[];
  selectedPlanId: string | undefined;
  onSelect: (planId: string) => void;
  children: (plan: P) => ReactNode;
}

/** One plan of a type, with a choice when there are several. */
export function PlanSelector<P extends Plan>({
  type,
  plans,
  selectedPlanId,
  onSelect,
  children,
}: PlanSelectorProps<P>): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];

  if (!plan) {
    return (
      <EmptyState
        icon={PLAN_TYPE_ICONS[type]}
        title={t(`plans.${type}.emptyTitle`)}
        message={t(`plans.${type}.emptyMessage`)}
        action={{ label: t('plans.link'), onPress: () => navigation.navigate('LinkPlan', { type }) }}
      />
    );
  }

  const options = plans.map((option) => ({ value: option.id, label: getPlanLabel(option, plans) }));

  return (
    <>
      {plans.length > 1 && (
        <ChipGroup
          isLabelHidden
          isScrollable
          label={t('plans.whichPlan')}
          options={options}
          value={plan.id}
          onChange={onSelect}
        />
      )}
      <Fragment key={plan.id}>{children(plan)}</Fragment>
    </>
  );
}
