import { addClaimDocumentsEndpoint } from '@tandem/core';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { OutboxEntryNotice } from '../../../outbox/OutboxEntryNotice';
import { useQueuedMutations } from '../../../outbox/useQueuedMutations';
import { Button, Card, Column, Text } from '../../../ui';
import { getClaimResourceKey } from '../mergeOutbox';
import { UploadProgress } from '../UploadProgress';
import type { ClaimDetail } from './useClaimDetailQuery';

/** The open document requests, and the answers that wait in the outbox. */
export function DocumentRequestCard({ claim, record }: ClaimDetail): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const entries = useQueuedMutations(addClaimDocumentsEndpoint)
    .map(({ entry }) => entry)
    .filter(({ resourceKey }) => resourceKey === getClaimResourceKey(claim.id));
  const openRequests = record?.documentRequests.filter(({ fulfilledAt }) => fulfilledAt === null) ?? [];

  // An answer that arrived after the decision stays visible, so that the member can discard its files.
  if (!claim.hasOpenDocumentRequest) {
    return entries.map((entry) => entry.refusal && <OutboxEntryNotice key={entry.id} entry={entry} />);
  }
  return (
    <Card gap="sm">
      <Text role="heading" variant="bodyStrong" color="warning">
        {t('claimDetail.documentsRequested')}
      </Text>
      {openRequests.length === 0 && <Text color="onSurfaceVariant">{t('claimDetail.documentsUnknown')}</Text>}
      {openRequests.map(({ id: requestId, message }) => {
        const entry = entries.find(({ id }) => id === requestId);
        return (
          <Column key={requestId}>
            <Text>{message}</Text>
            <UploadProgress entryId={requestId} />
            {entry ? (
              <OutboxEntryNotice entry={entry} />
            ) : (
              <Button
                isCompact
                icon={Paperclip}
                label={t('claimDetail.addDocuments')}
                onPress={() => navigation.navigate('ClaimDocuments', { claimId: claim.id, requestId, message })}
              />
            )}
          </Column>
        );
      })}
    </Card>
  );
}
