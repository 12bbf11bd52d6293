import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';

interface AttachmentTarget {
  planId: string;
  claimId: string;
  documentRequestId?: string;
}

export async function attachFiles(
  transaction: DatabaseTransaction,
  target: AttachmentTarget,
  storageKeys: string[],
): Promise<void> {
  // A claim billed through the card has no receipt to pass on to its remainder claim.
  if (storageKeys.length === 0) {
    return;
  }
  // The foreign key would accept another member's file; this read is subject to row-level security.
  const files = await transaction
    .selectFrom('files')
    .select('storageKey')
    .where('storageKey', 'in', storageKeys)
    .execute();
  const missingKey = storageKeys.find((storageKey) => !files.some((file) => file.storageKey === storageKey));
  if (missingKey !== undefined) {
    throw new ApiError('attachment_missing', `file ${missingKey} was not uploaded`);
  }
  await transaction
    .insertInto('attachments')
    .values(storageKeys.map((storageKey) => ({ ...target, storageKey })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await transaction.updateTable('files').set({ isAttached: true }).where('storageKey', 'in', storageKeys).execute();
}
