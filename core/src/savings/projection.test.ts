import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { shiftDate } from '../dates';
import type { AssetMix } from './fund';
import type { Goal } from './goals';
import { calculateExpectedReturnPct, findRateIncrease, projectGoals, type ProjectionTerms } from './projection';

const TODAY = '2027-01-10';
const EMPTY_MIX: AssetMix = {
  shortTerm: 0,
  fixedIncome: 0,
  canadianEquity: 0,
  usEquity: 0,
  otherDevelopedEquity: 0,
  emergingEquity: 0,
};

function buildGoal(targetCents: number, yearCount = 10): Goal {
  return { id: `in-${yearCount}-years`, name: 'Goal', targetCents, targetDate: shiftDate(TODAY, { years: yearCount }) };
}

/** $10,000 saved and $200 per pay with the match, in a fund that returns 5.4% after fees. */
function buildTerms(overrides: Partial<ProjectionTerms> = {}): ProjectionTerms {
  return {
    balanceCents: 1_000_000,
    annualSalaryCents: 6_500_000,
    paysPerYear: 26,
    contributionRatePct: 4,
    matchFormula: { matchPct: 100, maxRatePct: 5 },
    endsOn: null,
    funds: [{ id: 'equity', feePct: 1, assetMix: { ...EMPTY_MIX, usEquity: 100 } }],
    allocation: [{ fundId: 'equity', pct: 100 }],
    goals: [buildGoal(10_000_000)],
    ...overrides,
  };
}

describe('calculateExpectedReturnPct', () => {
  it('weights each fund by its allocation, less its fee', () => {
    const funds = [
      { id: 'bond', feePct: 0.2, assetMix: { ...EMPTY_MIX, shortTerm: 50, fixedIncome: 50 } },
      { id: 'equity', feePct: 0.9, assetMix: { ...EMPTY_MIX, canadianEquity: 50, emergingEquity: 50 } },
      { id: 'unused', feePct: 2, assetMix: { ...EMPTY_MIX, otherDevelopedEquity: 100 } },
    ];
    const allocation = [
      { fundId: 'bond', pct: 25 },
      { fundId: 'equity', pct: 75 },
    ];

    expect(calculateExpectedReturnPct({ funds, allocation })).toBeCloseTo(5.15);
  });
});

describe('projectGoals', () => {
  it('matches the closed-form future value of an annuity to the dollar', () => {
    const inputs = fc.record({
      balanceCents: fc.integer({ min: 0, max: 100_000_000 }),
      perPayCents: fc.integer({ min: 0, max: 200_000 }),
      paysPerYear: fc.constantFrom(12, 24, 26, 52),
      yearCount: fc.integer({ min: 1, max: 50 }),
    });

    fc.assert(
      fc.property(inputs, ({ balanceCents, perPayCents, paysPerYear, yearCount }) => {
        const terms = buildTerms({
          balanceCents,
          paysPerYear,
          annualSalaryCents: perPayCents * paysPerYear * 10,
          contributionRatePct: 10,
          matchFormula: null,
          goals: [buildGoal(100, yearCount)],
        });
        const realGrowth = 1.054 / 1.021;
        const ratePerPay = realGrowth ** (1 / paysPerYear) - 1;
        const futureValueCents =
          balanceCents * realGrowth ** yearCount + (perPayCents * (realGrowth ** yearCount - 1)) / ratePerPay;

        expect(projectGoals(terms, TODAY)[0]?.expectedCents).toBeCloseTo(futureValueCents, -2);
      }),
      { seed: 20_270_110 },
    );
  });

  it('gives the range for returns one point lower and one point higher', () => {
    expect(projectGoals(buildTerms(), TODAY)).toMatchObject([
      { lowCents: 7_071_754, expectedCents: 7_492_964, highCents: 7_942_148 },
    ]);
  });

  it('adds up the contributions when the return equals inflation', () => {
    const funds = [{ id: 'equity', feePct: 0.3, assetMix: { ...EMPTY_MIX, shortTerm: 100 } }];

    expect(projectGoals(buildTerms({ funds }), TODAY)).toMatchObject([{ expectedCents: 6_200_000 }]);
  });

  it('spends an earlier goal before it funds a later one', () => {
    const goals = [buildGoal(10_000_000, 10), buildGoal(2_000_000, 5)];

    expect(projectGoals(buildTerms({ goals }), TODAY)).toMatchObject([
      { id: 'in-5-years', expectedCents: 3_988_849 },
      { id: 'in-10-years', expectedCents: 5_148_171 },
    ]);
  });

  it('stops contributions when the plan ends', () => {
    expect(projectGoals(buildTerms({ endsOn: '2032-01-10' }), TODAY)).toMatchObject([{ expectedCents: 4_676_511 }]);
  });

  it('adds no growth for a goal whose date has passed', () => {
    const goals = [buildGoal(10_000_000, -1)];

    expect(projectGoals(buildTerms({ goals }), TODAY)).toMatchObject([{ expectedCents: 1_000_000 }]);
  });

  it.each([
    { targetCents: 1_000_000, annualSalaryCents: 6_500_000, status: 'reached' },
    { targetCents: 7_492_964, annualSalaryCents: 6_500_000, status: 'onTrack' },
    { targetCents: 7_492_965, annualSalaryCents: 6_500_000, status: 'behind' },
    { targetCents: 1_300_000, annualSalaryCents: null, status: 'onTrack' },
    { targetCents: 1_400_000, annualSalaryCents: null, status: 'unknown' },
  ])(
    'is $status for target $targetCents and salary $annualSalaryCents',
    ({ targetCents, annualSalaryCents, status }) => {
      const terms = buildTerms({ annualSalaryCents, goals: [buildGoal(targetCents)] });

      expect(projectGoals(terms, TODAY)).toMatchObject([{ status }]);
    },
  );
});

describe('findRateIncrease', () => {
  it.each([
    { title: 'counts the match up to its limit', targetCents: 8_200_000, ratePct: 4.5, extraPerPayCents: 1250 },
    { title: 'counts no match above its limit', targetCents: 11_800_000, ratePct: 8.7, extraPerPayCents: 11_750 },
  ])('$title', ({ targetCents, ratePct, extraPerPayCents }) => {
    const goal = buildGoal(targetCents);

    expect(findRateIncrease(buildTerms({ goals: [goal] }), goal, TODAY)).toEqual({ ratePct, extraPerPayCents });
  });

  it('returns undefined when the maximum rate is insufficient', () => {
    const goal = buildGoal(100_000_000);

    expect(findRateIncrease(buildTerms({ goals: [goal] }), goal, TODAY)).toBeUndefined();
  });
});
