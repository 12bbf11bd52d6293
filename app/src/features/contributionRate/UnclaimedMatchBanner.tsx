import { calculatePayrollAmounts, type MatchFormula, type PayrollTerms } from '@tandem/core';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Banner, type Action } from '../../ui';

interface UnclaimedMatchBannerProps {
  terms: PayrollTerms;
  matchFormula: MatchFormula;
  /** Below the formula's `maxRatePct`. */
  ratePct: number;
  action?: Action;
}

export function UnclaimedMatchBanner({
  terms,
  matchFormula,
  ratePct,
  action,
}: UnclaimedMatchBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent, formatShortAmount } = useFormat();
  const amounts = calculatePayrollAmounts(terms, ratePct);
  const rates = { rate: formatPercent(ratePct), maxRate: formatPercent(matchFormula.maxRatePct) };
  const formulaText =
    matchFormula.matchPct === 100
      ? t('contributionRate.equalMatch', rates)
      : t('contributionRate.partialMatch', { ...rates, match: formatPercent(matchFormula.matchPct) });
  const gain = amounts
    ? t('contributionRate.yearlyGain', { amount: formatShortAmount(amounts.unclaimedMatchPerYearCents) })
    : t('contributionRate.wholeMatch');

  return (
    <Banner
      tone="savings"
      icon={Gift}
      message={`${formulaText} ${t('contributionRate.increase', { ...rates, gain })}`}
      boldPart={gain}
      action={action}
    />
  );
}
