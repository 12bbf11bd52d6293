import { countDaysBetween, type IsoDate } from '../dates';
import type { AssetMix } from './fund';
import { calculateGoalProgress, type Goal, type GoalProgress } from './goals';
import { calculatePayrollAmounts, MAX_CONTRIBUTION_RATE_PCT, type PayrollTerms } from './payroll';

// Yearly rates from the 2026 Projection Assumption Guidelines of FP Canada and the Institute of Financial Planning.
export const INFLATION_PCT = 2.1;
export const ASSET_CLASS_RETURNS: { assetClass: keyof AssetMix; returnPct: number }[] = [
  { assetClass: 'shortTerm', returnPct: 2.4 },
  { assetClass: 'fixedIncome', returnPct: 3.2 },
  { assetClass: 'canadianEquity', returnPct: 6.3 },
  { assetClass: 'usEquity', returnPct: 6.4 },
  { assetClass: 'otherDevelopedEquity', returnPct: 6.6 },
  { assetClass: 'emergingEquity', returnPct: 7.5 },
];

/** The projected range uses yearly returns this many percentage points below and above the expected one. */
export const RETURN_MARGIN_PCT = 1;

const DAYS_PER_YEAR = 365.25;
const RATE_STEPS_PER_PCT = 10;

/** The part of a `SavingsPlan` that a projection reads. */
export interface ProjectionTerms extends PayrollTerms {
  balanceCents: number;
  contributionRatePct: number;
  endsOn: IsoDate | null;
  funds: { id: string; feePct: number; assetMix: AssetMix }[];
  allocation: { fundId: string; pct: number }[];
  goals: Goal[];
}

/** `unknown`: the balance alone falls short, and payroll deductions cannot be counted without a salary. */
export type GoalStatus = 'reached' | 'onTrack' | 'behind' | 'unknown';

/** The amounts are what is available for the goal on its target date, in today's dollars. */
export interface GoalProjection extends GoalProgress {
  status: GoalStatus;
  lowCents: number;
  expectedCents: number;
  highCents: number;
}

export interface RateIncrease {
  ratePct: number;
  extraPerPayCents: number;
}

/** A goal, and the pays between the previous goal's date and its own. */
interface GoalInterval {
  goal: GoalProgress;
  payCount: number;
  /** The leading pays that fall before the plan ends. */
  contributionCount: number;
}

/** Returns the yearly return of the allocation, after fund fees and before inflation. */
export function calculateExpectedReturnPct({
  funds,
  allocation,
}: Pick<ProjectionTerms, 'funds' | 'allocation'>): number {
  return funds.reduce((totalPct, { id, feePct, assetMix }) => {
    const allocatedPct = allocation.find(({ fundId }) => fundId === id)?.pct ?? 0;
    const grossPct = ASSET_CLASS_RETURNS.reduce(
      (fundPct, { assetClass, returnPct }) => fundPct + (assetMix[assetClass] * returnPct) / 100,
      0,
    );
    return totalPct + (allocatedPct * (grossPct - feePct)) / 100;
  }, 0);
}

function listGoalIntervals(terms: ProjectionTerms, today: IsoDate): GoalInterval[] {
  const countPaysUntil = (date: IsoDate): number =>
    Math.max(0, Math.round((countDaysBetween(today, date) / DAYS_PER_YEAR) * terms.paysPerYear));
  const lastContributionIndex = terms.endsOn === null ? Infinity : countPaysUntil(terms.endsOn);
  return calculateGoalProgress(terms.goals, terms.balanceCents).map((goal, index, goals) => {
    const startIndex = countPaysUntil(goals[index - 1]?.targetDate ?? today);
    const endIndex = countPaysUntil(goal.targetDate);
    const contributionCount = Math.max(0, Math.min(endIndex, lastContributionIndex) - startIndex);
    return { goal, payCount: endIndex - startIndex, contributionCount };
  });
}

/**
 * Returns the cents available at the end of the last of `intervals`; each earlier goal spends its target on its date.
 * Contributions are an ordinary annuity, constant in today's dollars because the salary follows inflation.
 */
function projectAvailableCents(terms: ProjectionTerms, intervals: GoalInterval[], returnPct: number): number {
  const amounts = calculatePayrollAmounts(terms, terms.contributionRatePct);
  const perPayCents = amounts ? amounts.memberPerPayCents + amounts.employerPerPayCents : 0;
  const growthFactor = ((100 + returnPct) / (100 + INFLATION_PCT)) ** (1 / terms.paysPerYear);
  let carriedCents = terms.balanceCents;
  let availableCents = 0;
  for (const { goal, payCount, contributionCount } of intervals) {
    const annuityFactor =
      growthFactor === 1 ? contributionCount : (growthFactor ** contributionCount - 1) / (growthFactor - 1);
    availableCents =
      carriedCents * growthFactor ** payCount +
      perPayCents * annuityFactor * growthFactor ** (payCount - contributionCount);
    carriedCents = Math.max(0, availableCents - goal.targetCents);
  }
  return Math.round(availableCents);
}

function getGoalStatus(terms: ProjectionTerms, goal: GoalProgress, expectedCents: number): GoalStatus {
  if (goal.savedCents === goal.targetCents) {
    return 'reached';
  }
  if (expectedCents >= goal.targetCents) {
    return 'onTrack';
  }
  return terms.annualSalaryCents === null ? 'unknown' : 'behind';
}

/** Projects each goal, in order of target date. */
export function projectGoals(terms: ProjectionTerms, today: IsoDate): GoalProjection[] {
  const returnPct = calculateExpectedReturnPct(terms);
  return listGoalIntervals(terms, today).map(({ goal }, index, allIntervals) => {
    const intervals = allIntervals.slice(0, index + 1);
    const expectedCents = projectAvailableCents(terms, intervals, returnPct);
    return {
      ...goal,
      status: getGoalStatus(terms, goal, expectedCents),
      lowCents: projectAvailableCents(terms, intervals, returnPct - RETURN_MARGIN_PCT),
      expectedCents,
      highCents: projectAvailableCents(terms, intervals, returnPct + RETURN_MARGIN_PCT),
    };
  });
}

/**
 * Returns the lowest higher contribution rate, in tenths of a percent and counting the employer's match, that puts
 * `goal` on track, or `undefined` when no allowed rate does.
 */
export function findRateIncrease(terms: ProjectionTerms, goal: Goal, today: IsoDate): RateIncrease | undefined {
  const returnPct = calculateExpectedReturnPct(terms);
  const allIntervals = listGoalIntervals(terms, today);
  const intervals = allIntervals.slice(0, allIntervals.findIndex((interval) => interval.goal.id === goal.id) + 1);
  const isSufficient = (contributionRatePct: number): boolean =>
    projectAvailableCents({ ...terms, contributionRatePct }, intervals, returnPct) >= goal.targetCents;
  const getPerPayCents = (pct: number): number => calculatePayrollAmounts(terms, pct)?.memberPerPayCents ?? 0;

  const ratePct = Array.from(
    { length: MAX_CONTRIBUTION_RATE_PCT * RATE_STEPS_PER_PCT },
    (_value, index) => (index + 1) / RATE_STEPS_PER_PCT,
  ).find((pct) => pct > terms.contributionRatePct && isSufficient(pct));
  return ratePct === undefined
    ? undefined
    : { ratePct, extraPerPayCents: getPerPayCents(ratePct) - getPerPayCents(terms.contributionRatePct) };
}
