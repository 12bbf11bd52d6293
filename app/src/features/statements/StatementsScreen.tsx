import { listStatementsEndpoint } from '@tandem/core';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { QueryPlaceholder } from '../../query/QueryPlaceholder';
import { StaleDataBanner } from '../../query/StaleDataBanner';
import { useApiQuery } from '../../query/useApiQuery';
import { EmptyState, ListScreen, RowGroup, SkeletonRows } from '../../ui';
import { StatementRow } from './StatementRow';
import { YearlySummariesRow } from './YearlySummariesRow';

export function StatementsScreen({ route }: StackScreenProps<'Statements'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(listStatementsEndpoint, {});
  const placeholder = query.data ? (
    <EmptyState icon={FileText} title={t('statements.emptyTitle')} message={t('statements.emptyMessage')} />
  ) : (
    <QueryPlaceholder query={query} skeleton={<SkeletonRows rowCount={4} hasValue={false} />} />
  );

  return (
    <ListScreen
      title={t('statements.title')}
      items={query.data?.statements.filter(({ planId }) => planId === route.params.planId) ?? []}
      getKey={({ period }) => period}
      getSectionTitle={({ endsOn }) => endsOn.slice(0, 4)}
      renderItem={(statement) => <StatementRow statement={statement} />}
      placeholder={placeholder}
      onRefresh={query.refetch}
    >
      <StaleDataBanner query={query} />
      <RowGroup>
        <YearlySummariesRow />
      </RowGroup>
    </ListScreen>
  );
}
