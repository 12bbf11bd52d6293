import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SETTINGS_RESOURCE_KEY } from '../../outbox/useEnqueueSetting';
import { useOutboxEntries } from '../../outbox/useQueuedMutations';
import { useSession } from '../../session/SessionContext';
import { Banner } from '../../ui';

/** Warns about the queued writes and half-filled forms that exist only on this phone. */
export function UnsentDraftsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { draftStorage } = useSession();
  const entries = useOutboxEntries().filter(({ resourceKey }) => resourceKey !== SETTINGS_RESOURCE_KEY);
  const count = entries.length + draftStorage.listKeys().length;

  return count > 0 ? (
    <Banner tone="warning" icon={TriangleAlert} message={t('settings.unsentDrafts', { count })} />
  ) : null;
}
