import type { AccountPerformance, ChartRange } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { AmountRow, Card } from '../../ui';

interface PerformanceCardProps {
  performance: AccountPerformance;
  range: ChartRange;
}

/** The amounts add up to the balance. Those that are zero are left out. */
export function PerformanceCard({ performance, range }: PerformanceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatSignedAmount, formatSignedPercent } = useFormat();
  const flows = [
    { label: t('accounts.openingBalance'), amountCents: performance.openingBalanceCents },
    { label: t('accounts.memberContributions'), amountCents: performance.memberContributionCents },
    { label: t('accounts.employerContributions'), amountCents: performance.employerContributionCents },
    { label: t('accounts.transferredIn'), amountCents: performance.transferredInCents },
    { label: t('accounts.withdrawals'), amountCents: -performance.withdrawalCents },
  ].filter(({ amountCents }) => amountCents !== 0);

  function formatPersonalReturn(): string {
    if (!performance.personalReturn) {
      return t('accounts.returnUnavailable');
    }
    const percent = formatSignedPercent(performance.personalReturn.pct);
    const isYearlyAverage = performance.personalReturn.isAnnualized && range !== '1Y';
    return isYearlyAverage ? t('accounts.annualizedReturn', { percent }) : percent;
  }

  return (
    <Card>
      {flows.map(({ label, amountCents }) => (
        <AmountRow key={label} label={label} value={formatAmount(amountCents)} />
      ))}
      <AmountRow label={t('accounts.growth')} value={formatSignedAmount(performance.growthCents)} />
      <AmountRow isTotal label={t('accounts.personalReturn')} value={formatPersonalReturn()} />
    </Card>
  );
}
