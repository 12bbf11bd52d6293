import { canSubmitClaims, MAX_NAME_LENGTH, type InsurancePlan } from '@tandem/core';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import type { StackScreenProps } from '../../../navigation/routes';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { QueryScreen } from '../../../query/QueryScreen';
import { StaleDataBanner } from '../../../query/StaleDataBanner';
import { useSearchTerm } from '../../../query/useSearchTerm';
import { EmptyState, ListScreen, SearchInput, Skeleton, SkeletonRows } from '../../../ui';
import { useInsurancePlanQuery, usePlanToday } from '../../plans/queries';
import { ClaimRow } from '../ClaimRow';
import { isRefusedDraft } from '../mergeOutbox';
import { useMergedPlan } from '../useMergedPlan';
import { ClaimFilterChips } from './ClaimFilterChips';
import { hasFilters, type ClaimFilters } from './claimFilters';
import { useClaimList } from './useClaimList';

const SKELETON = (
  <>
    <Skeleton width={96} />
    <SkeletonRows rowCount={5} />
  </>
);

export function ClaimsScreen({ route }: StackScreenProps<'Claims'>): ReactElement {
  const { t } = useTranslation();
  const planQuery = useInsurancePlanQuery(route.params.planId);

  return (
    <QueryScreen title={t('claims.title')} query={planQuery} skeleton={SKELETON}>
      {(plan) => <ClaimList plan={plan} />}
    </QueryScreen>
  );
}

function ClaimList({ plan }: { plan: InsurancePlan }): ReactElement {
  const { t } = useTranslation();
  const { formatMonthTitle } = useFormat();
  const navigation = useStackNavigation();
  const mergedPlan = useMergedPlan(plan);
  const [chipFilters, setChipFilters] = useState<ClaimFilters>({});
  const [searchText, setSearchText] = useState('');
  const filters = { ...chipFilters, search: useSearchTerm(searchText) };
  const { claims, query, isLoading, isLoadingMore, loadMore } = useClaimList(mergedPlan, filters);
  const waitingCount = mergedPlan.listedClaims.filter((claim) => claim.isDraft && !isRefusedDraft(claim)).length;
  const hasNoClaims = claims.length === 0 && !isLoading && !hasFilters(filters) && searchText === '';
  const newClaimAction = canSubmitClaims(plan, usePlanToday(plan))
    ? { label: t('claims.newClaim'), onPress: () => navigation.navigate('NewClaim', { planId: plan.id }) }
    : undefined;

  function clearFilters(): void {
    setChipFilters({});
    setSearchText('');
  }

  const emptyState = hasFilters(filters) ? (
    <EmptyState
      icon={Search}
      title={t('claims.noMatch')}
      action={{ label: t('claims.clearFilters'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon={ReceiptText}
      title={t('claims.empty')}
      message={t('claims.emptyMessage')}
      action={newClaimAction}
    />
  );

  return (
    <ListScreen
      title={t('claims.title')}
      action={newClaimAction && { icon: Plus, ...newClaimAction }}
      items={claims}
      getKey={({ id }) => id}
      getSectionTitle={({ serviceDate }) => formatMonthTitle(serviceDate)}
      renderItem={(claim) => <ClaimRow plan={plan} claim={claim} />}
      placeholder={isLoading ? SKELETON : emptyState}
      onRefresh={query.refetch}
      onEndReached={loadMore}
      isLoadingMore={isLoadingMore}
    >
      <StaleDataBanner
        query={query}
        note={waitingCount > 0 ? t('claims.waiting', { count: waitingCount }) : undefined}
      />
      {!hasNoClaims && (
        <>
          <SearchInput
            label={t('claims.search')}
            value={searchText}
            maxLength={MAX_NAME_LENGTH}
            onChangeText={setSearchText}
          />
          <ClaimFilterChips plan={plan} filters={chipFilters} onChange={setChipFilters} />
        </>
      )}
    </ListScreen>
  );
}
