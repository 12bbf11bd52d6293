import { changePasswordEndpoint, type EndpointInput } from '@tandem/core';
import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '../api/createApiClient';
import type { Transport } from '../api/createTransport';
import type { Device, KeyValueStore } from '../device/Device';
import { createOutbox, type Outbox } from '../outbox/createOutbox';
import { createQueryClient, refetchStaleQueries, refreshQueries } from '../query/createQueryClient';
import { clearStorage, createScopedStorage } from '../storage/createScopedStorage';
import { createAuthorizer } from './createAuthorizer';
import { createBiometricKey, type BiometricKey } from './createBiometricKey';
import { createLock, type Lock } from './createLock';
import type { PasswordVerifier } from './createPasswordVerifier';

/** Everything that belongs to the signed-in member. Nothing in it is shared with another member. */
export interface Session {
  /** Differs for each sign-in and each launch. */
  instanceId: string;
  memberId: string;
  api: ApiClient;
  queryClient: QueryClient;
  outbox: Outbox;
  lock: Lock;
  biometricKey: BiometricKey;
  passwordVerifier: PasswordVerifier;
  /** The member's unsent input, such as a half-filled form. Like the outbox, it survives an expired session. */
  draftStorage: KeyValueStore;
  /** The ids of online requests whose outcome the member has not seen, so that a repetition uses the same id. */
  requestIdStorage: KeyValueStore;
  /** The member's choices that only this phone knows. */
  preferenceStorage: KeyValueStore;
  /** Receipts that are not sent yet. */
  uploadDirectory: string;
  /** Server data, which can be deleted at any time. */
  cacheStorage: KeyValueStore;
  downloadDirectory: string;
  changePassword(body: EndpointInput<typeof changePasswordEndpoint>['body']): Promise<void>;
  /** Sends waiting writes and refetches stale data. */
  synchronize(): Promise<void>;
  /** Stops all requests. */
  close(): void;
  deleteCache(keptKeys?: string[]): Promise<void>;
  deleteAllData(): Promise<void>;
}

export interface SessionDependencies {
  device: Device;
  storage: KeyValueStore;
  transport: Transport;
  publicApi: ApiClient;
  passwordVerifier: PasswordVerifier;
}

interface SessionOptions {
  memberId: string;
  /** Absent after a cold start, which begins locked. */
  accessToken: string | undefined;
  onExpired: () => void;
}

export function createSession(
  { device, storage, transport, publicApi, passwordVerifier }: SessionDependencies,
  { memberId, accessToken, onExpired }: SessionOptions,
): Session {
  let isClosed = false;
  let isDeleted = false;
  const memberScope = `members/${memberId}`;
  const scopedStorage = createScopedStorage(storage, memberScope);
  // A screen that saves its input as it unmounts must not restore deleted data.
  const memberStorage: KeyValueStore = {
    ...scopedStorage,
    set: (key, value) => (isDeleted ? undefined : scopedStorage.set(key, value)),
  };
  const cacheStorage = createScopedStorage(memberStorage, 'cache');
  const downloadDirectory = `${memberScope}/downloads`;
  const lock = createLock(device, accessToken === undefined ? 'launch' : undefined);
  const { authorize, authorizeTokenReplacement } = createAuthorizer({
    publicApi,
    keychain: device.keychain,
    initialAccessToken: accessToken,
    waitUntilUnlocked: () => lock.waitUntilUnlocked(),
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
    isServerReachable: () => transport.reachability.getState().isReachable,
  });

  return {
    instanceId: device.createUuid(),
    memberId,
    api,
    queryClient,
    outbox,
    lock,
    passwordVerifier,
    biometricKey: createBiometricKey(device.biometrics, memberStorage),
    draftStorage: createScopedStorage(memberStorage, 'drafts'),
    requestIdStorage: createScopedStorage(memberStorage, 'requestIds'),
    preferenceStorage: createScopedStorage(memberStorage, 'preferences'),
    uploadDirectory: `${memberScope}/uploads`,
    cacheStorage,
    downloadDirectory,
    async changePassword(body) {
      await createApiClient(transport, authorizeTokenReplacement).callEndpoint(changePasswordEndpoint, { body });
      await passwordVerifier.save(body.newPassword);
    },
    async synchronize() {
      await Promise.all([outbox.flush(), refetchStaleQueries(queryClient)]);
    },
    close() {
      isClosed = true;
      outbox.stop();
      lock.close();
    },
    async deleteCache(keptKeys) {
      clearStorage(cacheStorage, keptKeys);
      await device.files.delete(downloadDirectory);
    },
    async deleteAllData() {
      isDeleted = true;
      clearStorage(memberStorage);
      await Promise.all([device.files.delete(memberScope), device.picker.deleteTemporaryFiles()]);
    },
  };
}
