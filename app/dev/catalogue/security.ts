import { signInEndpoint } from '@tandem/core';
import type { CatalogueEntry, EntryContext } from './CatalogueEntry';
import { confirmWithPassword } from './confirmWithPassword';
import { acceptBiometricOffer, enrolFaceId, openMoreRow } from './settingsSteps';

const NEW_PASSWORD = 'canoe under the birches';

const SESSIONS = {
  route: 'Sessions',
  start: 'newMember',
  arrange: ({ api, member }) => api.callBackOffice(signInEndpoint, { body: { ...member, deviceName: 'Pixel 9' } }),
  steps: (context) => openMoreRow(context, 'sessions.title'),
} satisfies Partial<CatalogueEntry>;

async function submitExport(context: EntryContext): Promise<void> {
  await openMoreRow(context, 'account.export');
  await context.app.press('account.exportAndShare');
}

export const securityEntries: CatalogueEntry[] = [
  {
    name: 'security-reset-password',
    route: 'ResetPassword',
    start: 'signedOut',
    isFullest: true,
    steps: ({ app }) => app.press('auth.forgotPassword'),
  },
  {
    name: 'security-reset-password-code',
    route: 'VerifyPasswordReset',
    start: 'signedOut',
    async steps({ app, member }) {
      await app.fill('auth.email', member.email);
      await app.press('auth.forgotPassword');
      await app.fill('auth.newPassword', NEW_PASSWORD);
      await app.press('auth.sendCode');
    },
  },
  {
    name: 'security-change-password-incorrect',
    route: 'ChangePassword',
    start: 'newMember',
    isFullest: true,
    async steps(context) {
      await openMoreRow(context, 'auth.password');
      await context.app.fill('account.currentPassword', 'not my password');
      await context.app.fill('auth.newPassword', NEW_PASSWORD);
      await context.app.press('account.changePassword');
    },
  },
  {
    name: 'security-change-email',
    route: 'ChangeEmail',
    start: 'demoMember',
    steps: (context) => openMoreRow(context, 'auth.email'),
  },
  {
    name: 'security-change-email-code',
    route: 'VerifyEmailChange',
    start: 'newMember',
    async steps(context) {
      await openMoreRow(context, 'auth.email');
      await context.app.fill('account.newEmail', `new.${context.member.email}`);
      await context.app.press('auth.sendCode');
      await confirmWithPassword(context);
    },
  },
  { ...SESSIONS, name: 'security-sessions', isFullest: true },
  { ...SESSIONS, name: 'security-sessions-loading', arrange: ({ app }) => app.holdRequests('GET /auth/sessions') },
  { ...SESSIONS, name: 'security-sessions-failed', arrange: ({ app }) => app.failRequests('GET /auth/sessions') },
  {
    ...SESSIONS,
    name: 'security-sessions-revoke',
    async steps(context) {
      await SESSIONS.steps(context);
      await context.app.pressLabel('Pixel 9');
    },
  },
  {
    name: 'security-export-biometric',
    route: 'ExportData',
    start: 'newMember',
    isFullest: true,
    arrange: enrolFaceId,
    async steps(context) {
      await acceptBiometricOffer(context);
      await context.app.restart();
      await openMoreRow(context, 'account.export');
    },
  },
  {
    name: 'security-export-offline',
    route: 'ExportData',
    start: 'demoMember',
    async steps(context) {
      await context.app.controlDevice('setOnline', false);
      await openMoreRow(context, 'account.export');
    },
  },
  {
    name: 'security-export-wrong-password',
    route: 'ExportData',
    start: 'newMember',
    isFullest: true,
    async steps(context) {
      await submitExport(context);
      await confirmWithPassword(context, 'not my password');
    },
  },
  {
    name: 'security-delete',
    route: 'DeleteAccount',
    start: 'demoMember',
    isFullest: true,
    steps: (context) => openMoreRow(context, 'account.delete'),
  },
  {
    name: 'security-delete-done',
    route: 'DeleteAccount',
    start: 'newMember',
    async steps(context) {
      await openMoreRow(context, 'account.delete');
      await context.app.waitForText('account.deleteTitle');
      await context.app.press('account.delete');
      await confirmWithPassword(context);
    },
  },
];
