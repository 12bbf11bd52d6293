import type { SavingsAccount } from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import type { PlanTerms } from './getPlanTerms';

type AccountContributions = Pick<
  SavingsAccount,
  'id' | 'type' | 'pendingContributionCents' | 'yearContributionCents' | 'hasYearLumpSum' | 'contributionLimit'
>;

/** Returns the plan's accounts, each with this year's contributions and limit. */
export async function listAccountContributions(
  transaction: DatabaseTransaction,
  { id: planId, today, timeZone }: PlanTerms,
): Promise<AccountContributions[]> {
  const isThisYear = sql`occurred_at >= date_trunc('year', ${today}::timestamp) AT TIME ZONE ${timeZone}`;
  const { rows } = await sql<AccountContributions>`
    SELECT accounts.id, accounts.type,
      coalesce(sum(amount_cents) FILTER (WHERE status = 'Pending'), 0)::float8 AS pending_contribution_cents,
      coalesce(sum(amount_cents) FILTER (WHERE ${isThisYear}), 0)::float8 AS year_contribution_cents,
      count(*) FILTER (WHERE ${isThisYear} AND source = 'member') > 0 AS has_year_lump_sum,
      (
        SELECT json_build_object('year', year, 'limitCents', limit_cents) FROM contribution_limits
        WHERE account_type = accounts.type AND year <= extract(year FROM ${today}::date)
        ORDER BY year DESC LIMIT 1
      ) AS contribution_limit
    FROM savings_accounts accounts
    LEFT JOIN transactions ON transactions.plan_id = accounts.plan_id AND transactions.account_id = accounts.id
      AND kind = 'Contribution' AND status <> 'Failed'
    WHERE accounts.plan_id = ${planId}
    GROUP BY accounts.id
    ORDER BY accounts.type
  `.execute(transaction);
  return rows;
}
