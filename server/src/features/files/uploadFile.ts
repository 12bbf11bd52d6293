import { buildReceiptKey, type Attachment } from '@tandem/core';
import { runMemberTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import { ApiError } from '../../http/ApiError';
import { hashSha256 } from '../../security/hashSha256';
import type { FileStore } from '../../storage/FileStore';
import { assertWithinUploadQuota } from './assertWithinUploadQuota';
import { lockFileContent } from './lockFileContent';
import { sanitizeUpload } from './sanitizeUpload';

interface Upload {
  memberId: string;
  storageKey: string;
  originalContent: Buffer;
}

/**
 * An upload whose transaction failed can leave content that no row describes. Identical content is never deleted:
 * if this request has lost its connection, and with it its locks, that content can belong to a committed retry.
 */
async function storeContent(fileStore: FileStore, storageKey: string, content: Buffer): Promise<void> {
  const isStored = (await fileStore.create(storageKey, content)) || content.equals(await fileStore.read(storageKey));
  if (!isStored) {
    await fileStore.delete(storageKey);
    await fileStore.create(storageKey, content);
  }
}

/** A repeated upload of the same bytes returns the first result. */
export async function uploadFile(
  { database, fileStore, config }: Dependencies,
  { memberId, storageKey, originalContent }: Upload,
  now: Date,
): Promise<Attachment> {
  if (!storageKey.startsWith(buildReceiptKey(memberId, ''))) {
    throw new ApiError('file_key_invalid', `key is outside the prefix of member ${memberId}`);
  }
  const { content, mime } = await sanitizeUpload(originalContent);
  const originalHash = hashSha256(originalContent);

  return runMemberTransaction(database, memberId, async (transaction) => {
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('files')
      .values({ storageKey, uploaderId: memberId, mime, sizeBytes: content.length, originalHash, uploadedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (numInsertedOrUpdatedRows === 1n) {
      await assertWithinUploadQuota(transaction, config.limits, memberId, now);
      await lockFileContent(transaction, storageKey);
      await storeContent(fileStore, storageKey, content);
    }
    const file = await transaction
      .selectFrom('files')
      .select(['storageKey', 'mime', 'sizeBytes'])
      .where('storageKey', '=', storageKey)
      .where('originalHash', '=', originalHash)
      .executeTakeFirst();
    if (!file) {
      throw new ApiError('id_conflict', `key ${storageKey} holds other content`);
    }
    return file;
  });
}
