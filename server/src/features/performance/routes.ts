import { getAccountPerformanceEndpoint } from '@tandem/core';
import { runMemberTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { getAccountPerformance } from './getAccountPerformance';

export function addPerformanceRoutes(router: Router, { database }: Dependencies): void {
  router.addMemberRoute(getAccountPerformanceEndpoint, ({ session, params, query, now }) =>
    runMemberTransaction(database, session.memberId, (transaction) =>
      getAccountPerformance(transaction, params.accountId, query.range, now),
    ),
  );
}
