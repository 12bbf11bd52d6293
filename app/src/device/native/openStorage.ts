import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../Device';
import { createStorageKey } from './cryptography';
import { createDirectory, deleteIfExists, PRIVATE_DIRECTORY } from './directories';
import { clearKeychain, keychain } from './keychain';

const STORAGE_KEY_NAME = 'storageKey';
const STORAGE_DIRECTORY = `${PRIVATE_DIRECTORY}/storage`;
const INSTALL_MARKER_PATH = `${PRIVATE_DIRECTORY}/installed`;

let pendingStore: Promise<KeyValueStore> | undefined;

/** Concurrent calls share one attempt; on a first launch each would otherwise create its own key. */
export function openStorage(): Promise<KeyValueStore> {
  pendingStore ??= createStore().finally(() => {
    pendingStore = undefined;
  });
  return pendingStore;
}

async function createStore(): Promise<KeyValueStore> {
  if (!(await BlobUtil.fs.exists(INSTALL_MARKER_PATH))) {
    await initializeInstallation();
  }
  const encryptionKey = (await keychain.get(STORAGE_KEY_NAME)) ?? (await resetStorage());
  const storage = createMMKV({ id: 'tandem', path: STORAGE_DIRECTORY, encryptionKey, encryptionType: 'AES-256' });

  return {
    get: (key) => storage.getString(key),
    set: (key, value) => storage.set(key, value),
    delete: (key) => {
      storage.remove(key);
    },
    listKeys: () => storage.getAllKeys(),
  };
}

async function initializeInstallation(): Promise<void> {
  await createDirectory(PRIVATE_DIRECTORY);
  // On Android an uninstall deletes the keychain items, and the manifest disables backups.
  if (Platform.OS === 'ios') {
    await clearKeychain();
    await BlobUtil.ios.excludeFromBackupKey(PRIVATE_DIRECTORY);
  }
  await BlobUtil.fs.writeFile(INSTALL_MARKER_PATH, 'installed', 'utf8');
}

/** Creates empty storage, since data under a lost key is unreadable, and resolves its new key. */
async function resetStorage(): Promise<string> {
  await deleteIfExists(STORAGE_DIRECTORY);
  await createDirectory(STORAGE_DIRECTORY);
  const encryptionKey = createStorageKey();
  await keychain.set(STORAGE_KEY_NAME, encryptionKey);
  return encryptionKey;
}
