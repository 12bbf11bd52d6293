import { isWithinPeriod, shiftDate, type IsoDate } from '../dates';
import { CLAIM_TYPES } from './benefits';
import type { Dependant, InsurancePlan } from './insurancePlan';

/** Returns the last day for claims under a plan that ends, or `undefined` when it has no end. */
export function findClaimDeadline({ endsOn, runOutDays }: InsurancePlan): IsoDate | undefined {
  return endsOn === null ? undefined : shiftDate(endsOn, { days: runOutDays });
}

export function canSubmitClaims(plan: InsurancePlan, today: IsoDate): boolean {
  const hasClaimType = CLAIM_TYPES.some((type) => plan.features.includes(type));
  return hasClaimType && isWithinPeriod(today, { startsOn: plan.startsOn, endsOn: findClaimDeadline(plan) ?? null });
}

export function listCoveredDependants(plan: InsurancePlan, date: IsoDate): Dependant[] {
  return plan.dependants.filter((dependant) => isWithinPeriod(date, dependant));
}
