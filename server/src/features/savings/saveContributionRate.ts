import type { DatabaseTransaction } from '../../db/Database';
import { assertNotEnded, type PlanTerms } from './getPlanTerms';

/** Saves the rate and records it for payroll, unless an enrolled plan already has it. */
export async function saveContributionRate(
  transaction: DatabaseTransaction,
  plan: PlanTerms,
  contributionRatePct: number,
  now: Date,
): Promise<void> {
  if (plan.enrolled && plan.contributionRatePct === contributionRatePct) {
    return;
  }
  assertNotEnded(plan);
  await transaction.updateTable('savingsPlans').set({ contributionRatePct }).where('planId', '=', plan.id).execute();
  await transaction
    .insertInto('contributionRateChanges')
    .values({ planId: plan.id, contributionRatePct, isEnrolment: !plan.enrolled, requestedAt: now })
    .execute();
}
