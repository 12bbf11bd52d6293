import { randomUUID } from 'node:crypto';
import type { InsurancePlanNumbers, InsurancePlanRecord, InsurancePlanRow } from '@tandem/core/back-office';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { mapChunks } from '../../db/mapChunks';
import { upsertRows } from '../../db/upsertRows';
import { assertNoRowErrors, rethrowAsRecordError, type RowError } from '../../http/rowErrors';
import { findPlanRecordError, savePlans } from '../plans/savePlans';
import { findInsurancePlans } from './findInsurancePlans';
import { saveDependants } from './saveDependants';

type HsaAllotments = InsurancePlanRow['hsaAllotments'];

/** `merge` keeps the stored allotments that start on other dates. */
type AllotmentMode = 'replace' | 'merge';

async function assertValidRows(transaction: DatabaseTransaction, rows: InsurancePlanRow[]): Promise<void> {
  // The lock keeps concurrent requests from creating two plans for one certificate.
  const contracts = await transaction
    .selectFrom('insuranceContracts')
    .select(['contractNo', 'allowsLinkByNumbersOnly'])
    .where(sql<boolean>`contract_no = ANY (${[...new Set(rows.map(({ contractNo }) => contractNo))]})`)
    .orderBy('contractNo')
    .forNoKeyUpdate()
    .execute();
  const contractByNo = new Map(contracts.map((contract) => [contract.contractNo, contract]));
  assertNoRowErrors(
    rows.map((row): RowError | undefined => {
      const contract = contractByNo.get(row.contractNo);
      return contract
        ? findPlanRecordError(row, contract)
        : { field: 'contractNo', code: 'not_found', message: `insurance contract ${row.contractNo} does not exist` };
    }),
  );
}

/** Oldest first. Of two allotments with the same start, the later element wins. */
function sortAllotments(allotments: HsaAllotments): HsaAllotments {
  const allotmentByStart = new Map(allotments.map((allotment) => [allotment.startsOn, allotment]));
  return [...allotmentByStart.values()].sort((first, second) => first.startsOn.localeCompare(second.startsOn));
}

/** Returns the ids of the plans that were created or changed. */
async function saveChunk(
  transaction: DatabaseTransaction,
  rows: InsurancePlanRow[],
  mode: AllotmentMode,
): Promise<string[]> {
  const storedPlans = await findInsurancePlans(transaction, rows);
  const plans = rows.map((row, index) => {
    const { planId = randomUUID(), hsaAllotments: storedAllotments = [] } = storedPlans[index] ?? {};
    const hsaAllotments = sortAllotments([...(mode === 'merge' ? storedAllotments : []), ...row.hsaAllotments]);
    return { planId, ...row, hsaAllotments };
  });
  const changedPlanIds = await savePlans(transaction, 'insurance', plans);
  const changedInsuranceIds = await upsertRows(
    transaction,
    { table: 'insurancePlans', keyColumns: ['planId'], valueColumns: ['contractNo', 'certificateNo', 'hsaAllotments'] },
    plans,
  );
  return [...new Set([...changedPlanIds, ...changedInsuranceIds])];
}

/** Returns the number of plans that were created or changed. The numbers of `rows` are distinct. */
export async function saveInsurancePlans(
  transaction: DatabaseTransaction,
  rows: InsurancePlanRow[],
  allotmentMode: AllotmentMode,
): Promise<number> {
  await assertValidRows(transaction, rows);
  return (await mapChunks(rows, (chunk) => saveChunk(transaction, chunk, allotmentMode))).length;
}

export async function saveInsurancePlan(
  transaction: DatabaseTransaction,
  numbers: InsurancePlanNumbers,
  { dependants, ...record }: InsurancePlanRecord,
): Promise<{ planId: string; dependantIds: string[] }> {
  await saveInsurancePlans(transaction, [{ ...numbers, ...record }], 'replace').catch(rethrowAsRecordError);
  await saveDependants(
    transaction,
    dependants.map((dependant) => ({ ...numbers, ...dependant })),
  );
  return transaction
    .selectFrom('insurancePlans')
    .select('planId')
    .select(
      sql<string[]>`ARRAY(SELECT id FROM dependants WHERE plan_id = insurance_plans.plan_id ORDER BY dependant_no)`.as(
        'dependantIds',
      ),
    )
    .where((expression) => expression.and(numbers))
    .executeTakeFirstOrThrow();
}
