import { randomUUID } from 'node:crypto';
import type { SavingsPlanRow } from '@tandem/core/back-office';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { mapChunks } from '../../db/mapChunks';
import { upsertRows } from '../../db/upsertRows';
import { assertNoRowErrors, rethrowAsRecordError, type RowError } from '../../http/rowErrors';
import { findPlanRecordError, savePlans } from '../plans/savePlans';

type IdentifiedRow = SavingsPlanRow & { planId: string };

async function assertValidRows(transaction: DatabaseTransaction, rows: SavingsPlanRow[]): Promise<void> {
  // The lock keeps concurrent requests from creating two plans for one member number.
  const groups = await transaction
    .selectFrom('savingsGroups')
    .select(['groupNo', 'allowsLinkByNumbersOnly'])
    .where(sql<boolean>`group_no = ANY (${[...new Set(rows.map(({ groupNo }) => groupNo))]})`)
    .orderBy('groupNo')
    .forNoKeyUpdate()
    .execute();
  const groupByNo = new Map(groups.map((group) => [group.groupNo, group]));
  assertNoRowErrors(
    rows.map((row): RowError | undefined => {
      const group = groupByNo.get(row.groupNo);
      return group
        ? findPlanRecordError(row, group)
        : { field: 'groupNo', code: 'not_found', message: `savings group ${row.groupNo} does not exist` };
    }),
  );
}

/** A row whose plan does not exist gets a new id. */
async function addPlanIds(transaction: DatabaseTransaction, rows: SavingsPlanRow[]): Promise<IdentifiedRow[]> {
  const { rows: storedPlans } = await sql<{ planId: string | null }>`
    SELECT (SELECT plan_id FROM savings_plans WHERE group_no = input.group_no AND member_no = input.member_no)
    FROM unnest(${rows.map(({ groupNo }) => groupNo)}::text[], ${rows.map(({ memberNo }) => memberNo)}::text[])
      WITH ORDINALITY AS input (group_no, member_no, row_no)
    ORDER BY row_no
  `.execute(transaction);
  return rows.map((row, index) => ({ planId: storedPlans[index]?.planId ?? randomUUID(), ...row }));
}

/** Opens the missing accounts and enrols the plans that are not enrolled. Returns the ids of the plans that changed. */
async function openAccountsAndEnrol(
  transaction: DatabaseTransaction,
  plans: IdentifiedRow[],
  now: Date,
): Promise<string[]> {
  const { rows } = await sql<{ planId: string }>`
    WITH input (plan_id, group_no, account_types, rate_pct) AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(plans)})
        AS ("planId" uuid, "groupNo" text, "accountTypes" savings_account_type[], "enrolledRatePct" numeric)
    ), opened AS (
      INSERT INTO savings_accounts (plan_id, type)
      SELECT plan_id, unnest(payroll_account_type || account_types) FROM input JOIN savings_groups USING (group_no)
      ON CONFLICT DO NOTHING
      RETURNING plan_id
    ), enrolled AS (
      UPDATE savings_plans SET enrolled_at = ${now}, contribution_rate_pct = rate_pct
      FROM input WHERE savings_plans.plan_id = input.plan_id AND rate_pct IS NOT NULL AND enrolled_at IS NULL
      RETURNING input.plan_id
    )
    SELECT plan_id FROM opened UNION SELECT plan_id FROM enrolled
  `.execute(transaction);
  return rows.map(({ planId }) => planId);
}

/** Returns the ids of the plans that were created or changed. */
async function saveChunk(transaction: DatabaseTransaction, rows: SavingsPlanRow[], now: Date): Promise<string[]> {
  const plans = await addPlanIds(transaction, rows);
  const changedPlanIds = await savePlans(transaction, 'savings', plans);
  const changedSavingsIds = await upsertRows(
    transaction,
    {
      table: 'savingsPlans',
      keyColumns: ['planId'],
      valueColumns: ['groupNo', 'memberNo', 'annualSalaryCents', 'paysPerYear', 'withdrawalsAllowed'],
    },
    plans,
  );
  const openedPlanIds = await openAccountsAndEnrol(transaction, plans, now);
  return [...new Set([...changedPlanIds, ...changedSavingsIds, ...openedPlanIds])];
}

/** Returns the number of plans that were created or changed. The numbers of `rows` are distinct. */
export async function saveSavingsPlans(
  transaction: DatabaseTransaction,
  rows: SavingsPlanRow[],
  now: Date,
): Promise<number> {
  await assertValidRows(transaction, rows);
  return (await mapChunks(rows, (chunk) => saveChunk(transaction, chunk, now))).length;
}

export async function saveSavingsPlan(
  transaction: DatabaseTransaction,
  row: SavingsPlanRow,
  now: Date,
): Promise<{ planId: string }> {
  await saveSavingsPlans(transaction, [row], now).catch(rethrowAsRecordError);
  return transaction
    .selectFrom('savingsPlans')
    .select('planId')
    .where('groupNo', '=', row.groupNo)
    .where('memberNo', '=', row.memberNo)
    .executeTakeFirstOrThrow();
}
