import { calculateEmployerRatePct, calculatePayrollAmounts, type PayrollTerms } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { AmountRow, Card } from '../../ui';

/** What the member and the employer put in at `ratePct`: in dollars, or in percents when the salary is unknown. */
export function PayrollBreakdown({ terms, ratePct }: { terms: PayrollTerms; ratePct: number }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormat();
  const amounts = calculatePayrollAmounts(terms, ratePct);
  const employerRatePct = calculateEmployerRatePct(terms.matchFormula, ratePct);
  const values = amounts
    ? {
        member: formatAmount(amounts.memberPerPayCents),
        employer: formatAmount(amounts.employerPerPayCents),
        total: formatAmount(amounts.memberPerPayCents + amounts.employerPerPayCents),
      }
    : {
        member: formatPercent(ratePct),
        employer: formatPercent(employerRatePct),
        total: formatPercent(ratePct + employerRatePct),
      };

  return (
    <Card>
      <AmountRow label={t('contributionRate.memberAmount')} value={values.member} />
      {terms.matchFormula && <AmountRow label={t('contributionRate.employerAmount')} value={values.employer} />}
      <AmountRow isTotal label={t('contributionRate.totalAmount')} value={values.total} />
    </Card>
  );
}
