import type { FundRecord } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';

export async function saveFund(transaction: DatabaseTransaction, fundId: string, record: FundRecord): Promise<void> {
  const columns = { ...record, assetMix: JSON.stringify(record.assetMix) };
  await transaction
    .insertInto('funds')
    .values({ id: fundId, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}
