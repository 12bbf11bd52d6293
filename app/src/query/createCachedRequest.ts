import { buildHttpRequest, type Endpoint, type EndpointInput, type EndpointResponse } from '@tandem/core';
import * as v from 'valibot';
import type { Session } from '../session/createSession';
import { createStoredValue } from '../storage/createStoredValue';
import { getQueryKey } from './getQueryKey';

export interface QueryOptions {
  /** Pass `false` for searches, whose results would otherwise accumulate in storage. */
  isPersisted?: boolean;
  isEnabled?: boolean;
  /** Refetches each time that the screen opens, however recent the cached response is. */
  isRefetchedOnMount?: boolean;
}

interface CachedRequest<Response> {
  queryKey: string[];
  fetchResponse(): Promise<Response>;
  readResponse(): Response | undefined;
  readUpdatedAt(): number | undefined;
}

function getStorageKeys(path: string): { responseKey: string; updatedAtKey: string } {
  return { responseKey: `responses${path}`, updatedAtKey: `updatedAt${path}` };
}

/** Deletes every cached response and download apart from that of `endpoint`, which has no parameters. */
export async function deleteCacheExcept(session: Session, endpoint: Endpoint): Promise<void> {
  const predicate = ({ queryKey }: { queryKey: readonly unknown[] }): boolean => queryKey[0] !== endpoint.path;
  await session.deleteCache(Object.values(getStorageKeys(endpoint.path)));
  session.queryClient.removeQueries({ predicate, type: 'inactive' });
  await session.queryClient.invalidateQueries({ predicate });
}

/** One GET request whose last response stays in the member's encrypted storage, with no age limit. */
export function createCachedRequest<E extends Endpoint>(
  { api, cacheStorage }: Session,
  endpoint: E,
  input: EndpointInput<E>,
  { isPersisted = true }: QueryOptions,
): CachedRequest<EndpointResponse<E>> {
  const { path } = buildHttpRequest(endpoint, input);
  const { responseKey, updatedAtKey } = getStorageKeys(path);
  const storedResponse = createStoredValue<E['response']>(cacheStorage, responseKey, endpoint.response);
  const storedUpdatedAt = createStoredValue(cacheStorage, updatedAtKey, v.number());
  return {
    queryKey: getQueryKey(endpoint, path),
    async fetchResponse() {
      const response = await api.callEndpoint(endpoint, input);
      if (isPersisted) {
        storedResponse.set(response);
        storedUpdatedAt.set(Date.now());
      }
      return response;
    },
    readResponse: () => storedResponse.get(),
    readUpdatedAt: () => storedUpdatedAt.get(),
  };
}
