import * as v from 'valibot';
import { emptyResponseSchema, type Endpoint } from '../endpoint';
import { groupNoSchema } from '../plans';
import { nextCursorSchema, serialIdSchema } from './pages';

const payrollChangeSchema = v.object({
  id: v.string(),
  kind: v.picklist(['enrolment', 'rateChange']),
  planId: v.string(),
  groupNo: v.string(),
  memberNo: v.string(),
  holderFirstName: v.string(),
  holderLastName: v.string(),
  contributionRatePct: v.number(),
  requestedAt: v.string(),
});

export const listPayrollChangesEndpoint = {
  method: 'GET',
  path: '/back-office/payroll-changes',
  access: 'backOffice',
  summary: 'List one page of the enrolments and rate changes that payroll has not acknowledged, oldest first',
  query: v.object({ groupNo: v.optional(groupNoSchema), cursor: v.optional(serialIdSchema) }),
  response: v.object({ changes: v.array(payrollChangeSchema), nextCursor: nextCursorSchema }),
} satisfies Endpoint;

export const acknowledgePayrollChangeEndpoint = {
  method: 'POST',
  path: '/back-office/payroll-changes/:changeId/acknowledge',
  access: 'backOffice',
  summary: "Remove a change from the queue, with the plan's earlier changes, which it supersedes",
  params: v.object({ changeId: serialIdSchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;
