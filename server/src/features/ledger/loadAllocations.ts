import type { Allocation } from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';

export type AllocationLookup = (planId: string) => Allocation;

/** A plan whose member has not chosen is all in its group's default fund. */
export async function loadAllocations(transaction: DatabaseTransaction, planIds: string[]): Promise<AllocationLookup> {
  const { rows } = await sql<{ planId: string; allocation: Allocation }>`
    SELECT plan_id, coalesce(
      (
        SELECT json_agg(json_build_object('fundId', fund_id, 'pct', pct) ORDER BY fund_id)
        FROM allocations WHERE plan_id = savings_plans.plan_id
      ),
      json_build_array(json_build_object('fundId', default_fund_id, 'pct', 100))
    ) AS allocation
    FROM savings_plans JOIN savings_groups USING (group_no)
    WHERE plan_id = ANY (${planIds}::uuid[])
  `.execute(transaction);
  const allocations = new Map(rows.map(({ planId, allocation }) => [planId, allocation]));

  return (planId) => {
    const allocation = allocations.get(planId);
    if (!allocation) {
      throw new RangeError(`planId (${planId}) is not among the loaded savings plans`);
    }
    return allocation;
  };
}

export async function getAllocation(transaction: DatabaseTransaction, planId: string): Promise<Allocation> {
  return (await loadAllocations(transaction, [planId]))(planId);
}
