import {
  getHomeEndpoint,
  listSessionsEndpoint,
  refreshTokensEndpoint,
  revokeSessionEndpoint,
  signInEndpoint,
} from '@tandem/core';
import { describe, expect, it } from 'vitest';
import { createTestMember } from '../../../test/createTestMember';
import { createTestServer } from '../../../test/createTestServer';

const server = await createTestServer();

async function createMemberWithSecondPhone() {
  const member = await createTestMember(server);
  server.clock.advance({ minutes: 1 });
  const body = { email: member.email, password: member.password, deviceName: 'Pixel 9' };
  const { accessToken, refreshToken } = await server.client.call(signInEndpoint, { body });
  const { sessions } = await member.client.call(listSessionsEndpoint, {});
  const params = { sessionId: sessions[0]?.id ?? '' };
  return { member, sessions, secondPhone: { client: server.client.withToken(accessToken), refreshToken, params } };
}

describe('GET /auth/sessions', () => {
  it("lists the member's sessions and marks the caller's", async () => {
    await createTestMember(server);

    const { sessions } = await createMemberWithSecondPhone();

    expect(sessions).toMatchObject([
      { deviceName: 'Pixel 9', isCurrent: false, createdAt: '2026-06-15T16:01:00.000Z' },
      { deviceName: null, isCurrent: true, createdAt: '2026-06-15T16:00:00.000Z' },
    ]);
  });
});

describe('DELETE /auth/sessions/:sessionId', () => {
  it('revokes both tokens', async () => {
    const { member, secondPhone } = await createMemberWithSecondPhone();

    await member.client.call(revokeSessionEndpoint, { params: secondPhone.params });

    const body = { refreshToken: secondPhone.refreshToken };
    expect(await secondPhone.client.send(getHomeEndpoint, {})).toMatchObject({ status: 401 });
    expect(await server.client.send(refreshTokensEndpoint, { body })).toMatchObject({ status: 401 });
  });

  it('emails the member', async () => {
    const { member, secondPhone } = await createMemberWithSecondPhone();

    await member.client.call(revokeSessionEndpoint, { params: secondPhone.params });

    expect((await server.listEmails(member.email))[0]).toMatchObject({ subject: 'A phone was signed out of Tandem' });
  });

  it("does not revoke another member's session", async () => {
    const { secondPhone } = await createMemberWithSecondPhone();
    const otherMember = await createTestMember(server);

    await otherMember.client.call(revokeSessionEndpoint, { params: secondPhone.params });

    expect(await secondPhone.client.send(getHomeEndpoint, {})).toMatchObject({ status: 200 });
  });
});
