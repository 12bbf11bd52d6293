import { getToday, type IsoDate } from '@tandem/core';
import type { BatchResult, FundPriceRow } from '@tandem/core/back-office';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { mapChunks } from '../../db/mapChunks';
import { acquireAdvisoryLock } from '../../db/transactions';
import { upsertRows } from '../../db/upsertRows';
import { assertNoRowErrors, flagDuplicates, type RowError } from '../../http/rowErrors';

interface MatchedRow extends FundPriceRow {
  isFundKnown: boolean;
  latestPricedOn: IsoDate | null;
  /** `null` when the fund has no price on this date. */
  isSamePrice: boolean | null;
}

async function listMatches(transaction: DatabaseTransaction, rows: FundPriceRow[]): Promise<MatchedRow[]> {
  const result = await sql<MatchedRow>`
    SELECT input.fund_id, input.priced_on, input.unit_price,
      funds.id IS NOT NULL AS is_fund_known,
      (SELECT max(priced_on) FROM fund_prices WHERE fund_id = input.fund_id) AS latest_priced_on,
      recorded.unit_price = input.unit_price AS is_same_price
    FROM ROWS FROM (json_to_recordset(${JSON.stringify(rows)}) AS ("fundId" text, "pricedOn" date, "unitPrice" numeric))
      WITH ORDINALITY AS input (fund_id, priced_on, unit_price, row_no)
    LEFT JOIN funds ON funds.id = input.fund_id
    LEFT JOIN fund_prices recorded ON recorded.fund_id = input.fund_id AND recorded.priced_on = input.priced_on
    ORDER BY row_no
  `.execute(transaction);
  return result.rows;
}

function findRowError(row: MatchedRow, isDuplicate: boolean, today: IsoDate): RowError | undefined {
  const { fundId, pricedOn, latestPricedOn } = row;
  if (!row.isFundKnown) {
    return { field: 'fundId', code: 'invalid', message: `fund ${fundId} does not exist` };
  }
  if (isDuplicate) {
    return { field: 'pricedOn', code: 'invalid', message: `an earlier row prices ${fundId} on ${pricedOn}` };
  }
  if (row.isSamePrice === false) {
    return { field: 'unitPrice', code: 'conflict', message: `fund ${fundId} has another price on ${pricedOn}` };
  }
  if (pricedOn > today) {
    return { field: 'pricedOn', code: 'date_invalid', message: `pricedOn (${pricedOn}) is after today (${today})` };
  }
  if (row.isSamePrice === null && latestPricedOn !== null && pricedOn < latestPricedOn) {
    const message = `pricedOn (${pricedOn}) is before the latest price of ${fundId} (${latestPricedOn})`;
    return { field: 'pricedOn', code: 'date_invalid', message };
  }
  return undefined;
}

/** Prices are append-only, so a balance that a member or a statement has shown for a priced date never changes. */
export async function recordFundPrices(
  transaction: DatabaseTransaction,
  rows: FundPriceRow[],
  now: Date,
): Promise<BatchResult> {
  await acquireAdvisoryLock(transaction, 'fundPrices');
  const matchedRows = await mapChunks(rows, (chunk) => listMatches(transaction, chunk));
  const duplicateFlags = flagDuplicates(rows.map(({ fundId, pricedOn }) => `${fundId}/${pricedOn}`));
  // The date changes last in British Columbia, so no recorded price is in the future of any plan.
  const today = getToday('BC', now);
  assertNoRowErrors(matchedRows.map((row, index) => findRowError(row, duplicateFlags[index] === true, today)));

  const newRows = matchedRows.filter(({ isSamePrice }) => isSamePrice === null);
  await upsertRows(
    transaction,
    { table: 'fundPrices', keyColumns: ['fundId', 'pricedOn'], valueColumns: ['unitPrice'] },
    newRows,
  );
  return { recordedCount: newRows.length, repeatedCount: rows.length - newRows.length };
}
