import { listTransactionsEndpoint } from '@tandem/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { StackParamList } from '../../navigation/routes';
import { usePagedApiQuery } from '../../query/usePagedApiQuery';
import { useRefetchOnReturn } from '../../query/useRefetchOnReturn';
import { LEDGER_ENDPOINTS } from './ledgerEndpoints';
import { useQueuedContributions, type ListedTransaction } from './useQueuedContributions';

export interface TransactionList {
  query: UseInfiniteQueryResult;
  /** The contributions in the outbox, then the loaded pages. */
  transactions: ListedTransaction[];
}

/** Without `accountId`, lists the transactions of every plan. */
export function useTransactionList({ accountId }: StackParamList['Transactions']): TransactionList {
  const query = usePagedApiQuery(listTransactionsEndpoint, (cursor) => ({ query: { accountId, cursor } }));
  const serverTransactions = query.data?.pages.flatMap((page) => page.transactions) ?? [];
  const queuedContributions = useQueuedContributions(serverTransactions).filter(
    (contribution) => accountId === undefined || contribution.accountId === accountId,
  );
  useRefetchOnReturn(
    LEDGER_ENDPOINTS,
    serverTransactions.some(({ status }) => status === 'Pending'),
  );
  return { query, transactions: [...queuedContributions, ...serverTransactions] };
}
