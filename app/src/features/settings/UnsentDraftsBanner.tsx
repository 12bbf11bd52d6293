import { withdrawClaimEndpoint } from '@tandem/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getEndpointKey, type OutboxEntry } from '../../outbox/OutboxEntry';
import { SETTINGS_RESOURCE_KEY } from '../../outbox/useEnqueueSetting';
import { useOutboxEntries } from '../../outbox/useQueuedMutations';
import { useSession } from '../../session/SessionContext';
import { Banner } from '../../ui';

/** Neither a setting nor a refused claim withdrawal holds anything that the member entered and could lose. */
function isUnsentDraft({ resourceKey, endpointKey, refusal }: OutboxEntry): boolean {
  const isRefusedWithdrawal = refusal !== null && endpointKey === getEndpointKey(withdrawClaimEndpoint);
  return resourceKey !== SETTINGS_RESOURCE_KEY && !isRefusedWithdrawal;
}

/** Warns about the queued writes and half-filled forms that exist only on this phone. */
export function UnsentDraftsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { draftStorage } = useSession();
  const entries = useOutboxEntries().filter(isUnsentDraft);
  const count = entries.length + draftStorage.listKeys().length;

  return count > 0 ? (
    <Banner tone="warning" icon={TriangleAlert} message={t('settings.unsentDrafts', { count })} />
  ) : null;
}
