import { renderAsync, screen } from '@testing-library/react-native';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Credentials } from '../dev/api/createDevApi';
import { buildSignedOutStorage } from '../dev/device/buildSignedOutStorage';
import { createFakeDevice, type FakeDevice } from '../dev/device/createFakeDevice';
import { App } from '../src/App';
import type { DeviceViews } from '../src/device/DeviceViews';
import { NativeStackView } from '../src/navigation/NativeStackView';
import { TEST_PASSWORD } from './createTestMember';
import { fillField, pressButton, waitUntilLoaded } from './interactions';
import { TEST_API_URL } from './testApi';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const views: DeviceViews = {
  StackView: NativeStackView,
  PdfView: ({ uri }) => <View testID="pdf-view" accessibilityValue={{ text: uri }} />,
};

/** Launches the app. Without `phone`, it is a fresh install. */
export async function renderApp(
  phone = createFakeDevice(),
  wrapper?: ComponentType<{ children: ReactNode }>,
): Promise<FakeDevice> {
  await renderAsync(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App device={phone.device} apiUrl={TEST_API_URL} views={views} />
    </SafeAreaProvider>,
    { wrapper },
  );
  return phone;
}

export async function submitSignIn({ email, password }: Credentials) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Signs in from the Sign-in screen and waits for Home. */
export async function signIn(member: Credentials) {
  await submitSignIn(member);
  await screen.findByRole('tab', { name: 'Home' });
  await waitUntilLoaded();
}

/** Launches the app with its terms accepted, signs `member` in and waits for Home. */
export async function renderSignedInApp(member: Credentials, phone = createFakeDevice()): Promise<FakeDevice> {
  phone.controls.setPhoneState({ storage: buildSignedOutStorage('en') });
  await renderApp(phone);
  await signIn(member);
  return phone;
}

/** Ends the app's process and launches it again. A signed-in app is then locked. */
export async function restartApp(phone: FakeDevice) {
  await screen.unmountAsync();
  await renderApp(phone);
}

/** Enters a password on the lock. */
export async function submitUnlockPassword(password = TEST_PASSWORD) {
  await fillField('Password', password);
  await pressButton('Unlock');
}

/** Ends the process of a signed-in app, launches it again, unlocks it and waits for Home. */
export async function restartSignedInApp(phone: FakeDevice) {
  await restartApp(phone);
  await submitUnlockPassword();
  await screen.findByRole('tab', { name: 'Home' });
}
