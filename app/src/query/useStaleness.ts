import { useIsOffline } from '../services/ServicesContext';
import type { QueryState } from './QueryState';

/** Returns why a query's data may be out of date, or `undefined` when it is current. */
export function useStaleness(query: QueryState<unknown>): 'offline' | 'refreshFailed' | undefined {
  const isOffline = useIsOffline();
  if (query.data === undefined) {
    return undefined;
  }
  if (isOffline) {
    return 'offline';
  }
  return query.error && !query.isFetching ? 'refreshFailed' : undefined;
}
