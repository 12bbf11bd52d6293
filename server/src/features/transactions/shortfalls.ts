import type { EndpointResponse } from '@tandem/core';
import type { listShortfallsEndpoint } from '@tandem/core/back-office';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { buildPage, PAGE_SIZE } from '../../db/pages';
import { ApiError } from '../../http/ApiError';

/** The predicate of the partial index on `transactions`. */
const IS_OPEN_SHORTFALL_SQL = sql<boolean>`shortfall_cents > 0 AND shortfall_resolved_at IS NULL`;

export async function listShortfalls(
  transaction: DatabaseTransaction,
  cursor = '0',
): Promise<EndpointResponse<typeof listShortfallsEndpoint>> {
  const rows = await transaction
    .selectFrom('transactions')
    .innerJoin('savingsPlans', 'savingsPlans.planId', 'transactions.planId')
    .select(['id as transactionId', 'sequenceNo', 'groupNo', 'memberNo', 'amountCents', 'shortfallCents'])
    .where(IS_OPEN_SHORTFALL_SQL)
    .where('sequenceNo', '>', cursor)
    .orderBy('sequenceNo')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = buildPage(rows, ({ sequenceNo }) => sequenceNo);
  return { shortfalls: page.rows, nextCursor: page.nextCursor };
}

export async function hasShortfall(transaction: DatabaseTransaction, planId: string): Promise<boolean> {
  const shortfall = await transaction
    .selectFrom('transactions')
    .select('id')
    .where('planId', '=', planId)
    .where(IS_OPEN_SHORTFALL_SQL)
    .executeTakeFirst();
  return shortfall !== undefined;
}

export async function resolveShortfall(
  transaction: DatabaseTransaction,
  transactionId: string,
  now: Date,
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable('transactions')
    .set({ shortfallResolvedAt: sql`coalesce(shortfall_resolved_at, ${now})` })
    .where('id', '=', transactionId)
    .where('shortfallCents', '>', 0)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    throw new ApiError('not_found', `transaction ${transactionId} has no shortfall`);
  }
}
