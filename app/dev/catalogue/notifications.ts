import { exportDataEndpoint } from '@tandem/core';
import { createClaim, decideClaim, requestDocuments } from '../api/createClaim';
import type { CatalogueEntry, EntryContext } from './CatalogueEntry';
import { linkInsurancePlan } from './linkPlans';

function openInbox({ app }: EntryContext): Promise<void> {
  return app.press('notifications.title');
}

async function createUnreadNotifications(context: EntryContext): Promise<void> {
  const { api, member } = context;
  const holder = { ...member, planId: await linkInsurancePlan(context) };
  const callAsMember = await api.signIn(member);
  await callAsMember(exportDataEndpoint, {
    body: { reauthentication: { method: 'password', password: member.password } },
  });
  await decideClaim(api, await createClaim(api, holder), { status: 'Paid' });
  await requestDocuments(api, await createClaim(api, holder), 'Please send the referral.');
}

const INBOX = { route: 'Notifications', start: 'demoMember', steps: openInbox } as const;

export const notificationEntries: CatalogueEntry[] = [
  { ...INBOX, name: 'notifications' },
  { ...INBOX, name: 'notifications-unread', start: 'newMember', isFullest: true, arrange: createUnreadNotifications },
  { ...INBOX, name: 'notifications-empty', start: 'newMember' },
  { ...INBOX, name: 'notifications-loading', arrange: ({ app }) => app.holdRequests('GET /notifications') },
  { ...INBOX, name: 'notifications-failed', arrange: ({ app }) => app.failRequests('GET /notifications') },
  {
    ...INBOX,
    name: 'notifications-offline',
    async steps(context) {
      await openInbox(context);
      await context.app.waitUntilIdle();
      await context.app.controlDevice('setOnline', false);
    },
  },
];
