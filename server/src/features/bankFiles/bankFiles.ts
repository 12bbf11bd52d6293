import type { EndpointResponse } from '@tandem/core';
import type { BankFile, listBankFilesEndpoint } from '@tandem/core/back-office';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { buildPage, PAGE_SIZE } from '../../db/pages';
import { ApiError } from '../../http/ApiError';
import type { DownloadableFile } from '../../http/sendFile';
import { decryptField, type EncryptionKeys } from '../../security/fieldEncryption';

type BankFileRow = Omit<BankFile, 'createdAt' | 'resultPostedAt'> & {
  sequenceNo: string;
  createdAt: Date;
  resultPostedAt: Date | null;
};

/** Newest first, one row more than a page. */
async function selectBankFiles(
  transaction: DatabaseTransaction,
  condition: RawBuilder<unknown>,
): Promise<(BankFile & { sequenceNo: string })[]> {
  const { rows } = await sql<BankFileRow>`
    SELECT id, sequence_no, file_creation_no, due_on, created_at, result_posted_at, totals.*
    FROM bank_files, LATERAL (
      SELECT count(payment_id)::integer AS debit_count, count(payout_id)::integer AS credit_count,
        coalesce(sum(amount_cents) FILTER (WHERE payment_id IS NOT NULL), 0)::float8 AS debit_cents,
        coalesce(sum(amount_cents) FILTER (WHERE payout_id IS NOT NULL), 0)::float8 AS credit_cents
      FROM bank_file_items WHERE bank_file_id = bank_files.id
    ) totals
    WHERE ${condition}
    ORDER BY sequence_no DESC LIMIT ${PAGE_SIZE + 1}
  `.execute(transaction);
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    resultPostedAt: row.resultPostedAt?.toISOString() ?? null,
  }));
}

export async function listBankFiles(
  transaction: DatabaseTransaction,
  cursor: string | undefined,
): Promise<EndpointResponse<typeof listBankFilesEndpoint>> {
  const bankFiles = await selectBankFiles(transaction, cursor === undefined ? sql`true` : sql`sequence_no < ${cursor}`);
  const { rows, nextCursor } = buildPage(bankFiles, ({ sequenceNo }) => sequenceNo);
  return { bankFiles: rows, nextCursor };
}

export async function getBankFile(transaction: DatabaseTransaction, bankFileId: string): Promise<BankFile> {
  const [bankFile] = await selectBankFiles(transaction, sql`id = ${bankFileId}`);
  if (!bankFile) {
    throw new ApiError('not_found', `bank file ${bankFileId} does not exist`);
  }
  return bankFile;
}

export async function readBankFile(
  transaction: DatabaseTransaction,
  encryptionKeys: EncryptionKeys,
  bankFileId: string,
): Promise<DownloadableFile> {
  const { fileCreationNo } = await getBankFile(transaction, bankFileId);
  const { encryptedContent } = await transaction
    .selectFrom('bankFiles')
    .select('encryptedContent')
    .where('id', '=', bankFileId)
    .executeTakeFirstOrThrow();
  return {
    content: Buffer.from(decryptField(encryptionKeys, encryptedContent)),
    mime: 'text/plain; charset=us-ascii',
    fileName: `cpa005-${String(fileCreationNo).padStart(4, '0')}.txt`,
  };
}
