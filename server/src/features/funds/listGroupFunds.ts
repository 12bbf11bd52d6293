import { calculateFundReturnPct, type AssetMix, type Fund, type IsoDate } from '@tandem/core';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';

interface FundRow {
  id: string;
  nameEn: string;
  nameFr: string;
  risk: number;
  feePct: string;
  assetMix: AssetMix;
  unitPrice: string;
  pricedOn: IsoDate;
  oneYearEarlierPrice: string | null;
  fiveYearsEarlierPrice: string | null;
}

function buildEarlierPriceSql(yearCount: number): RawBuilder<unknown> {
  return sql`(
    SELECT unit_price FROM fund_prices
    WHERE fund_id = funds.id AND priced_on <= (latest.priced_on - make_interval(years => ${yearCount}))::date
    ORDER BY priced_on DESC LIMIT 1
  )`;
}

function toFund({ nameEn, nameFr, oneYearEarlierPrice, fiveYearsEarlierPrice, ...row }: FundRow): Fund {
  const calculateReturnPct = (startPrice: string | null, yearCount: number): number | null =>
    startPrice === null ? null : calculateFundReturnPct(startPrice, row.unitPrice, yearCount);
  return {
    ...row,
    name: { en: nameEn, fr: nameFr },
    feePct: Number(row.feePct),
    return1yPct: calculateReturnPct(oneYearEarlierPrice, 1),
    return5yPct: calculateReturnPct(fiveYearsEarlierPrice, 5),
  };
}

/** Lowest risk first. Each return ends at the fund's latest price. */
export async function listGroupFunds(transaction: DatabaseTransaction, groupNo: string): Promise<Fund[]> {
  const { rows } = await sql<FundRow>`
    SELECT funds.id, name_en, name_fr, risk, fee_pct, asset_mix, latest.unit_price, latest.priced_on,
      ${buildEarlierPriceSql(1)} AS one_year_earlier_price,
      ${buildEarlierPriceSql(5)} AS five_years_earlier_price
    FROM savings_group_funds
    JOIN funds ON funds.id = savings_group_funds.fund_id
    CROSS JOIN LATERAL (
      SELECT unit_price, priced_on FROM fund_prices WHERE fund_id = funds.id ORDER BY priced_on DESC LIMIT 1
    ) latest
    WHERE group_no = ${groupNo}
    ORDER BY risk, funds.id
  `.execute(transaction);
  return rows.map(toFund);
}
