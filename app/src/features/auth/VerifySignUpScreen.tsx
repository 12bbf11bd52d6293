import { verifySignUpEndpoint } from '@tandem/core';
import type { ReactElement } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { CodeEntryScreen } from './CodeEntryScreen';

export function VerifySignUpScreen({
  route,
  password,
}: StackScreenProps<'VerifySignUp'> & { password: string }): ReactElement {
  const { verificationId, email } = route.params;
  const device = useDevice();
  const { publicApi, sessionManager } = useServices();

  async function verifySignUp(code: string): Promise<void> {
    const body = { verificationId, code, deviceName: device.name };
    await sessionManager.startSession(await publicApi.callEndpoint(verifySignUpEndpoint, { body }), password, 'signUp');
  }

  return <CodeEntryScreen verificationId={verificationId} email={email} onSubmit={verifySignUp} />;
}
