import { getToday, type TransactionStatus } from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { recordPaymentStatus } from '../../payments/gatewayRecords';
import type { Posting } from '../ledger/postOrders';
import { lockPlans } from '../plans/lockPlan';

interface LockedContribution extends Omit<Posting, 'isReversal' | 'order'> {
  status: TransactionStatus;
  amountCents: number;
}

/**
 * Records `outcome` for the gateway and returns the contributions of the distinct `paymentIds`, unchanged. It locks the
 * plans, then the gateway's payments, then the contributions; closing a mandate takes the last two in that order.
 * `transaction` is an owner transaction: a payment completes even after its plan is unlinked.
 */
export async function recordPaymentOutcome(
  transaction: DatabaseTransaction,
  paymentIds: string[],
  outcome: 'Settled' | 'Failed',
  now: Date,
): Promise<LockedContribution[]> {
  const query = transaction
    .selectFrom('transactions')
    .innerJoin('plans', 'plans.id', 'transactions.planId')
    .select(['transactions.id as transactionId', 'planId', 'accountId', 'status', 'amountCents', 'province'])
    .where(sql<boolean>`gateway_payment_id = ANY (${paymentIds}::text[])`)
    .orderBy('sequenceNo');
  const planIds = (await query.execute()).map(({ planId }) => planId);
  if (planIds.length < paymentIds.length) {
    throw new ApiError('not_found', `paymentIds (${paymentIds.join(', ')}) include a payment that does not exist`);
  }
  await lockPlans(transaction, planIds);
  await recordPaymentStatus(transaction, paymentIds, outcome);
  const contributions = await query.forNoKeyUpdate('transactions').execute();
  return contributions.map(({ province, ...contribution }) => ({ ...contribution, postedOn: getToday(province, now) }));
}
