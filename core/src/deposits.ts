import * as v from 'valibot';
import { maskedBankAccountSchema } from './bankAccount';

const PAYOUT_STATUSES = ['Pending', 'Exported', 'Settled', 'Failed'] as const;

export const depositAccountSchema = v.object({ ...maskedBankAccountSchema.entries, updatedAt: v.string() });

/** The fields that insurance and savings plans share about the money that they pay out. */
export const planDepositsSchema = v.object({
  /** Receives the plan's claim payments or withdrawals. */
  depositAccount: v.nullable(depositAccountSchema),
  /** The total of the payouts that have not gone to the bank. Without `depositAccount` they wait for one. */
  pendingPayoutCents: v.number(),
});

/** Until a payout is exported, `accountLast4` is that of the plan's deposit account, if any. */
export const payoutSummarySchema = v.object({
  status: v.picklist(PAYOUT_STATUSES),
  accountLast4: v.nullable(v.string()),
});

export type DepositAccount = v.InferOutput<typeof depositAccountSchema>;
export type PlanDeposits = v.InferOutput<typeof planDepositsSchema>;
export type PayoutSummary = v.InferOutput<typeof payoutSummarySchema>;
