import type { DependantRow } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';
import { mapChunks } from '../../db/mapChunks';
import { upsertRows } from '../../db/upsertRows';
import { getValidRows } from '../../http/rowErrors';
import { createUnknownPlanError, findInsurancePlans } from './findInsurancePlans';

/** Returns the number of dependants that were created or changed. */
export async function saveDependants(transaction: DatabaseTransaction, rows: DependantRow[]): Promise<number> {
  const results = await mapChunks(rows, async (chunk) => {
    const plans = await findInsurancePlans(transaction, chunk);
    return chunk.map((row, index) => {
      const plan = plans[index];
      return plan ? { planId: plan.planId, ...row } : createUnknownPlanError(row);
    });
  });
  const changedKeys = await upsertRows(
    transaction,
    {
      table: 'dependants',
      keyColumns: ['planId', 'dependantNo'],
      valueColumns: ['firstName', 'lastName', 'birthDate', 'relation', 'startsOn', 'endsOn'],
    },
    getValidRows(results),
  );
  return changedKeys.length;
}
