import { saveContributionRateEndpoint, type SavingsPlan } from '@tandem/core';
import type { OutboxEntry } from '../../outbox/OutboxEntry';
import { useLatestQueuedMutation } from '../../outbox/useQueuedMutations';

export function getRateResourceKey(planId: string): string {
  return `savingsPlans/${planId}/contributionRate`;
}

/** Returns the plan's rate, or the one that is waiting to replace it. */
export function useContributionRate(plan: SavingsPlan): { ratePct: number; entry: OutboxEntry | undefined } {
  const queued = useLatestQueuedMutation(saveContributionRateEndpoint, getRateResourceKey(plan.id));
  const waitingRatePct = queued?.entry.refusal === null ? queued.body.contributionRatePct : undefined;
  return { ratePct: waitingRatePct ?? plan.contributionRatePct, entry: queued?.entry };
}
