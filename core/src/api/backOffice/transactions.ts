import * as v from 'valibot';
import { createTextSchema, uuidSchema } from '../../fields';
import { SAVINGS_ACCOUNT_TYPES } from '../../savings/savingsAccount';
import { emptyResponseSchema, type Endpoint } from '../endpoint';
import { groupNoSchema, memberNoSchema } from '../plans';
import { batchResultSchema, createBatchSchema, fundIdSchema } from './funds';
import { boundedCentsSchema } from './savings';

const transactionRowSchema = v.object({
  /** Unique across payroll contributions, fees and distributions. */
  externalId: createTextSchema(100),
  groupNo: groupNoSchema,
  memberNo: memberNoSchema,
  /** `null` means the group's payroll account. */
  accountType: v.optional(v.nullable(v.picklist(SAVINGS_ACCOUNT_TYPES)), null),
  amountCents: boundedCentsSchema,
});

export const payrollRowSchema = v.object({
  ...transactionRowSchema.entries,
  source: v.picklist(['payroll', 'employer']),
});

export type TransactionRow = v.InferOutput<typeof transactionRowSchema>;

export const recordPayrollContributionsEndpoint = {
  method: 'POST',
  path: '/back-office/payroll-contributions',
  access: 'backOffice',
  summary: "Invest payroll deductions and employer contributions according to each plan's allocation",
  body: createBatchSchema(payrollRowSchema),
  response: batchResultSchema,
} satisfies Endpoint;

export const recordFeesEndpoint = {
  method: 'POST',
  path: '/back-office/fees',
  access: 'backOffice',
  summary: 'Charge fees by selling units pro rata',
  body: createBatchSchema(transactionRowSchema),
  response: batchResultSchema,
} satisfies Endpoint;

export const recordDistributionsEndpoint = {
  method: 'POST',
  path: '/back-office/distributions',
  access: 'backOffice',
  summary: 'Reinvest distributions in the fund that paid them',
  body: createBatchSchema(v.object({ ...transactionRowSchema.entries, fundId: fundIdSchema })),
  response: batchResultSchema,
} satisfies Endpoint;

const shortfallSchema = v.object({
  transactionId: v.string(),
  groupNo: v.string(),
  memberNo: v.string(),
  amountCents: v.number(),
  shortfallCents: v.number(),
});

export type Shortfall = v.InferOutput<typeof shortfallSchema>;

export const listShortfallsEndpoint = {
  method: 'GET',
  path: '/back-office/shortfalls',
  access: 'backOffice',
  summary: 'List the returned debits that their accounts could not repay in full, oldest first',
  response: v.object({ shortfalls: v.array(shortfallSchema) }),
} satisfies Endpoint;

export const resolveShortfallEndpoint = {
  method: 'POST',
  path: '/back-office/shortfalls/:transactionId/resolve',
  access: 'backOffice',
  summary: 'Record that a shortfall was recovered or written off, which allows withdrawals again',
  params: v.object({ transactionId: uuidSchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;
