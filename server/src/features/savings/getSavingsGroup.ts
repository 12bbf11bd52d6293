import type { SavingsGroupRecord } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';

export async function getSavingsGroup(transaction: DatabaseTransaction, groupNo: string): Promise<SavingsGroupRecord> {
  const group = await transaction
    .selectFrom('savingsGroups')
    .selectAll()
    .where('groupNo', '=', groupNo)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `savings group ${groupNo} does not exist`));
  const funds = await transaction
    .selectFrom('savingsGroupFunds')
    .select('fundId')
    .where('groupNo', '=', groupNo)
    .orderBy('fundId')
    .execute();
  return { ...group, fundIds: funds.map(({ fundId }) => fundId) };
}
