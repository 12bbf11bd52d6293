import { getRecurringPeriod, isWithinPeriod, shiftDate, type IsoDate, type Period } from '../dates';
import { sumCents } from '../money';
import type { Benefit } from './benefits';
import { isOpenClaim, type Expense } from './claim';
import type { InsurancePlan } from './insurancePlan';
import { calculateReimbursement, type ReimbursementInputs } from './reimbursement';

export const CLAIM_DEADLINE_MONTHS = 12;
const LONGEST_PERIOD_MONTHS = 24;

/** One person's use of one benefit in one benefit period. */
export interface BenefitUsage {
  period: Period;
  paidCents: number;
  /** The estimated reimbursement of open claims. */
  pendingCents: number;
  deductibleRemainingCents: number;
  /** `null` when the benefit has no maximum. */
  maximumRemainingCents: number | null;
}

/** Returns the earliest service date that can be claimed on `today`. */
export function getEarliestServiceDate(today: IsoDate): IsoDate {
  return shiftDate(today, { months: -CLAIM_DEADLINE_MONTHS });
}

/** Returns the earliest service date that can affect a claim submitted on `today`. */
export function getClaimHistoryStart(benefitYearStartsOn: IsoDate, today: IsoDate): IsoDate {
  return getRecurringPeriod(benefitYearStartsOn, LONGEST_PERIOD_MONTHS, getEarliestServiceDate(today)).startsOn;
}

export function findBenefit(plan: InsurancePlan, benefitCode: Expense['benefitCode']): Benefit | undefined {
  return plan.benefits.find((benefit) => benefit.code === benefitCode);
}

function buildInputs(benefit: Benefit, usage: BenefitUsage, expense: Expense): ReimbursementInputs {
  return {
    amountCents: expense.amountCents,
    coveragePct: benefit.coveragePct,
    eligibleLimitCents: benefit.eligibleLimitCents,
    deductibleRemainingCents: usage.deductibleRemainingCents,
    maximumRemainingCents: usage.maximumRemainingCents,
    otherPlanPaidCents: expense.otherPlanPaidCents,
  };
}

function addOpenClaim(benefit: Benefit, usage: BenefitUsage, claim: Expense): BenefitUsage {
  const { paidCents, deductibleCents } = calculateReimbursement(buildInputs(benefit, usage, claim));
  return {
    ...usage,
    pendingCents: usage.pendingCents + paidCents,
    deductibleRemainingCents: usage.deductibleRemainingCents - deductibleCents,
    maximumRemainingCents: usage.maximumRemainingCents === null ? null : usage.maximumRemainingCents - paidCents,
  };
}

/** Returns the usage in the benefit period that contains `date`. Open claims count at their estimate. */
export function calculateBenefitUsage(
  plan: InsurancePlan,
  benefit: Benefit,
  patientId: string | null,
  date: IsoDate,
): BenefitUsage {
  const period = getRecurringPeriod(plan.benefitYearStartsOn, benefit.periodMonths, date);
  const claims = plan.claims.filter(
    (claim) =>
      claim.benefitCode === benefit.code && claim.patientId === patientId && isWithinPeriod(claim.serviceDate, period),
  );
  const paidCents = sumCents(claims.map((claim) => claim.paidCents ?? 0));
  const deductibleCents = sumCents(claims.map((claim) => claim.deductibleCents));
  const paidUsage: BenefitUsage = {
    period,
    paidCents,
    pendingCents: 0,
    deductibleRemainingCents: Math.max(0, benefit.deductibleCents - deductibleCents),
    maximumRemainingCents: benefit.maximumCents === null ? null : Math.max(0, benefit.maximumCents - paidCents),
  };
  return claims.filter(isOpenClaim).reduceRight((usage, claim) => addOpenClaim(benefit, usage, claim), paidUsage);
}

/**
 * Returns the inputs of `calculateReimbursement` for an expense that is not in `plan.claims`.
 * An estimate passes every claim of the plan; a decision passes only the Paid ones.
 */
export function buildReimbursementInputs(plan: InsurancePlan, benefit: Benefit, expense: Expense): ReimbursementInputs {
  return buildInputs(benefit, calculateBenefitUsage(plan, benefit, expense.patientId, expense.serviceDate), expense);
}
