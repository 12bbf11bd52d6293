import type { KeyValueStore } from '../device/Device';

/** Returns the part of `storage` whose keys start with `scope/`. */
export function createScopedStorage(storage: KeyValueStore, scope: string): KeyValueStore {
  const prefix = `${scope}/`;
  return {
    get: (key) => storage.get(prefix + key),
    set: (key, value) => storage.set(prefix + key, value),
    delete: (key) => storage.delete(prefix + key),
    listKeys: () =>
      storage
        .listKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export function clearStorage(storage: KeyValueStore, keptKeys: string[] = []): void {
  storage
    .listKeys()
    .filter((key) => !keptKeys.includes(key))
    .forEach((key) => storage.delete(key));
}
