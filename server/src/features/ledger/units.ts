import { Decimal } from 'decimal.js';

const UNIT_FRACTION_DIGITS = 6;
const PICODOLLARS_PER_CENT = 10_000_000_000n;

// The default precision of 20 digits would round the units that a large amount buys.
const ExactDecimal = Decimal.clone({ precision: 40 });

/** A number of fund units with six fraction digits, as PostgreSQL returns it. */
export type Units = string;

export const ZERO_UNITS: Units = '0.000000';

/** The units that an account holds in a fund, and the price of one unit in dollars. */
export interface Position {
  fundId: string;
  units: Units;
  unitPrice: string;
}

/** `decimal` has at most six fraction digits. A chart takes hundreds of sums, and bigint is faster than Decimal. */
function parseMillionths(decimal: string): bigint {
  const pointIndex = decimal.indexOf('.');
  const fractionDigitCount = pointIndex === -1 ? 0 : decimal.length - pointIndex - 1;
  return BigInt(decimal.replace('.', '') + '0'.repeat(UNIT_FRACTION_DIGITS - fractionDigitCount));
}

export function addUnits(first: Units, second: Units): Units {
  const sum = parseMillionths(first) + parseMillionths(second);
  const digits = String(sum < 0n ? -sum : sum).padStart(UNIT_FRACTION_DIGITS + 1, '0');
  return `${sum < 0n ? '-' : ''}${digits.slice(0, -UNIT_FRACTION_DIGITS)}.${digits.slice(-UNIT_FRACTION_DIGITS)}`;
}

/** Rounds to the cent, a half away from zero. */
export function calculateValueCents({ units, unitPrice }: Pick<Position, 'units' | 'unitPrice'>): number {
  const picodollars = parseMillionths(units) * parseMillionths(unitPrice);
  const halfCent = (picodollars < 0n ? -PICODOLLARS_PER_CENT : PICODOLLARS_PER_CENT) / 2n;
  return Number((picodollars + halfCent) / PICODOLLARS_PER_CENT);
}

/**
 * Returns the units to buy (positive `amountCents`) or sell (negative) so that the position's rounded value changes by
 * exactly `amountCents`. Selling the whole value sells every unit.
 */
export function calculateTradeUnits(position: Position, amountCents: number): Units {
  const targetCents = calculateValueCents(position) + amountCents;
  if (targetCents < 0) {
    throw new RangeError(`amountCents (${amountCents}) exceeds the value held in fund ${position.fundId}`);
  }
  if (targetCents === 0) {
    return ExactDecimal.sub(0, position.units).toFixed(UNIT_FRACTION_DIGITS);
  }
  // One millionth of a unit is worth less than a cent, so one of the two roundings always reaches targetCents.
  const exactUnits = ExactDecimal.div(amountCents, 100).div(position.unitPrice);
  const roundedUpUnits = exactUnits.toFixed(UNIT_FRACTION_DIGITS, Decimal.ROUND_CEIL);
  const roundedUpCents = calculateValueCents({ ...position, units: addUnits(position.units, roundedUpUnits) });
  return roundedUpCents === targetCents
    ? roundedUpUnits
    : exactUnits.toFixed(UNIT_FRACTION_DIGITS, Decimal.ROUND_FLOOR);
}
