import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { clearDepositAccount } from '../deposits/clearDepositAccount';
import { findDepositAccount } from '../deposits/getPlanDeposits';
import { notifyPlanMember } from '../notifications/notifyMember';
import { lockPlan } from '../plans/lockPlan';

/** Records that the bank returned a payout, which can follow its settlement, and replaces it once. */
export async function failPayout(transaction: DatabaseTransaction, payoutId: string, now: Date): Promise<void> {
  const query = transaction
    .selectFrom('payouts')
    .selectAll()
    .where('id', '=', payoutId)
    .where('status', '<>', 'Pending');
  const { planId, claimId, withdrawalId, amountCents } = await query.executeTakeFirstOrThrow(
    () => new ApiError('not_found', `payout ${payoutId} does not exist or has not been exported`),
  );
  await lockPlan(transaction, planId);
  const payout = await query.executeTakeFirstOrThrow();
  if (payout.status === 'Failed') {
    return;
  }
  await transaction
    .updateTable('payouts')
    .set({ status: 'Failed', closedAt: now })
    .where('id', '=', payoutId)
    .execute();
  await transaction
    .insertInto('payouts')
    .values({ planId, claimId, withdrawalId, amountCents, createdAt: now })
    .execute();
  if (withdrawalId !== null) {
    await transaction.updateTable('transactions').set({ status: 'Pending' }).where('id', '=', withdrawalId).execute();
  }

  // The member may have entered another account since the export, and the bank has not refused that one.
  const account = await findDepositAccount(transaction, planId);
  const isReturnedAccount =
    account?.institution === payout.institution &&
    account.transit === payout.transit &&
    account.accountLast4 === payout.accountLast4;
  if (isReturnedAccount) {
    await clearDepositAccount(transaction, planId);
  }
  await notifyPlanMember(transaction, planId, { kind: 'payoutReturned', subjectId: planId }, now);
}
