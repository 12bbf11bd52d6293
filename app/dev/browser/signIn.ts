import type { Credentials } from '../api/createDevApi';
import type { AppDriver } from './createAppDriver';

export async function fillCredentials(app: AppDriver, { email, password }: Credentials): Promise<void> {
  await app.fill('auth.email', email);
  await app.fill('auth.password', password);
}

/** Leads from the Sign-in screen to Home. */
export async function signIn(app: AppDriver, member: Credentials): Promise<void> {
  await fillCredentials(app, member);
  await app.press('auth.signIn');
  await app.waitForText('tabs.home');
}

/** Enters a password on the lock, which follows `app.restart()`. */
export async function submitUnlockPassword(app: AppDriver, password: string): Promise<void> {
  await app.fill('auth.password', password);
  await app.press('lock.unlock');
}
