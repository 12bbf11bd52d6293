import * as v from 'valibot';
import { dateSchema, nameSchema } from '../../fields';
import { assetMixSchema, MAX_FUND_RISK } from '../../savings/fund';
import { hasAtMostTwoDecimals } from '../../savings/payroll';
import { emptyResponseSchema, type Endpoint } from '../endpoint';
import { batchResultSchema, createBatchSchema } from './batches';

export const fundIdSchema = v.pipe(v.string('required'), v.trim(), v.toUpperCase(), v.regex(/^[A-Z\d-]{1,40}$/));

const fundRecordSchema = v.object({
  nameEn: nameSchema,
  nameFr: nameSchema,
  risk: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_FUND_RISK)),
  feePct: v.pipe(v.number(), v.minValue(0), v.maxValue(10), v.check(hasAtMostTwoDecimals)),
  assetMix: v.pipe(
    assetMixSchema,
    v.check((mix) => Object.values(mix).reduce((totalPct, pct) => totalPct + pct) === 100, 'allocation_total_invalid'),
  ),
});

export const fundPriceRowSchema = v.object({
  fundId: fundIdSchema,
  pricedOn: dateSchema,
  /** Dollars as a decimal string, from 0.01 to below 10,000: a millionth of a unit must be worth less than a cent. */
  unitPrice: v.pipe(
    v.string('required'),
    v.regex(/^\d{1,4}(\.\d{1,6})?$/, 'amount_invalid'),
    v.check((unitPrice) => Number(unitPrice) >= 0.01, 'amount_invalid'),
  ),
});

export type FundRecord = v.InferOutput<typeof fundRecordSchema>;
export type FundPriceRow = v.InferOutput<typeof fundPriceRowSchema>;

export const saveFundEndpoint = {
  method: 'PUT',
  path: '/back-office/funds/:fundId',
  access: 'backOffice',
  summary: 'Create or replace a fund',
  params: v.object({ fundId: fundIdSchema }),
  body: fundRecordSchema,
  response: emptyResponseSchema,
} satisfies Endpoint;

export const recordFundPricesEndpoint = {
  method: 'POST',
  path: '/back-office/fund-prices',
  access: 'backOffice',
  summary: "Append unit prices, each dated after its fund's latest price and not in the future",
  body: createBatchSchema(fundPriceRowSchema),
  response: batchResultSchema,
} satisfies Endpoint;
