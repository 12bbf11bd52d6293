import type { PlanNumbers, PlanType, Province } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { findPlanByNumbers } from './findPlanByNumbers';

export interface LinkablePlan {
  id: string;
  type: PlanType;
  memberId: string | null;
  lastMemberId: string | null;
  holderEmail: string | null;
  province: Province;
}

/** Returns the plan that `numbers` name, if it is unlinked or already the member's. Needs the owner role. */
export async function lockLinkablePlan(
  transaction: DatabaseTransaction,
  memberId: string,
  numbers: PlanNumbers,
): Promise<LinkablePlan> {
  const notFoundError = new ApiError('plan_not_found', `no ${numbers.type} plan has these numbers`);
  const match = await findPlanByNumbers(transaction, numbers);
  if (!match) {
    throw notFoundError;
  }
  const plan = await transaction
    .selectFrom('plans')
    .select(['id', 'type', 'memberId', 'lastMemberId', 'holderEmail', 'province'])
    .where('id', '=', match.planId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (plan.memberId !== null && plan.memberId !== memberId) {
    throw new ApiError('plan_already_linked', 'the plan is linked to another member');
  }
  if (plan.holderEmail === null && !match.allowsLinkByNumbersOnly) {
    throw notFoundError;
  }
  return plan;
}
