import {
  exportTransactionsEndpoint,
  listShortfallsEndpoint,
  listTransactionRecordsEndpoint,
  recordDistributionsEndpoint,
  recordFeesEndpoint,
  recordPayrollContributionsEndpoint,
  resolveShortfallEndpoint,
  reverseTransactionEndpoint,
} from '@tandem/core/back-office';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { exportTransactions } from './exportTransactions';
import { listTransactionRecords } from './listTransactionRecords';
import { recordDistributions, recordFees, recordPayrollContributions } from './recordBatch';
import { reverseTransaction } from './reverseTransaction';
import { listShortfalls, resolveShortfall } from './shortfalls';

export function addTransactionBackOfficeRoutes(router: Router, { database }: Dependencies): void {
  router.addBackOfficeRoute(recordPayrollContributionsEndpoint, ({ transaction, body, now }) =>
    recordPayrollContributions(transaction, body.rows, now),
  );

  router.addBackOfficeRoute(recordFeesEndpoint, ({ transaction, body, now }) =>
    recordFees(transaction, body.rows, now),
  );

  router.addBackOfficeRoute(recordDistributionsEndpoint, ({ transaction, body, now }) =>
    recordDistributions(transaction, body.rows, now),
  );

  router.addBackOfficeRoute(listTransactionRecordsEndpoint, async ({ transaction, query }) => {
    const { rows, nextCursor } = await listTransactionRecords(transaction, query, query.cursor);
    return { transactions: rows, nextCursor };
  });

  router.addBackOfficeFileRoute(exportTransactionsEndpoint, ({ query }) =>
    Promise.resolve(exportTransactions(database, query)),
  );

  router.addBackOfficeRoute(reverseTransactionEndpoint, ({ transaction, params, body, now }) =>
    reverseTransaction(transaction, params.transactionId, body.reason, now),
  );

  router.addBackOfficeRoute(listShortfallsEndpoint, ({ transaction, query }) =>
    listShortfalls(transaction, query.cursor),
  );

  router.addBackOfficeRoute(resolveShortfallEndpoint, async ({ transaction, params, now }) => {
    await resolveShortfall(transaction, params.transactionId, now);
    return {};
  });
}
