import type { Transaction } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { ListRow, RowGroup, SectionHeader, Text } from '../../ui';

const FRACTION_DIGIT_COUNT = 4;

export function TradeList({ trades }: Pick<Transaction, 'trades'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatShortDate, formatSignedAmount, locale } = useFormat();
  const language = useLanguage();
  const priceFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: 'CAD',
    maximumFractionDigits: FRACTION_DIGIT_COUNT,
  });

  return (
    <>
      <SectionHeader title={t('transactions.funds')} />
      <RowGroup>
        {trades.map((trade, index) => (
          <ListRow
            key={index}
            title={trade.fundName[language]}
            subtitle={t(Number(trade.units) < 0 ? 'transactions.sold' : 'transactions.bought', {
              units: formatNumber(Math.abs(Number(trade.units)), FRACTION_DIGIT_COUNT),
              price: priceFormat.format(Number(trade.unitPrice)),
            })}
            value={formatSignedAmount(trade.amountCents)}
          >
            {trade.isReversal && (
              <Text variant="secondary">{t('transactions.reversed', { date: formatShortDate(trade.postedOn) })}</Text>
            )}
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
