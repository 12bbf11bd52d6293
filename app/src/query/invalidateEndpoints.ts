import type { Endpoint } from '@tandem/core';
import type { InvalidateOptions, QueryClient } from '@tanstack/react-query';
import { getQueryKey } from './getQueryKey';

/** Resolves once the queries that are on screen have refetched or failed. */
export async function invalidateEndpoints(
  queryClient: QueryClient,
  endpoints: Endpoint[],
  options?: InvalidateOptions,
): Promise<void> {
  await Promise.all(
    endpoints.map((endpoint) => queryClient.invalidateQueries({ queryKey: getQueryKey(endpoint) }, options)),
  );
}
