import type { AccountPerformance } from '@tandem/core';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorMessage } from '../../api/useErrorMessage';
import { useFormat } from '../../i18n/useFormat';
import type { QueryState } from '../../query/QueryState';
import { FullBleed, Skeleton } from '../../ui';
import { ChartLegend } from './ChartLegend';
import { ChartNotice } from './ChartNotice';

const LINE_HEIGHT = 190;
/** The line and its legend. Every state has this height, so that the range control does not move. */
const AREA_HEIGHT = 210;

// The chart library is evaluated when an account is first opened, not at start-up.
const BalanceChart = lazy(async () => ({ default: (await import('./BalanceChart')).BalanceChart }));

interface ChartAreaProps {
  query: QueryState<AccountPerformance>;
  cursorPoint: AccountPerformance['points'][number] | undefined;
  onCursorIndexChange: (index: number) => void;
}

export function ChartArea({ query, cursorPoint, onCursorIndexChange }: ChartAreaProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatLongDate } = useFormat();
  const getErrorMessage = useErrorMessage();
  const skeleton = <Skeleton height={AREA_HEIGHT} />;

  if (!query.data) {
    return query.error ? (
      <ChartNotice
        icon={CloudOff}
        title={t('accounts.chartFailed')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
        minHeight={AREA_HEIGHT}
      />
    ) : (
      skeleton
    );
  }

  const { points } = query.data;
  const [firstPoint, ...laterPoints] = points;
  const lastPoint = laterPoints.at(-1);
  if (!firstPoint || !lastPoint) {
    return (
      <ChartNotice
        icon={ChartLine}
        title={t('accounts.noChart')}
        message={t('accounts.noChartMessage')}
        minHeight={AREA_HEIGHT}
      />
    );
  }

  const summary = t('accounts.chartSummary', {
    startBalance: formatAmount(firstPoint.balanceCents),
    startDate: formatLongDate(firstPoint.date),
    endBalance: formatAmount(lastPoint.balanceCents),
    endDate: formatLongDate(lastPoint.date),
    netDeposits: formatAmount(lastPoint.netDepositCents),
  });
  return (
    <Suspense fallback={skeleton}>
      <View accessible role="img" aria-label={summary} style={styles.area}>
        <FullBleed>
          <BalanceChart points={points} height={LINE_HEIGHT} onCursorIndexChange={onCursorIndexChange} />
        </FullBleed>
        <ChartLegend netDepositCents={(cursorPoint ?? lastPoint).netDepositCents} />
      </View>
    </Suspense>
  );
}

const styles = StyleSheet.create({
  area: { minHeight: AREA_HEIGHT },
});
