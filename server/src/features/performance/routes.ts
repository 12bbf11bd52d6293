import { getAccountPerformanceEndpoint } from '@tandem/core';
import { runMemberRead } from '../../db/runMemberRead';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { getAccountPerformance } from './getAccountPerformance';

export function addPerformanceRoutes(router: Router, { database }: Dependencies): void {
  router.addMemberRoute(getAccountPerformanceEndpoint, ({ session, params, query, now }) =>
    runMemberRead(database, session.memberId, (transaction) =>
      getAccountPerformance(transaction, params.accountId, query.range, now),
    ),
  );
}
