import type { IsoDate } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError, createFieldError } from '../../http/ApiError';

/** A `null` `endsOn` reinstates the plan. */
export async function endCoverage(
  transaction: DatabaseTransaction,
  planId: string,
  endsOn: IsoDate | null,
): Promise<void> {
  const { startsOn } = await transaction
    .selectFrom('plans')
    .select('startsOn')
    .where('id', '=', planId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `plan ${planId} does not exist`));
  if (endsOn !== null && endsOn < startsOn) {
    throw createFieldError('endsOn', 'date_invalid', `endsOn (${endsOn}) is before startsOn (${startsOn})`);
  }
  await transaction.updateTable('plans').set({ endsOn }).where('id', '=', planId).execute();
}
