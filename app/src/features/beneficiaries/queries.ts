import { saveBeneficiariesEndpoint, type Beneficiary, type SavingsPlan } from '@tandem/core';
import type { OutboxEntry } from '../../outbox/OutboxEntry';
import { useLatestQueuedMutation } from '../../outbox/useQueuedMutations';

export function getBeneficiariesResourceKey(planId: string): string {
  return `savingsPlans/${planId}/beneficiaries`;
}

/** Returns the plan's beneficiaries, or the list in the outbox that would replace them. */
export function useBeneficiaries(plan: SavingsPlan): { beneficiaries: Beneficiary[]; entry: OutboxEntry | undefined } {
  const queued = useLatestQueuedMutation(saveBeneficiariesEndpoint, getBeneficiariesResourceKey(plan.id));
  return { beneficiaries: queued?.body.beneficiaries ?? plan.beneficiaries, entry: queued?.entry };
}
