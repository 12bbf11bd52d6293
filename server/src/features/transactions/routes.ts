import { getTransactionEndpoint, listTransactionsEndpoint, TRANSACTION_PAGE_SIZE } from '@tandem/core';
import { runMemberRead } from '../../db/runMemberRead';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { getTransaction } from './getTransaction';
import { listTransactions } from './listTransactions';

export function addTransactionRoutes(router: Router, { database }: Dependencies): void {
  router.addMemberRoute(listTransactionsEndpoint, async ({ session, query }) => {
    // The extra row shows whether another page follows.
    const rows = await runMemberRead(database, session.memberId, (transaction) =>
      listTransactions(transaction, { ...query, limit: TRANSACTION_PAGE_SIZE + 1 }),
    );
    const transactions = rows.slice(0, TRANSACTION_PAGE_SIZE);
    return { transactions, nextCursor: rows.length > TRANSACTION_PAGE_SIZE ? (transactions.at(-1)?.id ?? null) : null };
  });

  router.addMemberRoute(getTransactionEndpoint, ({ session, params }) =>
    runMemberRead(database, session.memberId, (transaction) => getTransaction(transaction, params.transactionId)),
  );
}
