import { calculatePayrollAmounts, type PayrollTerms } from '@tandem/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

/** `4% · $110.77 per pay`. */
export function useRateDescription(terms: PayrollTerms, ratePct: number): string {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormat();
  if (ratePct === 0) {
    return t('contributionRate.noDeduction');
  }
  const amounts = calculatePayrollAmounts(terms, ratePct);
  const rate = formatPercent(ratePct);
  return amounts
    ? t('contributionRate.ratePerPay', { rate, amount: formatAmount(amounts.memberPerPayCents) })
    : t('contributionRate.rateOfPay', { rate });
}
