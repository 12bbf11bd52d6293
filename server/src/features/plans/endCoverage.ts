import type { IsoDate } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError, createFieldError } from '../../http/ApiError';
import { findEndDateError } from './savePlans';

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
  const error = findEndDateError(startsOn, endsOn);
  if (error) {
    throw createFieldError(error.field, 'date_invalid', error.message);
  }
  await transaction.updateTable('plans').set({ endsOn }).where('id', '=', planId).execute();
}
