import { createContributionEndpoint, submitClaimEndpoint, type Home } from '@tandem/core';
import { useEffect } from 'react';
import * as v from 'valibot';
import { getEndpointKey, type OutboxEntry } from '../../outbox/OutboxEntry';
import { useOutboxEntries } from '../../outbox/useQueuedMutations';
import { useSession } from '../../session/SessionContext';

/** Returns the plan of a claim, or the account of a contribution. */
function findTargetId({ endpointKey, request }: OutboxEntry): string | undefined {
  if (endpointKey === getEndpointKey(submitClaimEndpoint)) {
    return v.parse(submitClaimEndpoint.body, request.body).planId;
  }
  if (endpointKey === getEndpointKey(createContributionEndpoint)) {
    return v.parse(createContributionEndpoint.body, request.body).accountId;
  }
  return undefined;
}

function listTargetIds({ insurancePlans, savingsPlans }: Home): string[] {
  return [...insurancePlans, ...savingsPlans.flatMap(({ accounts }) => accounts)].map(({ id }) => id);
}

/** Returns the queued claims and contributions of plans that `home` does not list, which no other screen shows. */
export function useUnlinkedPlanEntries(home: Home): OutboxEntry[] {
  const targetIds = listTargetIds(home);

  return useOutboxEntries().filter((entry) => {
    const targetId = findTargetId(entry);
    return targetId !== undefined && !targetIds.includes(targetId);
  });
}

/** Sends such an entry again once its plan is linked: the refusal does not tell whether an earlier attempt committed. */
export function useResendOnRelink(home: Home): void {
  const { outbox } = useSession();
  // A string, so that the effect runs when the plans change and not on each refresh of `home`.
  const targetIdsText = listTargetIds(home).join();

  useEffect(() => {
    for (const entry of outbox.state.getState().entries) {
      const targetId = findTargetId(entry);
      if (entry.refusal?.code === 'not_found' && targetId !== undefined && targetIdsText.includes(targetId)) {
        void outbox.resend(entry.id);
      }
    }
  }, [outbox, targetIdsText]);
}
