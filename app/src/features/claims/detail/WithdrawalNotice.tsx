import type { ClaimSummary } from '@tandem/core';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../api/ErrorBanner';
import { isEntryEditable, type OutboxEntry } from '../../../outbox/OutboxEntry';
import { useSession } from '../../../session/SessionContext';
import { Banner } from '../../../ui';

/** Says that a withdrawal is waiting in the outbox, or why it was refused. */
export function WithdrawalNotice({ claim, entry }: { claim: ClaimSummary; entry: OutboxEntry }): ReactElement | null {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const discardEntry = (): Promise<void> => outbox.discard(entry.id);

  if (entry.refusal) {
    return <ErrorBanner error={entry.refusal} action={{ label: t('claimDetail.dismiss'), onPress: discardEntry }} />;
  }
  return claim.status === 'Withdrawn' ? (
    <Banner
      tone="warning"
      icon={Clock}
      lead={t('states.waiting')}
      message={t('claimDetail.withdrawalWaiting')}
      action={isEntryEditable(entry) ? { label: t('claimDetail.keepClaim'), onPress: discardEntry } : undefined}
    />
  ) : null;
}
