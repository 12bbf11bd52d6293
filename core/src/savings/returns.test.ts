import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { shiftDate } from '../dates';
import { calculateMoneyWeightedReturn, calculatePersonalReturn, type CashFlow } from './returns';

function buildCashFlows(centsByDate: Record<string, number>): CashFlow[] {
  return Object.entries(centsByDate).map(([date, amountCents]) => ({ date, amountCents }));
}

describe('calculateMoneyWeightedReturn', () => {
  it.each<[string, Record<string, number>, number]>([
    [
      'one deposit and four withdrawals',
      {
        '1992-01-01': -1_000_000,
        '1992-03-01': 275_000,
        '1992-10-30': 425_000,
        '1993-02-15': 325_000,
        '1993-04-01': 275_000,
      },
      0.3733625335,
    ],
    [
      'a late second deposit',
      { '2024-12-31': -1_000_000, '2025-09-30': -500_000, '2025-12-31': 1_543_400 },
      0.0386035874,
    ],
    [
      'cash flows that start positive',
      { '2018-01-21': 283_920, '2018-01-24': 20_770, '2018-04-26': -252_600 },
      -0.5141744324,
    ],
    ['a small loss over four days', { '2022-01-24': -1_000_000, '2022-01-28': 980_000 }, -0.8417369952],
    ['no growth', { '2010-01-01': -100_000, '2011-01-01': 100_000 }, 0],
    ['a total loss', { '2010-01-01': -100_000, '2011-01-01': 0 }, -1],
    ['roots at 10% and 20%', { '2021-01-01': -10_000, '2022-01-01': 23_000, '2023-01-01': -13_200 }, 0.1],
  ])('solves %s', (_name, centsByDate, annualRate) => {
    expect(calculateMoneyWeightedReturn({ cashFlows: buildCashFlows(centsByDate) }).annualRate).toBeCloseTo(
      annualRate,
      6,
    );
  });

  it.each<[string, CashFlow[]]>([
    ['no cash flow', []],
    ['a single cash flow', buildCashFlows({ '2010-01-01': -100_000 })],
    [
      'cash flows on one day',
      [-100_000, -100_000, 210_000].map((amountCents) => ({ date: '2010-01-01', amountCents })),
    ],
    ['cash flows with no root', buildCashFlows({ '2021-01-01': -10_000, '2022-01-01': 10_000, '2023-01-01': -10_000 })],
  ])('has no rate for %s', (_name, cashFlows) => {
    expect(calculateMoneyWeightedReturn({ cashFlows })).toEqual({ annualRate: null });
  });

  it('recovers the rate at which any deposits grew', () => {
    const deposit = fc.record({
      ageDays: fc.integer({ min: 30, max: 1825 }),
      cents: fc.integer({ min: 1e6, max: 1e8 }),
    });
    const property = fc.property(
      fc.array(deposit, { minLength: 1 }),
      fc.integer({ min: -50, max: 80 }),
      (deposits, pct) => {
        const closingCents = deposits.reduce(
          (total, { ageDays, cents }) => total + cents * (1 + pct / 100) ** (ageDays / 365),
          0,
        );
        const cashFlows = [
          ...deposits.map(({ ageDays, cents }) => ({
            date: shiftDate('2027-01-01', { days: -ageDays }),
            amountCents: -cents,
          })),
          { date: '2027-01-01', amountCents: Math.round(closingCents) },
        ];

        expect(calculateMoneyWeightedReturn({ cashFlows }).annualRate).toBeCloseTo(pct / 100, 4);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe('calculatePersonalReturn', () => {
  it('does not annualize a period shorter than a year', () => {
    const cashFlows = buildCashFlows({ '2026-03-02': -100_000, '2026-03-03': 85_000 });

    expect(calculatePersonalReturn(cashFlows)).toEqual({ pct: -15, isAnnualized: false });
  });

  it('annualizes two years', () => {
    const cashFlows = buildCashFlows({ '2025-01-01': -100_000, '2027-01-01': 121_000 });

    expect(calculatePersonalReturn(cashFlows)).toEqual({ pct: 10, isAnnualized: true });
  });
});
