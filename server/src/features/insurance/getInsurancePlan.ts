import {
  CLAIM_TYPE_BY_BENEFIT,
  getClaimHistoryStart,
  getToday,
  type ClaimSummary,
  type Dependant,
  type InsurancePlan,
  type IsoDate,
} from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { getPlanDeposits } from '../deposits/getPlanDeposits';
import { listAvailableFeatures } from '../plans/listAvailableFeatures';
import { CLAIM_ORDER_SQL, CLAIM_SUMMARY_SQL } from './claimSummarySql';

function listDependants(transaction: DatabaseTransaction, planId: string): Promise<Dependant[]> {
  return transaction
    .selectFrom('dependants')
    .select(['id', 'firstName', 'birthDate', 'relation', 'startsOn', 'endsOn'])
    .select(sql<string>`first_name || ' ' || last_name`.as('name'))
    .where('planId', '=', planId)
    .orderBy('dependantNo')
    .execute();
}

async function listClaimsSince(
  transaction: DatabaseTransaction,
  planId: string,
  startDate: IsoDate,
): Promise<ClaimSummary[]> {
  const rows = await transaction
    .selectFrom('claims')
    .select(CLAIM_SUMMARY_SQL.as('summary'))
    .where('planId', '=', planId)
    .where('serviceDate', '>=', startDate)
    .orderBy(CLAIM_ORDER_SQL)
    .execute();
  return rows.map(({ summary }) => summary);
}

/** Returns what core's insurance rules take. `card` is `null` here; `getInsurancePlanWithCard` adds it. */
export async function getInsurancePlan(
  transaction: DatabaseTransaction,
  planId: string,
  now: Date,
): Promise<InsurancePlan> {
  const row = await transaction
    .selectFrom('plans')
    .innerJoin('insurancePlans', 'insurancePlans.planId', 'plans.id')
    .innerJoin('insuranceContracts', 'insuranceContracts.contractNo', 'insurancePlans.contractNo')
    .select(['plans.id', 'holderFirstName', 'holderLastName', 'province', 'startsOn', 'endsOn'])
    .select(['insurancePlans.contractNo', 'certificateNo', 'hsaAllotments'])
    .select(['groupName', 'benefitYearStartsOn', 'runOutDays', 'features', 'benefits'])
    .where('plans.id', '=', planId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `insurance plan ${planId} does not exist`));
  const { holderLastName, ...plan } = row;
  const hasHsa = plan.hsaAllotments.length > 0;
  const features = listAvailableFeatures(plan.features, plan.province).filter((feature) => feature !== 'hsa' || hasHsa);
  const historyStart = getClaimHistoryStart(plan.benefitYearStartsOn, getToday(plan.province, now));
  const [dependants, claims, deposits] = await Promise.all([
    listDependants(transaction, planId),
    listClaimsSince(transaction, planId, historyStart),
    getPlanDeposits(transaction, planId),
  ]);
  return {
    ...plan,
    holderName: `${plan.holderFirstName} ${holderLastName}`,
    features,
    card: null,
    benefits: plan.benefits.filter(({ code }) => features.includes(CLAIM_TYPE_BY_BENEFIT[code])),
    hsaAllotments: features.includes('hsa') ? plan.hsaAllotments : [],
    dependants,
    claims,
    ...deposits,
  };
}
