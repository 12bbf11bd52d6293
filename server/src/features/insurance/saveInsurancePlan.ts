import type { InsurancePlanRecord } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { savePlan } from '../plans/savePlan';

async function saveDependants(
  transaction: DatabaseTransaction,
  planId: string,
  dependants: InsurancePlanRecord['dependants'],
): Promise<string[]> {
  for (const dependant of dependants) {
    await transaction
      .insertInto('dependants')
      .values({ planId, ...dependant })
      .onConflict((conflict) => conflict.columns(['planId', 'dependantNo']).doUpdateSet(dependant))
      .execute();
  }
  const rows = await transaction
    .selectFrom('dependants')
    .select('id')
    .where('planId', '=', planId)
    .orderBy('dependantNo')
    .execute();
  return rows.map(({ id }) => id);
}

export async function saveInsurancePlan(
  transaction: DatabaseTransaction,
  { contractNo, certificateNo }: { contractNo: string; certificateNo: string },
  record: InsurancePlanRecord,
): Promise<{ planId: string; dependantIds: string[] }> {
  // The lock keeps concurrent requests from creating two plans for one certificate.
  const contract = await transaction
    .selectFrom('insuranceContracts')
    .select('allowsLinkByNumbersOnly')
    .where('contractNo', '=', contractNo)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!contract) {
    throw new ApiError('not_found', `insurance contract ${contractNo} does not exist`);
  }
  const existingPlan = await transaction
    .selectFrom('insurancePlans')
    .select('planId')
    .where('contractNo', '=', contractNo)
    .where('certificateNo', '=', certificateNo)
    .executeTakeFirst();
  const planId = await savePlan(transaction, { type: 'insurance', planId: existingPlan?.planId, ...contract }, record);

  const hsaAllotments = JSON.stringify(
    record.hsaAllotments.toSorted((first, second) => first.startsOn.localeCompare(second.startsOn)),
  );
  await transaction
    .insertInto('insurancePlans')
    .values({ planId, contractNo, certificateNo, hsaAllotments })
    .onConflict((conflict) => conflict.column('planId').doUpdateSet({ hsaAllotments }))
    .execute();
  return { planId, dependantIds: await saveDependants(transaction, planId, record.dependants) };
}
