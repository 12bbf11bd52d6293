import type { DatabaseTransaction } from '../../db/Database';
import { notifySecurityChange } from '../notifications/notifySecurityChange';

/** Changes nothing unless `memberId` holds the plan. Needs the owner role. */
export async function unlinkPlan(
  transaction: DatabaseTransaction,
  { planId, memberId }: { planId: string; memberId: string },
  now: Date,
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable('plans')
    .set({ memberId: null })
    .where('id', '=', planId)
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    await notifySecurityChange(transaction, memberId, 'planUnlinked', now);
  }
}
