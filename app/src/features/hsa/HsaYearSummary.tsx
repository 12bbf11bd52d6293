import type { HsaYear, IsoDate } from '@tandem/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { AmountRow, Banner, Card, HeroAmount, ProgressBar } from '../../ui';

export function HsaYearSummary({ year, today }: { year: HsaYear; today: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const dates = { expiresOn: formatDate(year.expiresOn), claimableUntil: formatDate(year.claimableUntil) };
  const isExpired = today > year.expiresOn;

  return (
    <>
      <HeroAmount
        captionAbove={t('hsa.balance')}
        amount={formatAmount(year.remainingCents)}
        captionBelow={t(isExpired ? 'hsa.expiredOn' : 'hsa.expiresOn', dates)}
      />
      <Card>
        <ProgressBar
          label={t('hsa.balance')}
          fraction={year.remainingCents / year.allotmentCents}
          pendingFraction={year.pendingCents / year.allotmentCents}
        />
        <AmountRow label={t('hsa.allotment')} value={formatAmount(year.allotmentCents)} />
        <AmountRow label={t('hsa.used')} value={formatAmount(year.pendingCents - year.usedCents)} />
        {year.pendingCents > 0 && <AmountRow label={t('hsa.pending')} value={formatAmount(-year.pendingCents)} />}
        <AmountRow isTotal label={t('hsa.left')} value={formatAmount(year.remainingCents)} />
      </Card>
      {year.remainingCents > 0 && (
        <Banner
          tone={isExpired ? 'warning' : 'primary'}
          icon={CalendarClock}
          message={t(isExpired ? 'hsa.runOutAdvice' : 'hsa.advice', dates)}
          boldPart={dates.claimableUntil}
        />
      )}
    </>
  );
}
