import { buildReceiptKey, type Attachment } from '@tandem/core';
import { runMemberTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import { ApiError } from '../../http/ApiError';
import { hashSha256 } from '../../security/hashSha256';
import { assertWithinUploadQuota } from './assertWithinUploadQuota';
import { sanitizeUpload } from './sanitizeUpload';

interface Upload {
  memberId: string;
  storageKey: string;
  originalContent: Buffer;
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
      // An upload whose transaction failed can leave content that no row describes.
      await fileStore.delete(storageKey);
      await fileStore.create(storageKey, content);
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
