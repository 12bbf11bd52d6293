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
