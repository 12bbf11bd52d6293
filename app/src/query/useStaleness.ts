import { useConnectionFailure, type ConnectionFailure } from '../services/ServicesContext';
import type { QueryState } from './QueryState';

/** Returns why a query's data may be out of date, or `undefined` when it is current. */
export function useStaleness(query: QueryState<unknown>): ConnectionFailure | 'refreshFailed' | undefined {
  const connectionFailure = useConnectionFailure();
  if (query.data === undefined) {
    return undefined;
  }
  if (connectionFailure) {
    return connectionFailure;
  }
  return query.error && !query.isFetching ? 'refreshFailed' : undefined;
}
