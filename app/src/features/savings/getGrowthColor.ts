import type { ColorName } from '../../ui';

/** A loss is not an error, so it takes a neutral colour. */
export function getGrowthColor(growthCents: number): ColorName {
  return growthCents > 0 ? 'success' : 'onSurfaceVariant';
}
