import type { TransactionSummary } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';

export interface TransactionFilter {
  transactionId?: string;
  planId?: string;
  accountId?: string;
  /** The id of the last transaction of the previous page. */
  cursor?: string;
  limit?: number;
}

/** Newest first. */
export async function listTransactions(
  transaction: DatabaseTransaction,
  { transactionId, planId, accountId, cursor, limit }: TransactionFilter,
): Promise<TransactionSummary[]> {
  let query = transaction
    .selectFrom('transactions')
    .innerJoin('savingsAccounts', 'savingsAccounts.id', 'transactions.accountId')
    .select(['transactions.id', 'transactions.planId', 'accountId', 'savingsAccounts.type as accountType'])
    .select(['kind', 'source', 'status', 'amountCents', 'occurredAt'])
    .orderBy('sequenceNo', 'desc');
  if (transactionId !== undefined) {
    query = query.where('transactions.id', '=', transactionId);
  }
  if (planId !== undefined) {
    query = query.where('transactions.planId', '=', planId);
  }
  if (accountId !== undefined) {
    query = query.where('accountId', '=', accountId);
  }
  if (cursor !== undefined) {
    query = query.where(
      'sequenceNo',
      '<',
      transaction.selectFrom('transactions').select('sequenceNo').where('id', '=', cursor),
    );
  }
  if (limit !== undefined) {
    query = query.limit(limit);
  }
  const rows = await query.execute();
  return rows.map((row) => ({ ...row, occurredAt: row.occurredAt.toISOString() }));
}
