import type { EndpointResponse } from '@tandem/core';
import type { listAuditEntriesEndpoint } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';
import { buildPage, PAGE_SIZE } from '../../db/pages';

export async function listAuditEntries(
  transaction: DatabaseTransaction,
  cursor: string | undefined,
): Promise<EndpointResponse<typeof listAuditEntriesEndpoint>> {
  const query = transaction
    .selectFrom('auditEntries')
    .innerJoin('backOfficeKeys', 'backOfficeKeys.id', 'auditEntries.backOfficeKeyId')
    .select(['auditEntries.id', 'name as keyName', 'method', 'path', 'requestId', 'occurredAt'])
    .orderBy('auditEntries.id', 'desc')
    .limit(PAGE_SIZE + 1);
  const rows = await (cursor === undefined ? query : query.where('auditEntries.id', '<', cursor)).execute();
  const page = buildPage(rows, ({ id }) => id);
  const entries = page.rows.map((row) => ({ ...row, occurredAt: row.occurredAt.toISOString() }));
  return { entries, nextCursor: page.nextCursor };
}
