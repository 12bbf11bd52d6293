import * as v from 'valibot';
import { SAVINGS_ACCOUNT_TYPES } from './savingsAccount';

/** `Return` is a distribution that buys units. `Transfer` moves the balance between funds, or in from another system. */
const TRANSACTION_KINDS = ['Contribution', 'Withdrawal', 'Fee', 'Return', 'Transfer'] as const;
const TRANSACTION_STATUSES = ['Pending', 'Settled', 'Failed'] as const;
const TRANSACTION_SOURCES = ['payroll', 'employer', 'member'] as const;

export const transactionSummarySchema = v.object({
  id: v.string(),
  planId: v.string(),
  accountId: v.string(),
  accountType: v.picklist(SAVINGS_ACCOUNT_TYPES),
  kind: v.picklist(TRANSACTION_KINDS),
  /** `null` for a Fee or a Return. */
  source: v.nullable(v.picklist(TRANSACTION_SOURCES)),
  status: v.picklist(TRANSACTION_STATUSES),
  /** Always positive, and before tax for a Withdrawal. */
  amountCents: v.number(),
  occurredAt: v.string(),
});

export type TransactionKind = (typeof TRANSACTION_KINDS)[number];
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];
export type TransactionSource = (typeof TRANSACTION_SOURCES)[number];
export type TransactionSummary = v.InferOutput<typeof transactionSummarySchema>;

/** Whether each kind adds to the balance (1), takes from it (-1) or leaves it unchanged (0). */
export const BALANCE_SIGN_BY_KIND: Record<TransactionKind, 1 | 0 | -1> = {
  Contribution: 1,
  Withdrawal: -1,
  Fee: -1,
  Return: 1,
  Transfer: 0,
};
