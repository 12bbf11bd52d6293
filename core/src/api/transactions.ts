import * as v from 'valibot';
import { uuidSchema } from '../fields';
import { contributionAmountSchema } from '../savings/contributions';
import { fundSchema } from '../savings/fund';
import { transactionSummarySchema } from '../savings/transaction';
import { withdrawalAmountSchema } from '../savings/withdrawals';
import { withholdingSchema } from '../savings/withholding';
import type { Endpoint } from './endpoint';
import { reauthenticationSchema } from './reauthentication';

export const TRANSACTION_PAGE_SIZE = 20;

const transactionSchema = v.object({
  ...transactionSummarySchema.entries,
  /** The units bought (positive) and sold (negative). A Pending contribution has none yet. */
  trades: v.array(
    v.object({
      fundId: v.string(),
      fundName: fundSchema.entries.name,
      units: v.string(),
      unitPrice: v.string(),
      amountCents: v.number(),
      postedOn: v.string(),
      /** Undoes a transaction that failed after it had settled. */
      isReversal: v.boolean(),
    }),
  ),
  /** `null` unless the kind is Withdrawal. */
  withholding: v.nullable(withholdingSchema),
  /** The bank account that a member's contribution is debited from, or that a withdrawal is paid to. */
  bankAccountLast4: v.nullable(v.string()),
  /** The part of a returned debit that the account could not repay and that is still owed. */
  shortfallCents: v.number(),
});

const contributionRequestSchema = v.object({
  id: uuidSchema,
  accountId: uuidSchema,
  amountCents: contributionAmountSchema,
});

const withdrawalRequestSchema = v.object({
  id: uuidSchema,
  accountId: uuidSchema,
  /** Before tax. */
  amountCents: withdrawalAmountSchema,
  reauthentication: reauthenticationSchema,
});

export type Transaction = v.InferOutput<typeof transactionSchema>;
export type ContributionRequest = v.InferOutput<typeof contributionRequestSchema>;
export type WithdrawalRequest = v.InferOutput<typeof withdrawalRequestSchema>;

export const listTransactionsEndpoint = {
  method: 'GET',
  path: '/savings/transactions',
  access: 'member',
  summary: 'List one page of transactions, newest first',
  query: v.object({
    planId: v.optional(uuidSchema),
    accountId: v.optional(uuidSchema),
    cursor: v.optional(uuidSchema),
  }),
  response: v.object({ transactions: v.array(transactionSummarySchema), nextCursor: v.nullable(v.string()) }),
} satisfies Endpoint;

export const getTransactionEndpoint = {
  method: 'GET',
  path: '/savings/transactions/:transactionId',
  access: 'member',
  summary: 'Read a transaction',
  params: v.object({ transactionId: uuidSchema }),
  response: transactionSchema,
} satisfies Endpoint;

export const createContributionEndpoint = {
  method: 'POST',
  path: '/savings/contributions',
  access: 'member',
  summary: 'Contribute a lump sum by debit; the transaction is Pending, or Failed when the payment is refused',
  body: contributionRequestSchema,
  response: transactionSchema,
} satisfies Endpoint;

export const createWithdrawalEndpoint = {
  method: 'POST',
  path: '/savings/withdrawals',
  access: 'member',
  summary: "Sell units and pay the amount, less tax, to the plan's deposit account",
  body: withdrawalRequestSchema,
  response: transactionSchema,
} satisfies Endpoint;
