import { randomUUID } from 'node:crypto';
import { claimRemainderEndpoint, listClaimsEndpoint, withdrawClaimEndpoint, type Claim } from '@tandem/core';
import { decideClaimEndpoint } from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import { createInsuredMember, type InsuredMember } from '../../../test/createInsuredMember';
import { createTestServer } from '../../../test/createTestServer';
import { createClaimInReview, createDecidedClaim, HSA_CLAIM, submitTestClaim } from '../../../test/testClaims';

const server = await createTestServer();

function sendRemainder(member: InsuredMember, claim: Claim, id = randomUUID()) {
  return member.client.send(claimRemainderEndpoint, { params: { claimId: claim.id }, body: { id } });
}

async function listOpenClaims(member: InsuredMember) {
  return (await member.client.call(listClaimsEndpoint, { query: { status: 'open' } })).claims;
}

describe('POST /claims/:claimId/remainder', () => {
  it('claims what neither plan paid from the HSA, with the same receipts', async () => {
    const member = await createInsuredMember(server);
    const claim = await createDecidedClaim(server, member, { amountCents: 9500, otherPlanPaidCents: 1000 });

    expect((await sendRemainder(member, claim)).body).toMatchObject({
      type: 'hsa',
      status: 'Submitted',
      amountCents: 1300,
      originalClaimId: claim.id,
      attachments: claim.attachments,
    });
  });

  it("stops at the HSA's balance", async () => {
    const member = await createInsuredMember(server);
    await submitTestClaim(member, { ...HSA_CLAIM, amountCents: 49_000 });
    const claim = await createDecidedClaim(server, member);

    expect((await sendRemainder(member, claim)).body).toMatchObject({ amountCents: 1000 });
  });

  it('accepts one of five concurrent requests', async () => {
    const member = await createInsuredMember(server);
    const claim = await createDecidedClaim(server, member);

    const responses = await Promise.all(Array.from({ length: 5 }, () => sendRemainder(member, claim)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  });

  it('returns the first result when repeated', async () => {
    const member = await createInsuredMember(server);
    const claim = await createDecidedClaim(server, member);
    const id = randomUUID();
    await sendRemainder(member, claim, id);

    expect(await sendRemainder(member, claim, id)).toMatchObject({ status: 200, body: { id } });
  });

  it('is available again after the remainder claim is withdrawn', async () => {
    const member = await createInsuredMember(server);
    const claim = await createDecidedClaim(server, member);
    const claimId = randomUUID();
    await sendRemainder(member, claim, claimId);

    await member.client.call(withdrawClaimEndpoint, { params: { claimId } });

    expect(await sendRemainder(member, claim)).toMatchObject({ status: 200, body: { amountCents: 2300 } });
  });

  it('refuses a claim that is not decided', async () => {
    const member = await createInsuredMember(server);

    const response = await sendRemainder(member, await submitTestClaim(member));

    expect(response).toMatchObject({ status: 409, body: { code: 'remainder_unavailable' } });
  });

  it.each([
    ['notCovered', { amountCents: 9500 }],
    ['duplicate', { code: 'remainder_unavailable' }],
  ] as const)('after a rejection for %s returns %j', async (rejectionReason, expectedBody) => {
    const member = await createInsuredMember(server);
    const claim = await createDecidedClaim(server, member, {}, { status: 'Rejected', rejectionReason });

    expect((await sendRemainder(member, claim)).body).toMatchObject(expectedBody);
  });

  it('refuses a rejected claim whose expense was submitted again', async () => {
    const member = await createInsuredMember(server);
    const claim = await createDecidedClaim(server, member, {}, { status: 'Rejected', rejectionReason: 'notCovered' });
    await submitTestClaim(member);

    const response = await sendRemainder(member, claim);

    expect(response).toMatchObject({ status: 409, body: { code: 'remainder_unavailable' } });
  });

  it('pays once for an expense that was rejected twice', async () => {
    const member = await createInsuredMember(server);
    const rejection = { status: 'Rejected', rejectionReason: 'notCovered' } as const;
    const firstClaim = await createDecidedClaim(server, member, {}, rejection);
    const secondClaim = await createDecidedClaim(server, member, {}, rejection);

    await sendRemainder(member, firstClaim);
    await sendRemainder(member, secondClaim);

    expect(await listOpenClaims(member)).toMatchObject([{ type: 'hsa', amountCents: 9500 }]);
  });

  it('refuses a resubmitted claim whose rejected predecessor has a remainder claim', async () => {
    const member = await createInsuredMember(server);
    const rejection = { status: 'Rejected', rejectionReason: 'notCovered' } as const;
    await sendRemainder(member, await createDecidedClaim(server, member, {}, rejection));

    const response = await sendRemainder(member, await createDecidedClaim(server, member));

    expect(response).toMatchObject({ status: 409, body: { code: 'remainder_unavailable' } });
  });

  it('refuses a plan without an HSA', async () => {
    const member = await createInsuredMember(server, { plan: { hsaAllotments: [] } });

    const response = await sendRemainder(member, await createDecidedClaim(server, member));

    expect(response).toMatchObject({ status: 403, body: { code: 'feature_unavailable' } });
  });
});

describe('shouldClaimRemainder', () => {
  it('claims the remainder with the decision', async () => {
    const member = await createInsuredMember(server);

    const claim = await createDecidedClaim(server, member, { shouldClaimRemainder: true });

    expect(await listOpenClaims(member)).toMatchObject([{ type: 'hsa', amountCents: 2300, originalClaimId: claim.id }]);
  });

  it('claims nothing when the HSA is spent', async () => {
    const member = await createInsuredMember(server);
    await createDecidedClaim(server, member, { ...HSA_CLAIM, amountCents: 50_000 });

    await createDecidedClaim(server, member, { shouldClaimRemainder: true });

    expect(await listOpenClaims(member)).toEqual([]);
  });

  it('claims the remainder when the run-out ends during the review', async () => {
    const member = await createInsuredMember(server);
    server.clock.set('2027-03-31T16:00:00Z');
    const claim = await createClaimInReview(server, member, { serviceDate: '2026-12-20', shouldClaimRemainder: true });
    server.clock.advance({ days: 3 });

    await server.backOffice.call(decideClaimEndpoint, { params: { claimId: claim.id }, body: { status: 'Paid' } });

    expect(await listOpenClaims(member)).toMatchObject([{ type: 'hsa', amountCents: 2300 }]);
  });
});
