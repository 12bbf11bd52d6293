import * as v from 'valibot';
import type { IsoDate } from '../dates';
import { createTextSchema, dateSchema } from '../fields';
import { sumCents } from '../money';

export const MAX_GOAL_COUNT = 20;
const MAX_GOAL_CENTS = 1_000_000_000;

export const goalTargetSchema = v.pipe(
  v.number('amount_invalid'),
  v.integer('amount_invalid'),
  v.minValue(100, 'goal_target_out_of_range'),
  v.maxValue(MAX_GOAL_CENTS, 'goal_target_out_of_range'),
);

export const goalFieldsSchema = v.object({
  name: createTextSchema(60),
  targetCents: goalTargetSchema,
  targetDate: dateSchema,
});

export const goalSchema = v.object({ id: v.string(), ...goalFieldsSchema.entries });

export type GoalFields = v.InferOutput<typeof goalFieldsSchema>;
export type Goal = v.InferOutput<typeof goalSchema>;

export interface GoalProgress extends Goal {
  savedCents: number;
  /** From 0 to 1. */
  progressRatio: number;
}

/** A goal keeps a `savedDate` that has passed; any other date must be after `today`. Else: `date_not_in_future`. */
export function isGoalDateAllowed(targetDate: IsoDate, today: IsoDate, savedDate?: IsoDate): boolean {
  return targetDate > today || targetDate === savedDate;
}

/** Fills `goals` from `balanceCents` in order of target date, and returns them in that order. */
export function calculateGoalProgress(goals: Goal[], balanceCents: number): GoalProgress[] {
  const sortedGoals = [...goals].sort((first, second) => first.targetDate.localeCompare(second.targetDate));
  return sortedGoals.map((goal, index) => {
    const earlierTargetCents = sumCents(sortedGoals.slice(0, index).map(({ targetCents }) => targetCents));
    const savedCents = Math.min(goal.targetCents, Math.max(0, balanceCents - earlierTargetCents));
    return { ...goal, savedCents, progressRatio: savedCents / goal.targetCents };
  });
}
