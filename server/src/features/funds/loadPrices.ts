import type { IsoDate } from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';

/** Returns the latest price of a fund on or before a date. */
export type PriceLookup = (fundId: string, date: IsoDate) => string;

/** Loads the price of each of `fundIds` on each of `dates`. Both may hold duplicates. */
export async function loadPrices(
  transaction: DatabaseTransaction,
  fundIds: string[],
  dates: IsoDate[],
): Promise<PriceLookup> {
  const distinctDates = [...new Set(dates)];
  // One row per fund, because parsing a row costs more than finding its price.
  const { rows } = await sql<{ fundId: string; unitPrices: (string | null)[] }>`
    SELECT fund.id AS fund_id, to_json(ARRAY(
      SELECT (
        SELECT unit_price::text FROM fund_prices
        WHERE fund_id = fund.id AND priced_on <= date ORDER BY priced_on DESC LIMIT 1
      )
      FROM unnest(${distinctDates}::date[]) WITH ORDINALITY AS dates (date, date_index) ORDER BY date_index
    )) AS unit_prices
    FROM unnest(${[...new Set(fundIds)]}::text[]) AS fund (id)
  `.execute(transaction);
  const unitPricesByFundId = new Map(rows.map(({ fundId, unitPrices }) => [fundId, unitPrices]));

  return (fundId, date) => {
    const unitPrice = unitPricesByFundId.get(fundId)?.[distinctDates.indexOf(date)];
    if (!unitPrice) {
      throw new RangeError(`fund ${fundId} has no price on or before ${date}`);
    }
    return unitPrice;
  };
}

/** Returns the date of the latest price of each of `fundIds`, which may hold duplicates. */
export async function listLatestPriceDates(
  transaction: DatabaseTransaction,
  fundIds: string[],
): Promise<Map<string, IsoDate>> {
  const { rows } = await sql<{ id: string; pricedOn: IsoDate }>`
    SELECT id, (SELECT max(priced_on) FROM fund_prices WHERE fund_id = id) AS priced_on
    FROM unnest(${[...new Set(fundIds)]}::text[]) AS id
  `.execute(transaction);
  return new Map(rows.map(({ id, pricedOn }) => [id, pricedOn]));
}
