import {
  buildReimbursementInputs,
  calculateHsaShareCents,
  calculateReimbursement,
  findBenefit,
  isOpenClaim,
  type ClaimSummary,
  type Expense,
  type InsurancePlan,
  type IsoDate,
  type ReimbursementInputs,
} from '@tandem/core';

export interface ClaimEstimate {
  inputs: ReimbursementInputs;
  paidCents: number;
}

/** `plan.claims` must not hold the expense itself. An expense without a benefit is paid in full, by the HSA. */
export function estimateClaim(plan: InsurancePlan, expense: Expense): ClaimEstimate {
  const benefit = findBenefit(plan, expense.benefitCode);
  const inputs = benefit
    ? buildReimbursementInputs(plan, benefit, expense)
    : { amountCents: expense.amountCents, coveragePct: 100 };
  return { inputs, paidCents: calculateReimbursement(inputs).paidCents };
}

export interface EstimateWithRemainder extends ClaimEstimate {
  /** What the HSA could pay after the plan. */
  hsaShareCents: number;
}

export function estimateWithRemainder(plan: InsurancePlan, expense: Expense, today: IsoDate): EstimateWithRemainder {
  const estimate = estimateClaim(plan, expense);
  return { ...estimate, hsaShareCents: calculateHsaShareCents(plan, expense, estimate.paidCents, today) };
}

/** Estimates one of the plan's own claims. As in the coverage figures, older open claims use the coverage first. */
export function estimateOpenClaim(plan: InsurancePlan, claim: ClaimSummary): ClaimEstimate {
  const claimIndex = plan.claims.findIndex(({ id }) => id === claim.id);
  const claims = plan.claims.filter((other, index) => !isOpenClaim(other) || index > claimIndex);
  return estimateClaim({ ...plan, claims }, claim);
}
