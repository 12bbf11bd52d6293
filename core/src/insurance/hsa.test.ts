import { describe, expect, it } from 'vitest';
import { buildHsaClaim, buildInsurancePlan } from '../../test/insuranceFixtures';
import { findHsaYear, listOpenHsaYears } from './hsa';

describe('findHsaYear', () => {
  it('counts paid and open claims as used', () => {
    const claims = [
      buildHsaClaim({ status: 'Paid', amountCents: 12_000, paidCents: 10_000 }),
      buildHsaClaim({ status: 'Submitted', amountCents: 5000 }),
      buildHsaClaim({ status: 'Rejected', amountCents: 7000 }),
    ];

    const year = findHsaYear(buildInsurancePlan({ claims }), '2026-06-15');

    expect(year).toMatchObject({ usedCents: 15_000, pendingCents: 5000, remainingCents: 35_000 });
  });

  it('opens the next year with the whole allotment', () => {
    const plan = buildInsurancePlan({ claims: [buildHsaClaim({ serviceDate: '2026-12-31' })] });

    expect(findHsaYear(plan, '2027-01-01')).toMatchObject({ expiresOn: '2027-12-31', remainingCents: 50_000 });
  });

  it.each([
    ['2026-12-31', 50_000],
    ['2027-01-01', 75_000],
  ])('takes the allotment that applies on %s', (date, expectedCents) => {
    const hsaAllotments = [
      { startsOn: '2020-01-01', allotmentCents: 50_000 },
      { startsOn: '2027-01-01', allotmentCents: 75_000 },
    ];

    expect(findHsaYear(buildInsurancePlan({ hsaAllotments }), date)?.allotmentCents).toBe(expectedCents);
  });

  it('expires when coverage ends', () => {
    const year = findHsaYear(buildInsurancePlan({ endsOn: '2026-06-30' }), '2026-06-15');

    expect(year).toMatchObject({ expiresOn: '2026-06-30', claimableUntil: '2026-09-28' });
  });

  it('returns undefined without the hsa feature', () => {
    expect(findHsaYear(buildInsurancePlan({ features: ['health'] }), '2026-06-15')).toBeUndefined();
  });
});

describe('listOpenHsaYears', () => {
  it.each([
    ['2027-03-31', ['2027-01-01', '2026-01-01']],
    ['2027-04-01', ['2027-01-01']],
  ])('on %s lists the years that start on %j', (today, expectedStarts) => {
    expect(listOpenHsaYears(buildInsurancePlan(), today).map(({ startsOn }) => startsOn)).toEqual(expectedStarts);
  });

  it('lists nothing after the run-out of ended coverage', () => {
    expect(listOpenHsaYears(buildInsurancePlan({ endsOn: '2026-06-30' }), '2026-09-29')).toEqual([]);
  });
});
