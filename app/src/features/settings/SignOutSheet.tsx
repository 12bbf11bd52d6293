import { signOutEndpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../../session/SessionContext';
import { ConfirmSheet } from '../../ui';
import { UnsentDraftsBanner } from './UnsentDraftsBanner';

const REVOCATION_TIMEOUT_MS = 3000;

interface SignOutSheetProps {
  isOpen: boolean;
  message: string;
  onClose: () => void;
}

export function SignOutSheet({ isOpen, message, onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const session = useSession();
  // The phone deletes its tokens whether or not the server could be told.
  const signOut = useAsyncAction(() =>
    session.api
      .callEndpoint(signOutEndpoint, {}, { timeoutMs: REVOCATION_TIMEOUT_MS })
      .finally(() => sessionManager.endSession(session, 'signOut')),
  );

  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      title={t('settings.signOutTitle')}
      message={message}
      confirmLabel={t('auth.signOut')}
      isLoading={signOut.isPending}
      onConfirm={signOut.run}
      onClose={onClose}
    >
      <UnsentDraftsBanner />
    </ConfirmSheet>
  );
}
