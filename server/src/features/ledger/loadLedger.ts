import type { IsoDate } from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { loadPrices } from '../funds/loadPrices';
import { valueLedger, type LedgerLine, type Valuation } from './valueLedger';

/** One plan's ledger, or one of its accounts. */
export interface LedgerScope {
  planId: string;
  accountId?: string;
}

/** Oldest first. The entries posted on or before `openingDate` are summed into lines with that date. */
export async function listLedgerLines(
  transaction: DatabaseTransaction,
  { planId, accountId }: LedgerScope,
  openingDate: IsoDate,
): Promise<LedgerLine[]> {
  const { rows } = await sql<LedgerLine>`
    SELECT greatest(posted_on, ${openingDate}::date) AS posted_on, account_id, fund_id, kind, source,
      sum(units) AS units, sum(amount_cents)::float8 AS amount_cents
    FROM ledger_entries
    WHERE plan_id = ${planId} AND ${accountId === undefined ? sql`true` : sql`account_id = ${accountId}`}
    GROUP BY 1, fund_id, account_id, kind, source
    ORDER BY 1, fund_id
  `.execute(transaction);
  return rows;
}

/** `dates` are in ascending order, and none is before the `openingDate` of `lines`. */
export async function loadValuations(
  transaction: DatabaseTransaction,
  lines: LedgerLine[],
  dates: IsoDate[],
): Promise<Valuation[]> {
  const fundIds = lines.map(({ fundId }) => fundId);
  return valueLedger(lines, dates, await loadPrices(transaction, fundIds, dates));
}
