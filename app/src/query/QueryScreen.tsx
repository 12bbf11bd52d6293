import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../ui';
import { QueryPlaceholder } from './QueryPlaceholder';
import type { QueryState } from './QueryState';

interface QueryScreenProps<Data> {
  title: string;
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** Returns a whole screen. */
  children: (data: Data) => ReactElement;
}

/** For a form whose initial values and footer need the query's data. Without data, shows its skeleton or failure. */
export function QueryScreen<Data>({ title, query, skeleton, children }: QueryScreenProps<Data>): ReactElement {
  if (query.data === undefined) {
    return (
      <Screen title={title}>
        <QueryPlaceholder query={query} skeleton={skeleton} />
      </Screen>
    );
  }
  return children(query.data);
}
