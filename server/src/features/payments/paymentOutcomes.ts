import type { TransactionStatus } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { recordPaymentStatus } from '../../payments/gatewayRecords';
import { getAllocation } from '../ledger/loadAllocations';
import { postOrder, type Posting } from '../ledger/postOrders';
import { reverseDeposit } from '../ledger/reverseDeposit';
import { notifyPlanMember } from '../notifications/notifyMember';
import { getPlanTermsForUpdate } from '../savings/getPlanTerms';

// `transaction` is an owner transaction: a payment completes even after its plan is unlinked.

interface Contribution extends Pick<Posting, 'transactionId' | 'planId' | 'accountId' | 'postedOn'> {
  status: TransactionStatus;
  amountCents: number;
}

/** Locks the plan, then the gateway's payment, then the contribution. Closing a mandate takes the last two in that order. */
async function recordOutcome(
  transaction: DatabaseTransaction,
  paymentId: string,
  outcome: 'Settled' | 'Failed',
  now: Date,
): Promise<Contribution> {
  const query = transaction
    .selectFrom('transactions')
    .select(['id as transactionId', 'planId', 'accountId', 'status', 'amountCents'])
    .where('gatewayPaymentId', '=', paymentId);
  const { planId } = await query.executeTakeFirstOrThrow(
    () => new ApiError('not_found', `payment ${paymentId} does not exist`),
  );
  const { today } = await getPlanTermsForUpdate(transaction, planId, now);
  await recordPaymentStatus(transaction, paymentId, outcome);
  return { ...(await query.forNoKeyUpdate().executeTakeFirstOrThrow()), postedOn: today };
}

/** Buys the contribution's units. Does nothing to one that is already Settled, or Failed, which is final. */
export async function confirmPayment(transaction: DatabaseTransaction, paymentId: string, now: Date): Promise<void> {
  const { status, amountCents, ...posting } = await recordOutcome(transaction, paymentId, 'Settled', now);
  if (status !== 'Pending') {
    return;
  }
  const allocation = await getAllocation(transaction, posting.planId);
  await postOrder(transaction, { ...posting, isReversal: false, order: { type: 'buy', amountCents, allocation } });
  await transaction
    .updateTable('transactions')
    .set({ status: 'Settled' })
    .where('id', '=', posting.transactionId)
    .execute();
}

/** A bank can return a debit after it settled. The account then repays what it can, and the rest is a shortfall. */
export async function failPayment(transaction: DatabaseTransaction, paymentId: string, now: Date): Promise<void> {
  const { status, amountCents, ...posting } = await recordOutcome(transaction, paymentId, 'Failed', now);
  if (status === 'Failed') {
    return;
  }
  const shortfallCents = status === 'Settled' ? await reverseDeposit(transaction, posting, amountCents) : 0;
  const { transactionId, planId } = posting;
  await transaction
    .updateTable('transactions')
    .set({ status: 'Failed', shortfallCents })
    .where('id', '=', transactionId)
    .execute();
  await notifyPlanMember(transaction, planId, { kind: 'contributionFailed', subjectId: transactionId }, now);
}
