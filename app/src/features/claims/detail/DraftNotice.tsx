import type { ClaimSummary } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import type { OutboxEntry } from '../../../outbox/OutboxEntry';
import { OutboxEntryNotice } from '../../../outbox/OutboxEntryNotice';
import { useUploadProgress } from '../../../outbox/useQueuedMutations';
import { useIsServerUnreachable } from '../../../services/ServicesContext';
import { Card, ProgressBar, Text } from '../../../ui';

export function DraftNotice({ claim, entry }: { claim: ClaimSummary; entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isServerUnreachable = useIsServerUnreachable();
  const uploadProgress = useUploadProgress(entry.id);
  const isSending = !isServerUnreachable && !entry.refusal && (uploadProgress !== undefined || entry.wasSent);
  // A remainder claim has no form: its details come from the original claim.
  const hasForm = claim.originalClaimId === null;

  return isSending ? (
    <Card>
      <Text variant="bodyStrong">{t('claimDetail.sending')}</Text>
      <ProgressBar label={t('claims.uploading')} fraction={uploadProgress ?? 1} />
      <Text variant="secondary">{t('claimDetail.sendingMessage')}</Text>
    </Card>
  ) : (
    <OutboxEntryNotice
      entry={entry}
      onEdit={hasForm ? () => navigation.navigate('NewClaim', { planId: claim.planId, draftId: claim.id }) : undefined}
      onDiscarded={() => navigation.goBack()}
    />
  );
}
