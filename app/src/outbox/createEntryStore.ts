import { createStore, type StoreApi } from 'zustand';
import type { FileSystem, KeyValueStore } from '../device/Device';
import { createStoredValue } from '../storage/createStoredValue';
import { outboxEntrySchema, type OutboxEntry } from './OutboxEntry';

export interface OutboxState {
  /** In order of `sequence`. */
  entries: OutboxEntry[];
  /** The entry whose files are uploading, with the completed fraction. */
  upload: { entryId: string; progress: number } | undefined;
}

export interface EntryStore {
  state: StoreApi<OutboxState>;
  findEntry(id: string): OutboxEntry | undefined;
  saveEntry(entry: OutboxEntry): void;
  /** Deletes the entry before it returns, and resolves once its files are deleted. */
  deleteEntry(entry: OutboxEntry): Promise<void>;
}

function sortEntries(entries: OutboxEntry[]): OutboxEntry[] {
  return [...entries].sort((first, second) => first.sequence - second.sequence);
}

/** Keeps one storage value per entry, because the storage has no transactions. */
export function createEntryStore(storage: KeyValueStore, files: FileSystem): EntryStore {
  const storedEntries = storage
    .listKeys()
    .flatMap((id) => createStoredValue(storage, id, outboxEntrySchema).get() ?? []);
  const state = createStore<OutboxState>(() => ({ entries: sortEntries(storedEntries), upload: undefined }));

  function listOtherEntries(id: string): OutboxEntry[] {
    return state.getState().entries.filter((entry) => entry.id !== id);
  }

  return {
    state,
    findEntry: (id) => state.getState().entries.find((entry) => entry.id === id),
    saveEntry(entry) {
      createStoredValue(storage, entry.id, outboxEntrySchema).set(entry);
      state.setState({ entries: sortEntries([...listOtherEntries(entry.id), entry]) });
    },
    async deleteEntry({ id, uploads }) {
      storage.delete(id);
      state.setState({ entries: listOtherEntries(id) });
      await Promise.all(uploads.map(({ path }) => files.delete(path)));
    },
  };
}
