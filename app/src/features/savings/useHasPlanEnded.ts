import type { SavingsPlan } from '@tandem/core';
import { usePlanToday } from '../plans/queries';

export function useHasPlanEnded(plan: SavingsPlan): boolean {
  const today = usePlanToday(plan);
  return plan.endsOn !== null && plan.endsOn < today;
}
