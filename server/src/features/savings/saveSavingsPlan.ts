import type { PlanRecord } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { savePlan } from '../plans/savePlan';

export async function saveSavingsPlan(
  transaction: DatabaseTransaction,
  { groupNo, memberNo }: { groupNo: string; memberNo: string },
  record: PlanRecord,
): Promise<{ planId: string }> {
  // The lock keeps concurrent requests from creating two plans for one member number.
  const group = await transaction
    .selectFrom('savingsGroups')
    .select('allowsLinkByNumbersOnly')
    .where('groupNo', '=', groupNo)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!group) {
    throw new ApiError('not_found', `savings group ${groupNo} does not exist`);
  }
  const existingPlan = await transaction
    .selectFrom('savingsPlans')
    .select('planId')
    .where('groupNo', '=', groupNo)
    .where('memberNo', '=', memberNo)
    .executeTakeFirst();
  const planId = await savePlan(transaction, { type: 'savings', planId: existingPlan?.planId, ...group }, record);
  await transaction
    .insertInto('savingsPlans')
    .values({ planId, groupNo, memberNo })
    .onConflict((conflict) => conflict.column('planId').doNothing())
    .execute();
  return { planId };
}
