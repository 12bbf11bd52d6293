import type { DatabaseTransaction } from '../../db/Database';
import { getExportedPayoutForUpdate } from './getExportedPayoutForUpdate';
import { updateWithdrawalStatus } from './updateWithdrawalStatus';

/** Does nothing to a payout that is already Settled, or Failed, which is final. */
export async function settlePayout(transaction: DatabaseTransaction, payoutId: string, now: Date): Promise<void> {
  const payout = await getExportedPayoutForUpdate(transaction, payoutId);
  if (payout.status !== 'Exported') {
    return;
  }
  await transaction
    .updateTable('payouts')
    .set({ status: 'Settled', closedAt: now })
    .where('id', '=', payoutId)
    .execute();
  await updateWithdrawalStatus(transaction, payout.withdrawalId, 'Settled');
}
