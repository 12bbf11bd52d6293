import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { loadAllocations } from '../ledger/loadAllocations';
import { postTrades, priceOrders, type Posting } from '../ledger/postOrders';
import { recordPaymentOutcome } from './recordPaymentOutcome';

/** Buys each contribution's units. Does nothing to one that is already Settled, or Failed, which is final. */
export async function confirmPayments(
  transaction: DatabaseTransaction,
  paymentIds: string[],
  now: Date,
): Promise<void> {
  const contributions = await recordPaymentOutcome(transaction, paymentIds, 'Settled', now);
  const pendingContributions = contributions.filter(({ status }) => status === 'Pending');
  const getAllocation = await loadAllocations(
    transaction,
    pendingContributions.map(({ planId }) => planId),
  );
  const postings = pendingContributions.map(({ status, amountCents, ...posting }): Posting => ({
    ...posting,
    isReversal: false,
    order: { type: 'buy', amountCents, allocation: getAllocation(posting.planId) },
  }));
  await postTrades(transaction, await priceOrders(transaction, postings));
  await transaction
    .updateTable('transactions')
    .set({ status: 'Settled' })
    .where(sql<boolean>`id = ANY (${postings.map(({ transactionId }) => transactionId)}::uuid[])`)
    .execute();
}
