import {
  buildReimbursementInputs,
  calculateReimbursement,
  findBenefit,
  findHsaYear,
  type Expense,
  type InsurancePlan,
  type ReimbursementInputs,
} from '@tandem/core';
import type { ClaimAdjustment } from '@tandem/core/back-office';
import { ApiError } from '../../http/ApiError';
import type { ClaimUpdate } from './updateClaim';

function buildBreakdown(plan: InsurancePlan, expense: Expense): ReimbursementInputs {
  // Only Paid claims consume a limit here; an open claim gets what remains at its own decision.
  const paidPlan = { ...plan, claims: plan.claims.filter(({ status }) => status === 'Paid') };
  const benefit = findBenefit(plan, expense.benefitCode);
  if (benefit) {
    return buildReimbursementInputs(paidPlan, benefit, expense);
  }
  const hsaYear = expense.type === 'hsa' ? findHsaYear(paidPlan, expense.serviceDate) : undefined;
  if (hsaYear) {
    return { amountCents: expense.amountCents, coveragePct: 100, maximumRemainingCents: hsaYear.remainingCents };
  }
  throw new ApiError('benefit_not_covered', `plan ${plan.id} no longer covers ${expense.benefitCode ?? expense.type}`);
}

/** Returns the columns of a Paid claim: the calculated amount or the adjusted one, with the calculation's inputs. */
export function buildPaidClaimUpdate(
  plan: InsurancePlan,
  expense: Expense,
  adjustment: ClaimAdjustment | undefined,
): ClaimUpdate & { paidCents: number } {
  const breakdown = buildBreakdown(plan, expense);
  const reimbursement = calculateReimbursement(breakdown);
  const paidCents = adjustment?.paidCents ?? reimbursement.paidCents;
  // An adjustment may exceed a benefit's limits, but neither the member's cost nor the HSA's balance.
  const limitCents =
    expense.type === 'hsa' ? reimbursement.paidCents : expense.amountCents - expense.otherPlanPaidCents;
  if (paidCents > limitCents) {
    throw new ApiError('paid_amount_too_large', `paidCents (${paidCents}) exceeds limitCents (${limitCents})`);
  }
  return {
    status: 'Paid',
    paidCents,
    deductibleCents: reimbursement.deductibleCents,
    breakdown: JSON.stringify(breakdown),
    reason: adjustment?.reason,
  };
}
