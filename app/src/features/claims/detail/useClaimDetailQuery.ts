import { getClaimEndpoint, isOpenClaim, type Claim } from '@tandem/core';
import { useEffect } from 'react';
import { invalidateEndpoints } from '../../../query/invalidateEndpoints';
import type { QueryState } from '../../../query/QueryState';
import { useApiQuery } from '../../../query/useApiQuery';
import { useRefetchOnReturn } from '../../../query/useRefetchOnReturn';
import { useSession } from '../../../session/SessionContext';
import { useHomeQuery } from '../../plans/queries';
import { CLAIM_ENDPOINTS } from '../claimMutations';
import type { ListedClaim, MergedPlan } from '../mergeOutbox';
import { useMergedPlans } from '../useMergedPlan';

const RECORD_ENDPOINTS = [getClaimEndpoint];

export interface ClaimDetail {
  plan: MergedPlan;
  claim: ListedClaim;
  /** The server's full record. A draft has none, and neither has a claim that was never opened online. */
  record: Claim | undefined;
}

/** Whether the claim or its deposit account changed between the fetches of `record` and of Home. */
function hasDiverged(record: Claim, listedClaim: ListedClaim, { depositAccount }: MergedPlan): boolean {
  const hasOtherAccount =
    record.payout?.status === 'Pending' && record.payout.accountLast4 !== (depositAccount?.accountLast4 ?? null);
  const hasOtherStatus =
    record.status !== listedClaim.status || record.hasOpenDocumentRequest !== listedClaim.hasOpenDocumentRequest;
  return hasOtherAccount || (hasOtherStatus && !listedClaim.outboxEntry);
}

/** Finds a claim in the outbox, in Home's response or on the server, and prefers the most recent copy. */
export function useClaimDetailQuery(claimId: string): QueryState<ClaimDetail> {
  const { queryClient, outbox } = useSession();
  const homeQuery = useHomeQuery();
  const plans = useMergedPlans(homeQuery.data?.insurancePlans ?? []);
  const listedClaim = plans.flatMap((plan) => plan.listedClaims).find(({ id }) => id === claimId);
  const isDraft = listedClaim?.isDraft === true;
  const recordQuery = useApiQuery(getClaimEndpoint, { params: { claimId } }, { isEnabled: !isDraft });
  const record = recordQuery.data;

  // While the outbox holds a write, only the listed copy reflects it.
  const isRecordNewer = recordQuery.dataUpdatedAt > homeQuery.dataUpdatedAt && !listedClaim?.outboxEntry;
  const claim = isRecordNewer ? record : (listedClaim ?? record);
  const plan = plans.find(({ id }) => id === claim?.planId);
  useRefetchOnReturn(RECORD_ENDPOINTS, !isDraft && claim !== undefined && isOpenClaim(claim));

  const isInconsistent = Boolean(plan && record && listedClaim && hasDiverged(record, listedClaim, plan));
  useEffect(() => {
    if (isInconsistent) {
      // A request that is already in flight returns the newer copy, so it is not restarted.
      void invalidateEndpoints(queryClient, CLAIM_ENDPOINTS, { cancelRefetch: false });
    }
  }, [isInconsistent, queryClient]);

  return {
    data: plan && claim && { plan, claim, record },
    dataUpdatedAt: Math.max(recordQuery.dataUpdatedAt, listedClaim ? homeQuery.dataUpdatedAt : 0),
    error: recordQuery.error ?? homeQuery.error,
    isFetching: recordQuery.isFetching,
    refetch: () => Promise.all([homeQuery.refetch(), isDraft ? outbox.flush() : recordQuery.refetch()]),
  };
}
