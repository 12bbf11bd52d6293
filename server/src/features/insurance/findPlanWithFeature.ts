import type { InsuranceFeature, Province } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { listAvailableFeatures } from '../plans/listAvailableFeatures';

/** Without `planId`, `transaction` must be a member transaction, and any plan of that member qualifies. */
export async function findPlanWithFeature(
  transaction: DatabaseTransaction,
  feature: InsuranceFeature,
  planId?: string,
): Promise<{ province: Province } | undefined> {
  const query = transaction
    .selectFrom('plans')
    .innerJoin('insurancePlans', 'insurancePlans.planId', 'plans.id')
    .innerJoin('insuranceContracts', 'insuranceContracts.contractNo', 'insurancePlans.contractNo')
    .select(['province', 'features']);
  const plans = await (planId === undefined ? query : query.where('plans.id', '=', planId)).execute();
  return plans.find(({ features, province }) => listAvailableFeatures(features, province).includes(feature));
}

/** Like `findPlanWithFeature`, but refuses the request when no plan has `feature`. */
export async function getPlanWithFeature(
  transaction: DatabaseTransaction,
  feature: InsuranceFeature,
  planId?: string,
): Promise<{ province: Province }> {
  const plan = await findPlanWithFeature(transaction, feature, planId);
  if (!plan) {
    throw new ApiError('feature_unavailable', `the request requires an insurance plan with feature ${feature}`);
  }
  return plan;
}
