import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../api/ErrorBanner';
import type { ListScreen } from '../ui';

type PagingProps = Pick<
  ComponentProps<typeof ListScreen>,
  'onRefresh' | 'onEndReached' | 'isLoadingMore' | 'listFooter'
>;

/** Connects a `ListScreen` to a paged query. After a page fails, only Retry loads it. */
export function usePagingProps(query: UseInfiniteQueryResult): PagingProps {
  const { t } = useTranslation();

  return {
    onRefresh: query.refetch,
    onEndReached: query.hasNextPage && !query.isFetchNextPageError ? query.fetchNextPage : undefined,
    isLoadingMore: query.isFetchingNextPage,
    listFooter: query.isFetchNextPageError && (
      <ErrorBanner error={query.error} action={{ label: t('common.retry'), onPress: query.fetchNextPage }} />
    ),
  };
}
