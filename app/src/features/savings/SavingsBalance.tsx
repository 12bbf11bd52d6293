import type { SavingsPlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { HeroAmount } from '../../ui';
import { getGrowthColor } from './getGrowthColor';

export function SavingsBalance({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatSignedAmount } = useFormat();
  const amount = formatAmount(plan.balanceCents);

  if (plan.yearGrowthCents === 0) {
    return <HeroAmount align="left" amount={amount} captionBelow={plan.groupName} />;
  }
  return (
    <HeroAmount
      align="left"
      amount={amount}
      captionBelow={t(plan.yearGrowthCents > 0 ? 'savings.yearGrowth' : 'savings.yearChange', {
        amount: formatSignedAmount(plan.yearGrowthCents),
      })}
      captionBelowColor={getGrowthColor(plan.yearGrowthCents)}
    />
  );
}
