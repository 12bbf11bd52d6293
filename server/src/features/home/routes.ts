import { getHomeEndpoint } from '@tandem/core';
import { runMemberRead } from '../../db/runMemberRead';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { getHome } from './getHome';

export function addHomeRoutes(router: Router, { database, config }: Dependencies): void {
  router.addMemberRoute(getHomeEndpoint, ({ session, now }) =>
    runMemberRead(database, session.memberId, (transaction) => getHome(transaction, config, now)),
  );
}
