import type { ReactElement } from 'react';
import { QueryPlaceholder } from '../../query/QueryPlaceholder';
import type { QueryState } from '../../query/QueryState';
import { Screen, Skeleton, SkeletonRows } from '../../ui';

/** Replaces Contribute or Withdraw until `query` has data. */
export function AmountScreenPlaceholder({ title, query }: { title: string; query: QueryState<unknown> }): ReactElement {
  const skeleton = (
    <>
      <Skeleton width="50%" height={96} isCentered />
      <SkeletonRows rowCount={2} hasValue={false} />
    </>
  );

  return (
    <Screen header="close" title={title}>
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </Screen>
  );
}
