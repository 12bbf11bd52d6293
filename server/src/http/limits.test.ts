import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest, type IncomingMessage } from 'node:http';
import { buildFilePath, buildReceiptKey, refreshTokensEndpoint } from '@tandem/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestMember } from '../../test/createTestMember';
import { createTestServer, type TestServer } from '../../test/createTestServer';
import { createTestImage } from '../../test/testClaims';
import type { Limits } from '../Dependencies';

const server = await createTestServer();
const member = await createTestMember(server);
const RECEIPT = await createTestImage().jpeg().toBuffer();
const PROXY_ADDRESS = '10.0.0.7';

function startInstance(limits: Partial<Limits>, trustedProxies: string[] = []): TestServer {
  return server.restart({ limits: { ...server.dependencies.config.limits, ...limits }, trustedProxies });
}

async function getStatus(instance: TestServer, url: string, remoteAddress: string, forwardedFor = '') {
  const response = await instance.client.inject({ url, remoteAddress, headers: { 'x-forwarded-for': forwardedFor } });
  return response.statusCode;
}

function sendSignIn(instance: TestServer, remoteAddress: string) {
  const payload = { email: `${randomUUID()}@example.com`, password: 'not the password' };
  return instance.client.inject({ method: 'POST', url: '/auth/signin', remoteAddress, payload });
}

describe('requestsPerMinute', () => {
  it('refuses the request after the limit, with the time to wait', async () => {
    const instance = startInstance({ requestsPerMinute: 1 });
    await instance.client.download('/home');

    const response = await instance.client.download('/home');

    expect(response.json()).toMatchObject({ code: 'rate_limited' });
    expect(response.headers).toHaveProperty('retry-after');
  });

  it('counts the clients behind a trusted proxy separately', async () => {
    const instance = startInstance({ requestsPerMinute: 1 }, ['10.0.0.0/24']);
    await getStatus(instance, '/home', PROXY_ADDRESS, '192.0.2.1');

    expect(await getStatus(instance, '/home', PROXY_ADDRESS, '192.0.2.2')).toBe(401);
  });

  it('ignores X-Forwarded-For from any other address', async () => {
    const instance = startInstance({ requestsPerMinute: 1 }, ['10.0.0.0/24']);
    await getStatus(instance, '/home', '198.51.100.1', '192.0.2.1');

    expect(await getStatus(instance, '/home', '198.51.100.1', '192.0.2.2')).toBe(429);
  });

  it.each(['/health', '/ready'])('does not apply to %s', async (url) => {
    const instance = startInstance({ requestsPerMinute: 1 });
    await getStatus(instance, url, PROXY_ADDRESS);

    expect(await getStatus(instance, url, PROXY_ADDRESS)).toBe(200);
  });
});

describe('authRequestsPer10Minutes', () => {
  const limits = { authRequestsPer10Minutes: 1 };

  it('holds across instances', async () => {
    await sendSignIn(startInstance(limits), '192.0.2.10');

    const response = await sendSignIn(startInstance(limits), '192.0.2.10');

    expect(response.json()).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 600 });
  });

  it('does not affect another address', async () => {
    const instance = startInstance(limits);
    await sendSignIn(instance, '192.0.2.11');

    expect((await sendSignIn(instance, '192.0.2.12')).json()).toMatchObject({ code: 'credentials_invalid' });
  });

  it('does not stop a signed-in member from refreshing', async () => {
    const { refreshToken } = await createTestMember(server);

    const response = await startInstance(limits).client.send(refreshTokensEndpoint, { body: { refreshToken } });

    expect(response.status).toBe(200);
  });
});

describe('upload quota', () => {
  async function createUploader(limits: Partial<Limits>) {
    const { memberId, accessToken } = await createTestMember(server);
    const client = startInstance(limits).client.withToken(accessToken);
    return async (fileId = randomUUID()) => (await client.upload(buildReceiptKey(memberId, fileId), RECEIPT)).status;
  }

  it('accepts uploadsPerDay of concurrent uploads', async () => {
    const upload = await createUploader({ uploadsPerDay: 2 });

    const statuses = await Promise.all([upload(), upload(), upload(), upload()]);

    expect(statuses.sort()).toEqual([200, 200, 429, 429]);
  });

  it('refuses an upload above uploadBytesPerDay', async () => {
    const upload = await createUploader({ uploadBytesPerDay: 100 });

    expect(await upload()).toBe(429);
  });

  it('does not count a repeated upload', async () => {
    const [upload, fileId] = [await createUploader({ uploadsPerDay: 1 }), randomUUID()];
    await upload(fileId);

    expect(await upload(fileId)).toBe(200);
  });

  it('accepts an upload again after 24 hours', async () => {
    const upload = await createUploader({ uploadsPerDay: 1 });
    await upload();
    server.clock.advance({ hours: 24 });

    expect(await upload()).toBe(200);
  });
});

describe('request size', () => {
  it('refuses a 1 GB upload from its headers, before any of its body is sent', async () => {
    const { app } = server.restart().server;
    const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });
    const request = createHttpRequest(baseUrl + buildFilePath(buildReceiptKey(member.memberId, randomUUID())), {
      method: 'PUT',
      headers: { authorization: `Bearer ${member.accessToken}`, 'content-type': 'image/jpeg', 'content-length': 1e9 },
    });
    onTestFinished(() => app.close());

    const response = await new Promise<IncomingMessage>((resolve) => request.on('response', resolve).flushHeaders());
    await once(response.resume(), 'end');

    expect(response).toMatchObject({ statusCode: 413, headers: { connection: 'close' } });
  });

  it('refuses JSON that is nested 10,000 levels deep', async () => {
    const payload = '['.repeat(10_000) + ']'.repeat(10_000);
    const headers = { 'content-type': 'application/json' };

    const response = await member.client.inject({ method: 'POST', url: '/link', headers, payload });

    expect(response.json()).toEqual({ code: 'malformed_request', message: 'body is nested deeper than 16 levels' });
  });
});
