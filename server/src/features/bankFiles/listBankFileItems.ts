import { MAX_BANK_FILE_ITEM_COUNT, type BankFileItem } from '@tandem/core/back-office';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { getBankFile } from './bankFiles';

export interface StoredBankFileItem extends BankFileItem {
  payoutId: string | null;
}

/** Ordered by reference. Without options, it returns every item of the file. */
export async function listBankFileItems(
  transaction: DatabaseTransaction,
  bankFileId: string,
  { cursor = '', limit = MAX_BANK_FILE_ITEM_COUNT }: { cursor?: string; limit?: number } = {},
): Promise<StoredBankFileItem[]> {
  await getBankFile(transaction, bankFileId);
  const { rows } = await sql<StoredBankFileItem>`
    SELECT reference, payment_id, payout_id, claim_id, items.amount_cents,
      coalesce(transactions.plan_id, payouts.plan_id) AS plan_id,
      coalesce(transactions.id, withdrawal_id) AS transaction_id,
      coalesce(gateway_payments.status::text, payouts.status::text) AS status
    FROM bank_file_items items
    LEFT JOIN gateway_payments ON gateway_payments.id = payment_id
    LEFT JOIN transactions ON gateway_payment_id = payment_id
    LEFT JOIN payouts ON payouts.id = payout_id
    WHERE bank_file_id = ${bankFileId} AND reference > ${cursor}
    ORDER BY reference LIMIT ${limit}
  `.execute(transaction);
  return rows;
}
