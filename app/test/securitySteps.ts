import { listSessionsEndpoint, revokeSessionEndpoint } from '@tandem/core';
import { screen } from '@testing-library/react-native';
import type { Credentials } from '../dev/api/createDevApi';
import { createFakeDevice, type FakeDevice } from '../dev/device/createFakeDevice';
import { createFakePhone } from '../dev/device/fakePhone';
import { TEST_PASSWORD, type createTestMember } from './createTestMember';
import { changeDevice, fillField, pressButton, pressControl } from './interactions';
import { renderApp, submitSignIn } from './renderApp';

export const SIX_MINUTES_MS = 360_000;

export async function openMoreRow(name: string | RegExp) {
  await pressControl('tab', 'More');
  await pressButton(name);
}

/** Answers the sheet that a request with reauthentication opens. */
export async function confirmWithPassword(password = TEST_PASSWORD) {
  await screen.findByText('Confirm it’s you');
  await fillField('Password', password);
  await pressButton('Confirm');
}

export function lockApp({ controls }: FakeDevice) {
  return changeDevice(() => controls.spendTimeInBackground(SIX_MINUTES_MS));
}

/** Signs in on a phone with Face ID, which ends on the biometric offer. */
export async function renderBiometricOffer(member: Credentials) {
  const phone = await renderApp(createFakeDevice(createFakePhone({ biometryType: 'faceId' })));
  await pressButton('Accept');
  await pressButton('I already have an account');
  await submitSignIn(member);
  await screen.findByText('Skip the password next time?');
  return phone;
}

export async function renderBiometricApp(member: Credentials) {
  const phone = await renderBiometricOffer(member);
  await pressButton('Turn on');
  await screen.findByText('Biometric sign-in is on.');
  return phone;
}

/** Revokes the app's session from the member's second phone. */
export async function revokeAppSession({ callApi }: Awaited<ReturnType<typeof createTestMember>>) {
  const { sessions } = await callApi(listSessionsEndpoint, {});
  const sessionId = sessions.find(({ deviceName }) => deviceName === 'Simulated phone')?.id ?? '';
  await callApi(revokeSessionEndpoint, { params: { sessionId } });
}

/** Names every storage value, keychain item, file and key that the phone holds. */
export function listPhoneContents({ controls }: FakeDevice) {
  const { storage, keychain, files, temporaryFiles, biometricKey } = controls.getPhoneState();
  return Object.keys({ ...storage, ...keychain, ...files, ...temporaryFiles, ...biometricKey });
}
