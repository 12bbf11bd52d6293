import type { PersonalAccountType } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';

export async function saveContributionLimit(
  transaction: DatabaseTransaction,
  limit: { accountType: PersonalAccountType; year: number; limitCents: number },
): Promise<void> {
  await transaction
    .insertInto('contributionLimits')
    .values(limit)
    .onConflict((conflict) => conflict.columns(['accountType', 'year']).doUpdateSet({ limitCents: limit.limitCents }))
    .execute();
}
