import { device } from 'detox';
import { execFileSync } from 'node:child_process';
import type { Credentials } from '../dev/api/createDevApi';
import { submitField, tapText, waitForText } from './interactions';

const ANDROID_APPLICATION_ID = 'ca.tandem.app';
const ANDROID_LOCATION_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
// Applies to iOS only; the Android emulator must be set to English.
const ENGLISH = { languageAndLocale: { language: 'en-CA', locale: 'en-CA' } };

interface LaunchOptions {
  isLocationDenied?: boolean;
}

/** Detox installs an Android app with every permission granted. `user-fixed` suppresses the system prompt. */
function denyAndroidLocation(): void {
  const packageManager = ['-s', device.id, 'shell', 'pm'];
  const permission = [ANDROID_APPLICATION_ID, ANDROID_LOCATION_PERMISSION];
  execFileSync('adb', [...packageManager, 'revoke', ...permission]);
  execFileSync('adb', [...packageManager, 'set-permission-flags', ...permission, 'user-set', 'user-fixed']);
}

/** Reinstalls the app and launches it. */
export async function launchFreshApp({ isLocationDenied = false }: LaunchOptions = {}): Promise<void> {
  await device.uninstallApp();
  await device.installApp();
  if (device.getPlatform() === 'ios') {
    // Without an enrolled biometry, no biometric offer covers Home after signing in.
    await device.setBiometricEnrollment(false);
  } else if (isLocationDenied) {
    denyAndroidLocation();
  }
  await device.launchApp({
    ...ENGLISH,
    newInstance: true,
    permissions: { location: isLocationDenied ? 'never' : 'inuse' },
  });
}

/** Reinstalls the app, signs `member` in and waits for Home. */
export async function launchSignedInApp({ email, password }: Credentials, options?: LaunchOptions): Promise<void> {
  await launchFreshApp(options);
  await tapText('Accept');
  await tapText('I already have an account');
  await waitForText('Welcome back');
  await submitField('Email', email);
  await submitField('Password', password);
  await waitForText('Home');
}

/** Ends the process of a signed-in app, launches it again, unlocks it and waits for Home. */
export async function restartSignedInApp({ password }: Credentials): Promise<void> {
  await device.launchApp({ ...ENGLISH, newInstance: true });
  await submitField('Password', password);
  await waitForText('Home');
}

/** The app refetches on its return, and stays unlocked because less than five minutes pass. */
export async function leaveAndResumeApp(): Promise<void> {
  await device.sendToHome();
  await device.launchApp({ newInstance: false });
}
