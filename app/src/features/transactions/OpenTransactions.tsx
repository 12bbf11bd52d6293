import type { SavingsPlan } from '@tandem/core';
import { Duration } from 'luxon';
import type { ReactElement } from 'react';
import { useNow } from '../../device/useNow';
import { useRefetchOnReturn } from '../../query/useRefetchOnReturn';
import { RowGroup } from '../../ui';
import { LEDGER_ENDPOINTS } from './ledgerEndpoints';
import { isFailedDebit } from './transactionLabels';
import { TransactionRow } from './TransactionRow';
import { useQueuedContributions } from './useQueuedContributions';

const FAILED_DEBIT_MAX_AGE_MS = Duration.fromObject({ days: 14 }).toMillis();

/** The plan's transactions that are in the outbox or Pending, and its recent failed debits. Renders nothing without any. */
export function OpenTransactions({ plan }: { plan: SavingsPlan }): ReactElement {
  const nowMs = useNow().getTime();
  const queuedContributions = useQueuedContributions(plan.recentTransactions).filter(
    ({ planId }) => planId === plan.id,
  );
  const pendingTransactions = plan.recentTransactions.filter(({ status }) => status === 'Pending');
  const failedDebits = plan.recentTransactions
    .filter(isFailedDebit)
    .filter(({ occurredAt }) => nowMs - Date.parse(occurredAt) < FAILED_DEBIT_MAX_AGE_MS);
  useRefetchOnReturn(LEDGER_ENDPOINTS, pendingTransactions.length > 0);

  return (
    <RowGroup>
      {[...queuedContributions, ...pendingTransactions, ...failedDebits].map((transaction) => (
        <TransactionRow key={transaction.id} transaction={transaction} />
      ))}
    </RowGroup>
  );
}
