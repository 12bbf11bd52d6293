import { listClaimsEndpoint, withdrawClaimEndpoint, type EndpointInput } from '@tandem/core';
import { listOpenClaimsEndpoint } from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import { createInsuredMember } from '../../../test/createInsuredMember';
import { createTestServer } from '../../../test/createTestServer';
import { createDecidedClaim, submitTestClaim, uploadTestReceipt } from '../../../test/testClaims';

const server = await createTestServer();

const member = await createInsuredMember(server);
const [spouseId] = member.dependantIds;
await submitTestClaim(member, { providerName: 'Open Clinic', serviceDate: '2026-06-01', patientId: spouseId ?? null });
await createDecidedClaim(server, member, { providerName: 'Clinique Rivière', serviceDate: '2026-06-03' });
const withdrawnClaim = await submitTestClaim(member, { providerName: 'O’Brien 100%', serviceDate: '2026-06-02' });
await member.client.call(withdrawClaimEndpoint, { params: { claimId: withdrawnClaim.id } });

async function listProviderNames(query: EndpointInput<typeof listClaimsEndpoint>['query']) {
  const { claims } = await member.client.call(listClaimsEndpoint, { query });
  return claims.map(({ providerName }) => providerName);
}

describe('GET /claims', () => {
  it('lists the latest service date first', async () => {
    expect(await listProviderNames({})).toEqual(['Clinique Rivière', 'O’Brien 100%', 'Open Clinic']);
  });

  it.each([
    ['open', ['Open Clinic']],
    ['paid', ['Clinique Rivière']],
    ['withdrawn', ['O’Brien 100%']],
    ['rejected', []],
  ] as const)('filters by the status %s', async (status, expectedNames) => {
    expect(await listProviderNames({ status })).toEqual(expectedNames);
  });

  it('filters by a dependant', async () => {
    expect(await listProviderNames({ patient: spouseId })).toEqual(['Open Clinic']);
  });

  it('filters by the holder', async () => {
    expect(await listProviderNames({ patient: 'self' })).toEqual(['Clinique Rivière', 'O’Brien 100%']);
  });

  it('filters by plan', async () => {
    expect(await listProviderNames({ planId: '00000000-0000-4000-8000-000000000000' })).toEqual([]);
  });

  it.each([
    ['RIVIERE', ['Clinique Rivière']],
    ["o'brien", ['O’Brien 100%']],
    ['%', ['O’Brien 100%']],
  ])('searches providers for %s', async (search, expectedNames) => {
    expect(await listProviderNames({ search })).toEqual(expectedNames);
  });

  it('pages through claims of one date without a gap or a repeat', async () => {
    const pagingMember = await createInsuredMember(server);
    const attachmentKeys = [await uploadTestReceipt(pagingMember)];
    await Promise.all(Array.from({ length: 21 }, () => submitTestClaim(pagingMember, { attachmentKeys })));

    const firstPage = await pagingMember.client.call(listClaimsEndpoint, { query: {} });
    const lastPage = await pagingMember.client.call(listClaimsEndpoint, {
      query: { cursor: firstPage.nextCursor ?? '' },
    });

    expect(new Set([...firstPage.claims, ...lastPage.claims].map(({ id }) => id)).size).toBe(21);
    expect(lastPage).toMatchObject({ claims: { length: 1 }, nextCursor: null });
  });

  it('refuses a malformed cursor', async () => {
    const response = await member.client.send(listClaimsEndpoint, { query: { cursor: 'abc' } });

    expect(response).toMatchObject({ status: 422, body: { fields: { cursor: 'invalid' } } });
  });
});

describe('GET /back-office/claims', () => {
  it("lists only open claims, with their plan's numbers", async () => {
    const { claims } = await server.backOffice.call(listOpenClaimsEndpoint, { query: {} });

    expect(claims.filter(({ planId }) => planId === member.planId)).toMatchObject([
      { providerName: 'Open Clinic', certificateNo: member.numbers.certificateNo },
    ]);
  });
});
