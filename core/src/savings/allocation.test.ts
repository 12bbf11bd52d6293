import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { allocationSchema, sumAllocationPct } from './allocation';
import { getInvestorProfile, INVESTOR_PROFILES, proposeAllocation } from './proposeAllocation';

function buildAllocation(pcts: number[]) {
  return pcts.map((pct, index) => ({ fundId: `FUND${index}`, pct }));
}

describe('allocationSchema', () => {
  it.each([
    [[60, 30], 'allocation_total_invalid'],
    [[], 'allocation_total_invalid'],
    [[50.5, 49.5], 'percent_invalid'],
    [[110, -10], 'percent_invalid'],
  ])('refuses %j with %s', (pcts, code) => {
    expect(v.safeParse(allocationSchema, buildAllocation(pcts)).issues?.[0].message).toBe(code);
  });

  it('drops funds at 0%', () => {
    expect(v.parse(allocationSchema, buildAllocation([0, 100]))).toEqual([{ fundId: 'FUND1', pct: 100 }]);
  });
});

describe('getInvestorProfile', () => {
  it.each([
    [25, 'aggressive'],
    [12, 'growth'],
    [5, 'balanced'],
    [2, 'secure'],
  ])('limits the highest-risk answers with a horizon of %i years to %s', (horizonYears, profile) => {
    expect(getInvestorProfile(horizonYears, { lossReaction: 'buy', priority: 'grow', experience: 'extensive' })).toBe(
      profile,
    );
  });

  it('keeps the lowest-risk answers secure over any horizon', () => {
    expect(getInvestorProfile(40, { lossReaction: 'sell', priority: 'protect', experience: 'none' })).toBe('secure');
  });
});

describe('proposeAllocation', () => {
  it('gives each risk level to the nearest, cheapest fund', () => {
    const funds = [
      { id: 'BOND', risk: 2, feePct: 0.5 },
      { id: 'ACTIVE', risk: 4, feePct: 1.2 },
      { id: 'INDEX', risk: 4, feePct: 0.4 },
    ];

    expect(proposeAllocation(funds, 'growth')).toEqual([
      { fundId: 'BOND', pct: 45 },
      { fundId: 'INDEX', pct: 55 },
    ]);
  });

  it('totals 100% for any funds', () => {
    const risksArbitrary = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1 });
    const property = fc.property(risksArbitrary, fc.constantFrom(...INVESTOR_PROFILES), (risks, profile) => {
      const funds = risks.map((risk, index) => ({ id: `FUND${index}`, risk, feePct: 1 }));

      expect(sumAllocationPct(proposeAllocation(funds, profile))).toBe(100);
    });

    fc.assert(property, { seed: 1 });
  });
});
