import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '../api/createApiClient';
import type { Transport } from '../api/createTransport';
import type { Device, KeyValueStore } from '../device/Device';
import { createOutbox, type Outbox } from '../outbox/createOutbox';
import { createQueryClient, refetchStaleQueries, refreshQueries } from '../query/createQueryClient';
import { clearStorage, createScopedStorage } from '../storage/createScopedStorage';
import { createAuthorizer } from './createAuthorizer';
import { createBiometricKey, type BiometricKey } from './createBiometricKey';

/** Everything that belongs to the signed-in member. Nothing in it is shared with another member. */
export interface Session {
  memberId: string;
  api: ApiClient;
  queryClient: QueryClient;
  outbox: Outbox;
  biometricKey: BiometricKey;
  /** The member's unsent input, such as a half-filled form. Like the outbox, it survives an expired session. */
  draftStorage: KeyValueStore;
  /** Receipts that are not sent yet. */
  uploadDirectory: string;
  /** Server data, which can be deleted at any time. */
  cacheStorage: KeyValueStore;
  downloadDirectory: string;
  /** Sends waiting writes and refetches stale data. */
  synchronize(): Promise<void>;
  /** Stops all requests. */
  close(): void;
  deleteCache(): Promise<void>;
  deleteAllData(): Promise<void>;
}

export interface SessionDependencies {
  device: Device;
  storage: KeyValueStore;
  transport: Transport;
  publicApi: ApiClient;
}

interface SessionOptions {
  memberId: string;
  accessToken: string | undefined;
  onExpired: () => void;
}

export function createSession(
  { device, storage, transport, publicApi }: SessionDependencies,
  { memberId, accessToken, onExpired }: SessionOptions,
): Session {
  let isClosed = false;
  const memberScope = `members/${memberId}`;
  const memberStorage = createScopedStorage(storage, memberScope);
  const cacheStorage = createScopedStorage(memberStorage, 'cache');
  const downloadDirectory = `${memberScope}/downloads`;
  const authorize = createAuthorizer({
    publicApi,
    keychain: device.keychain,
    initialAccessToken: accessToken,
    isClosed: () => isClosed,
    onExpired,
  });
  const api = createApiClient(transport, authorize);
  const queryClient = createQueryClient();
  const outbox = createOutbox({
    storage: createScopedStorage(memberStorage, 'outbox'),
    files: device.files,
    api,
    refreshQueries: (queryKeys) => refreshQueries(queryClient, queryKeys),
  });

  return {
    memberId,
    api,
    queryClient,
    outbox,
    biometricKey: createBiometricKey(device.biometrics, memberStorage),
    draftStorage: createScopedStorage(memberStorage, 'drafts'),
    uploadDirectory: `${memberScope}/uploads`,
    cacheStorage,
    downloadDirectory,
    async synchronize() {
      await Promise.all([outbox.flush(), refetchStaleQueries(queryClient)]);
    },
    close() {
      isClosed = true;
      outbox.stop();
    },
    async deleteCache() {
      clearStorage(cacheStorage);
      await device.files.delete(downloadDirectory);
    },
    async deleteAllData() {
      clearStorage(memberStorage);
      await device.files.delete(memberScope);
    },
  };
}
