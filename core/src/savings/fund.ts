import * as v from 'valibot';

export const MAX_FUND_RISK = 5;

const sharePctSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100));

/** A fund's percent in each asset class. */
export const assetMixSchema = v.object({
  shortTerm: sharePctSchema,
  fixedIncome: sharePctSchema,
  canadianEquity: sharePctSchema,
  usEquity: sharePctSchema,
  otherDevelopedEquity: sharePctSchema,
  emergingEquity: sharePctSchema,
});

export const fundSchema = v.object({
  id: v.string(),
  name: v.object({ en: v.string(), fr: v.string() }),
  /** From 1 to `MAX_FUND_RISK`. */
  risk: v.number(),
  /** The yearly management fee, which unit prices already reflect. */
  feePct: v.number(),
  assetMix: assetMixSchema,
  /** The latest price of one unit, in dollars, as a decimal. */
  unitPrice: v.string(),
  pricedOn: v.string(),
  /** `null` when the price history is shorter than the period. */
  return1yPct: v.nullable(v.number()),
  /** Annualized. */
  return5yPct: v.nullable(v.number()),
});

export type AssetMix = v.InferOutput<typeof assetMixSchema>;
export type Fund = v.InferOutput<typeof fundSchema>;

/** Returns the compound yearly change from `startPrice` to `endPrice`, in percent with two decimals. */
export function calculateFundReturnPct(startPrice: string, endPrice: string, yearCount: number): number {
  const annualRate = (Number(endPrice) / Number(startPrice)) ** (1 / yearCount) - 1;
  return Math.round(annualRate * 10_000) / 100;
}
