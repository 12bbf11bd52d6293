import type { SavingsPlan } from '@tandem/core';
import { useHasPlanEnded } from './useHasPlanEnded';

export function useCanEnrol(plan: SavingsPlan): boolean {
  const hasEnded = useHasPlanEnded(plan);
  return !plan.enrolled && !hasEnded && plan.features.includes('enrolment');
}
