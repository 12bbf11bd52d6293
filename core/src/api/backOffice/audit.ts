import * as v from 'valibot';
import type { Endpoint } from '../endpoint';
import { nextCursorSchema, serialIdSchema } from './pages';

const auditEntrySchema = v.object({
  id: v.string(),
  keyName: v.string(),
  method: v.string(),
  path: v.string(),
  requestId: v.string(),
  occurredAt: v.string(),
});

export const listAuditEntriesEndpoint = {
  method: 'GET',
  path: '/back-office/audit-entries',
  access: 'backOffice',
  summary: 'List one page of the writes and sensitive reads that succeeded, newest first',
  query: v.object({ cursor: v.optional(serialIdSchema) }),
  response: v.object({ entries: v.array(auditEntrySchema), nextCursor: nextCursorSchema }),
} satisfies Endpoint;
