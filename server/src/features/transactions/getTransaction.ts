import type { Transaction, TransactionSummary } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { findPayout } from '../payouts/findPayout';
import { listTransactions } from './listTransactions';

async function listTrades(transaction: DatabaseTransaction, transactionId: string): Promise<Transaction['trades']> {
  const rows = await transaction
    .selectFrom('ledgerEntries')
    .innerJoin('funds', 'funds.id', 'ledgerEntries.fundId')
    .select(['fundId', 'nameEn', 'nameFr', 'units', 'unitPrice', 'amountCents', 'postedOn', 'isReversal'])
    .where('transactionId', '=', transactionId)
    .orderBy('isReversal')
    .orderBy('risk')
    .orderBy('fundId')
    .execute();
  return rows.map(({ nameEn, nameFr, ...trade }) => ({ ...trade, fundName: { en: nameEn, fr: nameFr } }));
}

async function addDetails(transaction: DatabaseTransaction, summary: TransactionSummary): Promise<Transaction> {
  const row = await transaction
    .selectFrom('transactions')
    .leftJoin('mandates', 'mandates.id', 'transactions.mandateId')
    .select(['federalTaxCents', 'provincialTaxCents', 'shortfallCents', 'shortfallResolvedAt', 'mandates.accountLast4'])
    .where('transactions.id', '=', summary.id)
    .executeTakeFirstOrThrow();
  const withholding = {
    federalCents: row.federalTaxCents,
    provincialCents: row.provincialTaxCents,
    netCents: summary.amountCents - row.federalTaxCents - row.provincialTaxCents,
  };
  const payout = summary.kind === 'Withdrawal' ? await findPayout(transaction, { withdrawalId: summary.id }) : null;
  return {
    ...summary,
    trades: await listTrades(transaction, summary.id),
    withholding: summary.kind === 'Withdrawal' ? withholding : null,
    bankAccountLast4: payout?.accountLast4 ?? row.accountLast4,
    shortfallCents: row.shortfallResolvedAt === null ? row.shortfallCents : 0,
  };
}

export async function findTransaction(
  transaction: DatabaseTransaction,
  transactionId: string,
): Promise<Transaction | undefined> {
  const [summary] = await listTransactions(transaction, { transactionId });
  return summary && addDetails(transaction, summary);
}

export async function getTransaction(transaction: DatabaseTransaction, transactionId: string): Promise<Transaction> {
  const savingsTransaction = await findTransaction(transaction, transactionId);
  if (!savingsTransaction) {
    throw new ApiError('not_found', `transaction ${transactionId} does not exist`);
  }
  return savingsTransaction;
}
