import { TIME_ZONE_BY_PROVINCE, type IsoDate } from '@tandem/core';
import type { TransactionRecordFilter, transactionRecordSchema } from '@tandem/core/back-office';
import { sql } from 'kysely';
import type * as v from 'valibot';
import type { DatabaseTransaction } from '../../db/Database';
import { buildPage, PAGE_SIZE, type Page } from '../../db/pages';

export type TransactionRecord = v.InferOutput<typeof transactionRecordSchema>;

const OCCURRED_ON_SQL = sql<IsoDate>`(
  occurred_at AT TIME ZONE (${JSON.stringify(TIME_ZONE_BY_PROVINCE)}::jsonb ->> plans.province::text)
)::date`;

export async function listTransactionRecords(
  transaction: DatabaseTransaction,
  { planId, from, to }: TransactionRecordFilter,
  cursor = '0',
  pageSize = PAGE_SIZE,
): Promise<Page<TransactionRecord>> {
  let query = transaction
    .selectFrom('transactions')
    .innerJoin('plans', 'plans.id', 'transactions.planId')
    .innerJoin('savingsPlans', 'savingsPlans.planId', 'transactions.planId')
    .innerJoin('savingsAccounts', 'savingsAccounts.id', 'transactions.accountId')
    .select(['transactions.id as transactionId', 'sequenceNo', 'externalId', OCCURRED_ON_SQL.as('occurredOn')])
    .select(['transactions.planId', 'groupNo', 'memberNo', 'holderFirstName', 'holderLastName'])
    .select(['savingsAccounts.type as accountType', 'kind', 'source', 'status', 'reversalReason'])
    .select(['amountCents', 'federalTaxCents', 'provincialTaxCents', 'taxProvince'])
    .select(sql<number>`amount_cents - federal_tax_cents - provincial_tax_cents`.as('netCents'))
    .where('sequenceNo', '>', cursor)
    .orderBy('sequenceNo')
    .limit(pageSize + 1);
  if (planId !== undefined) {
    query = query.where('transactions.planId', '=', planId);
  }
  if (from !== undefined) {
    query = query.where(OCCURRED_ON_SQL, '>=', from);
  }
  if (to !== undefined) {
    query = query.where(OCCURRED_ON_SQL, '<=', to);
  }
  return buildPage(await query.execute(), ({ sequenceNo }) => sequenceNo, pageSize);
}
