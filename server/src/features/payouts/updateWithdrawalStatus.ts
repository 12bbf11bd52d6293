import type { DatabaseTransaction } from '../../db/Database';

/** A withdrawal is Settled while its current payout is. `withdrawalId` is `null` for a claim's payout. */
export async function updateWithdrawalStatus(
  transaction: DatabaseTransaction,
  withdrawalId: string | null,
  status: 'Pending' | 'Settled',
): Promise<void> {
  if (withdrawalId !== null) {
    await transaction.updateTable('transactions').set({ status }).where('id', '=', withdrawalId).execute();
  }
}
