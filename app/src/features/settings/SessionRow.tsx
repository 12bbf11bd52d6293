import { getHomeEndpoint, listSessionsEndpoint, revokeSessionEndpoint, type SessionSummary } from '@tandem/core';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { useFormat } from '../../i18n/useFormat';
import { useApiMutation } from '../../query/useApiMutation';
import { ConfirmSheet, ListRow, useToast } from '../../ui';

export function SessionRow({ session }: { session: SessionSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const revokeSession = useApiMutation(revokeSessionEndpoint, [listSessionsEndpoint, getHomeEndpoint]);
  const revoke = useAsyncAction(async () => {
    await revokeSession({ params: { sessionId: session.id } });
    setIsConfirming(false);
    showToast(t('sessions.revoked'));
  });
  const name = session.deviceName ?? t('sessions.unknownDevice');

  if (session.isCurrent) {
    return <ListRow icon={Smartphone} title={name} subtitle={t('sessions.thisPhone')} />;
  }
  return (
    <>
      <ListRow
        icon={Smartphone}
        tone="neutral"
        title={name}
        subtitle={t('sessions.lastUsed', { date: formatDateTime(session.refreshedAt) })}
        actionLabel={t('sessions.revoke')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('sessions.revokeTitle')}
        message={t('sessions.revokeMessage', { name, date: formatDateTime(session.createdAt) })}
        confirmLabel={t('sessions.confirmRevoke')}
        isLoading={revoke.isPending}
        onConfirm={revoke.run}
        onClose={() => setIsConfirming(false)}
      >
        <ErrorBanner error={revoke.error} />
      </ConfirmSheet>
    </>
  );
}
