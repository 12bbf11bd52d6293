import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Allocation } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { postTrades, priceOrders, type Posting } from '../ledger/postOrders';
import { sumTradeCents } from '../ledger/trades';
import type { PlanTerms } from './getPlanTerms';
import { saveAllocation } from './saveAllocation';

async function rebalanceAccounts(
  transaction: DatabaseTransaction,
  { id: planId, today }: PlanTerms,
  allocation: Allocation,
  now: Date,
): Promise<void> {
  const accounts = await transaction
    .selectFrom('savingsAccounts')
    .select('id')
    .where('planId', '=', planId)
    .orderBy('type')
    .execute();
  const postings = accounts.map(({ id }): Posting => ({
    transactionId: randomUUID(),
    planId,
    accountId: id,
    postedOn: today,
    isReversal: false,
    order: { type: 'rebalance', allocation },
  }));
  const pricedPostings = (await priceOrders(transaction, postings)).filter(({ trades }) => trades.length > 0);
  for (const { transactionId, accountId, trades } of pricedPostings) {
    const amountCents = sumTradeCents(trades.filter((trade) => trade.amountCents > 0));
    await transaction
      .insertInto('transactions')
      .values({
        id: transactionId,
        planId,
        accountId,
        kind: 'Transfer',
        source: 'member',
        status: 'Settled',
        amountCents,
        occurredAt: now,
      })
      .execute();
  }
  await postTrades(transaction, pricedPostings);
}

/** Saves `allocation` and moves the balance of every account to it. A repeated `transferId` changes nothing. */
export async function transferBalance(
  transaction: DatabaseTransaction,
  plan: PlanTerms,
  { transferId, allocation }: { transferId: string; allocation: Allocation },
  now: Date,
): Promise<void> {
  const earlierRequest = await transaction
    .selectFrom('transferRequests')
    .select('allocation')
    .where('planId', '=', plan.id)
    .where('id', '=', transferId)
    .executeTakeFirst();
  if (earlierRequest) {
    if (!isDeepStrictEqual(earlierRequest.allocation, allocation)) {
      throw new ApiError('id_conflict', `transfer ${transferId} exists with another allocation`);
    }
    return;
  }
  await saveAllocation(transaction, plan, allocation);
  await transaction
    .insertInto('transferRequests')
    .values({ planId: plan.id, id: transferId, allocation: JSON.stringify(allocation) })
    .execute();
  await rebalanceAccounts(transaction, plan, allocation, now);
}
