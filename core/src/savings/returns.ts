import { bisect } from 'simple-statistics';
import * as v from 'valibot';
import { countDaysBetween, type IsoDate } from '../dates';

const DAYS_PER_YEAR = 365;
const FIRST_SEARCH_STEP = 0.001;
const SEARCH_GROWTH_FACTOR = 1.2;
/** `Math.exp` overflows above 709. */
const MAX_EXPONENT = 600;
const MAX_BISECTION_COUNT = 200;
const BISECTION_TOLERANCE = 1e-10;

/** A deposit is negative; a withdrawal or the closing balance is positive. */
export interface CashFlow {
  date: IsoDate;
  amountCents: number;
}

interface TimedCashFlow {
  elapsedYears: number;
  amountCents: number;
}

export const personalReturnSchema = v.object({ pct: v.number(), isAnnualized: v.boolean() });

export type PersonalReturn = v.InferOutput<typeof personalReturnSchema>;

/** Measures actual/365 from the earliest cash flow. */
function toTimedCashFlows(cashFlows: CashFlow[]): TimedCashFlow[] {
  const [firstDate = ''] = cashFlows.map(({ date }) => date).sort();
  return cashFlows.map(({ date, amountCents }) => ({
    elapsedYears: countDaysBetween(firstDate, date) / DAYS_PER_YEAR,
    amountCents,
  }));
}

function getDurationYears(cashFlows: TimedCashFlow[]): number {
  return Math.max(0, ...cashFlows.map(({ elapsedYears }) => elapsedYears));
}

/** Returns the root of the present value that is nearest to zero on one side of it, as `ln(1 + rate)`. */
function findRoot(cashFlows: TimedCashFlow[], direction: 1 | -1): number | undefined {
  const calculatePresentValue = (logRate: number): number =>
    cashFlows.reduce((total, flow) => total + flow.amountCents * Math.exp(-logRate * flow.elapsedYears), 0);
  const signAtZero = Math.sign(calculatePresentValue(0));
  if (signAtZero === 0) {
    return 0;
  }
  const maxDistance = MAX_EXPONENT / getDurationYears(cashFlows);
  let start = 0;
  for (let end = direction * FIRST_SEARCH_STEP; Math.abs(end) < maxDistance; end *= SEARCH_GROWTH_FACTOR) {
    if (Math.sign(calculatePresentValue(end)) !== signAtZero) {
      return bisect(calculatePresentValue, start, end, MAX_BISECTION_COUNT, BISECTION_TOLERANCE);
    }
    start = end;
  }
  return undefined;
}

/** Returns `ln(1 + annualRate)`: `-Infinity` for a total loss, `undefined` when no rate explains the cash flows. */
function findLogRate(cashFlows: TimedCashFlow[]): number | undefined {
  if (getDurationYears(cashFlows) === 0 || !cashFlows.some(({ amountCents }) => amountCents < 0)) {
    return undefined;
  }
  if (!cashFlows.some(({ amountCents }) => amountCents > 0)) {
    return -Infinity;
  }
  return [findRoot(cashFlows, 1), findRoot(cashFlows, -1)]
    .filter((root) => root !== undefined)
    .sort((first, second) => Math.abs(Math.expm1(first)) - Math.abs(Math.expm1(second)))[0];
}

export function calculateMoneyWeightedReturn({ cashFlows }: { cashFlows: CashFlow[] }): { annualRate: number | null } {
  const logRate = findLogRate(toTimedCashFlows(cashFlows));
  return { annualRate: logRate === undefined ? null : Math.expm1(logRate) };
}

/** The money-weighted return in percent with two decimals, annualized only when `cashFlows` span a year or more. */
export function calculatePersonalReturn(cashFlows: CashFlow[]): PersonalReturn | null {
  const timedCashFlows = toTimedCashFlows(cashFlows);
  const logRate = findLogRate(timedCashFlows);
  if (logRate === undefined) {
    return null;
  }
  const durationYears = getDurationYears(timedCashFlows);
  const rate = Math.expm1(logRate * Math.min(1, durationYears));
  return { pct: Math.round(rate * 10_000) / 100, isAnnualized: durationYears >= 1 };
}
