import { findClaimViolation, getToday, type Expense, type InsurancePlan } from '@tandem/core';
import { ApiError } from '../../http/ApiError';

/** Throws the refusal that the app's form shows for the same expense. */
export function assertClaimable(plan: InsurancePlan, expense: Expense, now: Date): void {
  const violation = findClaimViolation(plan, expense, getToday(plan.province, now));
  if (violation) {
    throw new ApiError(violation.code, violation.message, { remainingCents: violation.remainingCents });
  }
}
