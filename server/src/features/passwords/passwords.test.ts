import { randomUUID } from 'node:crypto';
import {
  changePasswordEndpoint,
  checkPasswordEndpoint,
  getHomeEndpoint,
  refreshTokensEndpoint,
  signInEndpoint,
  startPasswordResetEndpoint,
  verifyPasswordResetEndpoint,
} from '@tandem/core';
import { describe, expect, it } from 'vitest';
import type { SignedInMember } from '../../../dev/LocalApi';
import { buildSignUpDetails, createTestMember } from '../../../test/createTestMember';
import { createTestServer } from '../../../test/createTestServer';

const server = await createTestServer();

const NEW_PASSWORD = 'canoe under the birches';

function changePassword({ client, password }: SignedInMember) {
  return client.call(changePasswordEndpoint, { body: { currentPassword: password, newPassword: NEW_PASSWORD } });
}

function startReset(email: string) {
  return server.client.call(startPasswordResetEndpoint, { body: { email, password: NEW_PASSWORD } });
}

async function resetPassword({ email }: SignedInMember) {
  const { verificationId } = await startReset(email);
  const code = await server.getLatestCode(email);
  return server.client.call(verifyPasswordResetEndpoint, { body: { verificationId, code } });
}

function signIn(email: string, password: string) {
  return server.client.send(signInEndpoint, { body: { email, password } });
}

function checkPassword(memberId: string, password: string) {
  return server.client.send(checkPasswordEndpoint, { body: { memberId, password } });
}

describe.each([
  ['password change', changePassword],
  ['password reset', resetPassword],
])('%s', (_name, replacePassword) => {
  it('signs in with only the new password', async () => {
    const member = await createTestMember(server);

    await replacePassword(member);

    expect(await signIn(member.email, member.password)).toMatchObject({ status: 403 });
    expect(await signIn(member.email, NEW_PASSWORD)).toMatchObject({ status: 200 });
  });

  it('unlocks the app with only the new password', async () => {
    const member = await createTestMember(server);

    await replacePassword(member);

    expect(await checkPassword(member.memberId, member.password)).toMatchObject({ status: 403 });
    expect(await checkPassword(member.memberId, NEW_PASSWORD)).toMatchObject({ status: 200 });
  });

  it("revokes the caller's earlier tokens", async () => {
    const member = await createTestMember(server);

    await replacePassword(member);

    const body = { refreshToken: member.refreshToken };
    expect(await member.client.send(getHomeEndpoint, {})).toMatchObject({ status: 401 });
    expect(await server.client.send(refreshTokensEndpoint, { body })).toMatchObject({ status: 401 });
  });

  it('revokes the other sessions', async () => {
    const member = await createTestMember(server);
    const { email, password } = member;
    const { accessToken } = await server.client.call(signInEndpoint, { body: { email, password } });

    await replacePassword(member);

    expect(await server.client.withToken(accessToken).send(getHomeEndpoint, {})).toMatchObject({ status: 401 });
  });

  it('returns tokens that refresh, also in a session that has refreshed before', async () => {
    const member = await createTestMember(server);
    await server.client.call(refreshTokensEndpoint, { body: { refreshToken: member.refreshToken } });

    const { refreshToken } = await replacePassword(member);

    expect(await server.client.send(refreshTokensEndpoint, { body: { refreshToken } })).toMatchObject({ status: 200 });
  });

  it('emails the member', async () => {
    const member = await createTestMember(server);

    await replacePassword(member);

    expect((await server.listEmails(member.email))[0]).toMatchObject({ subject: 'Your Tandem password was changed' });
  });
});

describe('PUT /auth/password', () => {
  it('refuses a wrong current password', async () => {
    const { client } = await createTestMember(server);

    const response = await client.send(changePasswordEndpoint, {
      body: { currentPassword: 'wrong', newPassword: NEW_PASSWORD },
    });

    expect(response).toMatchObject({ status: 403, body: { code: 'password_incorrect' } });
  });

  it('refuses a common new password', async () => {
    const { client, password } = await createTestMember(server);

    const response = await client.send(changePasswordEndpoint, {
      body: { currentPassword: password, newPassword: 'qwertyuiop123' },
    });

    expect(response.body).toMatchObject({ fields: { newPassword: 'password_too_common' } });
  });
});

describe('POST /auth/password/reset', () => {
  it.each([
    ['a known', async () => (await createTestMember(server)).email],
    ['an unknown', () => Promise.resolve(buildSignUpDetails().email)],
  ])('returns a verification that refuses a wrong code for %s email', async (_name, getEmail) => {
    const { verificationId } = await startReset(await getEmail());

    const response = await server.client.send(verifyPasswordResetEndpoint, {
      body: { verificationId, code: '000000' },
    });

    expect(response).toMatchObject({ status: 403, body: { code: 'code_incorrect' } });
  });

  it('sends nothing to an unknown email', async () => {
    const { email } = buildSignUpDetails();

    await startReset(email);

    expect(await server.listEmails(email)).toEqual([]);
  });

  it('keeps the password until the code is entered', async () => {
    const { email, password } = await createTestMember(server);

    await startReset(email);

    expect(await signIn(email, password)).toMatchObject({ status: 200 });
  });

  it('refuses an eleventh code in one day', async () => {
    const { email } = buildSignUpDetails();
    for (let index = 0; index < 10; index += 1) {
      await startReset(email);
      server.clock.advance({ hours: 2 });
    }

    const response = await server.client.send(startPasswordResetEndpoint, { body: { email, password: NEW_PASSWORD } });

    expect(response).toMatchObject({ status: 429, body: { code: 'too_many_attempts' } });
  });

  it('ends a lockout', async () => {
    const member = await createTestMember(server);
    await Promise.all(Array.from({ length: 5 }, () => checkPassword(member.memberId, 'wrong')));

    await resetPassword(member);

    expect(await checkPassword(member.memberId, NEW_PASSWORD)).toMatchObject({ status: 200 });
  });
});

describe('POST /auth/password/check', () => {
  it('refuses the right password after five failures', async () => {
    const { memberId, password } = await createTestMember(server);
    await Promise.all(Array.from({ length: 5 }, () => checkPassword(memberId, 'wrong')));

    expect(await checkPassword(memberId, password)).toMatchObject({ status: 429 });
  });

  it('returns 401 for a login that does not exist', async () => {
    expect(await checkPassword(randomUUID(), NEW_PASSWORD)).toMatchObject({ status: 401 });
  });
});
