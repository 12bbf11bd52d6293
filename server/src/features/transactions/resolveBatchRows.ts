import { getToday, type IsoDate, type Province, type TransactionSource } from '@tandem/core';
import { boundedCentsSchema, type OpeningHoldingRow, type TransactionRow } from '@tandem/core/back-office';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { DatabaseTransaction } from '../../db/Database';
import { mapChunks } from '../../db/mapChunks';
import { flagDuplicates, getValidRows, type RowError } from '../../http/rowErrors';
import { calculateValueCents } from '../ledger/units';
import { lockPlans } from '../plans/lockPlan';

/** A back-office row that moves money. `fundId` is the fund that paid a distribution or receives a transfer. */
export type BatchRow =
  | (TransactionRow & {
      kind: 'Contribution' | 'Fee' | 'Return';
      source: TransactionSource | null;
      fundId: string | null;
    })
  | (OpeningHoldingRow & { kind: 'Transfer'; source: null });

export type ResolvedRow = BatchRow & {
  planId: string;
  accountId: string;
  /** For a Transfer, the value of its units at the latest price. */
  amountCents: number;
  /** Today in the plan's province. */
  postedOn: IsoDate;
  isRepeated: boolean;
};

interface Match {
  isGroupKnown: boolean;
  planId: string | null;
  province: Province | null;
  endsOn: IsoDate | null;
  accountId: string | null;
  isFundOffered: boolean;
  /** The latest price of the row's fund, or 0 without one. */
  unitPrice: string;
  /** `null` when `externalId` is new. */
  isSameContent: boolean | null;
}

async function listPlanIds(transaction: DatabaseTransaction, rows: BatchRow[]): Promise<string[]> {
  const result = await sql<{ planId: string }>`
    SELECT DISTINCT plan_id
    FROM unnest(${rows.map(({ groupNo }) => groupNo)}::text[], ${rows.map(({ memberNo }) => memberNo)}::text[])
      AS input (group_no, member_no)
    JOIN savings_plans USING (group_no, member_no)
  `.execute(transaction);
  return result.rows.map(({ planId }) => planId);
}

async function listMatches(transaction: DatabaseTransaction, rows: BatchRow[]): Promise<Match[]> {
  const result = await sql<Match>`
    SELECT payroll_account_type IS NOT NULL AS is_group_known,
      plans.id AS plan_id, plans.province, plans.ends_on, accounts.id AS account_id,
      input.fund_id IS NULL OR offered.fund_id IS NOT NULL AS is_fund_offered,
      coalesce((SELECT unit_price FROM fund_prices WHERE fund_id = input.fund_id ORDER BY priced_on DESC LIMIT 1), 0) AS unit_price,
      (
        SELECT (account_id, kind, source, fund_id) IS NOT DISTINCT FROM (accounts.id, input.kind, input.source, input.fund_id)
          AND CASE
            WHEN input.units IS NULL THEN amount_cents = input.amount_cents
            ELSE input.units IN (SELECT units FROM ledger_entries WHERE transaction_id = transactions.id)
          END
        FROM transactions WHERE external_id = input.external_id
      ) AS is_same_content
    FROM ROWS FROM (json_to_recordset(${JSON.stringify(rows)}) AS (
      "externalId" text, "groupNo" text, "memberNo" text, "accountType" savings_account_type,
      kind transaction_kind, source transaction_source, "amountCents" integer, "fundId" text, units numeric
    )) WITH ORDINALITY
      AS input (external_id, group_no, member_no, account_type, kind, source, amount_cents, fund_id, units, row_no)
    LEFT JOIN savings_plans USING (group_no, member_no)
    LEFT JOIN savings_groups USING (group_no)
    LEFT JOIN savings_group_funds offered USING (group_no, fund_id)
    LEFT JOIN plans ON plans.id = savings_plans.plan_id
    LEFT JOIN savings_accounts accounts
      ON accounts.plan_id = plans.id AND accounts.type = coalesce(input.account_type, payroll_account_type)
    ORDER BY row_no
  `.execute(transaction);
  return result.rows;
}

function resolveRow(
  row: BatchRow,
  match: Match | undefined,
  getDate: (province: Province) => IsoDate,
): ResolvedRow | RowError {
  if (!match?.isGroupKnown) {
    return { field: 'groupNo', code: 'invalid', message: `savings group ${row.groupNo} does not exist` };
  }
  if (!match.planId || !match.province) {
    return { field: 'memberNo', code: 'invalid', message: `group ${row.groupNo} has no plan ${row.memberNo}` };
  }
  const { planId, accountId, endsOn, unitPrice, isSameContent } = match;
  if (isSameContent === false) {
    return { field: 'externalId', code: 'conflict', message: `${row.externalId} was recorded with other content` };
  }
  if (accountId === null) {
    return { field: 'accountType', code: 'invalid', message: `plan has no ${row.accountType ?? 'payroll'} account` };
  }
  const resolvedRow = {
    planId,
    accountId,
    amountCents: row.kind === 'Transfer' ? calculateValueCents({ units: row.units, unitPrice }) : row.amountCents,
    postedOn: getDate(match.province),
    isRepeated: isSameContent === true,
    ...row,
  };
  if (resolvedRow.isRepeated) {
    return resolvedRow;
  }
  if (!match.isFundOffered) {
    return { field: 'fundId', code: 'invalid', message: `group ${row.groupNo} does not offer ${String(row.fundId)}` };
  }
  if (row.kind === 'Transfer' && !v.is(boundedCentsSchema, resolvedRow.amountCents)) {
    const message = `units (${row.units}) at unitPrice (${unitPrice}) are not worth $0.01 to $10,000,000`;
    return { field: 'units', code: 'amount_invalid', message };
  }
  if (row.kind === 'Contribution' && endsOn !== null && endsOn < resolvedRow.postedOn) {
    return { field: 'memberNo', code: 'invalid', message: `plan ended on ${endsOn}` };
  }
  return resolvedRow;
}

/** Locks the plans of `rows` and finds each row's account, or refuses the batch with the error of every bad row. */
export async function resolveBatchRows(
  transaction: DatabaseTransaction,
  rows: BatchRow[],
  now: Date,
): Promise<ResolvedRow[]> {
  await lockPlans(transaction, await listPlanIds(transaction, rows));
  const duplicateFlags = flagDuplicates(rows.map(({ externalId }) => externalId));
  const duplicateRows = new Set(rows.filter((_row, index) => duplicateFlags[index]));
  // A time zone conversion per row would dominate a large batch.
  const todayByProvince: Partial<Record<Province, IsoDate>> = {};
  const getDate = (province: Province): IsoDate => (todayByProvince[province] ??= getToday(province, now));

  const results = await mapChunks(rows, async (chunk) => {
    const matches = await listMatches(transaction, chunk);
    return chunk.map((row, index): ResolvedRow | RowError =>
      duplicateRows.has(row)
        ? { field: 'externalId', code: 'invalid', message: `an earlier row has the externalId ${row.externalId}` }
        : resolveRow(row, matches[index], getDate),
    );
  });
  return getValidRows(results);
}
