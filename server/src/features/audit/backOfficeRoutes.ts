import { listAuditEntriesEndpoint } from '@tandem/core/back-office';
import type { Router } from '../../http/Router';
import { listAuditEntries } from './listAuditEntries';

export function addAuditBackOfficeRoutes(router: Router): void {
  router.addBackOfficeRoute(listAuditEntriesEndpoint, ({ transaction, query }) =>
    listAuditEntries(transaction, query.cursor),
  );
}
