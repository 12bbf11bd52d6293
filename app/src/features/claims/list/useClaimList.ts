import { listClaimsEndpoint } from '@tandem/core';
import type { QueryState } from '../../../query/QueryState';
import { usePagedApiQuery } from '../../../query/usePagedApiQuery';
import { useStaleness } from '../../../query/useStaleness';
import { useHomeQuery } from '../../plans/queries';
import { sortByServiceDate, type ListedClaim, type MergedPlan } from '../mergeOutbox';
import { hasFilters, matchesFilters, type ClaimFilters } from './claimFilters';

interface ClaimList {
  claims: ListedClaim[];
  /** Dates and refreshes `claims`. */
  query: QueryState<unknown>;
  isLoading: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** Returns the server's pages with the outbox's changes. Without current pages, it uses the claims that Home carries. */
export function useClaimList(plan: MergedPlan, filters: ClaimFilters): ClaimList {
  const homeQuery = useHomeQuery();
  const pagesQuery = usePagedApiQuery(
    listClaimsEndpoint,
    (cursor) => ({ query: { planId: plan.id, ...filters, cursor } }),
    { isPersisted: !hasFilters(filters) },
  );
  const hasCurrentPages = useStaleness(pagesQuery) === undefined && pagesQuery.data !== undefined;

  const localClaims = plan.listedClaims.filter((claim) => !hasCurrentPages || claim.outboxEntry);
  const localIds = new Set(localClaims.map(({ id }) => id));
  const pagedClaims = pagesQuery.data?.pages.flatMap((page) => page.claims) ?? [];

  return {
    claims: sortByServiceDate([
      ...localClaims.filter((claim) => matchesFilters(claim, filters)),
      ...pagedClaims.filter(({ id }) => !localIds.has(id)),
    ]),
    query: {
      data: plan,
      dataUpdatedAt: homeQuery.dataUpdatedAt,
      error: pagesQuery.error,
      isFetching: pagesQuery.isFetching,
      refetch: () => Promise.all([pagesQuery.refetch(), homeQuery.refetch()]),
    },
    isLoading: pagesQuery.isLoading,
    isLoadingMore: pagesQuery.isFetchingNextPage,
    loadMore() {
      if (hasCurrentPages && pagesQuery.hasNextPage) {
        void pagesQuery.fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
