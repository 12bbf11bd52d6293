import type { IsoDate } from '../dates';
import { isActiveClaim, isConfirmedExpense, type ClaimSummary, type Expense } from './claim';
import { isRejectedDuplicate, listRemainderClaims } from './duplicateClaims';
import { findClaimViolation } from './findClaimViolation';
import { findHsaYear } from './hsa';
import type { InsurancePlan } from './insurancePlan';

/** Returns what the HSA can pay on `today` toward `expense`, after this plan paid `paidCents`. */
export function calculateHsaShareCents(
  plan: InsurancePlan,
  expense: Expense,
  paidCents: number,
  today: IsoDate,
): number {
  const outOfPocketCents = expense.amountCents - expense.otherPlanPaidCents - paidCents;
  const amountCents = Math.min(outOfPocketCents, findHsaYear(plan, expense.serviceDate)?.remainingCents ?? 0);
  const hsaExpense: Expense = { ...expense, type: 'hsa', benefitCode: null, amountCents, otherPlanPaidCents: 0 };
  return amountCents > 0 && !findClaimViolation(plan, hsaExpense, today) ? amountCents : 0;
}

export function findRemainderClaim(plan: InsurancePlan, claimId: string): ClaimSummary | undefined {
  return plan.claims.find((claim) => claim.originalClaimId === claimId && isActiveClaim(claim));
}

/** Returns the unpaid remainder of `claim` that can be claimed from the HSA on `today`, or 0. */
export function calculateRemainderCents(plan: InsurancePlan, claim: ClaimSummary, today: IsoDate): number {
  // The previous system may have paid an imported claim's remainder from the HSA already.
  if (
    claim.type === 'hsa' ||
    claim.source === 'import' ||
    !isConfirmedExpense(claim) ||
    isRejectedDuplicate(claim, plan.claims) ||
    listRemainderClaims(plan.claims, claim).some(isActiveClaim)
  ) {
    return 0;
  }
  return calculateHsaShareCents(plan, claim, claim.paidCents ?? 0, today);
}
