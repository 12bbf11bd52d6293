import { buildFilePath } from '@tandem/core';
import { createApiError } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import type { FileSystem } from '../device/Device';
import type { EntryStore } from './createEntryStore';
import type { OutboxEntry, OutboxUpload } from './OutboxEntry';

export interface Uploader {
  /** Skips the files that an earlier attempt uploaded. */
  uploadFiles(entry: OutboxEntry): Promise<void>;
  /** Whether an earlier attempt uploaded any of the files. */
  hasUploads(entry: OutboxEntry): boolean;
  resetUploads(entry: OutboxEntry): void;
}

export function createUploader(api: ApiClient, files: FileSystem, { state }: EntryStore): Uploader {
  const uploadedKeys = new Set<string>();

  async function uploadFile(upload: OutboxUpload, onProgress: (fraction: number) => void): Promise<void> {
    if (uploadedKeys.has(upload.storageKey)) {
      return;
    }
    if (!(await files.exists(upload.path))) {
      throw createApiError('attachment_missing', `local file ${upload.path} does not exist`);
    }
    await api.uploadFile({ urlPath: buildFilePath(upload.storageKey), path: upload.path, onProgress }, upload.mime);
    uploadedKeys.add(upload.storageKey);
  }

  return {
    async uploadFiles({ id, uploads }) {
      try {
        for (const [index, upload] of uploads.entries()) {
          await uploadFile(upload, (fraction) =>
            state.setState({ upload: { entryId: id, progress: (index + fraction) / uploads.length } }),
          );
        }
      } finally {
        state.setState({ upload: undefined });
      }
    },
    hasUploads: ({ uploads }) => uploads.some(({ storageKey }) => uploadedKeys.has(storageKey)),
    resetUploads: ({ uploads }) => uploads.forEach(({ storageKey }) => uploadedKeys.delete(storageKey)),
  };
}
