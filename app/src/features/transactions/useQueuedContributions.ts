import { createContributionEndpoint, type TransactionSummary } from '@tandem/core';
import { useNow } from '../../device/useNow';
import type { OutboxEntry } from '../../outbox/OutboxEntry';
import { useQueuedMutations } from '../../outbox/useQueuedMutations';
import { useHomeQuery } from '../plans/queries';

export interface ListedTransaction extends TransactionSummary {
  /** Present while the transaction is in the outbox. */
  entry?: OutboxEntry;
}

export type QueuedContribution = Required<ListedTransaction>;

/** Returns the contributions in the outbox, newest first, except those that `serverTransactions` already holds. */
export function useQueuedContributions(serverTransactions: TransactionSummary[] = []): QueuedContribution[] {
  const occurredAt = useNow().toISOString();
  const plans = useHomeQuery().data?.savingsPlans ?? [];
  const accounts = plans.flatMap((plan) => plan.accounts.map(({ id, type }) => ({ id, type, planId: plan.id })));

  return useQueuedMutations(createContributionEndpoint)
    .filter(({ body }) => !serverTransactions.some(({ id }) => id === body.id))
    .flatMap(({ entry, body }): QueuedContribution[] => {
      const account = accounts.find(({ id }) => id === body.accountId);
      if (!account) {
        return [];
      }
      const status = entry.refusal ? 'Failed' : 'Pending';
      const { planId, type: accountType } = account;
      return [{ ...body, planId, accountType, kind: 'Contribution', source: 'member', status, occurredAt, entry }];
    })
    .reverse();
}
