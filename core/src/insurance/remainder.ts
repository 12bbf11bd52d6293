import type { IsoDate } from '../dates';
import { isActiveClaim, isSameExpense, type ClaimSummary, type Expense, type RejectionReason } from './claim';
import { findClaimViolation } from './findClaimViolation';
import { findHsaYear } from './hsa';
import type { InsurancePlan } from './insurancePlan';

// These rejections are about coverage. The others dispute the expense itself, which the member corrects and resubmits.
const COVERAGE_REJECTION_REASONS: RejectionReason[] = ['notCovered', 'maximumReached'];

/** Whether a decision accepted the expense as real, whatever it paid. */
export function isConfirmedExpense({ status, rejectionReason }: ClaimSummary): boolean {
  return status === 'Paid' || (rejectionReason !== null && COVERAGE_REJECTION_REASONS.includes(rejectionReason));
}

function isSubmittedBefore(first: ClaimSummary, second: ClaimSummary): boolean {
  return first.submittedAt === second.submittedAt ? first.id < second.id : first.submittedAt < second.submittedAt;
}

/**
 * Whether `claim` is Rejected and its expense already counts through another of `claims`: one that is paid or open,
 * or an earlier one that was rejected for coverage.
 */
export function isRejectedDuplicate(claim: ClaimSummary, claims: ClaimSummary[]): boolean {
  return (
    claim.status === 'Rejected' &&
    claims
      .filter((other) => other.originalClaimId === null && isSameExpense(other, claim))
      .some((other) => isActiveClaim(other) || (isConfirmedExpense(other) && isSubmittedBefore(other, claim)))
  );
}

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
    findRemainderClaim(plan, claim.id)
  ) {
    return 0;
  }
  return calculateHsaShareCents(plan, claim, claim.paidCents ?? 0, today);
}
