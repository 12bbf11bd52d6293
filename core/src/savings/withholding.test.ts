import { describe, expect, it } from 'vitest';
import { calculateWithholding } from './withholding';

describe('calculateWithholding', () => {
  it.each([
    ['RRSP', 'QC', 600_000, 60_000, 84_000, 456_000],
    ['RRSP', 'ON', 2505, 251, 0, 2254],
    ['RRSP', 'ON', 500_000, 50_000, 0, 450_000],
    ['RRSP', 'ON', 500_001, 100_000, 0, 400_001],
    ['RRSP', 'ON', 1_500_000, 300_000, 0, 1_200_000],
    ['RRSP', 'QC', 1_500_001, 225_000, 210_000, 1_065_001],
    ['TFSA', 'QC', 600_000, 0, 0, 600_000],
  ] as const)(
    'from a %s in %s, on %i cents, withholds %i federal and %i provincial cents',
    (accountType, province, grossCents, federalCents, provincialCents, netCents) => {
      expect(calculateWithholding({ accountType, province, grossCents })).toEqual({
        federalCents,
        provincialCents,
        netCents,
      });
    },
  );
});
