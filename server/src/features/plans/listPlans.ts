import type { EndpointResponse, PlanNumbers } from '@tandem/core';
import type { listPlansEndpoint, PlanQuery } from '@tandem/core/back-office';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { buildPage, PAGE_SIZE } from '../../db/pages';

const PLAN_NUMBERS_SQL = sql<PlanNumbers>`json_strip_nulls(json_build_object(
  'type', plans.type, 'contractNo', contract_no, 'certificateNo', certificate_no, 'groupNo', group_no, 'memberNo', member_no
))`;

export async function listPlans(
  transaction: DatabaseTransaction,
  { email, cursor, ...numbers }: PlanQuery,
): Promise<EndpointResponse<typeof listPlansEndpoint>> {
  let query = transaction
    .selectFrom('plans')
    .leftJoin('insurancePlans', 'insurancePlans.planId', 'plans.id')
    .leftJoin('savingsPlans', 'savingsPlans.planId', 'plans.id')
    .leftJoin('members', 'members.id', 'plans.memberId')
    .select(['plans.id as planId', PLAN_NUMBERS_SQL.as('numbers'), 'memberId', 'members.email as memberEmail'])
    .select(['holderFirstName', 'holderLastName', 'holderEmail', 'plans.province', 'startsOn', 'endsOn'])
    .where((expression) => expression.and(numbers))
    .orderBy('plans.id')
    .limit(PAGE_SIZE + 1);
  if (email !== undefined) {
    query = query.where((expression) => expression.or({ holderEmail: email, 'members.email': email }));
  }
  if (cursor !== undefined) {
    query = query.where('plans.id', '>', cursor);
  }
  const { rows, nextCursor } = buildPage(await query.execute(), ({ planId }) => planId);
  return { plans: rows, nextCursor };
}
