import * as v from 'valibot';
import { applyPercent } from '../money';

export const MAX_CONTRIBUTION_RATE_PCT = 30;

export function hasAtMostTwoDecimals(value: number): boolean {
  return Number(value.toFixed(2)) === value;
}

/** The percent of pay that payroll deducts. 0 pauses deductions. */
export const contributionRateSchema = v.pipe(
  v.number('contribution_rate_invalid'),
  v.minValue(0, 'contribution_rate_invalid'),
  v.maxValue(MAX_CONTRIBUTION_RATE_PCT, 'contribution_rate_invalid'),
  v.check(hasAtMostTwoDecimals, 'contribution_rate_invalid'),
);

/** The employer adds `matchPct` percent of what the member contributes, on the first `maxRatePct` percent of pay. */
export const matchFormulaSchema = v.object({
  matchPct: v.pipe(v.number(), v.gtValue(0), v.maxValue(1000), v.check(hasAtMostTwoDecimals)),
  maxRatePct: v.pipe(contributionRateSchema, v.gtValue(0)),
});

export type MatchFormula = v.InferOutput<typeof matchFormulaSchema>;

export interface PayrollTerms {
  annualSalaryCents: number | null;
  paysPerYear: number;
  matchFormula: MatchFormula | null;
}

export interface PayrollAmounts {
  memberPerPayCents: number;
  employerPerPayCents: number;
  memberPerYearCents: number;
  employerPerYearCents: number;
  /** What the employer would add each year if the rate rose to the formula's `maxRatePct`. */
  unclaimedMatchPerYearCents: number;
}

/** Returns the percent of pay that the employer adds at `ratePct`. */
export function calculateEmployerRatePct(matchFormula: MatchFormula | null, ratePct: number): number {
  return matchFormula ? Math.round(Math.min(ratePct, matchFormula.maxRatePct) * matchFormula.matchPct) / 100 : 0;
}

/** Returns the dollars that `ratePct` means, or `null` when the salary is unknown. */
export function calculatePayrollAmounts(terms: PayrollTerms, ratePct: number): PayrollAmounts | null {
  const { annualSalaryCents, paysPerYear, matchFormula } = terms;
  if (annualSalaryCents === null) {
    return null;
  }
  const memberPerYearCents = applyPercent(annualSalaryCents, ratePct);
  const maxMatchedCents = applyPercent(annualSalaryCents, matchFormula?.maxRatePct ?? 0);
  const matchPct = matchFormula?.matchPct ?? 0;
  const employerPerYearCents = applyPercent(Math.min(memberPerYearCents, maxMatchedCents), matchPct);
  return {
    memberPerPayCents: Math.round(memberPerYearCents / paysPerYear),
    employerPerPayCents: Math.round(employerPerYearCents / paysPerYear),
    memberPerYearCents,
    employerPerYearCents,
    unclaimedMatchPerYearCents: applyPercent(maxMatchedCents, matchPct) - employerPerYearCents,
  };
}
