import type { getWithholdingRates, Withholding } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { AmountRow, Card } from '../../ui';

interface WithholdingCardProps {
  withholding: Withholding;
  /** Adds the rate to the label of each tax. */
  rates?: ReturnType<typeof getWithholdingRates>;
}

export function WithholdingCard({ withholding, rates }: WithholdingCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormat();
  const taxes = [
    { name: t('transactions.federalTax'), amountCents: withholding.federalCents, pct: rates?.federalPct },
    { name: t('transactions.provincialTax'), amountCents: withholding.provincialCents, pct: rates?.provincialPct },
  ].filter(({ amountCents, pct }) => (pct ?? amountCents) > 0);

  return (
    <Card>
      {taxes.map(({ name, amountCents, pct }) => (
        <AmountRow
          key={name}
          label={pct === undefined ? name : `${name}, ${formatPercent(pct)}`}
          value={formatAmount(-amountCents)}
        />
      ))}
      {taxes.length === 0 && <AmountRow label={t('transactions.noTax')} value={formatAmount(0)} />}
      <AmountRow isTotal label={t('transactions.netAmount')} value={formatAmount(withholding.netCents)} />
    </Card>
  );
}
