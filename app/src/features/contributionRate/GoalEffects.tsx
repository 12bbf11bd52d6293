import { projectGoals, type SavingsPlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Card, Divider, SectionHeader } from '../../ui';
import { usePlanToday } from '../plans/queries';
import { AssumptionsLink } from '../projection/AssumptionsLink';
import { getGoalBadge } from '../projection/getGoalBadge';
import { GoalHeading } from '../projection/GoalHeading';
import { ProjectedRange } from '../projection/ProjectedRange';

/** Projects, at `ratePct`, the goals that the rate can still affect. */
export function GoalEffects({ plan, ratePct }: { plan: SavingsPlan; ratePct: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatShortAmount } = useFormat();
  const today = usePlanToday(plan);
  const projections = projectGoals({ ...plan, contributionRatePct: ratePct }, today).filter(
    ({ status, targetDate }) => status !== 'reached' && targetDate > today,
  );
  if (!plan.features.includes('goals') || plan.annualSalaryCents === null || projections.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('contributionRate.goalEffects', { count: projections.length })} />
      {projections.map((projection) => (
        <Card key={projection.id}>
          <GoalHeading
            name={projection.name}
            caption={t('contributionRate.goalTarget', { amount: formatShortAmount(projection.targetCents) })}
            badge={getGoalBadge(t, projection.status)}
          />
          <Divider />
          <ProjectedRange projection={projection} />
        </Card>
      ))}
      <AssumptionsLink terms={plan} />
    </>
  );
}
