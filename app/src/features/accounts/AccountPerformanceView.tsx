import { CHART_RANGES, type AccountPerformance, type ChartRange, type IsoDate } from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { QueryState } from '../../query/QueryState';
import { HeroAmount, SegmentedControl, Skeleton } from '../../ui';
import { ChartArea } from './ChartArea';
import { PerformanceCard } from './PerformanceCard';

interface AccountPerformanceViewProps {
  balanceCents: number;
  valuationDate: IsoDate;
  query: QueryState<AccountPerformance>;
  range: ChartRange;
  onRangeChange: (range: ChartRange) => void;
}

/** The balance follows the chart's cursor while a finger is on the chart. */
export function AccountPerformanceView({
  balanceCents,
  valuationDate,
  query,
  range,
  onRangeChange,
}: AccountPerformanceViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const [cursorIndex, setCursorIndex] = useState(-1);
  const cursorPoint = query.data?.points[cursorIndex];

  return (
    <>
      <HeroAmount
        align="left"
        amount={formatAmount(cursorPoint?.balanceCents ?? balanceCents)}
        captionBelow={t('accounts.balanceAsOf', { date: formatDate(cursorPoint?.date ?? valuationDate) })}
      />
      <ChartArea key={range} query={query} cursorPoint={cursorPoint} onCursorIndexChange={setCursorIndex} />
      <SegmentedControl
        label={t('accounts.range')}
        options={CHART_RANGES.map((value) => ({ value, label: t(`accounts.ranges.${value}`) }))}
        value={range}
        onChange={onRangeChange}
      />
      {query.data && query.data.points.length > 0 && <PerformanceCard performance={query.data} range={range} />}
      {!query.data && !query.error && <Skeleton height={204} />}
    </>
  );
}
