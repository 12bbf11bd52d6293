import type { Allocation } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import type { PlanTerms } from './getPlanTerms';

export async function assertFundsOffered(
  transaction: DatabaseTransaction,
  { groupNo }: PlanTerms,
  allocation: Allocation,
): Promise<void> {
  const offeredFunds = await transaction
    .selectFrom('savingsGroupFunds')
    .select('fundId')
    .where('groupNo', '=', groupNo)
    .execute();
  const unavailable = allocation.find(({ fundId }) => !offeredFunds.some((fund) => fund.fundId === fundId));
  if (unavailable) {
    throw new ApiError('fund_unavailable', `group ${groupNo} does not offer fund ${unavailable.fundId}`);
  }
}

export async function saveAllocation(
  transaction: DatabaseTransaction,
  plan: PlanTerms,
  allocation: Allocation,
): Promise<void> {
  await assertFundsOffered(transaction, plan, allocation);
  await transaction.deleteFrom('allocations').where('planId', '=', plan.id).execute();
  await transaction
    .insertInto('allocations')
    .values(allocation.map((share) => ({ planId: plan.id, ...share })))
    .execute();
}
