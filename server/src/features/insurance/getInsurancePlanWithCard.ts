import { getToday, listCoveredDependants, type InsurancePlan } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { getInsurancePlan } from './getInsurancePlan';

export async function getInsurancePlanWithCard(
  transaction: DatabaseTransaction,
  planId: string,
  insurerName: string,
  now: Date,
): Promise<InsurancePlan> {
  const plan = await getInsurancePlan(transaction, planId, now);
  if (!plan.features.includes('card')) {
    return plan;
  }
  const { groupName, holderName, contractNo, certificateNo } = plan;
  const carrierCodes = await transaction
    .selectFrom('insuranceContracts')
    .select(['drugCarrierCode', 'dentalCarrierCode'])
    .where('contractNo', '=', contractNo)
    .executeTakeFirstOrThrow();
  const dependants = listCoveredDependants(plan, getToday(plan.province, now));
  return {
    ...plan,
    card: { insurerName, groupName, holderName, contractNo, certificateNo, ...carrierCodes, dependants },
  };
}
