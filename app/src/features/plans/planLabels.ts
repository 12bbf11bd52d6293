import type { InsurancePlan, SavingsPlan } from '@tandem/core';

export type Plan = InsurancePlan | SavingsPlan;

/** The member's own number, which tells two plans of one employer apart. */
export function getPlanNumber(plan: Plan): string {
  return 'certificateNo' in plan ? plan.certificateNo : plan.memberNo;
}
