import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { calculateEmployerRatePct, calculatePayrollAmounts, contributionRateSchema } from './payroll';

const TERMS = { annualSalaryCents: 7_200_000, paysPerYear: 26, matchFormula: { matchPct: 100, maxRatePct: 5 } };

describe('calculatePayrollAmounts', () => {
  it('reports the match left unclaimed below the matched rate', () => {
    expect(calculatePayrollAmounts(TERMS, 4)).toEqual({
      memberPerPayCents: 11_077,
      employerPerPayCents: 11_077,
      memberPerYearCents: 288_000,
      employerPerYearCents: 288_000,
      unclaimedMatchPerYearCents: 72_000,
    });
  });

  it('stops matching above the matched rate', () => {
    expect(calculatePayrollAmounts(TERMS, 8)).toMatchObject({
      employerPerYearCents: 360_000,
      unclaimedMatchPerYearCents: 0,
    });
  });

  it('adds nothing from an employer without a formula', () => {
    expect(calculatePayrollAmounts({ ...TERMS, matchFormula: null }, 4)).toMatchObject({ employerPerYearCents: 0 });
  });

  it('has no amounts without a salary', () => {
    expect(calculatePayrollAmounts({ ...TERMS, annualSalaryCents: null }, 4)).toBeNull();
  });
});

describe('calculateEmployerRatePct', () => {
  it.each([
    [3, 1.5],
    [10, 3],
  ])('matches half of %d percent up to 6 percent with %d percent', (ratePct, employerRatePct) => {
    expect(calculateEmployerRatePct({ matchPct: 50, maxRatePct: 6 }, ratePct)).toBe(employerRatePct);
  });
});

describe('contributionRateSchema', () => {
  it.each([-1, 30.5, 4.125])('refuses %d', (ratePct) => {
    expect(v.safeParse(contributionRateSchema, ratePct).issues?.[0].message).toBe('contribution_rate_invalid');
  });
});
