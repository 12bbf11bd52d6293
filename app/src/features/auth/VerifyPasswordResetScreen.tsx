import { verifyPasswordResetEndpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { CodeEntryScreen } from './CodeEntryScreen';

export function VerifyPasswordResetScreen({
  route,
  password,
}: StackScreenProps<'VerifyPasswordReset'> & { password: string }): ReactElement {
  const { verificationId, email } = route.params;
  const { t } = useTranslation();
  const deviceName = useDevice().name;
  const { publicApi, sessionManager } = useServices();

  async function verifyReset(code: string): Promise<void> {
    const tokens = await publicApi.callEndpoint(verifyPasswordResetEndpoint, {
      body: { verificationId, code, deviceName },
    });
    await sessionManager.startSession(tokens, password, 'signIn');
  }

  return <CodeEntryScreen {...route.params} message={t('auth.resetCodeMessage', { email })} onSubmit={verifyReset} />;
}
