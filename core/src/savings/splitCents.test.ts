import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumCents } from '../money';
import { splitCents } from './splitCents';

function splitByWeights(amountCents: number, weights: number[]): number[] {
  return splitCents(amountCents, weights, (weight) => weight).map((part) => part.amountCents);
}

const amountArbitrary = fc.integer({ min: 0, max: 2e9 });
const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 2e9 }), { minLength: 1 });

describe('splitCents', () => {
  it('splits $25.00 at 33/33/34', () => {
    expect(splitByWeights(2500, [33, 33, 34])).toEqual([825, 825, 850]);
  });

  it('gives a leftover cent to the largest remainder', () => {
    expect(splitByWeights(2501, [33, 33, 34])).toEqual([825, 825, 851]);
  });

  it('returns parts that add up to the amount', () => {
    const property = fc.property(amountArbitrary, weightsArbitrary, (amountCents, weights) => {
      expect(sumCents(splitByWeights(amountCents, weights))).toBe(amountCents);
    });

    fc.assert(property, { seed: 1 });
  });

  it('never takes more than its weight from an item when the amount is at most the total weight', () => {
    const property = fc.property(amountArbitrary, weightsArbitrary, (amountCents, weights) => {
      const parts = splitCents(Math.min(amountCents, sumCents(weights)), weights, (weight) => weight);

      expect(parts.filter((part) => part.amountCents > part.item)).toEqual([]);
    });

    fc.assert(property, { seed: 1 });
  });
});
