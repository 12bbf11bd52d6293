import { splitCents, sumCents, type Allocation } from '@tandem/core';
import { calculateTradeUnits, calculateValueCents, type Position, type Units } from './units';

/** A purchase has positive `units` and `amountCents`; a sale has negative ones. */
export interface Trade {
  fundId: string;
  units: Units;
  unitPrice: string;
  amountCents: number;
}

/** What a transaction does to an account. */
export type Order =
  | { type: 'buy'; amountCents: number; allocation: Allocation }
  /** Sells pro rata, up to the whole balance. */
  | { type: 'sell'; amountCents: number }
  | { type: 'rebalance'; allocation: Allocation }
  /** Adds exactly `units`, which are worth `amountCents`. */
  | { type: 'transferIn'; fundId: string; units: Units; amountCents: number };

export function sumTradeCents(trades: Trade[]): number {
  return sumCents(trades.map(({ amountCents }) => amountCents));
}

function splitByAllocation(amountCents: number, allocation: Allocation): Map<string, number> {
  return new Map(
    splitCents(amountCents, allocation, ({ pct }) => pct).map((part) => [part.item.fundId, part.amountCents]),
  );
}

function splitSale(amountCents: number, positions: Position[]): Map<string, number> {
  const balanceCents = sumCents(positions.map(calculateValueCents));
  if (balanceCents === 0) {
    return new Map();
  }
  const parts = splitCents(Math.min(amountCents, balanceCents), positions, calculateValueCents);
  return new Map(parts.map((part) => [part.item.fundId, -part.amountCents]));
}

function splitRebalance(allocation: Allocation, positions: Position[]): Map<string, number> {
  const targetCentsByFund = splitByAllocation(sumCents(positions.map(calculateValueCents)), allocation);
  return new Map(
    positions.map((position) => [
      position.fundId,
      (targetCentsByFund.get(position.fundId) ?? 0) - calculateValueCents(position),
    ]),
  );
}

function calculateChangeCentsByFund(order: Order, positions: Position[]): Map<string, number> {
  switch (order.type) {
    case 'buy':
      return splitByAllocation(order.amountCents, order.allocation);
    case 'sell':
      return splitSale(order.amountCents, positions);
    case 'rebalance':
      return splitRebalance(order.allocation, positions);
    case 'transferIn':
      return new Map([[order.fundId, order.amountCents]]);
  }
}

/** `positions` holds every fund that the account has and every fund of the order's allocation. */
export function buildTrades(order: Order, positions: Position[]): Trade[] {
  const changeCentsByFund = calculateChangeCentsByFund(order, positions);
  return positions.flatMap((position) => {
    const { fundId, unitPrice } = position;
    const amountCents = changeCentsByFund.get(fundId) ?? 0;
    if (amountCents === 0) {
      return [];
    }
    const units = order.type === 'transferIn' ? order.units : calculateTradeUnits(position, amountCents);
    return [{ fundId, unitPrice, amountCents, units }];
  });
}
