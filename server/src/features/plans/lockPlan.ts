import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';

/** Serializes the transactions that check a balance of the plan. Take this lock before reading the balance. */
export async function lockPlan(transaction: DatabaseTransaction, planId: string): Promise<void> {
  await transaction
    .selectFrom('plans')
    .select('id')
    .where('id', '=', planId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `plan ${planId} does not exist`));
}

/** Locks in the order of the ids, as every transaction that locks several plans must, to prevent a deadlock. */
export async function lockPlans(transaction: DatabaseTransaction, planIds: string[]): Promise<void> {
  await sql`SELECT FROM plans WHERE id = ANY (${planIds}::uuid[]) ORDER BY id FOR NO KEY UPDATE`.execute(transaction);
}
