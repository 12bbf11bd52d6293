import { buildHttpRequest, type Endpoint, type EndpointInput, type EndpointResponse } from '@tandem/core';
import * as v from 'valibot';
import type { Session } from '../session/createSession';
import { createStoredValue } from '../storage/createStoredValue';
import { getQueryKey } from './getQueryKey';

export interface QueryOptions {
  /** Pass `false` for searches, whose results would otherwise accumulate in storage. */
  isPersisted?: boolean;
  isEnabled?: boolean;
}

interface CachedRequest<Response> {
  queryKey: string[];
  fetchResponse(): Promise<Response>;
  readResponse(): Response | undefined;
  readUpdatedAt(): number | undefined;
}

/** One GET request whose last response stays in the member's encrypted storage, with no age limit. */
export function createCachedRequest<E extends Endpoint>(
  { api, cacheStorage }: Session,
  endpoint: E,
  input: EndpointInput<E>,
  { isPersisted = true }: QueryOptions,
): CachedRequest<EndpointResponse<E>> {
  const { path } = buildHttpRequest(endpoint, input);
  const storedResponse = createStoredValue<E['response']>(cacheStorage, `responses${path}`, endpoint.response);
  const storedUpdatedAt = createStoredValue(cacheStorage, `updatedAt${path}`, v.number());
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
