import type { DatabaseTransaction } from '../../db/Database';
import { findDepositAccount } from '../deposits/getPlanDeposits';
import { notifyPlanMember } from '../notifications/notifyMember';

/** What a payout pays: a Paid claim, or a withdrawal by the id of its transaction. */
export type PayoutSubject = { claimId: string } | { withdrawalId: string };

/**
 * Creates the Pending payout of a claim or a withdrawal; a second call for the same subject does nothing. Without a
 * deposit account the payout waits, and the member is asked for one.
 */
export async function createPayout(
  transaction: DatabaseTransaction,
  payout: PayoutSubject & { planId: string; amountCents: number },
  now: Date,
): Promise<void> {
  const { planId } = payout;
  const createdPayout = await transaction
    .insertInto('payouts')
    .values({ ...payout, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (createdPayout && (await findDepositAccount(transaction, planId)) === null) {
    await notifyPlanMember(transaction, planId, { kind: 'depositAccountRequired', subjectId: planId }, now);
  }
}
