import type { IsoDate } from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { loadPrices } from '../funds/loadPrices';
import { buildTrades, sumTradeCents, type Order, type Trade } from './trades';
import { addUnits, ZERO_UNITS, type Units } from './units';

// Every function here requires the caller to hold the lock of each plan.

export interface Posting {
  transactionId: string;
  planId: string;
  accountId: string;
  postedOn: IsoDate;
  isReversal: boolean;
  order: Order;
}

export interface PricedPosting extends Posting {
  trades: Trade[];
}

type UnitsByFund = Map<string, Units>;

async function loadHoldings(transaction: DatabaseTransaction, accountIds: string[]): Promise<Map<string, UnitsByFund>> {
  const rows = await transaction
    .selectFrom('holdings')
    .select(['accountId', 'fundId', 'units'])
    .where(sql<boolean>`account_id = ANY (${accountIds}::uuid[])`)
    .orderBy('fundId')
    .execute();
  const holdingsByAccount = new Map(accountIds.map((accountId) => [accountId, new Map<string, Units>()]));
  for (const { accountId, fundId, units } of rows) {
    holdingsByAccount.get(accountId)?.set(fundId, units);
  }
  return holdingsByAccount;
}

function listOrderFundIds(order: Order): string[] {
  if (order.type === 'transferIn') {
    return [order.fundId];
  }
  return order.type === 'sell' ? [] : order.allocation.map(({ fundId }) => fundId);
}

/** Calculates the trades of `postings`, in order, at the latest prices. It writes nothing. */
export async function priceOrders(transaction: DatabaseTransaction, postings: Posting[]): Promise<PricedPosting[]> {
  const holdingsByAccount = await loadHoldings(transaction, [...new Set(postings.map(({ accountId }) => accountId))]);
  const heldFundIds = [...holdingsByAccount.values()].flatMap((unitsByFund) => [...unitsByFund.keys()]);
  const getUnitPrice = await loadPrices(
    transaction,
    [...heldFundIds, ...postings.flatMap(({ order }) => listOrderFundIds(order))],
    postings.map(({ postedOn }) => postedOn),
  );

  return postings.map((posting) => {
    const unitsByFund = holdingsByAccount.get(posting.accountId) ?? new Map<string, Units>();
    const getUnits = (fundId: string): Units => unitsByFund.get(fundId) ?? ZERO_UNITS;
    const positions = [...new Set([...unitsByFund.keys(), ...listOrderFundIds(posting.order)])].map((fundId) => ({
      fundId,
      units: getUnits(fundId),
      unitPrice: getUnitPrice(fundId, posting.postedOn),
    }));
    const trades = buildTrades(posting.order, positions);
    for (const { fundId, units } of trades) {
      unitsByFund.set(fundId, addUnits(getUnits(fundId), units));
    }
    return { ...posting, trades };
  });
}

/** Appends the trades to the ledger and adds them to the holdings. Their transactions must exist. */
export async function postTrades(transaction: DatabaseTransaction, postings: PricedPosting[]): Promise<void> {
  const entries = postings.flatMap(({ order, trades, ...posting }) =>
    trades.map((trade) => ({ ...posting, ...trade })),
  );
  await sql`
    WITH entries AS (
      INSERT INTO ledger_entries
        (transaction_id, is_reversal, fund_id, plan_id, account_id, units, unit_price, amount_cents, posted_on, kind, source)
      SELECT entry.*, kind, source FROM json_to_recordset(${JSON.stringify(entries)}) AS entry (
        "transactionId" uuid, "isReversal" boolean, "fundId" text, "planId" uuid, "accountId" uuid,
        units numeric, "unitPrice" numeric, "amountCents" integer, "postedOn" date
      )
      LEFT JOIN transactions ON transactions.id = entry."transactionId"
      RETURNING account_id, fund_id, plan_id, units
    )
    INSERT INTO holdings (account_id, fund_id, plan_id, units)
    SELECT account_id, fund_id, plan_id, sum(units) + coalesce(
      (SELECT units FROM holdings WHERE account_id = entries.account_id AND fund_id = entries.fund_id), 0
    )
    FROM entries GROUP BY account_id, fund_id, plan_id
    ON CONFLICT (account_id, fund_id) DO UPDATE SET units = excluded.units
  `.execute(transaction);
}

/** Prices and posts one order. Returns the change in the account's balance, in cents. */
export async function postOrder(transaction: DatabaseTransaction, posting: Posting): Promise<number> {
  const pricedPostings = await priceOrders(transaction, [posting]);
  await postTrades(transaction, pricedPostings);
  return sumTradeCents(pricedPostings.flatMap(({ trades }) => trades));
}
