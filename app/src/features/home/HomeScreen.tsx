import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../query/QueryBoundary';
import { Screen } from '../../ui';
import { useBellAction } from '../notifications/useBellAction';
import { useHomeQuery } from '../plans/queries';
import { UnlinkedDraftsBanner } from '../plans/UnlinkedDraftsBanner';
import { HomeContent } from './HomeContent';
import { HomeSkeleton } from './HomeSkeleton';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const homeQuery = useHomeQuery();
  const bellAction = useBellAction();
  const firstName = homeQuery.data?.member.firstName;

  return (
    <Screen
      header="large"
      title={firstName ? t('home.greeting', { firstName }) : t('home.welcome')}
      action={bellAction}
      onRefresh={homeQuery.refetch}
    >
      <QueryBoundary query={homeQuery} skeleton={<HomeSkeleton />}>
        {(home) => (
          <>
            <UnlinkedDraftsBanner home={home} />
            <HomeContent home={home} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
