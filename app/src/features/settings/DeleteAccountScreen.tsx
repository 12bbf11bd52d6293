import { deleteAccountEndpoint } from '@tandem/core';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../../session/SessionContext';
import { Intro, ListRow, RowGroup, Screen } from '../../ui';
import { ReauthenticationButtons } from '../reauthentication/ReauthenticationButtons';
import { useReauthenticatedMutation } from '../reauthentication/useReauthenticatedMutation';
import { UnsentDraftsBanner } from './UnsentDraftsBanner';

const CONSEQUENCES = [
  { name: 'login', icon: UserX, tone: 'error' },
  { name: 'debits', icon: Landmark, tone: 'warning' },
  { name: 'plans', icon: ShieldCheck, tone: 'primary' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const session = useSession();
  const mutation = useReauthenticatedMutation(deleteAccountEndpoint, []);

  // A repeated request gets a 401 when the first one deleted the login and its response was lost.
  async function deleteDataIfSignedOut(error: unknown): Promise<never> {
    if (hasErrorCode(error, 'unauthenticated')) {
      await session.deleteAllData();
    }
    throw error;
  }

  const deletion = useAsyncAction(async () => {
    if (await mutation.mutate({ body: {} }).catch(deleteDataIfSignedOut)) {
      await sessionManager.endSession(session, 'deletion');
    }
  });

  return (
    <Screen
      footer={
        <ReauthenticationButtons mutation={mutation} action={deletion} label={t('account.delete')} isDestructive />
      }
    >
      <Intro title={t('account.deleteTitle')} message={t('account.deleteMessage')} />
      <ErrorBanner error={deletion.error} />
      <UnsentDraftsBanner />
      <RowGroup>
        {CONSEQUENCES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`account.consequences.${name}.title`)}
            subtitle={t(`account.consequences.${name}.detail`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
