import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Screen } from '../ui';
import { QueryPlaceholder } from './QueryPlaceholder';
import type { QueryState } from './QueryState';

interface QueryScreenProps<Data> extends Pick<ComponentProps<typeof Screen>, 'header'> {
  title: string;
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** Returns a whole screen. */
  children: (data: Data) => ReactElement;
}

/** For a screen whose frame or initial state needs the query's data. Without data, shows its skeleton or failure. */
export function QueryScreen<Data>({ header, title, query, skeleton, children }: QueryScreenProps<Data>): ReactElement {
  if (query.data === undefined) {
    return (
      <Screen header={header} title={title}>
        <QueryPlaceholder query={query} skeleton={skeleton} />
      </Screen>
    );
  }
  return children(query.data);
}
