import type { Endpoint, EndpointInput, EndpointResponse } from '@tandem/core';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type * as v from 'valibot';
import { useSession } from '../session/SessionContext';
import { createCachedRequest, type QueryOptions } from './createCachedRequest';

type Cursor = string | undefined;

interface PagedEndpoint extends Endpoint {
  response: v.GenericSchema<unknown, { nextCursor: string | null }>;
}

/** Like `useApiQuery` for a list with a cursor. Only the first page is stored. */
export function usePagedApiQuery<E extends PagedEndpoint>(
  endpoint: E,
  buildInput: (cursor: Cursor) => EndpointInput<E>,
  options: QueryOptions = {},
): UseInfiniteQueryResult<InfiniteData<EndpointResponse<E>, Cursor>> {
  const session = useSession();
  const firstPageRequest = createCachedRequest(session, endpoint, buildInput(undefined), options);
  return useInfiniteQuery<EndpointResponse<E>, Error, InfiniteData<EndpointResponse<E>, Cursor>, string[], Cursor>({
    queryKey: firstPageRequest.queryKey,
    queryFn: ({ pageParam }) =>
      pageParam === undefined
        ? firstPageRequest.fetchResponse()
        : session.api.callEndpoint(endpoint, buildInput(pageParam)),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    initialData: () => {
      const page = firstPageRequest.readResponse();
      return page && { pages: [page], pageParams: [undefined] };
    },
    initialDataUpdatedAt: () => firstPageRequest.readUpdatedAt(),
    enabled: options.isEnabled,
    refetchOnMount: options.isRefetchedOnMount ? 'always' : true,
  });
}
