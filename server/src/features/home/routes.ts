import { getHomeEndpoint } from '@tandem/core';
import { runMemberTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { getHome } from './getHome';

export function addHomeRoutes(router: Router, { database, config }: Dependencies): void {
  router.addMemberRoute(getHomeEndpoint, ({ session, now }) =>
    runMemberTransaction(database, session.memberId, (transaction) => getHome(transaction, config, now)),
  );
}
