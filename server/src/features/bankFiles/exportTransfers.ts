import { MAX_BANK_FILE_ITEM_COUNT } from '@tandem/core/back-office';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { decryptBankAccount } from '../../security/bankAccountEncryption';
import type { EncryptionKeys } from '../../security/fieldEncryption';
import { exportPayouts } from '../payouts/exportPayouts';
import { HOLDER_NAME_SQL } from '../plans/holderNameSql';
import type { BankTransfer } from './formatCpa005';
import { buildReference } from './references';

export interface ExportedTransfer extends BankTransfer {
  /** The id of a debit's payment or of a credit's payout. */
  id: string;
}

interface Selection {
  /** `undefined` selects every pending item. */
  references: Set<string> | undefined;
  maxCount: number;
}

function selectItems<Item extends { reference: string }>(items: Item[], { references, maxCount }: Selection): Item[] {
  return items.filter(({ reference }) => references?.has(reference) ?? true).slice(0, maxCount);
}

async function exportDebits(
  transaction: DatabaseTransaction,
  encryptionKeys: EncryptionKeys,
  selection: Selection,
): Promise<ExportedTransfer[]> {
  const pendingPayments = await transaction
    .selectFrom('gatewayPayments as payments')
    .innerJoin('transactions', 'transactions.gatewayPaymentId', 'payments.id')
    .innerJoin('savingsAccounts', 'savingsAccounts.id', 'transactions.accountId')
    .innerJoin('mandates', 'mandates.id', 'transactions.mandateId')
    .innerJoin('plans', 'plans.id', 'transactions.planId')
    .select(['payments.id', 'payments.amountCents', 'transactions.id as transactionId'])
    .select(['savingsAccounts.type as accountType', 'institution', 'transit', 'encryptedAccountNumber'])
    .select(HOLDER_NAME_SQL)
    .where('payments.status', '=', 'Pending')
    .orderBy('payments.createdAt')
    .forNoKeyUpdate('payments')
    // A locked payment is being failed with its mandate. Waiting for it could deadlock with that cancellation.
    .skipLocked()
    .execute();
  const payments = selectItems(
    pendingPayments.map((payment) => ({ ...payment, reference: buildReference('transaction', payment.transactionId) })),
    selection,
  );
  await transaction
    .updateTable('gatewayPayments')
    .set({ status: 'Exported' })
    .where(sql<boolean>`id = ANY (${payments.map(({ id }) => id)}::text[])`)
    .execute();
  return payments.map((payment) => ({
    ...payment,
    direction: 'debit',
    bankAccount: decryptBankAccount(encryptionKeys, payment),
  }));
}

async function exportCredits(
  transaction: DatabaseTransaction,
  encryptionKeys: EncryptionKeys,
  selection: Selection,
  now: Date,
): Promise<ExportedTransfer[]> {
  const pendingPayouts = await transaction
    .selectFrom('payouts')
    .innerJoin('depositAccounts', 'depositAccounts.planId', 'payouts.planId')
    .leftJoin('transactions', 'transactions.id', 'payouts.withdrawalId')
    .leftJoin('savingsAccounts', 'savingsAccounts.id', 'transactions.accountId')
    .select(['payouts.id', 'savingsAccounts.type as accountType'])
    .select(sql<string>`coalesce(claim_id, withdrawal_id)`.as('subjectId'))
    .where('payouts.status', '=', 'Pending')
    .orderBy('payouts.createdAt')
    .execute();
  const payouts = selectItems(
    pendingPayouts.map(({ subjectId, ...payout }) => ({
      ...payout,
      reference: buildReference(payout.accountType === null ? 'claim' : 'transaction', subjectId),
    })),
    selection,
  );
  const payoutIds = payouts.map(({ id }) => id);
  const exportedPayouts = await exportPayouts(transaction, encryptionKeys, now, payoutIds);
  const exportedPayoutsById = new Map(exportedPayouts.map((payout) => [payout.id, payout]));
  return payouts.flatMap((payout) => {
    // A payout stays Pending if its deposit account was cleared after the first query.
    const exportedPayout = exportedPayoutsById.get(payout.id);
    return exportedPayout ? { ...exportedPayout, ...payout, direction: 'credit' } : [];
  });
}

/** Marks pending debits, then pending payouts, as Exported, oldest first, until the file is full. */
export async function exportTransfers(
  transaction: DatabaseTransaction,
  encryptionKeys: EncryptionKeys,
  requestedReferences: string[] | undefined,
  now: Date,
): Promise<ExportedTransfer[]> {
  const references = requestedReferences && new Set(requestedReferences);
  const debits = await exportDebits(transaction, encryptionKeys, { references, maxCount: MAX_BANK_FILE_ITEM_COUNT });
  const maxCount = MAX_BANK_FILE_ITEM_COUNT - debits.length;
  return [...debits, ...(await exportCredits(transaction, encryptionKeys, { references, maxCount }, now))];
}
