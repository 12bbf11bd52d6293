import { getTransactionEndpoint, listTransactionsEndpoint, TRANSACTION_PAGE_SIZE } from '@tandem/core';
import { buildPage } from '../../db/pages';
import { runMemberRead } from '../../db/runMemberRead';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { getTransaction } from './getTransaction';
import { listTransactions } from './listTransactions';

export function addTransactionRoutes(router: Router, { database }: Dependencies): void {
  router.addMemberRoute(listTransactionsEndpoint, async ({ session, query }) => {
    const rows = await runMemberRead(database, session.memberId, (transaction) =>
      listTransactions(transaction, { ...query, limit: TRANSACTION_PAGE_SIZE + 1 }),
    );
    const page = buildPage(rows, ({ id }) => id, TRANSACTION_PAGE_SIZE);
    return { transactions: page.rows, nextCursor: page.nextCursor };
  });

  router.addMemberRoute(getTransactionEndpoint, ({ session, params }) =>
    runMemberRead(database, session.memberId, (transaction) => getTransaction(transaction, params.transactionId)),
  );
}
