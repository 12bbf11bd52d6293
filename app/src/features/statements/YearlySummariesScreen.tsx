import { listYearlySummariesEndpoint } from '@tandem/core';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder } from '../../query/QueryPlaceholder';
import { StaleDataBanner } from '../../query/StaleDataBanner';
import { useApiQuery } from '../../query/useApiQuery';
import { EmptyState, ListScreen, SkeletonRows } from '../../ui';
import { YearlySummaryRow } from './YearlySummaryRow';

export function YearlySummariesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(listYearlySummariesEndpoint, {});
  const placeholder = query.data ? (
    <EmptyState
      icon={CalendarRange}
      title={t('statements.noSummariesTitle')}
      message={t('statements.noSummariesMessage')}
    />
  ) : (
    <QueryPlaceholder query={query} skeleton={<SkeletonRows rowCount={2} hasValue={false} />} />
  );

  return (
    <ListScreen
      title={t('statements.summaries')}
      items={query.data?.summaries ?? []}
      getKey={({ planId, year }) => `${planId}/${year}`}
      getSectionTitle={({ year }) => String(year)}
      renderItem={(summary) => <YearlySummaryRow summary={summary} />}
      placeholder={placeholder}
      onRefresh={query.refetch}
    >
      <StaleDataBanner query={query} />
    </ListScreen>
  );
}
