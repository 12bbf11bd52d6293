import { getHomeEndpoint, listNotificationsEndpoint, markNotificationsReadEndpoint } from '@tandem/core';
import { describe, expect, it } from 'vitest';
import { createTestMember } from '../../../test/createTestMember';
import { createTestServer } from '../../../test/createTestServer';
import { runOwnerTransaction } from '../../db/transactions';
import { notifySecurityChange } from './notifySecurityChange';

const server = await createTestServer();

/** The oldest notification is `emailChanged`. They all have the same time. */
async function createNotifiedMember(notificationCount: number) {
  const { client, memberId } = await createTestMember(server);
  await runOwnerTransaction(server.dependencies.database, async (transaction) => {
    for (let index = 0; index < notificationCount; index += 1) {
      await notifySecurityChange(
        transaction,
        memberId,
        index === 0 ? 'emailChanged' : 'dataExported',
        server.clock.now(),
      );
    }
  });
  const firstPage = await client.call(listNotificationsEndpoint, { query: {} });
  return { client, firstPage, secondId: firstPage.notifications[1]?.id ?? '' };
}

describe('notifications inbox', () => {
  it.each([
    { includesEarlier: false, expected: [false, true, false] },
    { includesEarlier: true, expected: [false, true, true] },
  ])('marks as read with includesEarlier $includesEarlier', async ({ includesEarlier, expected }) => {
    const { client, secondId } = await createNotifiedMember(3);

    await client.call(markNotificationsReadEndpoint, { body: { notificationId: secondId, includesEarlier } });

    const { notifications } = await client.call(listNotificationsEndpoint, { query: {} });
    expect(notifications.map(({ isRead }) => isRead)).toEqual(expected);
  });

  it('counts the unread notifications on Home', async () => {
    const { client, secondId } = await createNotifiedMember(3);

    await client.call(markNotificationsReadEndpoint, { body: { notificationId: secondId, includesEarlier: false } });

    expect(await client.call(getHomeEndpoint, {})).toMatchObject({ unreadNotificationCount: 2 });
  });

  it("leaves another member's notifications unread", async () => {
    const { client, secondId } = await createNotifiedMember(2);
    const otherMember = await createTestMember(server);

    await otherMember.client.call(markNotificationsReadEndpoint, {
      body: { notificationId: secondId, includesEarlier: true },
    });

    expect(await client.call(getHomeEndpoint, {})).toMatchObject({ unreadNotificationCount: 2 });
  });

  it('continues after 30 with the oldest last', async () => {
    const { client, firstPage } = await createNotifiedMember(31);

    const secondPage = await client.call(listNotificationsEndpoint, { query: { cursor: firstPage.nextCursor ?? '' } });

    expect(secondPage).toMatchObject({ notifications: [{ kind: 'emailChanged' }], nextCursor: null });
  });
});
