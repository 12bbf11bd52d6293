import { isWithinPeriod, shiftDate } from '@tandem/core';
import { MAX_FILE_CREATION_NO, type BankFile, type BankFileRequest } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';
import { acquireAdvisoryLock } from '../../db/transactions';
import type { Config } from '../../Dependencies';
import { ApiError, createFieldError } from '../../http/ApiError';
import { getBankingDate } from '../../payments/noticePeriod';
import { encryptField } from '../../security/fieldEncryption';
import { hashRequest } from '../../security/hashRequest';
import { getBankFile } from './bankFiles';
import { exportTransfers } from './exportTransfers';
import { formatCpa005 } from './formatCpa005';
import { assertReferencesMatch } from './references';

const MAX_DAYS_UNTIL_DUE = 14;

async function isRepeatedRequest(transaction: DatabaseTransaction, request: BankFileRequest): Promise<boolean> {
  const existing = await transaction
    .selectFrom('bankFiles')
    .select('requestHash')
    .where('id', '=', request.id)
    .executeTakeFirst();
  if (existing && !existing.requestHash.equals(hashRequest(request))) {
    throw new ApiError('id_conflict', `bank file ${request.id} exists with other options`);
  }
  return existing !== undefined;
}

/** Counts from 1 to 9999, then starts again. */
async function getNextFileCreationNo(transaction: DatabaseTransaction): Promise<number> {
  const previousFile = await transaction
    .selectFrom('bankFiles')
    .select('fileCreationNo')
    .orderBy('sequenceNo', 'desc')
    .limit(1)
    .executeTakeFirst();
  return ((previousFile?.fileCreationNo ?? 0) % MAX_FILE_CREATION_NO) + 1;
}

/** The file commits together with the status of its items. A repeated request returns the first file. */
export async function createBankFile(
  transaction: DatabaseTransaction,
  { encryptionKeys, bankOriginator }: Config,
  request: BankFileRequest,
  now: Date,
): Promise<BankFile> {
  await acquireAdvisoryLock(transaction, 'bankFiles');
  if (await isRepeatedRequest(transaction, request)) {
    return getBankFile(transaction, request.id);
  }
  const createdOn = getBankingDate(now);
  const { id, references, dueOn = createdOn } = request;
  const latestDueOn = shiftDate(createdOn, { days: MAX_DAYS_UNTIL_DUE });
  if (!isWithinPeriod(dueOn, { startsOn: createdOn, endsOn: latestDueOn })) {
    throw createFieldError('dueOn', 'date_invalid', `dueOn (${dueOn}) is not between ${createdOn} and ${latestDueOn}`);
  }
  const transfers = await exportTransfers(transaction, encryptionKeys, references, now);
  assertReferencesMatch('references', references ?? [], transfers);
  if (transfers.length === 0) {
    throw new ApiError('nothing_to_export', 'no debit or payout is pending');
  }

  const fileCreationNo = request.fileCreationNo ?? (await getNextFileCreationNo(transaction));
  const content = formatCpa005({ originator: bankOriginator, fileCreationNo, createdOn, dueOn }, transfers);
  const encryptedContent = encryptField(encryptionKeys, content);
  await transaction
    .insertInto('bankFiles')
    .values({ id, requestHash: hashRequest(request), fileCreationNo, dueOn, encryptedContent, createdAt: now })
    .execute();
  const items = transfers.map((transfer) => ({
    bankFileId: id,
    reference: transfer.reference,
    paymentId: transfer.direction === 'debit' ? transfer.id : null,
    payoutId: transfer.direction === 'credit' ? transfer.id : null,
    amountCents: transfer.amountCents,
  }));
  await transaction.insertInto('bankFileItems').values(items).execute();
  return getBankFile(transaction, id);
}
