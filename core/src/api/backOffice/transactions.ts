import * as v from 'valibot';
import { createTextSchema, dateSchema, uuidSchema } from '../../fields';
import { SAVINGS_ACCOUNT_TYPES } from '../../savings/savingsAccount';
import { transactionSummarySchema } from '../../savings/transaction';
import { emptyResponseSchema, type Endpoint } from '../endpoint';
import { groupNoSchema, memberNoSchema } from '../plans';
import { batchResultSchema, createBatchSchema } from './batches';
import { fundIdSchema } from './funds';
import { nextCursorSchema, serialIdSchema } from './pages';
import { boundedCentsSchema } from './savings';

const transactionRowSchema = v.object({
  /** Unique across payroll contributions, fees, distributions and opening holdings. */
  externalId: createTextSchema(100),
  groupNo: groupNoSchema,
  memberNo: memberNoSchema,
  /** `null` means the group's payroll account. */
  accountType: v.optional(v.nullable(v.picklist(SAVINGS_ACCOUNT_TYPES)), null),
  amountCents: boundedCentsSchema,
});

export const PAYROLL_SOURCES = ['payroll', 'employer'] as const;

export const payrollRowSchema = v.object({ ...transactionRowSchema.entries, source: v.picklist(PAYROLL_SOURCES) });

export const openingHoldingRowSchema = v.object({
  ...v.omit(transactionRowSchema, ['amountCents']).entries,
  accountType: v.picklist(SAVINGS_ACCOUNT_TYPES),
  fundId: fundIdSchema,
  units: v.pipe(v.string(), v.regex(/^\d{1,9}(\.\d{1,6})?$/, 'amount_invalid')),
});

export type PayrollRow = v.InferOutput<typeof payrollRowSchema>;
export type OpeningHoldingRow = v.InferOutput<typeof openingHoldingRowSchema>;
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

export const listShortfallsEndpoint = {
  method: 'GET',
  path: '/back-office/shortfalls',
  access: 'backOffice',
  summary: 'List one page of the returned or reversed transactions that their accounts could not repay, oldest first',
  query: v.object({ cursor: v.optional(serialIdSchema) }),
  response: v.object({ shortfalls: v.array(shortfallSchema), nextCursor: nextCursorSchema }),
} satisfies Endpoint;

export const resolveShortfallEndpoint = {
  method: 'POST',
  path: '/back-office/shortfalls/:transactionId/resolve',
  access: 'backOffice',
  summary: 'Record that a shortfall was recovered or written off, which allows withdrawals again',
  params: v.object({ transactionId: uuidSchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;

/** `from` and `to` are inclusive, and are compared with `occurredOn`. */
const transactionFilterSchema = v.object({
  planId: v.optional(uuidSchema),
  from: v.optional(dateSchema),
  to: v.optional(dateSchema),
});

/** The order of the fields is the order of the export's columns. */
export const transactionRecordSchema = v.object({
  transactionId: v.string(),
  externalId: v.nullable(v.string()),
  /** The date in the plan's province, which decides the tax year. */
  occurredOn: v.string(),
  planId: v.string(),
  groupNo: v.string(),
  memberNo: v.string(),
  holderFirstName: v.string(),
  holderLastName: v.string(),
  ...v.pick(transactionSummarySchema, ['accountType', 'kind', 'source', 'status', 'amountCents']).entries,
  federalTaxCents: v.number(),
  provincialTaxCents: v.number(),
  netCents: v.number(),
  taxProvince: v.nullable(v.string()),
  reversalReason: v.nullable(v.string()),
});

export type TransactionRecordFilter = v.InferOutput<typeof transactionFilterSchema>;

export const listTransactionRecordsEndpoint = {
  method: 'GET',
  path: '/back-office/transactions',
  access: 'backOffice',
  summary: 'List one page of savings transactions with the tax withheld, oldest first',
  query: v.object({ ...transactionFilterSchema.entries, cursor: v.optional(serialIdSchema) }),
  response: v.object({ transactions: v.array(transactionRecordSchema), nextCursor: nextCursorSchema }),
} satisfies Endpoint;

export const exportTransactionsEndpoint = {
  method: 'GET',
  path: '/back-office/transactions.csv',
  access: 'backOffice',
  summary: 'Export every matching savings transaction with the tax withheld, oldest first',
  query: transactionFilterSchema,
  response: v.never(),
  responseMediaTypes: ['text/csv'],
  isAudited: true,
} satisfies Endpoint;

export const reverseTransactionEndpoint = {
  method: 'POST',
  path: '/back-office/transactions/:transactionId/reversal',
  access: 'backOffice',
  summary: 'Reverse a transaction that the back office recorded by mistake',
  params: v.object({ transactionId: uuidSchema }),
  body: v.object({ reason: createTextSchema(500) }),
  response: v.object({ shortfallCents: v.number() }),
} satisfies Endpoint;
