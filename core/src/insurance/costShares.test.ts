import { describe, expect, it } from 'vitest';
import { buildBenefit, buildClaim, buildHsaClaim, buildInsurancePlan } from '../../test/insuranceFixtures';
import { calculateCostShares, countVisitsLeft, findUsualPriceCents } from './costShares';

const TODAY = '2026-07-01';
const benefit = buildBenefit({ coveragePct: 80, eligibleLimitCents: 9000, maximumCents: 50_000 });
const visit = { benefit, patientId: null, priceCents: 9500 };

describe('calculateCostShares', () => {
  it('leaves the member what neither the plan nor the HSA pays', () => {
    const plan = buildInsurancePlan({ benefits: [benefit], claims: [buildHsaClaim({ amountCents: 49_000 })] });

    expect(calculateCostShares(plan, visit, TODAY)).toEqual({ planCents: 7200, hsaCents: 1000, memberCents: 1300 });
  });

  it('leaves the member the whole price after coverage ends', () => {
    const plan = buildInsurancePlan({ benefits: [benefit], endsOn: '2026-06-30' });

    expect(calculateCostShares(plan, visit, TODAY)).toEqual({ planCents: 0, hsaCents: 0, memberCents: 9500 });
  });
});

describe('findUsualPriceCents', () => {
  it('ignores one unusual price', () => {
    const claims = [9500, 30_000, 9500].map((amountCents) => buildClaim({ amountCents }));

    expect(findUsualPriceCents(buildInsurancePlan({ claims }), benefit, null)).toBe(9500);
  });
});

describe('countVisitsLeft', () => {
  it('counts only the visits that the remaining maximum pays in full', () => {
    const plan = buildInsurancePlan({ claims: [buildClaim({ status: 'Paid', paidCents: 14_400 })] });

    expect(countVisitsLeft(plan, visit, TODAY)).toBe(4);
  });
});
