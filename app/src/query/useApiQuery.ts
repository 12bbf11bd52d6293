import type { Endpoint, EndpointInput, EndpointResponse } from '@tandem/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../session/SessionContext';
import { createCachedRequest, type QueryOptions } from './createCachedRequest';

/** Returns the stored response at once and refreshes it in the background when it is stale. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: QueryOptions = {},
): UseQueryResult<EndpointResponse<E>> {
  const request = createCachedRequest(useSession(), endpoint, input, options);
  return useQuery({
    queryKey: request.queryKey,
    queryFn: () => request.fetchResponse(),
    initialData: () => request.readResponse(),
    initialDataUpdatedAt: () => request.readUpdatedAt(),
    enabled: options.isEnabled,
    refetchOnMount: options.isRefetchedOnMount ? 'always' : true,
  });
}
