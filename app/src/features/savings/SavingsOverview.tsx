import type { SavingsPlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/useFormat';
import { HeroAmount } from '../../ui';

export function SavingsOverview({ plan }: { plan: SavingsPlan }): ReactElement {
  const { formatAmount } = useFormat();
  return <HeroAmount align="left" amount={formatAmount(plan.balanceCents)} captionBelow={plan.groupName} />;
}
