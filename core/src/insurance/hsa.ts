import { getRecurringPeriod, isWithinPeriod, shiftDate, type IsoDate } from '../dates';
import { sumCents } from '../money';
import { isOpenClaim } from './claim';
import type { InsurancePlan } from './insurancePlan';

export interface HsaYear {
  startsOn: IsoDate;
  /** The last service date that this year's credit pays for. */
  expiresOn: IsoDate;
  /** The last day of the run-out. */
  claimableUntil: IsoDate;
  allotmentCents: number;
  /** Paid and open claims. */
  usedCents: number;
  /** The part of `usedCents` that is not decided yet. */
  pendingCents: number;
  remainingCents: number;
}

/** Returns the HSA year that contains `date`, or `undefined` when the plan has no HSA on that date. */
export function findHsaYear(plan: InsurancePlan, date: IsoDate): HsaYear | undefined {
  const period = getRecurringPeriod(plan.benefitYearStartsOn, 12, date);
  const allotment = plan.hsaAllotments.filter(({ startsOn }) => startsOn <= period.endsOn).pop();
  if (!plan.features.includes('hsa') || !allotment || !isWithinPeriod(date, plan)) {
    return undefined;
  }
  const claims = plan.claims.filter((claim) => claim.type === 'hsa' && isWithinPeriod(claim.serviceDate, period));
  const pendingCents = sumCents(claims.filter(isOpenClaim).map((claim) => claim.amountCents));
  const usedCents = pendingCents + sumCents(claims.map((claim) => claim.paidCents ?? 0));
  const expiresOn = plan.endsOn !== null && plan.endsOn < period.endsOn ? plan.endsOn : period.endsOn;
  return {
    startsOn: period.startsOn,
    expiresOn,
    claimableUntil: shiftDate(expiresOn, { days: plan.runOutDays }),
    allotmentCents: allotment.allotmentCents,
    usedCents,
    pendingCents,
    remainingCents: Math.max(0, allotment.allotmentCents - usedCents),
  };
}

/** Returns the HSA years that accept claims on `today`, latest first: two during the run-out days. */
export function listOpenHsaYears(plan: InsurancePlan, today: IsoDate): HsaYear[] {
  const lastCoveredDate = plan.endsOn !== null && plan.endsOn < today ? plan.endsOn : today;
  const latestPeriod = getRecurringPeriod(plan.benefitYearStartsOn, 12, lastCoveredDate);
  return [lastCoveredDate, shiftDate(latestPeriod.startsOn, { days: -1 })]
    .flatMap((date) => findHsaYear(plan, date) ?? [])
    .filter((year) => today <= year.claimableUntil);
}
