import { randomUUID } from 'node:crypto';
import type { BatchResult, OpeningHoldingRow, PayrollRow, TransactionRow } from '@tandem/core/back-office';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { mapChunks } from '../../db/mapChunks';
import { ApiError } from '../../http/ApiError';
import { assertNoRowErrors, type RowError } from '../../http/rowErrors';
import { loadAllocations, type AllocationLookup } from '../ledger/loadAllocations';
import { postTrades, priceOrders, type Posting } from '../ledger/postOrders';
import { sumTradeCents, type Order } from '../ledger/trades';
import { resolveBatchRows, type BatchRow, type ResolvedRow } from './resolveBatchRows';

type NewRow = ResolvedRow & { transactionId: string };

function buildOrder(row: ResolvedRow, getAllocation: AllocationLookup): Order {
  const { kind, planId, fundId, amountCents } = row;
  if (kind === 'Transfer') {
    return { type: 'transferIn', fundId, units: row.units, amountCents };
  }
  if (kind === 'Fee') {
    return { type: 'sell', amountCents };
  }
  return { type: 'buy', amountCents, allocation: fundId === null ? getAllocation(planId) : [{ fundId, pct: 100 }] };
}

async function insertTransactions(transaction: DatabaseTransaction, rows: NewRow[], now: Date): Promise<void> {
  const { numAffectedRows } = await sql`
    INSERT INTO transactions (id, plan_id, account_id, kind, source, amount_cents, external_id, fund_id, status, occurred_at)
    SELECT *, 'Settled', ${now} FROM json_to_recordset(${JSON.stringify(rows)}) AS (
      "transactionId" uuid, "planId" uuid, "accountId" uuid, kind transaction_kind, source transaction_source,
      "amountCents" integer, "externalId" text, "fundId" text
    )
    ON CONFLICT (external_id) DO NOTHING
  `.execute(transaction);
  if (Number(numAffectedRows) !== rows.length) {
    throw new ApiError('id_conflict', 'a concurrent request recorded an externalId of this batch for another plan');
  }
}

/** Returns the cents that each row moved, which is less than its amount for a fee above the balance. */
async function recordChunk(transaction: DatabaseTransaction, chunk: ResolvedRow[], now: Date): Promise<number[]> {
  const rows = chunk.map((row): NewRow => ({ transactionId: randomUUID(), ...row }));
  const getAllocation = await loadAllocations(
    transaction,
    rows.map(({ planId }) => planId),
  );
  const postings = rows.map((row): Posting => {
    const { transactionId, planId, accountId, postedOn } = row;
    return { transactionId, planId, accountId, postedOn, isReversal: false, order: buildOrder(row, getAllocation) };
  });
  const pricedPostings = await priceOrders(transaction, postings);
  await insertTransactions(transaction, rows, now);
  await postTrades(transaction, pricedPostings);
  return pricedPostings.map(({ trades }) => Math.abs(sumTradeCents(trades)));
}

function findAmountError({ amountCents }: ResolvedRow, movedCents = amountCents): RowError | undefined {
  const message = `amountCents (${amountCents}) exceeds balanceCents (${movedCents})`;
  return movedCents < amountCents ? { field: 'amountCents', code: 'amount_exceeds_available', message } : undefined;
}

/** Settles `rows` in order, at the latest prices. The number of queries grows with chunks, not with rows. */
async function recordBatch(transaction: DatabaseTransaction, rows: BatchRow[], now: Date): Promise<BatchResult> {
  const resolvedRows = await resolveBatchRows(transaction, rows, now);
  const newRows = resolvedRows.filter(({ isRepeated }) => !isRepeated);
  const movedCents = await mapChunks(newRows, (chunk) => recordChunk(transaction, chunk, now));
  const movedCentsByRow = new Map(newRows.map((row, index) => [row, movedCents[index]]));
  assertNoRowErrors(resolvedRows.map((row) => findAmountError(row, movedCentsByRow.get(row))));
  return { recordedCount: newRows.length, repeatedCount: rows.length - newRows.length };
}

export function recordPayrollContributions(
  transaction: DatabaseTransaction,
  rows: PayrollRow[],
  now: Date,
): Promise<BatchResult> {
  return recordBatch(
    transaction,
    rows.map((row): BatchRow => ({ kind: 'Contribution', fundId: null, ...row })),
    now,
  );
}

export function recordFees(transaction: DatabaseTransaction, rows: TransactionRow[], now: Date): Promise<BatchResult> {
  return recordBatch(
    transaction,
    rows.map((row): BatchRow => ({ kind: 'Fee', source: null, fundId: null, ...row })),
    now,
  );
}

export function recordDistributions(
  transaction: DatabaseTransaction,
  rows: (TransactionRow & { fundId: string })[],
  now: Date,
): Promise<BatchResult> {
  return recordBatch(
    transaction,
    rows.map((row): BatchRow => ({ kind: 'Return', source: null, ...row })),
    now,
  );
}

/** A Transfer counts neither as a contribution nor as growth. */
export function recordOpeningHoldings(
  transaction: DatabaseTransaction,
  rows: OpeningHoldingRow[],
  now: Date,
): Promise<BatchResult> {
  return recordBatch(
    transaction,
    rows.map((row): BatchRow => ({ kind: 'Transfer', source: null, ...row })),
    now,
  );
}
