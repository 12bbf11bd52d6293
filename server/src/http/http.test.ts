import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { saveInsuranceContractEndpoint, saveInsurancePlanEndpoint } from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import { buildInsuranceContractRequest, buildInsurancePlanRequest } from '../../dev/backOfficeRequests';
import { generateDatabaseUrl } from '../../dev/databases';
import { createTestServer } from '../../test/createTestServer';
import { buildServer } from '../buildServer';
import { connectDatabase } from '../db/Database';
import { revokeBackOfficeKeys, saveBackOfficeKey } from '../security/backOfficeKeys';
import { createDiskFileStore } from '../storage/FileStore';

const server = await createTestServer();
const { database } = server.dependencies;

const JSON_HEADERS = { 'content-type': 'application/json' };

function listAuditEntries(contractNo: string) {
  return database.owner
    .selectFrom('auditEntries')
    .select(['method', 'path'])
    .where('path', 'like', `%/${contractNo}%`)
    .execute();
}

describe('authentication', () => {
  it('refuses a revoked back-office key', async () => {
    const key = randomUUID();
    await saveBackOfficeKey(database, 'retired', key, server.clock.now());
    await revokeBackOfficeKeys(database, 'retired', server.clock.now());

    const response = await server.client
      .withToken(key)
      .send(saveInsuranceContractEndpoint, buildInsuranceContractRequest());

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  });
});

describe('audit entries', () => {
  it('record a back-office write', async () => {
    const request = buildInsuranceContractRequest();
    const { contractNo } = request.params;

    await server.backOffice.call(saveInsuranceContractEndpoint, request);

    expect(await listAuditEntries(contractNo)).toEqual([
      { method: 'PUT', path: `/back-office/insurance-contracts/${contractNo}` },
    ]);
  });

  it('do not record a refused write', async () => {
    await server.backOffice.send(saveInsurancePlanEndpoint, buildInsurancePlanRequest('999999'));

    expect(await listAuditEntries('999999')).toEqual([]);
  });
});

describe('errors', () => {
  it.each([
    { description: 'truncated JSON', payload: '{"password":"', status: 400, code: 'malformed_request' },
    { description: 'a null body', payload: 'null', status: 422, code: 'validation_failed' },
    { description: 'an oversized body', payload: `"${'x'.repeat(2e6)}"`, status: 413, code: 'payload_too_large' },
  ])('returns $code for $description', async ({ payload, status, code }) => {
    const response = await server.client.inject({
      method: 'POST',
      url: '/auth/signin',
      headers: JSON_HEADERS,
      payload,
    });

    expect(response.statusCode).toBe(status);
    expect(response.json()).toMatchObject({ code });
  });

  it('names each invalid field', async () => {
    const response = await server.client.inject({ method: 'POST', url: '/auth/signin', payload: { email: 'camille' } });

    expect(response.json()).toMatchObject({ fields: { email: 'email_invalid', password: 'required' } });
  });

  it('returns not_found for an unknown path', async () => {
    const response = await server.client.download('/unknown');

    expect(response.json()).toMatchObject({ code: 'not_found' });
  });
});

it('sets the security and cache headers on every response', async () => {
  const response = await server.client.inject({ url: '/unknown' });

  expect(response.headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'cache-control': 'no-store' });
});

describe('request ids', () => {
  it("returns the caller's id", async () => {
    const response = await server.client.inject({ url: '/unknown', headers: { 'x-request-id': 'proxy-0001' } });

    expect(response.headers['x-request-id']).toBe('proxy-0001');
  });

  it('replaces an id with other characters than letters, digits and hyphens', async () => {
    const response = await server.client.inject({ url: '/unknown', headers: { 'x-request-id': 'two words' } });

    expect(response.headers['x-request-id']).toMatch(/^[\da-f-]{36}$/);
  });
});

describe('GET /ready', () => {
  it('returns 503 while the file volume is missing', async () => {
    const fileStore = createDiskFileStore(path.join(tmpdir(), randomUUID()));
    const { app } = buildServer({ ...server.dependencies, fileStore });

    expect((await app.inject('/ready')).json()).toEqual({ code: 'not_ready', message: 'fileStore is unavailable' });
  });

  it('returns 503 while the database is missing', async () => {
    const missingDatabase = connectDatabase(generateDatabaseUrl(), server.dependencies.logger);
    const { app } = buildServer({ ...server.dependencies, database: missingDatabase });

    expect((await app.inject('/ready')).json()).toEqual({ code: 'not_ready', message: 'database is unavailable' });
  });
});

describe('the OpenAPI document', async () => {
  const document: unknown = (await server.backOffice.download('/back-office/openapi.json')).json();

  it("describes an endpoint's security and parameters", () => {
    expect(document).toHaveProperty(
      ['paths', '/back-office/claims/{claimId}/document-requests', 'post'],
      expect.objectContaining({
        security: [{ backOfficeKey: [] }],
        parameters: [{ name: 'claimId', in: 'path', required: true, schema: { type: 'string', format: 'uuid' } }],
      }),
    );
  });

  it.each([
    ['/files/members/{memberId}/receipts/{fileId}', 'put', ['requestBody'], 'image/jpeg'],
    ['/back-office/files/members/{memberId}/receipts/{fileId}', 'get', ['responses', '200'], 'image/png'],
    ['/statements/{planId}/{period}', 'get', ['responses', '200'], 'application/pdf'],
    ['/back-office/transactions.csv', 'get', ['responses', '200'], 'text/csv'],
    ['/back-office/bank-files/{bankFileId}/content', 'get', ['responses', '200'], 'text/plain'],
    ['/payment-events', 'post', ['requestBody'], 'application/json'],
  ])('gives the media type of %s', (url, method, part, mediaType) => {
    expect(document).toHaveProperty(['paths', url, method, ...part, 'content', mediaType]);
  });
});
