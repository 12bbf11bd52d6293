import { listSessionsEndpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../query/QueryBoundary';
import { useApiQuery } from '../../query/useApiQuery';
import { RowGroup, Screen, SkeletonRows, Text } from '../../ui';
import { SessionRow } from './SessionRow';

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(listSessionsEndpoint, {}, { isRefetchedOnMount: true });

  return (
    <Screen title={t('sessions.title')} onRefresh={query.refetch}>
      <QueryBoundary query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {({ sessions }) => (
          <>
            <RowGroup>
              {sessions.map((session) => (
                <SessionRow key={session.id} session={session} />
              ))}
            </RowGroup>
            <Text variant="secondary">{t('sessions.advice')}</Text>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
