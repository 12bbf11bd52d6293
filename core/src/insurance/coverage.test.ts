import { describe, expect, it } from 'vitest';
import { buildBenefit, buildClaim, buildInsurancePlan } from '../../test/insuranceFixtures';
import type { Benefit } from './benefits';
import type { ClaimSummary } from './claim';
import { calculateBenefitUsage, getClaimHistoryStart } from './coverage';

function calculateUsage(claims: ClaimSummary[], benefit: Partial<Benefit> = {}, date = '2026-06-15') {
  return calculateBenefitUsage(buildInsurancePlan({ claims }), buildBenefit(benefit), null, date);
}

describe('calculateBenefitUsage', () => {
  it('subtracts a Paid claim from the maximum', () => {
    const usage = calculateUsage([buildClaim({ status: 'Paid', paidCents: 8000 })]);

    expect(usage).toMatchObject({ paidCents: 8000, pendingCents: 0, maximumRemainingCents: 42_000 });
  });

  it('counts an open claim at its estimate', () => {
    const usage = calculateUsage([buildClaim({ status: 'InReview', amountCents: 10_000 })]);

    expect(usage).toMatchObject({ paidCents: 0, pendingCents: 8000, maximumRemainingCents: 42_000 });
  });

  it('charges the deductible once across open claims', () => {
    const usage = calculateUsage([buildClaim(), buildClaim()], { deductibleCents: 2500 });

    expect(usage).toMatchObject({ pendingCents: 14_000, deductibleRemainingCents: 0 });
  });

  it.each<[string, Partial<ClaimSummary>]>([
    ['a Withdrawn claim', { status: 'Withdrawn' }],
    ['a Rejected claim', { status: 'Rejected' }],
    ["another person's claim", { patientId: 'dependant' }],
    ["another benefit's claim", { benefitCode: 'massage' }],
    ["the previous period's claim", { serviceDate: '2025-12-31' }],
  ])('ignores %s', (_description, claim) => {
    expect(calculateUsage([buildClaim(claim)]).maximumRemainingCents).toBe(50_000);
  });

  it('carries usage into the second year of a 24-month period', () => {
    const usage = calculateUsage([buildClaim({ status: 'Paid', paidCents: 8000 })], { periodMonths: 24 }, '2027-12-31');

    expect(usage.maximumRemainingCents).toBe(42_000);
  });

  it('leaves zero when an adjustment exceeded the maximum', () => {
    expect(calculateUsage([buildClaim({ status: 'Paid', paidCents: 60_000 })]).maximumRemainingCents).toBe(0);
  });
});

describe('getClaimHistoryStart', () => {
  it('returns the start of the 24-month period of the oldest claimable date', () => {
    expect(getClaimHistoryStart('2020-01-01', '2026-06-15')).toBe('2024-01-01');
  });
});
