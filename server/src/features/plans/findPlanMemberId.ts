import type { DatabaseTransaction } from '../../db/Database';

/** Returns the member who linked the plan, or `null` when it is unlinked. */
export async function findPlanMemberId(transaction: DatabaseTransaction, planId: string): Promise<string | null> {
  const plan = await transaction
    .selectFrom('plans')
    .select('memberId')
    .where('id', '=', planId)
    .executeTakeFirstOrThrow();
  return plan.memberId;
}
