import type { SavingsPlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { QueryScreen } from '../../query/QueryScreen';
import { SkeletonRows } from '../../ui';
import { useSavingsPlanQuery } from './queries';

interface SavingsPlanScreenProps {
  planId: string;
  title: string;
  /** Returns a whole screen. */
  children: (plan: SavingsPlan) => ReactElement;
}

export function SavingsPlanScreen({ planId, title, children }: SavingsPlanScreenProps): ReactElement {
  return (
    <QueryScreen title={title} query={useSavingsPlanQuery(planId)} skeleton={<SkeletonRows />}>
      {children}
    </QueryScreen>
  );
}
