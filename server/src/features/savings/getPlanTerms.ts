import { getToday, TIME_ZONE_BY_PROVINCE, type IsoDate, type SavingsFeature, type SavingsPlan } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { HOLDER_NAME_SQL } from '../plans/holderNameSql';
import { listAvailableFeatures } from '../plans/listAvailableFeatures';
import { lockPlan } from '../plans/lockPlan';

/** The fields of a savings plan that need no ledger query. */
export interface PlanTerms extends Pick<
  SavingsPlan,
  | 'id'
  | 'groupNo'
  | 'memberNo'
  | 'groupName'
  | 'holderName'
  | 'province'
  | 'planProvince'
  | 'features'
  | 'endsOn'
  | 'enrolled'
  | 'contributionRatePct'
  | 'annualSalaryCents'
  | 'paysPerYear'
  | 'matchFormula'
  | 'payrollAccountType'
  | 'withdrawalsAllowed'
> {
  memberId: string | null;
  /** The zone of the plan's own province. Ledger dates use it, so they do not follow the member's address. */
  timeZone: string;
  today: IsoDate;
}

export async function getPlanTerms(transaction: DatabaseTransaction, planId: string, now: Date): Promise<PlanTerms> {
  const row = await transaction
    .selectFrom('plans')
    .innerJoin('savingsPlans', 'savingsPlans.planId', 'plans.id')
    .innerJoin('savingsGroups', 'savingsGroups.groupNo', 'savingsPlans.groupNo')
    .leftJoin('members', 'members.id', 'plans.memberId')
    .select(['plans.id', 'memberId', 'endsOn', 'plans.province as planProvince', 'members.province as memberProvince'])
    .select(HOLDER_NAME_SQL)
    .select(['savingsPlans.groupNo', 'memberNo', 'annualSalaryCents', 'paysPerYear', 'withdrawalsAllowed'])
    .select(['enrolledAt', 'contributionRatePct', 'groupName', 'features', 'matchFormula', 'payrollAccountType'])
    .where('plans.id', '=', planId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `savings plan ${planId} does not exist`));
  const { planProvince, memberProvince, enrolledAt, ...plan } = row;
  const province = memberProvince ?? planProvince;
  const features = listAvailableFeatures(plan.features, province);
  return {
    ...plan,
    province,
    planProvince,
    features,
    enrolled: enrolledAt !== null,
    contributionRatePct: Number(plan.contributionRatePct),
    withdrawalsAllowed: plan.withdrawalsAllowed && features.includes('withdrawals'),
    timeZone: TIME_ZONE_BY_PROVINCE[planProvince],
    today: getToday(planProvince, now),
  };
}

export async function getPlanTermsForUpdate(
  transaction: DatabaseTransaction,
  planId: string,
  now: Date,
): Promise<PlanTerms> {
  await lockPlan(transaction, planId);
  return getPlanTerms(transaction, planId, now);
}

export function assertFeature(plan: PlanTerms, feature: SavingsFeature): void {
  if (!plan.features.includes(feature)) {
    throw new ApiError('feature_unavailable', `plan ${plan.id} lacks the feature ${feature} in ${plan.province}`);
  }
}

export function assertEnrolled(plan: PlanTerms): void {
  if (!plan.enrolled) {
    throw new ApiError('not_enrolled', `plan ${plan.id} is not enrolled`);
  }
}

export function assertNotEnded({ id, endsOn, today }: PlanTerms): void {
  if (endsOn !== null && endsOn < today) {
    throw new ApiError('savings_plan_ended', `plan ${id} ended on ${endsOn}`);
  }
}
