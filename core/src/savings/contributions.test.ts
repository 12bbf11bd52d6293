import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { contributionAmountSchema, findContributionLimitWarning, findRrspDeadline } from './contributions';

describe('contributionAmountSchema', () => {
  it('refuses $24.99', () => {
    expect(v.safeParse(contributionAmountSchema, 2499).issues?.[0].message).toBe('contribution_too_small');
  });
});

describe('findContributionLimitWarning', () => {
  const tfsa = {
    type: 'TFSA',
    yearContributionCents: 300_000,
    contributionLimit: { year: 2026, limitCents: 700_000 },
  } as const;
  const accounts = [tfsa, { ...tfsa, yearContributionCents: 200_000 }, { ...tfsa, type: 'RRSP' } as const];

  it('counts every account of the same type', () => {
    expect(findContributionLimitWarning(tfsa, accounts, 250_000)).toEqual({
      year: 2026,
      limitCents: 700_000,
      excessCents: 50_000,
    });
  });

  it('does not warn at exactly the limit', () => {
    expect(findContributionLimitWarning(tfsa, accounts, 200_000)).toBeUndefined();
  });
});

describe('findRrspDeadline', () => {
  it.each([
    ['2027-01-10', { taxYear: 2026, deadline: '2027-03-01' }],
    ['2028-02-29', { taxYear: 2027, deadline: '2028-02-29' }],
    ['2025-03-03', { taxYear: 2024, deadline: '2025-03-03' }],
    ['2027-03-02', undefined],
  ])('on %s is %o', (today, expected) => {
    expect(findRrspDeadline(today)).toEqual(expected);
  });
});
