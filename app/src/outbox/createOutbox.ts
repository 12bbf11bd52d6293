import { buildHttpRequest, type Endpoint, type EndpointInput } from '@tandem/core';
import type { StoreApi } from 'zustand';
import { hasErrorCode, isRefusal } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import type { FileSystem, KeyValueStore } from '../device/Device';
import { getQueryKey } from '../query/getQueryKey';
import { createEntryStore, type OutboxState } from './createEntryStore';
import { createFlushScheduler, type FlushScheduler } from './createFlushScheduler';
import { createUploader } from './createUploader';
import { getEndpointKey, isEntryEditable, type OutboxEntry, type OutboxUpload } from './OutboxEntry';
import { sendEntryRequest } from './sendEntryRequest';

/** A write that the server can receive more than once with the same result. */
export interface Mutation<E extends Endpoint> {
  id: string;
  resourceKey: string;
  endpoint: E;
  input: EndpointInput<E>;
  uploads?: OutboxUpload[];
  invalidatedEndpoints: Endpoint[];
}

export interface Outbox extends FlushScheduler {
  state: StoreApi<OutboxState>;
  /**
   * Stores the mutation before it returns, replacing an editable entry with the same id.
   * Resolves after the first attempt, with the entry if it is still waiting or was refused.
   */
  enqueue<E extends Endpoint>(mutation: Mutation<E>): Promise<OutboxEntry | undefined>;
  /** Called right after `enqueue`, tells whether the mutation was stored. */
  hasEntry(id: string): boolean;
  /** Sends a refused entry again, unchanged. */
  resend(id: string): Promise<void>;
  /** Deletes an editable entry and its files. */
  discard(id: string): Promise<void>;
  /** Keeps an entry from being sent while it is edited. Returns the function that resumes it. */
  suspend(id: string): () => void;
}

interface OutboxDependencies {
  storage: KeyValueStore;
  files: FileSystem;
  api: ApiClient;
  /** Rejects when the server is unreachable. */
  refreshQueries: (queryKeys: string[][]) => Promise<void>;
  isServerReachable: () => boolean;
}

export function createOutbox({ storage, files, api, refreshQueries, isServerReachable }: OutboxDependencies): Outbox {
  const entryStore = createEntryStore(storage);
  const uploader = createUploader(api, files, entryStore);
  const scheduler = createFlushScheduler(sendEntries);
  const suspendedIds = new Set<string>();

  async function deleteFiles(uploads: OutboxUpload[]): Promise<void> {
    await Promise.all(uploads.map(({ path }) => files.delete(path)));
  }

  async function removeEntry(entry: OutboxEntry): Promise<void> {
    entryStore.deleteEntry(entry.id);
    await deleteFiles(entry.uploads);
  }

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
    await removeEntry(entry);
  }

  /** Resolves `false` when the entry needs another attempt. */
  async function attemptEntry(entry: OutboxEntry): Promise<boolean> {
    const hadUploads = uploader.hasUploads(entry);
    try {
      await sendEntry(entry);
      return true;
    } catch (error) {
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

  function buildEntry<E extends Endpoint>(mutation: Mutation<E>): OutboxEntry {
    return {
      schemaVersion: 1,
      id: mutation.id,
      sequence: (entryStore.state.getState().entries.at(-1)?.sequence ?? 0) + 1,
      resourceKey: mutation.resourceKey,
      endpointKey: getEndpointKey(mutation.endpoint),
      uploads: mutation.uploads ?? [],
      request: buildHttpRequest(mutation.endpoint, mutation.input),
      invalidatedQueryKeys: mutation.invalidatedEndpoints.map((endpoint) => getQueryKey(endpoint)),
      wasSent: false,
      refusal: null,
    };
  }

  return {
    ...scheduler,
    state: entryStore.state,
    async enqueue(mutation) {
      const previousEntry = entryStore.findEntry(mutation.id);
      if (!previousEntry || isEntryEditable(previousEntry)) {
        const entry = buildEntry(mutation);
        entryStore.saveEntry(entry);
        suspendedIds.delete(entry.id);
        const paths = entry.uploads.map(({ path }) => path);
        await deleteFiles(previousEntry?.uploads.filter(({ path }) => !paths.includes(path)) ?? []);
      }
      await scheduler.flush();
      return entryStore.findEntry(mutation.id);
    },
    hasEntry: (id) => entryStore.findEntry(id) !== undefined,
    async resend(id) {
      const entry = entryStore.findEntry(id);
      if (entry?.refusal) {
        entryStore.saveEntry({ ...entry, refusal: null });
        await scheduler.flush();
      }
    },
    async discard(id) {
      const entry = entryStore.findEntry(id);
      if (entry && isEntryEditable(entry)) {
        await removeEntry(entry);
      }
    },
    suspend(id) {
      suspendedIds.add(id);
      return () => {
        suspendedIds.delete(id);
        void scheduler.flush();
      };
    },
  };
}
