import type { MemberErrorCode } from '../api/errors';
import { isWithinPeriod, shiftDate, type IsoDate } from '../dates';
import { CLAIM_TYPE_BY_BENEFIT } from './benefits';
import type { Expense } from './claim';
import { findBenefit, getEarliestServiceDate } from './coverage';
import { findHsaYear } from './hsa';
import type { InsurancePlan } from './insurancePlan';

export interface ClaimViolation {
  code: MemberErrorCode;
  message: string;
  remainingCents?: number;
}

function findServiceDateViolation(plan: InsurancePlan, expense: Expense, today: IsoDate): ClaimViolation | undefined {
  const { serviceDate, patientId } = expense;
  if (serviceDate > today) {
    return { code: 'service_date_in_future', message: `serviceDate (${serviceDate}) is after today (${today})` };
  }
  const earliestDate = getEarliestServiceDate(today);
  if (serviceDate < earliestDate) {
    return { code: 'service_date_too_old', message: `serviceDate (${serviceDate}) is before ${earliestDate}` };
  }
  const patient = patientId === null ? plan : plan.dependants.find(({ id }) => id === patientId);
  if (!patient || !isWithinPeriod(serviceDate, plan) || !isWithinPeriod(serviceDate, patient)) {
    return {
      code: 'patient_not_covered',
      message: `patientId (${String(patientId)}) has no coverage on ${serviceDate}`,
    };
  }
  const isRunOutEnded = [plan, patient].some(
    ({ endsOn }) => endsOn !== null && today > shiftDate(endsOn, { days: plan.runOutDays }),
  );
  if (isRunOutEnded) {
    return {
      code: 'run_out_ended',
      message: `coverage ended more than runOutDays (${plan.runOutDays}) before ${today}`,
    };
  }
  return undefined;
}

function findHsaViolation(plan: InsurancePlan, expense: Expense, today: IsoDate): ClaimViolation | undefined {
  if (expense.benefitCode !== null || expense.otherPlanPaidCents > 0) {
    return { code: 'validation_failed', message: 'an HSA claim takes neither benefitCode nor otherPlanPaidCents' };
  }
  const year = findHsaYear(plan, expense.serviceDate);
  if (year && today > year.claimableUntil) {
    return { code: 'run_out_ended', message: `today (${today}) is after claimableUntil (${year.claimableUntil})` };
  }
  const remainingCents = year?.remainingCents ?? 0;
  if (expense.amountCents > remainingCents) {
    const message = `amountCents (${expense.amountCents}) exceeds hsaRemainingCents (${remainingCents})`;
    return { code: 'hsa_balance_exceeded', message, remainingCents };
  }
  return undefined;
}

function findBenefitViolation(plan: InsurancePlan, { type, benefitCode }: Expense): ClaimViolation | undefined {
  const benefit = findBenefit(plan, benefitCode);
  if (!benefit || CLAIM_TYPE_BY_BENEFIT[benefit.code] !== type) {
    return { code: 'benefit_not_covered', message: `plan has no ${type} benefit ${String(benefitCode)}` };
  }
  return undefined;
}

/** Returns the first plan rule that forbids claiming `expense` on `today`. The form and the server both apply it. */
export function findClaimViolation(plan: InsurancePlan, expense: Expense, today: IsoDate): ClaimViolation | undefined {
  if (!plan.features.includes(expense.type)) {
    return { code: 'feature_unavailable', message: `plan ${plan.id} lacks the feature ${expense.type}` };
  }
  return (
    findServiceDateViolation(plan, expense, today) ??
    (expense.type === 'hsa' ? findHsaViolation(plan, expense, today) : findBenefitViolation(plan, expense))
  );
}
