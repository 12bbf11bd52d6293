import type { Home } from '@tandem/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/SessionContext';
import { Banner, ConfirmSheet } from '../../ui';
import { useResendOnRelink, useUnlinkedPlanEntries } from './unlinkedPlanEntries';

/** Says that refused claims or contributions wait for a plan that is no longer linked. */
export function UnlinkedDraftsBanner({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const entries = useUnlinkedPlanEntries(home).filter(({ refusal }) => refusal);
  const [isConfirming, setIsConfirming] = useState(false);
  const count = entries.length;
  useResendOnRelink(home);

  function discardEntries(): void {
    setIsConfirming(false);
    entries.forEach(({ id }) => void outbox.discard(id));
  }

  if (count === 0) {
    return null;
  }
  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        message={t('plans.unlinkedDrafts', { count })}
        action={{ label: t('common.discard'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('plans.discardDraftsTitle', { count })}
        message={t('plans.discardDraftsMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={discardEntries}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
