import { claimRequestSchema, type Attachment } from '@tandem/core';
import * as v from 'valibot';
import type { FileSystem } from '../../../device/Device';
import type { OutboxEntry, OutboxUpload } from '../../../outbox/OutboxEntry';
import type { Session } from '../../../session/createSession';

export const receiptSchema = v.object({
  storageKey: v.string(),
  /** In the app's private directory; `null` when the server holds the file. */
  path: v.nullable(v.string()),
  /** `null` for a file that a draft reuses from an earlier claim, since the request holds only its key. */
  mime: v.nullable(v.string()),
});

export type Receipt = v.InferOutput<typeof receiptSchema>;

export function toReceipt({ storageKey, mime }: Attachment): Receipt {
  return { storageKey, path: null, mime };
}

export function listUploads(receipts: Receipt[]): OutboxUpload[] {
  return receipts.flatMap(({ storageKey, path, mime }) => (path && mime ? [{ storageKey, path, mime }] : []));
}

/** Returns the receipts of an entry that submits a claim. */
export function listDraftReceipts({ request, uploads }: OutboxEntry): Receipt[] {
  return v
    .parse(claimRequestSchema, request.body)
    .attachmentKeys.map(
      (storageKey) =>
        uploads.find((upload) => upload.storageKey === storageKey) ?? { storageKey, path: null, mime: null },
    );
}

/** Deletes the local files of `receipts`, except those that an outbox entry still has to upload. */
export async function deleteReceiptFiles({ outbox }: Session, files: FileSystem, receipts: Receipt[]): Promise<void> {
  const queuedPaths = outbox.state.getState().entries.flatMap(({ uploads }) => uploads.map(({ path }) => path));
  const unusedUploads = listUploads(receipts).filter(({ path }) => !queuedPaths.includes(path));
  await Promise.all(unusedUploads.map(({ path }) => files.delete(path)));
}
