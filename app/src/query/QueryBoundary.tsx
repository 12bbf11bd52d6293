import type { ReactElement, ReactNode } from 'react';
import { QueryPlaceholder } from './QueryPlaceholder';
import type { QueryState } from './QueryState';
import { StaleDataBanner } from './StaleDataBanner';

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, dated when it could not be refreshed; without data, its skeleton or its failure. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>): ReactElement {
  if (query.data === undefined) {
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
