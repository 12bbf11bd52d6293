import type { DatabaseTransaction } from '../../db/Database';

/** Cancels the member's outstanding codes, which earlier credentials may have requested. Needs the owner role. */
export async function deleteVerifications(transaction: DatabaseTransaction, memberId: string): Promise<void> {
  await transaction.deleteFrom('verifications').where('memberId', '=', memberId).execute();
}
