import { getRetryAfterSeconds, hasErrorCode, isRefusal } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import type { FileSystem } from '../device/Device';
import type { EntryStore } from './createEntryStore';
import { createFlushScheduler } from './createFlushScheduler';
import { createUploader } from './createUploader';
import type { OutboxEntry } from './OutboxEntry';
import { sendEntryRequest } from './sendEntryRequest';

export interface EntrySender {
  /** Sends the waiting entries now, and resolves after that attempt. Those that remain are retried with backoff. */
  flush(): Promise<void>;
  /** Keeps an entry, and the later ones of its resource, from being sent until `resume`. */
  suspend(id: string): void;
  resume(id: string): void;
  stop(): void;
}

export interface SenderDependencies {
  files: FileSystem;
  api: ApiClient;
  /** Rejects when the server is unreachable. */
  refreshQueries: (queryKeys: string[][]) => Promise<void>;
  isServerReachable: () => boolean;
}

/** Sends the entries of `entryStore`, in order within a resource, and records each acceptance and refusal there. */
export function createEntrySender(
  entryStore: EntryStore,
  { files, api, refreshQueries, isServerReachable }: SenderDependencies,
): EntrySender {
  const uploader = createUploader(api, files, entryStore);
  const scheduler = createFlushScheduler(sendEntries);
  const suspendedIds = new Set<string>();

  /** Resolves `false` when the server lacks the entry's files. */
  async function repeatRequest(entry: OutboxEntry): Promise<boolean> {
    try {
      await sendEntryRequest(api, entry);
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'attachment_missing')) {
        throw error;
      }
      uploader.resetUploads(entry);
      return false;
    }
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    const isAccepted = entry.wasSent && (await repeatRequest(entry));
    if (!isAccepted) {
      await uploader.uploadFiles(entry);
      // A sent entry cannot be edited, so a read tests the connection while the server appears to be unreachable.
      if (!isServerReachable()) {
        await refreshQueries(entry.invalidatedQueryKeys);
      }
      // During the uploads the member can edit or discard the entry, and the next session can take the storage over.
      if (entryStore.findEntry(entry.id) !== entry || suspendedIds.has(entry.id) || scheduler.isStopped()) {
        return;
      }
      entryStore.saveEntry({ ...entry, wasSent: true });
      await sendEntryRequest(api, entry);
    }
    // The entry stays until the cache holds its result, so that no screen shows it as missing.
    await refreshQueries(entry.invalidatedQueryKeys);
    await entryStore.deleteEntry(entry);
  }

  /** Resolves `false` when the entry needs another attempt. */
  async function attemptEntry(entry: OutboxEntry): Promise<boolean> {
    const hadUploads = uploader.hasUploads(entry);
    try {
      await sendEntry(entry);
      return true;
    } catch (error) {
      scheduler.postponeRetry(getRetryAfterSeconds(error) * 1000);
      // The server deletes an upload that no claim references in time.
      if (hadUploads && hasErrorCode(error, 'attachment_missing')) {
        uploader.resetUploads(entry);
        return false;
      }
      const currentEntry = entryStore.findEntry(entry.id);
      if (scheduler.isStopped() || !isRefusal(error) || currentEntry?.request !== entry.request) {
        return false;
      }
      uploader.resetUploads(entry);
      entryStore.saveEntry({ ...currentEntry, refusal: error.response });
      // A refusal means that the cache is out of date. A failed refresh is reported by the screens that show it.
      await Promise.allSettled([refreshQueries(entry.invalidatedQueryKeys)]);
      return true;
    }
  }

  async function sendEntries(): Promise<boolean> {
    const blockedResourceKeys = new Set<string>();
    for (const { id } of entryStore.state.getState().entries) {
      const entry = entryStore.findEntry(id);
      if (!entry || entry.refusal || blockedResourceKeys.has(entry.resourceKey)) {
        continue;
      }
      if (suspendedIds.has(id) || !(await attemptEntry(entry))) {
        blockedResourceKeys.add(entry.resourceKey);
      }
    }
    return blockedResourceKeys.size === 0;
  }

  return {
    flush: () => scheduler.flush(),
    stop: () => scheduler.stop(),
    suspend: (id) => void suspendedIds.add(id),
    resume: (id) => void suspendedIds.delete(id),
  };
}
