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
  const { rows } = await sql<{ fundId: string; date: IsoDate; unitPrice: string }>`
    SELECT fund.id AS fund_id, date, unit_price
    FROM unnest(${[...new Set(fundIds)]}::text[]) AS fund (id)
    CROSS JOIN unnest(${[...new Set(dates)]}::date[]) AS date
    CROSS JOIN LATERAL (
      SELECT unit_price FROM fund_prices WHERE fund_id = fund.id AND priced_on <= date ORDER BY priced_on DESC LIMIT 1
    ) price
  `.execute(transaction);
  const prices = new Map(rows.map(({ fundId, date, unitPrice }) => [`${fundId}/${date}`, unitPrice]));

  return (fundId, date) => {
    const unitPrice = prices.get(`${fundId}/${date}`);
    if (unitPrice === undefined) {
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
