import type { InsurancePlan, SavingsPlan } from '@tandem/core';

export type Plan = InsurancePlan | SavingsPlan;

/** The member's own number, which tells two plans of one employer apart. */
export function getPlanNumber(plan: Plan): string {
  return 'certificateNo' in plan ? plan.certificateNo : plan.memberNo;
}

/** The employer's name, with the member's number when another of `plans` has the same employer. */
export function getPlanLabel(plan: Plan, plans: Plan[]): string {
  const hasRepeatedName = plans.some(({ id, groupName }) => id !== plan.id && groupName === plan.groupName);
  return hasRepeatedName ? `${plan.groupName} · ${getPlanNumber(plan)}` : plan.groupName;
}
