import { describe, expect, it } from 'vitest';
import { addUnits, calculateValueCents } from './units';

describe('addUnits', () => {
  it.each([
    ['0.999999', '0.000001', '1.000000'],
    ['12', '0.5', '12.500000'],
    ['0.250000', '-0.750000', '-0.500000'],
    ['-3.100000', '3.1', '0.000000'],
    ['99999999999999.999998', '0.000001', '99999999999999.999999'],
  ])('adds %s and %s exactly', (first, second, expectedUnits) => {
    expect(addUnits(first, second)).toBe(expectedUnits);
  });
});

describe('calculateValueCents', () => {
  it.each([
    ['1.000500', '10', 1001],
    ['1.000499', '10', 1000],
    ['-1.000500', '10', -1001],
    ['0.000000', '23.470000', 0],
    ['999999999.999999', '9999.999999', 999_999_999_899_999],
  ])('values %s units at $%s', (units, unitPrice, expectedCents) => {
    expect(calculateValueCents({ units, unitPrice })).toBe(expectedCents);
  });
});
