import type { DepositAccount, PlanDeposits } from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';

export async function findDepositAccount(
  transaction: DatabaseTransaction,
  planId: string,
): Promise<DepositAccount | null> {
  const row = await transaction
    .selectFrom('depositAccounts')
    .select(['institution', 'transit', 'accountLast4', 'updatedAt'])
    .where('planId', '=', planId)
    .executeTakeFirst();
  return row ? { ...row, updatedAt: row.updatedAt.toISOString() } : null;
}

export async function getPlanDeposits(transaction: DatabaseTransaction, planId: string): Promise<PlanDeposits> {
  const { totalCents } = await transaction
    .selectFrom('payouts')
    .select(({ fn }) => fn.sum<string | null>('amountCents').as('totalCents'))
    .where('planId', '=', planId)
    // A literal, because a prepared statement's generic plan cannot match a parameter to the partial index.
    .where('status', '=', sql.lit('Pending'))
    .executeTakeFirstOrThrow();
  return {
    depositAccount: await findDepositAccount(transaction, planId),
    pendingPayoutCents: Number(totalCents ?? 0),
  };
}
