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

/**
 * Returns the queued claims and contributions of plans that `home` does not list, which no other screen shows. Sends
 * them again when their plan is linked: the refusal does not tell whether an earlier attempt was committed.
 */
export function useUnlinkedPlanEntries(home: Home): OutboxEntry[] {
  const { outbox } = useSession();
  const targetIds = listTargetIds(home);
  // A string, so that the effect runs when the plans change and not on each refresh of `home`.
  const targetIdsText = targetIds.join();

  useEffect(() => {
    for (const entry of outbox.state.getState().entries) {
      const targetId = findTargetId(entry);
      if (entry.refusal?.code === 'not_found' && targetId !== undefined && targetIdsText.includes(targetId)) {
        void outbox.resend(entry.id);
      }
    }
  }, [outbox, targetIdsText]);

  return useOutboxEntries().filter((entry) => {
    const targetId = findTargetId(entry);
    return targetId !== undefined && !targetIds.includes(targetId);
  });
}
