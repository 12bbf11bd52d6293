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

async function sumPendingPayouts(transaction: DatabaseTransaction, planId: string): Promise<number> {
  const { totalCents } = await transaction
    .selectFrom('payouts')
    .select(({ fn }) => fn.sum<string | null>('amountCents').as('totalCents'))
    .where('planId', '=', planId)
    .where('status', '=', sql.lit('Pending'))
    .executeTakeFirstOrThrow();
  return Number(totalCents ?? 0);
}

export async function getPlanDeposits(transaction: DatabaseTransaction, planId: string): Promise<PlanDeposits> {
  const [depositAccount, pendingPayoutCents] = await Promise.all([
    findDepositAccount(transaction, planId),
    sumPendingPayouts(transaction, planId),
  ]);
  return { depositAccount, pendingPayoutCents };
}
