import type { DatabaseTransaction } from '../../db/Database';

/** The plan's Pending payouts then wait for a new account. `transaction` is an owner transaction. */
export async function clearDepositAccount(transaction: DatabaseTransaction, planId: string): Promise<void> {
  await transaction.deleteFrom('depositAccounts').where('planId', '=', planId).execute();
}
