import type { Database } from '../db/Database';
import { hashSha256 } from './hashSha256';

/** Stores the hash of `key`. Saving a key again changes nothing. */
export async function saveBackOfficeKey(database: Database, name: string, key: string, now: Date): Promise<void> {
  await database.owner
    .insertInto('backOfficeKeys')
    .values({ name, keyHash: hashSha256(key), createdAt: now })
    .onConflict((conflict) => conflict.column('keyHash').doNothing())
    .execute();
}

/** Revokes the active keys named `name`, and returns their count. The rows stay, because audit entries refer to them. */
export async function revokeBackOfficeKeys(database: Database, name: string, now: Date): Promise<number> {
  const { numUpdatedRows } = await database.owner
    .updateTable('backOfficeKeys')
    .set({ revokedAt: now })
    .where('name', '=', name)
    .where('revokedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
