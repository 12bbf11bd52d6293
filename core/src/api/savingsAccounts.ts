import * as v from 'valibot';
import { uuidSchema } from '../fields';
import { personalReturnSchema } from '../savings/returns';
import type { Endpoint } from './endpoint';

export const CHART_RANGES = ['1M', '1Y', '5Y'] as const;

const accountPerformanceSchema = v.object({
  /** Evenly spaced, oldest first, from the start of the range or of the account's history. Fewer than two make no line. */
  points: v.array(v.object({ date: v.string(), balanceCents: v.number(), netDepositCents: v.number() })),
  valuationDate: v.string(),
  /** The opening balance, plus the contributions, transfers and growth, less withdrawals, is `balanceCents`. */
  openingBalanceCents: v.number(),
  /** Payroll deductions and lump sums. */
  memberContributionCents: v.number(),
  employerContributionCents: v.number(),
  /** Money that came from outside the plan other than as a contribution. */
  transferredInCents: v.number(),
  withdrawalCents: v.number(),
  /** Market change and distributions, less fees. */
  growthCents: v.number(),
  balanceCents: v.number(),
  /** `null` when it is not available. */
  personalReturn: v.nullable(personalReturnSchema),
});

export type ChartRange = (typeof CHART_RANGES)[number];
export type AccountPerformance = v.InferOutput<typeof accountPerformanceSchema>;

export const getAccountPerformanceEndpoint = {
  method: 'GET',
  path: '/savings/accounts/:accountId/performance',
  access: 'member',
  summary: "Read an account's chart, contributions, growth and personal return over a range that ends today",
  params: v.object({ accountId: uuidSchema }),
  query: v.object({ range: v.picklist(CHART_RANGES) }),
  response: accountPerformanceSchema,
} satisfies Endpoint;
