import { describe, expect, it } from 'vitest';
import { summarizeContributionYear, type DatedContribution } from './contributionYear';

function buildContribution(overrides: Partial<DatedContribution>): DatedContribution {
  return { accountType: 'RRSP', source: 'payroll', date: '2026-06-15', amountCents: 10_000, ...overrides };
}

describe('summarizeContributionYear', () => {
  it("separates the member's money from the employer's in each account", () => {
    const contributions = [
      buildContribution({ source: 'payroll', amountCents: 100 }),
      buildContribution({ source: 'employer', amountCents: 20 }),
      buildContribution({ source: 'member', accountType: 'TFSA', amountCents: 3 }),
    ];

    expect(summarizeContributionYear(contributions, 2026).accounts).toEqual([
      { accountType: 'RRSP', memberCents: 100, employerCents: 20, totalCents: 120 },
      { accountType: 'TFSA', memberCents: 3, employerCents: 0, totalCents: 3 },
    ]);
  });

  it('splits RRSP contributions at each deadline', () => {
    const contributions = [
      buildContribution({ date: '2026-03-02', amountCents: 1 }),
      buildContribution({ date: '2026-03-03', amountCents: 20 }),
      buildContribution({ date: '2027-03-01', amountCents: 300 }),
      buildContribution({ date: '2027-03-02', amountCents: 4000 }),
    ];

    expect(summarizeContributionYear(contributions, 2026).rrspPeriods).toMatchObject([
      { startsOn: '2026-01-01', endsOn: '2026-03-02', totalCents: 1 },
      { startsOn: '2026-03-03', endsOn: '2026-12-31', totalCents: 20 },
      { startsOn: '2027-01-01', endsOn: '2027-03-01', totalCents: 300 },
    ]);
  });
});
