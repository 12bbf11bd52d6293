import type { EndpointRequest, EndpointResponse } from '@tandem/core';
import type { listPayrollChangesEndpoint } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';
import { buildPage, PAGE_SIZE } from '../../db/pages';
import { ApiError } from '../../http/ApiError';

export async function listPayrollChanges(
  transaction: DatabaseTransaction,
  { groupNo, cursor = '0' }: EndpointRequest<typeof listPayrollChangesEndpoint>['query'],
): Promise<EndpointResponse<typeof listPayrollChangesEndpoint>> {
  const query = transaction
    .selectFrom('contributionRateChanges as changes')
    .innerJoin('savingsPlans', 'savingsPlans.planId', 'changes.planId')
    .innerJoin('plans', 'plans.id', 'changes.planId')
    .select(['changes.id', 'changes.planId', 'changes.contributionRatePct', 'isEnrolment', 'requestedAt'])
    .select(['groupNo', 'memberNo', 'holderFirstName', 'holderLastName'])
    .where('acknowledgedAt', 'is', null)
    .where('changes.id', '>', cursor)
    .orderBy('changes.id')
    .limit(PAGE_SIZE + 1);
  const rows = await (groupNo === undefined ? query : query.where('groupNo', '=', groupNo)).execute();
  const page = buildPage(rows, ({ id }) => id);
  return {
    changes: page.rows.map((row) => ({
      ...row,
      kind: row.isEnrolment ? 'enrolment' : 'rateChange',
      contributionRatePct: Number(row.contributionRatePct),
      requestedAt: row.requestedAt.toISOString(),
    })),
    nextCursor: page.nextCursor,
  };
}

/** Also acknowledges the plan's earlier changes, so that payroll cannot apply an old rate after a newer one. */
export async function acknowledgePayrollChange(
  transaction: DatabaseTransaction,
  changeId: string,
  now: Date,
): Promise<void> {
  const { planId } = await transaction
    .selectFrom('contributionRateChanges')
    .select('planId')
    .where('id', '=', changeId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `payroll change ${changeId} does not exist`));
  await transaction
    .updateTable('contributionRateChanges')
    .set({ acknowledgedAt: now })
    .where('planId', '=', planId)
    .where('id', '<=', changeId)
    .where('acknowledgedAt', 'is', null)
    .execute();
}
