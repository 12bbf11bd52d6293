import { listNotificationsEndpoint, markNotificationsReadEndpoint } from '@tandem/core';
import { runMemberRead } from '../../db/runMemberRead';
import { runMemberTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { listNotifications, markNotificationsRead } from './inbox';

export function addNotificationRoutes(router: Router, { database }: Dependencies): void {
  router.addMemberRoute(listNotificationsEndpoint, ({ session, query }) =>
    runMemberRead(database, session.memberId, (transaction) => listNotifications(transaction, query.cursor)),
  );

  router.addMemberRoute(markNotificationsReadEndpoint, async ({ session, body, now }) => {
    await runMemberTransaction(database, session.memberId, (transaction) =>
      markNotificationsRead(transaction, body, now),
    );
    return {};
  });
}
