import { getPostalAreaEndpoint, searchProvidersEndpoint, suggestProvidersEndpoint } from '@tandem/core';
import { runMemberRead } from '../../db/runMemberRead';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { getPostalArea } from './getPostalArea';
import { searchProviders } from './searchProviders';
import { suggestProviders } from './suggestProviders';

export function addProviderRoutes(router: Router, { database }: Dependencies): void {
  router.addMemberRoute(searchProvidersEndpoint, ({ session, query }) =>
    runMemberRead(database, session.memberId, (transaction) => searchProviders(transaction, query)),
  );

  router.addMemberRoute(suggestProvidersEndpoint, ({ session, query }) =>
    runMemberRead(database, session.memberId, (transaction) => suggestProviders(transaction, query)),
  );

  router.addMemberRoute(getPostalAreaEndpoint, ({ session, params }) =>
    runMemberRead(database, session.memberId, (transaction) => getPostalArea(transaction, params.code)),
  );
}
