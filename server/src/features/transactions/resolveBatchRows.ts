import { getToday, type IsoDate, type Province, type TransactionSource } from '@tandem/core';
import type { TransactionRow } from '@tandem/core/back-office';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { assertNoRowErrors, flagDuplicates, type RowError } from '../../http/rowErrors';

/** A back-office row that moves money. */
export interface BatchRow extends TransactionRow {
  kind: 'Contribution' | 'Fee' | 'Return';
  source: TransactionSource | null;
  /** The fund that paid a distribution. */
  fundId: string | null;
}

export interface ResolvedRow extends BatchRow {
  planId: string;
  accountId: string;
  /** Today in the plan's province. */
  postedOn: IsoDate;
  isRepeated: boolean;
}

interface Match {
  planId: string | null;
  province: Province | null;
  endsOn: IsoDate | null;
  accountId: string | null;
  isFundOffered: boolean;
  /** `null` when `externalId` is new. */
  isSameContent: boolean | null;
}

function buildRowsSql(rows: BatchRow[]): RawBuilder<unknown> {
  return sql`
    ROWS FROM (json_to_recordset(${JSON.stringify(rows)}) AS (
      "externalId" text, "groupNo" text, "memberNo" text, "accountType" savings_account_type,
      kind transaction_kind, source transaction_source, "amountCents" integer, "fundId" text
    ))
    WITH ORDINALITY AS input (external_id, group_no, member_no, account_type, kind, source, amount_cents, fund_id, row_no)
  `;
}

/** Locks in the order of the ids, so that two batches cannot deadlock. */
async function lockPlans(transaction: DatabaseTransaction, rowsSql: RawBuilder<unknown>): Promise<void> {
  await sql`
    SELECT FROM plans WHERE id IN (SELECT plan_id FROM ${rowsSql} JOIN savings_plans USING (group_no, member_no))
    ORDER BY id FOR NO KEY UPDATE
  `.execute(transaction);
}

async function listMatches(transaction: DatabaseTransaction, rowsSql: RawBuilder<unknown>): Promise<Match[]> {
  const { rows } = await sql<Match>`
    SELECT plans.id AS plan_id, plans.province, plans.ends_on, accounts.id AS account_id,
      input.fund_id IS NULL OR offered.fund_id IS NOT NULL AS is_fund_offered,
      (
        SELECT (account_id, kind, source, amount_cents, fund_id)
          IS NOT DISTINCT FROM (accounts.id, input.kind, input.source, input.amount_cents, input.fund_id)
        FROM transactions WHERE external_id = input.external_id
      ) AS is_same_content
    FROM ${rowsSql}
    LEFT JOIN savings_plans USING (group_no, member_no)
    LEFT JOIN savings_groups USING (group_no)
    LEFT JOIN savings_group_funds offered USING (group_no, fund_id)
    LEFT JOIN plans ON plans.id = savings_plans.plan_id
    LEFT JOIN savings_accounts accounts
      ON accounts.plan_id = plans.id AND accounts.type = coalesce(input.account_type, payroll_account_type)
    ORDER BY row_no
  `.execute(transaction);
  return rows;
}

function resolveRow(
  row: BatchRow,
  match: Match | undefined,
  getDate: (province: Province) => IsoDate,
): ResolvedRow | RowError {
  if (!match?.planId || !match.province) {
    return { field: 'memberNo', code: 'invalid', message: `group ${row.groupNo} has no plan ${row.memberNo}` };
  }
  const { planId, accountId, endsOn, isSameContent } = match;
  if (isSameContent === false) {
    return { field: 'externalId', code: 'conflict', message: `${row.externalId} was recorded with other content` };
  }
  if (accountId === null) {
    return { field: 'accountType', code: 'invalid', message: `plan has no ${row.accountType ?? 'payroll'} account` };
  }
  const resolvedRow = {
    ...row,
    planId,
    accountId,
    postedOn: getDate(match.province),
    isRepeated: isSameContent === true,
  };
  if (resolvedRow.isRepeated) {
    return resolvedRow;
  }
  if (!match.isFundOffered) {
    return { field: 'fundId', code: 'invalid', message: `group ${row.groupNo} does not offer ${String(row.fundId)}` };
  }
  if (row.kind === 'Contribution' && endsOn !== null && endsOn < resolvedRow.postedOn) {
    return { field: 'memberNo', code: 'invalid', message: `plan ended on ${endsOn}` };
  }
  return resolvedRow;
}

function isRowError(result: ResolvedRow | RowError): result is RowError {
  return 'field' in result;
}

/** Locks the plans of `rows` and finds each row's account, or refuses the batch with the error of every bad row. */
export async function resolveBatchRows(
  transaction: DatabaseTransaction,
  rows: BatchRow[],
  now: Date,
): Promise<ResolvedRow[]> {
  const rowsSql = buildRowsSql(rows);
  await lockPlans(transaction, rowsSql);
  const matches = await listMatches(transaction, rowsSql);
  const duplicateFlags = flagDuplicates(rows.map(({ externalId }) => externalId));
  // A time zone conversion per row would dominate a large batch.
  const todayByProvince: Partial<Record<Province, IsoDate>> = {};
  const getDate = (province: Province): IsoDate => (todayByProvince[province] ??= getToday(province, now));

  const results = rows.map((row, index): ResolvedRow | RowError =>
    duplicateFlags[index]
      ? { field: 'externalId', code: 'invalid', message: `an earlier row has the externalId ${row.externalId}` }
      : resolveRow(row, matches[index], getDate),
  );
  assertNoRowErrors(results.map((result) => (isRowError(result) ? result : undefined)));
  return results.flatMap((result) => (isRowError(result) ? [] : [result]));
}
