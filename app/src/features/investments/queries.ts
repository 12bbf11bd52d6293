import { saveAllocationEndpoint, type Allocation, type SavingsPlan } from '@tandem/core';
import type { OutboxEntry } from '../../outbox/OutboxEntry';
import { useLatestQueuedMutation } from '../../outbox/useQueuedMutations';

export function getAllocationResourceKey(planId: string): string {
  return `savingsPlans/${planId}/allocation`;
}

/** Returns the plan's allocation, or the one in the outbox that would replace it. */
export function useAllocation(plan: SavingsPlan): { allocation: Allocation; entry: OutboxEntry | undefined } {
  const queued = useLatestQueuedMutation(saveAllocationEndpoint, getAllocationResourceKey(plan.id));
  return { allocation: queued?.body.allocation ?? plan.allocation, entry: queued?.entry };
}
