import type {
  EndpointRequest,
  EndpointResponse,
  listNotificationsEndpoint,
  markNotificationsReadEndpoint,
} from '@tandem/core';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { buildPage } from '../../db/pages';

// Each function takes a member transaction: row-level security selects the member's notifications.

const PAGE_SIZE = 30;

function isEarlierThan(notificationId: string): RawBuilder<SqlBool> {
  return sql`(created_at, sequence_no) < (SELECT created_at, sequence_no FROM notifications WHERE id = ${notificationId})`;
}

export async function listNotifications(
  transaction: DatabaseTransaction,
  cursor: string | undefined,
): Promise<EndpointResponse<typeof listNotificationsEndpoint>> {
  const rows = await transaction
    .selectFrom('notifications')
    .select(['id', 'kind', 'subjectId', 'createdAt', 'readAt'])
    .where(cursor === undefined ? sql.lit(true) : isEarlierThan(cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('sequenceNo', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = buildPage(rows, ({ id }) => id, PAGE_SIZE);
  return {
    notifications: page.rows.map((row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      isRead: row.readAt !== null,
    })),
    nextCursor: page.nextCursor,
  };
}

export async function countUnreadNotifications(transaction: DatabaseTransaction): Promise<number> {
  const { unreadCount } = await transaction
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll<string>().as('unreadCount'))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(unreadCount);
}

export async function markNotificationsRead(
  transaction: DatabaseTransaction,
  { notificationId, includesEarlier }: EndpointRequest<typeof markNotificationsReadEndpoint>['body'],
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('notifications')
    .set({ readAt: now })
    .where('readAt', 'is', null)
    .where((column) => {
      const isTarget = column('id', '=', notificationId);
      return includesEarlier ? isTarget.or(isEarlierThan(notificationId)) : isTarget;
    })
    .execute();
}
