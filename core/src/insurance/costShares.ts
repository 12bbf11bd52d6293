import type { IsoDate } from '../dates';
import { CLAIM_TYPE_BY_BENEFIT, type Benefit } from './benefits';
import { isActiveClaim, type Expense } from './claim';
import { buildReimbursementInputs, calculateBenefitUsage } from './coverage';
import { findClaimViolation } from './findClaimViolation';
import type { InsurancePlan } from './insurancePlan';
import { calculateReimbursement } from './reimbursement';
import { calculateHsaShareCents } from './remainder';

/** The three parts add up to the price. */
export interface CostShares {
  planCents: number;
  hsaCents: number;
  memberCents: number;
}

export interface Visit {
  benefit: Benefit;
  patientId: string | null;
  priceCents: number;
}

/** Returns who would pay what for a visit on `today`. */
export function calculateCostShares(plan: InsurancePlan, visit: Visit, today: IsoDate): CostShares {
  const { benefit, patientId, priceCents } = visit;
  const expense: Expense = {
    type: CLAIM_TYPE_BY_BENEFIT[benefit.code],
    benefitCode: benefit.code,
    patientId,
    serviceDate: today,
    amountCents: priceCents,
    otherPlanPaidCents: 0,
  };
  const planCents = findClaimViolation(plan, expense, today)
    ? 0
    : calculateReimbursement(buildReimbursementInputs(plan, benefit, expense)).paidCents;
  const hsaCents = calculateHsaShareCents(plan, expense, planCents, today);
  return { planCents, hsaCents, memberCents: priceCents - planCents - hsaCents };
}

/** Returns the median price of the person's claims for `benefit`, or `undefined` without any. */
export function findUsualPriceCents(
  plan: InsurancePlan,
  benefit: Benefit,
  patientId: string | null,
): number | undefined {
  const pricesCents = plan.claims
    .filter((claim) => isActiveClaim(claim) && claim.benefitCode === benefit.code && claim.patientId === patientId)
    .map((claim) => claim.amountCents)
    .sort((first, second) => first - second);
  return pricesCents[Math.floor(pricesCents.length / 2)];
}

/** Returns how many more visits the plan pays at its full percent, or `undefined` when it has no maximum. */
export function countVisitsLeft(plan: InsurancePlan, visit: Visit, today: IsoDate): number | undefined {
  const { benefit, patientId, priceCents } = visit;
  const { maximumRemainingCents } = calculateBenefitUsage(plan, benefit, patientId, today);
  const { paidCents } = calculateReimbursement({
    amountCents: priceCents,
    coveragePct: benefit.coveragePct,
    eligibleLimitCents: benefit.eligibleLimitCents,
  });
  return maximumRemainingCents === null || paidCents === 0 ? undefined : Math.floor(maximumRemainingCents / paidCents);
}
