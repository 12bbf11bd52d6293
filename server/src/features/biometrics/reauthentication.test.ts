import { generateKeyPairSync, sign, type KeyObject } from 'node:crypto';
import {
  buildSignaturePayload,
  createChallengeEndpoint,
  disableBiometricsEndpoint,
  enableBiometricsEndpoint,
  signInEndpoint,
  type HttpRequest,
  type Reauthentication,
} from '@tandem/core';
import { describe, expect, it } from 'vitest';
import type { ApiClient } from '../../../dev/ApiClient';
import { createTestMember } from '../../../test/createTestMember';
import { createTestServer } from '../../../test/createTestServer';

const server = await createTestServer();

const SIGNATURE_INVALID = { status: 403, body: { code: 'signature_invalid' } };

function generateKey(): { publicKey: string; privateKey: KeyObject } {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return { publicKey: publicKey.export({ format: 'der', type: 'spki' }).toString('base64'), privateKey };
}

/** Registering a key is the reauthenticated request that these tests send. */
function sendProof(client: ApiClient, publicKey: string, reauthentication: Reauthentication) {
  return client.send(enableBiometricsEndpoint, { body: { publicKey, reauthentication } });
}

function sendPassword(client: ApiClient, password: string) {
  return sendProof(client, generateKey().publicKey, { method: 'password', password });
}

async function createBiometricMember() {
  const member = await createTestMember(server);
  const key = generateKey();
  await sendProof(member.client, key.publicKey, { method: 'password', password: member.password });
  return { ...member, ...key };
}

async function signRequest(
  { client, publicKey, privateKey }: ReturnType<typeof generateKey> & { client: ApiClient },
  overrides: Partial<HttpRequest> = {},
): Promise<Reauthentication> {
  const { challenge } = await client.call(createChallengeEndpoint, {});
  const request: HttpRequest = { method: 'PUT', path: '/auth/biometric-key', body: { publicKey }, ...overrides };
  const signature = sign('sha256', Buffer.from(buildSignaturePayload(challenge, request)), privateKey);
  return { method: 'biometric', challenge, signature: signature.toString('base64') };
}

describe('reauthentication by password', () => {
  it('returns 403, not 401, for a wrong password', async () => {
    const { client } = await createTestMember(server);

    expect(await sendPassword(client, 'wrong')).toMatchObject({ status: 403, body: { code: 'password_incorrect' } });
  });

  it('refuses the right password after five failures, also after a restart', async () => {
    const { client, accessToken, password } = await createTestMember(server);
    await Promise.all(Array.from({ length: 5 }, () => sendPassword(client, 'wrong')));

    const response = await sendPassword(server.restart().client.withToken(accessToken), password);

    expect(response).toMatchObject({ status: 429, body: { code: 'too_many_attempts', retryAfterSeconds: 900 } });
  });
});

describe('reauthentication by signature', () => {
  it('accepts a signature of the request', async () => {
    const member = await createBiometricMember();

    expect(await sendProof(member.client, member.publicKey, await signRequest(member))).toMatchObject({ status: 200 });
  });

  it('refuses a replayed signature', async () => {
    const member = await createBiometricMember();
    const proof = await signRequest(member);
    await sendProof(member.client, member.publicKey, proof);

    expect(await sendProof(member.client, member.publicKey, proof)).toMatchObject(SIGNATURE_INVALID);
  });

  it('accepts one of four concurrent requests with the same signature', async () => {
    const member = await createBiometricMember();
    const proof = await signRequest(member);

    const responses = await Promise.all(
      Array.from({ length: 4 }, () => sendProof(member.client, member.publicKey, proof)),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 403, 403, 403]);
  });

  it.each<[string, Partial<HttpRequest>]>([
    ['method', { method: 'POST' }],
    ['path', { path: '/account/export' }],
    ['body', { body: { publicKey: 'another key' } }],
  ])('refuses a signature made for another %s', async (_part, overrides) => {
    const member = await createBiometricMember();
    const proof = await signRequest(member, overrides);

    expect(await sendProof(member.client, member.publicKey, proof)).toMatchObject(SIGNATURE_INVALID);
  });

  it('refuses a signature by another key', async () => {
    const member = await createBiometricMember();
    const proof = await signRequest({ ...member, privateKey: generateKey().privateKey });

    expect(await sendProof(member.client, member.publicKey, proof)).toMatchObject(SIGNATURE_INVALID);
  });

  it('refuses a signature that is not DER', async () => {
    const { client, publicKey } = await createBiometricMember();
    const { challenge } = await client.call(createChallengeEndpoint, {});

    const response = await sendProof(client, publicKey, { method: 'biometric', challenge, signature: '???' });

    expect(response).toMatchObject(SIGNATURE_INVALID);
  });

  it('refuses a challenge after two minutes', async () => {
    const member = await createBiometricMember();
    const proof = await signRequest(member);

    server.clock.advance({ minutes: 2 });

    expect(await sendProof(member.client, member.publicKey, proof)).toMatchObject(SIGNATURE_INVALID);
  });

  it("refuses the key of the member's other session", async () => {
    const member = await createBiometricMember();
    const { email, password } = member;
    const { accessToken } = await server.client.call(signInEndpoint, { body: { email, password } });
    const client = server.client.withToken(accessToken);

    const response = await sendProof(client, member.publicKey, await signRequest({ ...member, client }));

    expect(response).toMatchObject(SIGNATURE_INVALID);
  });
});

describe('biometric keys', () => {
  it('emails the member when a key is registered', async () => {
    const { email } = await createBiometricMember();

    expect((await server.listEmails(email))[0]).toMatchObject({ subject: 'Biometric sign-in was turned on' });
  });

  it('returns a field error for a malformed key', async () => {
    const { client, password } = await createTestMember(server);

    const response = await sendProof(client, 'AAAA', { method: 'password', password });

    expect(response).toMatchObject({ status: 422, body: { fields: { publicKey: 'invalid' } } });
  });

  it('refuses signatures by a removed key', async () => {
    const member = await createBiometricMember();

    await member.client.call(disableBiometricsEndpoint, { body: { publicKey: member.publicKey } });

    expect(await sendProof(member.client, member.publicKey, await signRequest(member))).toMatchObject(
      SIGNATURE_INVALID,
    );
  });

  it('keeps the current key when an earlier one is removed', async () => {
    const member = await createBiometricMember();

    await member.client.call(disableBiometricsEndpoint, { body: { publicKey: generateKey().publicKey } });

    expect(await sendProof(member.client, member.publicKey, await signRequest(member))).toMatchObject({ status: 200 });
  });
});
