import type { PayoutSummary } from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import type { PayoutSubject } from './createPayout';

/** Returns the current payout of `subject`: one that failed has been replaced. */
export async function findPayout(
  transaction: DatabaseTransaction,
  subject: PayoutSubject,
): Promise<PayoutSummary | null> {
  const payout = await transaction
    .selectFrom('payouts')
    .leftJoin('depositAccounts', 'depositAccounts.planId', 'payouts.planId')
    .select('status')
    .select(({ fn }) => fn.coalesce('payouts.accountLast4', 'depositAccounts.accountLast4').as('accountLast4'))
    .where((expression) => expression.and(subject))
    .where('status', '<>', sql.lit('Failed'))
    .executeTakeFirst();
  return payout ?? null;
}
