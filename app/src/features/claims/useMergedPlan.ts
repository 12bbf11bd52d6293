import type { InsurancePlan } from '@tandem/core';
import { useDevice } from '../../device/DeviceContext';
import { useOutboxEntries } from '../../outbox/useQueuedMutations';
import { mergeOutbox, type MergedPlan } from './mergeOutbox';

/** Returns `plan` with what waits in the outbox, so that lists, estimates and balances count it. */
export function useMergedPlan(plan: InsurancePlan): MergedPlan {
  return mergeOutbox(plan, useOutboxEntries(), useDevice().clock.now());
}

export function useMergedPlans(plans: InsurancePlan[]): MergedPlan[] {
  const entries = useOutboxEntries();
  const { clock } = useDevice();
  return plans.map((plan) => mergeOutbox(plan, entries, clock.now()));
}
