import type { SavingsPlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { useRefetchOnReturn } from '../../query/useRefetchOnReturn';
import { RowGroup } from '../../ui';
import { LEDGER_ENDPOINTS } from './ledgerEndpoints';
import { TransactionRow } from './TransactionRow';
import { useQueuedContributions } from './useQueuedContributions';

/** The plan's transactions that are in the outbox or Pending. Renders nothing without any. */
export function OpenTransactions({ plan }: { plan: SavingsPlan }): ReactElement {
  const queuedContributions = useQueuedContributions(plan.recentTransactions).filter(
    ({ planId }) => planId === plan.id,
  );
  const pendingTransactions = plan.recentTransactions.filter(({ status }) => status === 'Pending');
  useRefetchOnReturn(LEDGER_ENDPOINTS, pendingTransactions.length > 0);

  return (
    <RowGroup>
      {[...queuedContributions, ...pendingTransactions].map((transaction) => (
        <TransactionRow key={transaction.id} transaction={transaction} />
      ))}
    </RowGroup>
  );
}
