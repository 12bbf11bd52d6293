import type { ClaimSummary } from '@tandem/core';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../api/ErrorBanner';
import type { OutboxEntry } from '../../../outbox/OutboxEntry';
import { useSession } from '../../../session/SessionContext';
import { Banner } from '../../../ui';

/** Says that a withdrawal is waiting in the outbox, or why it was refused. */
export function ClaimWithdrawalNotice({
  claim,
  entry,
}: {
  claim: ClaimSummary;
  entry: OutboxEntry;
}): ReactElement | null {
  const { t } = useTranslation();
  const { outbox } = useSession();

  if (entry.refusal) {
    return (
      <ErrorBanner
        error={entry.refusal}
        action={{ label: t('claimDetail.dismiss'), onPress: () => outbox.discard(entry.id) }}
      />
    );
  }
  return claim.status === 'Withdrawn' ? (
    <Banner tone="warning" icon={Clock} lead={t('states.waiting')} message={t('claimDetail.withdrawalWaiting')} />
  ) : null;
}
