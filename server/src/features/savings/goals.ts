import { isGoalDateAllowed, MAX_GOAL_COUNT, type Goal, type IsoDate } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError, createFieldError } from '../../http/ApiError';
import type { PlanTerms } from './getPlanTerms';

export function listGoals(transaction: DatabaseTransaction, planId: string): Promise<Goal[]> {
  return transaction
    .selectFrom('goals')
    .select(['id', 'name', 'targetCents', 'targetDate'])
    .where('planId', '=', planId)
    .orderBy('targetDate')
    .orderBy('id')
    .execute();
}

/** `path` names the field in the refusal. */
export function assertGoalDateAllowed(path: string, targetDate: IsoDate, today: IsoDate, savedDate?: IsoDate): void {
  if (!isGoalDateAllowed(targetDate, today, savedDate)) {
    throw createFieldError(path, 'date_not_in_future', `targetDate (${targetDate}) is not after today (${today})`);
  }
}

export async function saveGoal(
  transaction: DatabaseTransaction,
  plan: PlanTerms,
  { id, ...fields }: Goal,
): Promise<void> {
  const goals = await listGoals(transaction, plan.id);
  const savedGoal = goals.find((goal) => goal.id === id);
  if (!savedGoal && goals.length >= MAX_GOAL_COUNT) {
    throw new ApiError('too_many_goals', `plan ${plan.id} already has ${MAX_GOAL_COUNT} goals`);
  }
  assertGoalDateAllowed('targetDate', fields.targetDate, plan.today, savedGoal?.targetDate);
  await transaction
    .insertInto('goals')
    .values({ planId: plan.id, id, ...fields })
    .onConflict((conflict) => conflict.columns(['planId', 'id']).doUpdateSet(fields))
    .execute();
}

export async function deleteGoal(transaction: DatabaseTransaction, planId: string, goalId: string): Promise<void> {
  await transaction.deleteFrom('goals').where('planId', '=', planId).where('id', '=', goalId).execute();
}
