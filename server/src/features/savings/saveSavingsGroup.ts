import type { SavingsGroupRecord } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';

export async function saveSavingsGroup(
  transaction: DatabaseTransaction,
  groupNo: string,
  record: SavingsGroupRecord,
): Promise<void> {
  await transaction
    .insertInto('savingsGroups')
    .values({ groupNo, ...record })
    .onConflict((conflict) => conflict.column('groupNo').doUpdateSet(record))
    .execute();
}
