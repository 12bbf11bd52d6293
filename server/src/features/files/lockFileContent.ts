import type { DatabaseTransaction } from '../../db/Database';
import { acquireAdvisoryLock } from '../../db/transactions';

/** Keeps a deletion of the content of `storageKey` from overlapping with an upload whose row is not committed yet. */
export function lockFileContent(transaction: DatabaseTransaction, storageKey: string): Promise<void> {
  return acquireAdvisoryLock(transaction, `files/${storageKey}`);
}
