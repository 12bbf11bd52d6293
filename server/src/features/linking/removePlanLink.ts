import type { DatabaseTransaction } from '../../db/Database';
import { clearDepositAccount } from '../deposits/clearDepositAccount';
import { findPlanMemberId } from '../plans/findPlanMemberId';
import { lockPlan } from '../plans/lockPlan';
import { unlinkPlan } from './unlinkPlan';

/** The back office's unlinking, which applies to whichever member holds the plan. Needs the owner role. */
export async function removePlanLink(transaction: DatabaseTransaction, planId: string, now: Date): Promise<void> {
  await lockPlan(transaction, planId);
  const memberId = await findPlanMemberId(transaction, planId);
  if (memberId !== null) {
    await unlinkPlan(transaction, { planId, memberId }, now);
  }
  // The link may have been an impostor's, who could have entered their own bank account.
  await clearDepositAccount(transaction, planId);
}
