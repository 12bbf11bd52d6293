import { sumCents } from '@tandem/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildTrades, type Order } from './trades';
import { addUnits, calculateValueCents, type Position } from './units';

const ALLOCATION = [
  { fundId: 'A', pct: 33 },
  { fundId: 'B', pct: 33 },
  { fundId: 'C', pct: 34 },
];

function buildPositionArbitrary(fundId: string) {
  return fc.record({
    fundId: fc.constant(fundId),
    units: fc.integer({ min: 0, max: 2e9 }).map((microUnits) => (microUnits / 1e6).toFixed(6)),
    unitPrice: fc.integer({ min: 1, max: 99_999_999 }).map((basisPoints) => (basisPoints / 1e4).toFixed(4)),
  });
}

const positionsArbitrary = fc.tuple(...ALLOCATION.map(({ fundId }) => buildPositionArbitrary(fundId)));
const amountArbitrary = fc.integer({ min: 1, max: 2e9 });

function executeOrder(order: Order, positions: Position[]): Position[] {
  const trades = buildTrades(order, positions);
  return positions.map((position) => ({
    ...position,
    units: addUnits(position.units, trades.find(({ fundId }) => fundId === position.fundId)?.units ?? '0'),
  }));
}

function calculateBalanceCents(positions: Position[]): number {
  return sumCents(positions.map(calculateValueCents));
}

describe('buildTrades', () => {
  it('sells every unit of a holding whose whole value is sold', () => {
    const trades = buildTrades({ type: 'sell', amountCents: 1000 }, [
      { fundId: 'A', units: '3.333334', unitPrice: '3.0000' },
    ]);

    expect(trades).toEqual([{ fundId: 'A', units: '-3.333334', unitPrice: '3.0000', amountCents: -1000 }]);
  });

  it('raises the balance by exactly the amount bought', () => {
    const property = fc.property(positionsArbitrary, amountArbitrary, (positions, amountCents) => {
      const newPositions = executeOrder({ type: 'buy', amountCents, allocation: ALLOCATION }, positions);

      expect(calculateBalanceCents(newPositions)).toBe(calculateBalanceCents(positions) + amountCents);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('lowers the balance by exactly the amount sold, down to 0', () => {
    const property = fc.property(positionsArbitrary, amountArbitrary, (positions, amountCents) => {
      const newPositions = executeOrder({ type: 'sell', amountCents }, positions);

      expect(calculateBalanceCents(newPositions)).toBe(Math.max(0, calculateBalanceCents(positions) - amountCents));
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('keeps the balance through a rebalance', () => {
    const property = fc.property(positionsArbitrary, (positions) => {
      const newPositions = executeOrder({ type: 'rebalance', allocation: ALLOCATION }, positions);

      expect(calculateBalanceCents(newPositions)).toBe(calculateBalanceCents(positions));
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
