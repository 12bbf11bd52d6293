import { buildHttpRequest, type Endpoint, type EndpointInput } from '@tandem/core';
import type { StoreApi } from 'zustand';
import type { KeyValueStore } from '../device/Device';
import { getQueryKey } from '../query/getQueryKey';
import { createEntrySender, type EntrySender, type SenderDependencies } from './createEntrySender';
import { createEntryStore, type OutboxState } from './createEntryStore';
import { getEndpointKey, isEntryEditable, type OutboxEntry, type OutboxUpload } from './OutboxEntry';

/** A write that the server can receive more than once with the same result. */
export interface Mutation<E extends Endpoint> {
  id: string;
  resourceKey: string;
  endpoint: E;
  input: EndpointInput<E>;
  uploads?: OutboxUpload[];
  invalidatedEndpoints: Endpoint[];
}

export interface Outbox extends Pick<EntrySender, 'flush' | 'stop'> {
  state: StoreApi<OutboxState>;
  findEntry(id: string): OutboxEntry | undefined;
  /**
   * Stores the mutation for the next `flush`, and throws when storage fails. It replaces an entry with the same id,
   * or does nothing when that entry is not editable.
   */
  save<E extends Endpoint>(mutation: Mutation<E>): void;
  /** `save`, then `flush`. Resolves with the entry if it is still waiting or was refused. */
  enqueue<E extends Endpoint>(mutation: Mutation<E>): Promise<OutboxEntry | undefined>;
  /** Sends a refused entry again, unchanged. */
  resend(id: string): Promise<void>;
  /** Deletes an editable entry and its files. */
  discard(id: string): Promise<void>;
  /** Keeps an entry from being sent while it is edited. Returns the function that resumes it. */
  suspend(id: string): () => void;
}

interface OutboxDependencies extends SenderDependencies {
  storage: KeyValueStore;
}

export function createOutbox({ storage, ...dependencies }: OutboxDependencies): Outbox {
  const { files } = dependencies;
  const entryStore = createEntryStore(storage, files);
  const sender = createEntrySender(entryStore, dependencies);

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

  function saveMutation<E extends Endpoint>(mutation: Mutation<E>): void {
    const previousEntry = entryStore.findEntry(mutation.id);
    if (previousEntry && !isEntryEditable(previousEntry)) {
      return;
    }
    const entry = buildEntry(mutation);
    entryStore.saveEntry(entry);
    sender.resume(entry.id);
    const keptPaths = entry.uploads.map(({ path }) => path);
    previousEntry?.uploads
      .filter(({ path }) => !keptPaths.includes(path))
      .forEach(({ path }) => void files.delete(path));
  }

  return {
    state: entryStore.state,
    findEntry: (id) => entryStore.findEntry(id),
    flush: () => sender.flush(),
    stop: () => sender.stop(),
    save: saveMutation,
    async enqueue(mutation) {
      saveMutation(mutation);
      await sender.flush();
      return entryStore.findEntry(mutation.id);
    },
    async resend(id) {
      const entry = entryStore.findEntry(id);
      if (entry?.refusal) {
        entryStore.saveEntry({ ...entry, refusal: null });
        await sender.flush();
      }
    },
    async discard(id) {
      const entry = entryStore.findEntry(id);
      if (entry && isEntryEditable(entry)) {
        await entryStore.deleteEntry(entry);
      }
    },
    suspend(id) {
      sender.suspend(id);
      return () => {
        sender.resume(id);
        void sender.flush();
      };
    },
  };
}
