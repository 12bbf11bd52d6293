import {
  deleteGoalEndpoint,
  projectGoals,
  saveGoalEndpoint,
  type Goal,
  type GoalProjection,
  type ProjectionTerms,
  type SavingsPlan,
} from '@tandem/core';
import { getEndpointKey, type OutboxEntry } from '../../outbox/OutboxEntry';
import { useOutboxEntries, useQueuedMutations } from '../../outbox/useQueuedMutations';
import { useContributionRate } from '../contributionRate/queries';
import { usePlanToday } from '../plans/queries';

export interface GoalItem {
  goal: Goal;
  /** The goal's latest write, while it is in the outbox. */
  entry: OutboxEntry | undefined;
  isDeleting: boolean;
  /** Absent for a goal that is being deleted or whose write was refused. */
  projection: GoalProjection | undefined;
}

export function getGoalResourceKey(planId: string, goalId: string): string {
  return `savingsPlans/${planId}/goals/${goalId}`;
}

/** Returns the plan's goals with the outbox's writes applied, in order of target date, and the terms that project them. */
export function useGoals(plan: SavingsPlan): { items: GoalItem[]; terms: ProjectionTerms } {
  const today = usePlanToday(plan);
  const entries = useOutboxEntries();
  const { ratePct } = useContributionRate(plan);
  const keyPrefix = getGoalResourceKey(plan.id, '');
  const queuedGoals = useQueuedMutations(saveGoalEndpoint)
    .filter(({ entry }) => entry.resourceKey.startsWith(keyPrefix))
    .map(({ entry, body }) => ({ id: entry.resourceKey.slice(keyPrefix.length), ...body }));
  const goalsById = new Map([...plan.goals, ...queuedGoals].map((goal) => [goal.id, goal]));

  const items = [...goalsById.values()]
    .sort((first, second) => first.targetDate.localeCompare(second.targetDate))
    .map((goal) => {
      const entry = entries.filter(({ resourceKey }) => resourceKey === getGoalResourceKey(plan.id, goal.id)).at(-1);
      return { goal, entry, isDeleting: entry?.endpointKey === getEndpointKey(deleteGoalEndpoint) };
    });
  const goals = items.filter(({ entry, isDeleting }) => !isDeleting && !entry?.refusal).map(({ goal }) => goal);
  const terms = { ...plan, contributionRatePct: ratePct, goals };
  const projections = projectGoals(terms, today);

  return {
    terms,
    items: items.map((item) => ({ ...item, projection: projections.find(({ id }) => id === item.goal.id) })),
  };
}
