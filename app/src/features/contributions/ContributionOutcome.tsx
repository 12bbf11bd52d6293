import type { SavingsPlan } from '@tandem/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../api/useErrorMessage';
import { useFormat } from '../../i18n/useFormat';
import { EmptyState, SuccessState } from '../../ui';
import { OutcomeScreen } from '../savings/OutcomeScreen';
import { useQueuedContributions } from '../transactions/useQueuedContributions';

interface ContributionOutcomeProps {
  plan: SavingsPlan;
  id: string;
  amountCents: number;
}

/** Follows the contribution from the outbox to the server. */
export function ContributionOutcome({ plan, id, amountCents }: ContributionOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const amount = useFormat().formatShortAmount(amountCents);
  const entry = useQueuedContributions().find((contribution) => contribution.id === id)?.entry;
  const hasFailed = plan.recentTransactions.some(
    (transaction) => transaction.id === id && transaction.status === 'Failed',
  );

  function renderOutcome(): ReactElement {
    if (entry?.refusal || hasFailed) {
      const message = entry?.refusal ? getErrorMessage(entry.refusal) : t('transactions.contributionFailed');
      return <EmptyState icon={CircleAlert} title={t('contributions.failedTitle')} message={message} />;
    }
    if (entry) {
      const message = t('contributions.waitingMessage', { amount });
      return <SuccessState icon={Clock} title={t('contributions.waitingTitle')} message={message} />;
    }
    return (
      <SuccessState title={t('contributions.sentTitle', { amount })} message={t('transactions.contributionPending')} />
    );
  }

  return <OutcomeScreen transactionId={id}>{renderOutcome()}</OutcomeScreen>;
}
