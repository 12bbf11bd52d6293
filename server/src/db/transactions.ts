import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from './Database';

type TransactionCallback<Result> = (transaction: DatabaseTransaction) => Promise<Result>;

/** Runs `callback` in a transaction that row-level security limits to the rows of `memberId`. */
export function runMemberTransaction<Result>(
  database: Database,
  memberId: string,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  return database.member.transaction().execute(async (transaction) => {
    await sql`SELECT set_config('app.member_id', ${memberId}, true)`.execute(transaction);
    return callback(transaction);
  });
}

/** Runs `callback` in a transaction that bypasses row-level security. */
export function runOwnerTransaction<Result>(
  database: Database,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  return database.owner.transaction().execute(callback);
}

/** Serializes the transactions that pass the same `key`, for work that has no row to lock yet. */
export async function acquireAdvisoryLock(transaction: DatabaseTransaction, key: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}
