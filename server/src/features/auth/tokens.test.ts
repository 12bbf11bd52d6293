import {
  getHomeEndpoint,
  listClaimsEndpoint,
  refreshTokensEndpoint,
  signInEndpoint,
  signOutEndpoint,
} from '@tandem/core';
import { describe, expect, it } from 'vitest';
import { buildSignUpDetails, createTestMember } from '../../../test/createTestMember';
import { createTestServer } from '../../../test/createTestServer';
import { runJob } from '../../jobs/Job';
import { deleteExpiredAuthRecordsJob } from './deleteExpiredAuthRecordsJob';

const server = await createTestServer();

function exchangeToken({ refreshToken }: { refreshToken: string }) {
  return server.client.call(refreshTokensEndpoint, { body: { refreshToken } });
}

function sendRefresh({ refreshToken }: { refreshToken: string }) {
  return server.client.send(refreshTokensEndpoint, { body: { refreshToken } });
}

async function getHomeStatus({ accessToken }: { accessToken: string }) {
  return (await server.client.withToken(accessToken).send(getHomeEndpoint, {})).status;
}

function sendWrongPassword(email: string) {
  return server.client.send(signInEndpoint, { body: { email, password: 'a wrong password' } });
}

describe('POST /auth/signin', () => {
  it('accepts an email with capitals and a trailing space', async () => {
    const { email, password, memberId } = await createTestMember(server);

    const tokens = await server.client.call(signInEndpoint, { body: { email: `${email.toUpperCase()} `, password } });

    expect(tokens.memberId).toBe(memberId);
  });

  it('accepts a password whose accents are composed differently', async () => {
    const { email } = await createTestMember(server, { password: 'caf\u00e9 au bord du lac' });

    const response = await server.client.send(signInEndpoint, {
      body: { email, password: 'cafe\u0301 au bord du lac' },
    });

    expect(response.status).toBe(200);
  });

  it('returns the same response for a wrong password and an unknown email', async () => {
    const member = await createTestMember(server);

    const responses = [await sendWrongPassword(member.email), await sendWrongPassword(buildSignUpDetails().email)];

    const refusal = { status: 403, body: { code: 'credentials_invalid', message: 'email or password is incorrect' } };
    expect(responses).toEqual([refusal, refusal]);
  });

  it('refuses the correct password after five failures, also after a restart', async () => {
    const { email, password } = await createTestMember(server);
    await Promise.all(Array.from({ length: 5 }, () => sendWrongPassword(email)));

    const response = await server.restart().client.send(signInEndpoint, { body: { email, password } });

    expect(response).toMatchObject({ status: 429, body: { code: 'too_many_attempts', retryAfterSeconds: 900 } });
  });

  it('locks an unknown email like a registered one', async () => {
    const { email } = buildSignUpDetails();

    await Promise.all(Array.from({ length: 5 }, () => sendWrongPassword(email)));

    expect(await sendWrongPassword(email)).toMatchObject({ status: 429, body: { code: 'too_many_attempts' } });
  });
});

describe('access tokens', () => {
  it('expire after accessTokenLifetimeMinutes', async () => {
    const member = await createTestMember(server.restart({ accessTokenLifetimeMinutes: 15 }));

    server.clock.advance({ minutes: 15 });

    expect(await getHomeStatus(member)).toBe(401);
  });

  it('are refused after sign-out', async () => {
    const member = await createTestMember(server);

    await member.client.call(signOutEndpoint, {});

    expect(await getHomeStatus(member)).toBe(401);
  });

  it('are refused after sign-out on a pipelined route', async () => {
    const member = await createTestMember(server);
    await member.client.call(listClaimsEndpoint, { query: {} });

    await member.client.call(signOutEndpoint, {});

    expect(await member.client.send(listClaimsEndpoint, { query: {} })).toMatchObject({ status: 401 });
  });

  it("of the member's other sessions stay valid after a sign-out", async () => {
    const { email, password, client } = await createTestMember(server);
    const otherTokens = await server.client.call(signInEndpoint, { body: { email, password } });

    await client.call(signOutEndpoint, {});

    expect(await getHomeStatus(otherTokens)).toBe(200);
  });
});

describe('POST /auth/refresh', () => {
  it('accepts the last used token the next day, when its response was lost', async () => {
    const member = await createTestMember(server);
    await exchangeToken(member);
    server.clock.advance({ days: 1 });

    expect(await getHomeStatus(await exchangeToken(member))).toBe(200);
  });

  it('accepts the first of two tokens that were issued for the last used one', async () => {
    const member = await createTestMember(server);
    const firstTokens = await exchangeToken(member);
    await exchangeToken(member);

    expect(await getHomeStatus(await exchangeToken(firstTokens))).toBe(200);
  });

  it('revokes the session when an older token is reused', async () => {
    const member = await createTestMember(server);
    const latestTokens = await exchangeToken(await exchangeToken(member));

    const response = await sendRefresh(member);

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
    expect(await getHomeStatus(latestTokens)).toBe(401);
  });

  it('revokes the session when two tokens issued for the same one are both used', async () => {
    const member = await createTestMember(server);
    const [firstTokens, secondTokens] = await Promise.all([exchangeToken(member), exchangeToken(member)]);
    const latestTokens = await exchangeToken(firstTokens);

    await sendRefresh(secondTokens);

    expect(await getHomeStatus(latestTokens)).toBe(401);
  });

  it('refuses the token of a session that signed out', async () => {
    const member = await createTestMember(server);

    await member.client.call(signOutEndpoint, {});

    expect(await sendRefresh(member)).toMatchObject({ status: 401 });
  });

  it.each([
    [179, 200],
    [181, 401],
  ])('after %i idle days returns %i', async (idleDayCount, expectedStatus) => {
    const member = await createTestMember(server);
    server.clock.advance({ days: idleDayCount });

    await runJob(server.dependencies, deleteExpiredAuthRecordsJob, {});

    expect(await sendRefresh(member)).toMatchObject({ status: expectedStatus });
  });
});
