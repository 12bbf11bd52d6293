import type { SavingsGroupRecord } from '@tandem/core/back-office';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { createFieldError } from '../../http/ApiError';

async function assertFundsPriced(transaction: DatabaseTransaction, fundIds: string[]): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM unnest(${fundIds}::text[]) AS id WHERE NOT EXISTS (SELECT FROM fund_prices WHERE fund_id = id)
  `.execute(transaction);
  if (rows.length > 0) {
    throw createFieldError('fundIds', 'invalid', `funds without a price: ${rows.map(({ id }) => id).join(', ')}`);
  }
}

async function removeOtherFunds(transaction: DatabaseTransaction, groupNo: string, fundIds: string[]): Promise<void> {
  const { rows } = await sql<{ fundId: string }>`
    WITH removed AS (
      DELETE FROM savings_group_funds WHERE group_no = ${groupNo} AND fund_id <> ALL (${fundIds}::text[]) RETURNING fund_id
    )
    SELECT fund_id FROM removed WHERE fund_id IN (
      SELECT fund_id FROM savings_plans JOIN allocations USING (plan_id) WHERE group_no = ${groupNo}
      UNION ALL
      SELECT fund_id FROM savings_plans JOIN holdings USING (plan_id) WHERE group_no = ${groupNo} AND units > 0
    )
  `.execute(transaction);
  if (rows.length > 0) {
    const message = `fundIds omits funds that plans hold or allocate to: ${rows.map(({ fundId }) => fundId).join(', ')}`;
    throw createFieldError('fundIds', 'invalid', message);
  }
}

export async function saveSavingsGroup(
  transaction: DatabaseTransaction,
  groupNo: string,
  { fundIds, ...record }: SavingsGroupRecord,
): Promise<void> {
  if (!fundIds.includes(record.defaultFundId)) {
    throw createFieldError('defaultFundId', 'invalid', `defaultFundId (${record.defaultFundId}) is not in fundIds`);
  }
  await assertFundsPriced(transaction, fundIds);
  const columns = {
    ...record,
    features: JSON.stringify(record.features),
    matchFormula: record.matchFormula && JSON.stringify(record.matchFormula),
  };
  await transaction
    .insertInto('savingsGroups')
    .values({ groupNo, ...columns })
    .onConflict((conflict) => conflict.column('groupNo').doUpdateSet(columns))
    .execute();
  await removeOtherFunds(transaction, groupNo, fundIds);
  await transaction
    .insertInto('savingsGroupFunds')
    .values(fundIds.map((fundId) => ({ groupNo, fundId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
