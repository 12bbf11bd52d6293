import type { SavingsPlanRecord } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { savePlan } from '../plans/savePlan';

export async function saveSavingsPlan(
  transaction: DatabaseTransaction,
  { groupNo, memberNo }: { groupNo: string; memberNo: string },
  record: SavingsPlanRecord,
  now: Date,
): Promise<{ planId: string }> {
  // The lock keeps concurrent requests from creating two plans for one member number.
  const group = await transaction
    .selectFrom('savingsGroups')
    .select(['allowsLinkByNumbersOnly', 'payrollAccountType'])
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

  const { annualSalaryCents, paysPerYear, withdrawalsAllowed, accountTypes, enrolledRatePct } = record;
  const columns = { annualSalaryCents, paysPerYear, withdrawalsAllowed };
  await transaction
    .insertInto('savingsPlans')
    .values({ planId, groupNo, memberNo, ...columns })
    .onConflict((conflict) => conflict.column('planId').doUpdateSet(columns))
    .execute();
  await transaction
    .insertInto('savingsAccounts')
    .values([group.payrollAccountType, ...accountTypes].map((type) => ({ planId, type })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (enrolledRatePct !== null) {
    await transaction
      .updateTable('savingsPlans')
      .set({ enrolledAt: now, contributionRatePct: enrolledRatePct })
      .where('planId', '=', planId)
      .where('enrolledAt', 'is', null)
      .execute();
  }
  return { planId };
}
