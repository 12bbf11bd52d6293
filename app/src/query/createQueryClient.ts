import { notifyManager, QueryClient } from '@tanstack/react-query';
import { UnreachableError } from '../api/ApiError';

const STALE_TIME_MS = 60_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // `always`: reported connectivity is only a hint, so it never pauses a request.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
    },
  });
}

/** Compares timestamps, because the timers behind `Query.isStale` pause while the app is in the background. */
export async function refetchStaleQueries(queryClient: QueryClient): Promise<void> {
  await queryClient.refetchQueries(
    { type: 'active', predicate: (query) => query.isStaleByTime(STALE_TIME_MS) || query.state.status === 'error' },
    { cancelRefetch: false },
  );
}

/** Refetches the matching queries that are on screen. Rejects only when the server is unreachable. */
export async function refreshQueries(queryClient: QueryClient, queryKeys: string[][]): Promise<void> {
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  // Components receive the new data in a later task. Until then, they must keep showing the outbox's entry.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
  const unreachableError = queryKeys
    .flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey, type: 'active' }))
    .map((query) => query.state.error)
    .find((error) => error instanceof UnreachableError);
  if (unreachableError) {
    throw unreachableError;
  }
}
