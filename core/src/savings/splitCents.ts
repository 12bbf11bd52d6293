import { sumCents } from '../money';

/**
 * Divides `amountCents` among `items` in proportion to their integer weights. The parts add up to `amountCents`:
 * the cents left by rounding down go to the largest remainders.
 */
export function splitCents<Item>(
  amountCents: number,
  items: Item[],
  getWeight: (item: Item) => number,
): { item: Item; amountCents: number }[] {
  const totalWeight = BigInt(sumCents(items.map(getWeight)));
  if (totalWeight === 0n) {
    throw new RangeError(`cannot split amountCents (${amountCents}) among items whose total weight is 0`);
  }
  const parts = items.map((item) => {
    const numerator = BigInt(amountCents) * BigInt(getWeight(item));
    return { item, flooredCents: Number(numerator / totalWeight), remainder: Number(numerator % totalWeight) };
  });
  const leftoverCents = amountCents - sumCents(parts.map((part) => part.flooredCents));
  const roundedUpParts = [...parts].sort((first, second) => second.remainder - first.remainder).slice(0, leftoverCents);
  return parts.map((part) => ({
    item: part.item,
    amountCents: part.flooredCents + (roundedUpParts.includes(part) ? 1 : 0),
  }));
}
