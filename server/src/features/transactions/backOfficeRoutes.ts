import {
  listShortfallsEndpoint,
  recordDistributionsEndpoint,
  recordFeesEndpoint,
  recordPayrollContributionsEndpoint,
  resolveShortfallEndpoint,
} from '@tandem/core/back-office';
import type { Router } from '../../http/Router';
import { recordBatch } from './recordBatch';
import type { BatchRow } from './resolveBatchRows';
import { listShortfalls, resolveShortfall } from './shortfalls';

export function addTransactionBackOfficeRoutes(router: Router): void {
  router.addBackOfficeRoute(recordPayrollContributionsEndpoint, ({ transaction, body, now }) => {
    const rows = body.rows.map((row): BatchRow => ({ ...row, kind: 'Contribution', fundId: null }));
    return recordBatch(transaction, rows, now);
  });

  router.addBackOfficeRoute(recordFeesEndpoint, ({ transaction, body, now }) => {
    const rows = body.rows.map((row): BatchRow => ({ ...row, kind: 'Fee', source: null, fundId: null }));
    return recordBatch(transaction, rows, now);
  });

  router.addBackOfficeRoute(recordDistributionsEndpoint, ({ transaction, body, now }) => {
    const rows = body.rows.map((row): BatchRow => ({ ...row, kind: 'Return', source: null }));
    return recordBatch(transaction, rows, now);
  });

  router.addBackOfficeRoute(listShortfallsEndpoint, async ({ transaction }) => ({
    shortfalls: await listShortfalls(transaction),
  }));

  router.addBackOfficeRoute(resolveShortfallEndpoint, async ({ transaction, params, now }) => {
    await resolveShortfall(transaction, params.transactionId, now);
    return {};
  });
}
