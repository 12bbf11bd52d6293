import { changePasswordEndpoint } from '@tandem/core';
import { fillCredentials } from '../browser/signIn';
import type { CatalogueEntry, EntryContext } from './CatalogueEntry';

async function openVerification({ app, member }: EntryContext): Promise<void> {
  await app.press('auth.needAccount');
  await app.waitForText('auth.signUpTitle');
  await fillCredentials(app, member);
  await app.press('auth.createAccount');
  await app.waitForText('auth.codeTitle');
}

async function submitSignIn({ app, member }: EntryContext): Promise<void> {
  await fillCredentials(app, member);
  await app.press('auth.signIn');
}

export const authEntries: CatalogueEntry[] = [
  { name: 'auth-welcome', route: 'Welcome', start: 'freshInstall', isFullest: true },
  {
    name: 'auth-welcome-terms',
    route: 'Welcome',
    start: 'freshInstall',
    steps: ({ app }) => app.press('welcome.readTerms'),
  },
  {
    name: 'auth-welcome-declined',
    route: 'Welcome',
    start: 'freshInstall',
    steps: ({ app }) => app.press('welcome.decline'),
  },
  { name: 'auth-sign-up', route: 'SignUp', start: 'freshInstall', steps: ({ app }) => app.press('welcome.accept') },
  {
    name: 'auth-sign-up-invalid',
    route: 'SignUp',
    start: 'freshInstall',
    isFullest: true,
    async steps({ app }) {
      await app.press('welcome.accept');
      await fillCredentials(app, { email: 'camille@example', password: 'short' });
      await app.press('auth.createAccount');
    },
  },
  { name: 'auth-code', route: 'VerifySignUp', start: 'signedOut', steps: openVerification },
  {
    name: 'auth-code-incorrect',
    route: 'VerifySignUp',
    start: 'signedOut',
    isFullest: true,
    async steps(context) {
      await openVerification(context);
      await context.app.fill('auth.code', '000000');
    },
  },
  { name: 'auth-sign-in', route: 'SignIn', start: 'signedOut' },
  { name: 'auth-sign-in-refused', route: 'SignIn', start: 'signedOut', isFullest: true, steps: submitSignIn },
  {
    name: 'auth-sign-in-submitting',
    route: 'SignIn',
    start: 'signedOut',
    arrange: ({ app }) => app.holdRequests('POST /auth/signin'),
    steps: submitSignIn,
  },
  {
    name: 'auth-sign-in-offline',
    route: 'SignIn',
    start: 'signedOut',
    arrange: ({ app }) => app.controlDevice('setOnline', false),
    steps: submitSignIn,
  },
  {
    name: 'auth-session-expired',
    route: 'SignIn',
    start: 'newMember',
    async steps({ app, api, member }) {
      const callOnOtherPhone = await api.signIn(member);
      const body = { currentPassword: member.password, newPassword: 'walnut-harbour-lantern-7' };
      await callOnOtherPhone(changePasswordEndpoint, { body });
      await app.press('tabs.more');
      await app.waitForText('auth.sessionExpired');
    },
  },
  {
    name: 'auth-recovery',
    route: 'Welcome',
    start: 'freshInstall',
    isFullest: true,
    expectedError: 'rejectNextCall matched call (openStorage)',
    async steps({ app }) {
      await app.controlDevice('rejectNextCall', 'openStorage');
      await app.restart();
      await app.waitForText('states.crashTitle');
    },
  },
];
