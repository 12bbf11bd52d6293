import * as v from 'valibot';
import { createTextSchema } from '../fields';

const MAX_ALLOCATION_FUND_COUNT = 100;

export function sumAllocationPct(allocation: { pct: number }[]): number {
  return allocation.reduce((totalPct, { pct }) => totalPct + pct, 0);
}

/** How new money is divided among funds. Funds at 0% are dropped. */
export const allocationSchema = v.pipe(
  v.array(
    v.object({
      fundId: createTextSchema(40),
      pct: v.pipe(
        v.number('percent_invalid'),
        v.integer('percent_invalid'),
        v.minValue(0, 'percent_invalid'),
        v.maxValue(100, 'percent_invalid'),
      ),
    }),
  ),
  v.maxLength(MAX_ALLOCATION_FUND_COUNT),
  v.check((allocation) => new Set(allocation.map(({ fundId }) => fundId)).size === allocation.length, 'invalid'),
  v.check((allocation) => sumAllocationPct(allocation) === 100, 'allocation_total_invalid'),
  v.filterItems(({ pct }) => pct > 0),
);

export type Allocation = v.InferOutput<typeof allocationSchema>;
