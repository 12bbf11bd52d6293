import type { DatabaseTransaction } from '../../db/Database';
import { clearDepositAccount } from '../deposits/clearDepositAccount';
import { findDepositAccount } from '../deposits/getPlanDeposits';
import { notifyPlanMember } from '../notifications/notifyMember';
import { getExportedPayoutForUpdate } from './getExportedPayoutForUpdate';
import { updateWithdrawalStatus } from './updateWithdrawalStatus';

/** Records that the bank returned a payout, which can follow its settlement, and replaces it once. */
export async function failPayout(transaction: DatabaseTransaction, payoutId: string, now: Date): Promise<void> {
  const payout = await getExportedPayoutForUpdate(transaction, payoutId);
  if (payout.status === 'Failed') {
    return;
  }
  const { planId, claimId, withdrawalId, amountCents } = payout;
  await transaction
    .updateTable('payouts')
    .set({ status: 'Failed', closedAt: now })
    .where('id', '=', payoutId)
    .execute();
  await transaction
    .insertInto('payouts')
    .values({ planId, claimId, withdrawalId, amountCents, createdAt: now })
    .execute();
  await updateWithdrawalStatus(transaction, withdrawalId, 'Pending');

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
