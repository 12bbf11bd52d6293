import { randomUUID } from 'node:crypto';
import { buildReceiptKey, listClaimsEndpoint, submitClaimEndpoint, withdrawClaimEndpoint } from '@tandem/core';
import { startClaimReviewEndpoint } from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import { createInsuredMember } from '../../../test/createInsuredMember';
import { createTestServer } from '../../../test/createTestServer';
import { sendAgainstPlanLock } from '../../../test/sendAgainstPlanLock';
import {
  buildClaimRequest,
  createClaimInReview,
  HSA_CLAIM,
  sendClaim,
  submitTestClaim,
  uploadTestReceipt,
  type ClaimBody,
} from '../../../test/testClaims';

const server = await createTestServer();
const sharedMember = await createInsuredMember(server);

function createMemberWithHsa(allotmentCents: number) {
  return createInsuredMember(server, { plan: { hsaAllotments: [{ startsOn: '2020-01-01', allotmentCents }] } });
}

describe('POST /claims', () => {
  it('returns a Submitted claim with its attachments in order', async () => {
    const attachmentKeys = [await uploadTestReceipt(sharedMember), await uploadTestReceipt(sharedMember)];

    const claim = await submitTestClaim(sharedMember, { attachmentKeys });

    expect(claim).toMatchObject({
      status: 'Submitted',
      submittedAt: '2026-06-15T16:00:00.000Z',
      attachments: attachmentKeys.map((storageKey) => ({ storageKey })),
    });
  });

  it("keeps the service date whatever the server's time zone", async () => {
    expect(await submitTestClaim(sharedMember, { serviceDate: '2026-03-01' })).toMatchObject({
      serviceDate: '2026-03-01',
    });
  });

  it.each(['Nguyễn Thị Ánh', 'O’Brien-Côté', '<b>x</b>', '=1+1', "'); --"])(
    'keeps the name %s',
    async (providerName) => {
      expect(await submitTestClaim(sharedMember, { providerName })).toMatchObject({ providerName });
    },
  );

  it.each<[Partial<ClaimBody>, Record<string, string>]>([
    [{ amountCents: 0 }, { amountCents: 'claim_amount_out_of_range' }],
    [{ amountCents: 1_000_001 }, { amountCents: 'claim_amount_out_of_range' }],
    [{ amountCents: 19.99 }, { amountCents: 'amount_invalid' }],
    [{ otherPlanPaidCents: 9500 }, { otherPlanPaidCents: 'other_plan_amount_too_large' }],
    [{ serviceDate: '2026-02-30' }, { serviceDate: 'date_invalid' }],
    [{ providerName: 'line\nbreak' }, { providerName: 'invalid_characters' }],
    [{ providerName: 'nul\u0000' }, { providerName: 'invalid_characters' }],
    [{ attachmentKeys: [] }, { attachmentKeys: 'attachment_count_out_of_range' }],
  ])('refuses %j with a field error', async (overrides, fields) => {
    expect(await sendClaim(sharedMember, overrides)).toMatchObject({ status: 422, body: { fields } });
  });

  it.each<[Partial<ClaimBody>, string]>([
    [{ serviceDate: '2026-06-16' }, 'service_date_in_future'],
    [{ serviceDate: '2025-06-14' }, 'service_date_too_old'],
    [{ benefitCode: 'acupuncture' }, 'benefit_not_covered'],
    [{ type: 'dental' }, 'benefit_not_covered'],
    [{ patientId: '00000000-0000-4000-8000-000000000000' }, 'patient_not_covered'],
  ])('refuses %j with %s', async (overrides, code) => {
    expect(await sendClaim(sharedMember, overrides)).toMatchObject({ status: 422, body: { code } });
  });

  it.each([
    ['ON', '2026-06-16T03:30:00Z', '2026-06-15'],
    ['NL', '2026-06-16T02:40:00Z', '2026-06-16'],
  ] as const)('accepts today near midnight in %s', async (province, time, serviceDate) => {
    const member = await createInsuredMember(server, { plan: { province } });
    server.clock.set(time);

    expect(await sendClaim(member, { serviceDate })).toMatchObject({ status: 200 });
  });

  it('creates no claim when one receipt was not uploaded', async () => {
    const member = await createInsuredMember(server);
    const attachmentKeys = [await uploadTestReceipt(member), buildReceiptKey(member.memberId, randomUUID())];

    const response = await sendClaim(member, { attachmentKeys });

    expect(response).toMatchObject({ status: 422, body: { code: 'attachment_missing' } });
    expect(await member.client.call(listClaimsEndpoint, { query: {} })).toMatchObject({ claims: [] });
  });

  it("refuses another member's upload as a receipt", async () => {
    const attachmentKeys = [await uploadTestReceipt(await createInsuredMember(server))];

    expect(await sendClaim(sharedMember, { attachmentKeys })).toMatchObject({ body: { code: 'attachment_missing' } });
  });

  it('accepts the receipt of a withdrawn claim again', async () => {
    const attachmentKeys = [await uploadTestReceipt(sharedMember)];
    const { id: claimId } = await submitTestClaim(sharedMember, { attachmentKeys });
    await sharedMember.client.call(withdrawClaimEndpoint, { params: { claimId } });

    expect(await sendClaim(sharedMember, { attachmentKeys })).toMatchObject({ status: 200 });
  });
});

describe('a repeated POST /claims', () => {
  it('creates one claim, although the first request spent the HSA', async () => {
    const member = await createMemberWithHsa(10_000);
    const request = await buildClaimRequest(member, { ...HSA_CLAIM, amountCents: 10_000 });

    await Promise.all([1, 2, 3].map(() => member.client.call(submitClaimEndpoint, request)));

    expect((await member.client.call(listClaimsEndpoint, { query: {} })).claims).toHaveLength(1);
  });

  it('returns 409 when its content differs', async () => {
    const { id } = await submitTestClaim(sharedMember);

    expect(await sendClaim(sharedMember, { id })).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('returns 409 when another member holds the id', async () => {
    const { id } = await submitTestClaim(await createInsuredMember(server));

    expect(await sendClaim(sharedMember, { id })).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });
});

describe('HSA claims', () => {
  it('refuses an amount above the remaining balance', async () => {
    const member = await createMemberWithHsa(50_000);
    await submitTestClaim(member, { ...HSA_CLAIM, amountCents: 40_000 });

    const response = await sendClaim(member, { ...HSA_CLAIM, amountCents: 15_000 });

    expect(response).toMatchObject({ status: 422, body: { code: 'hsa_balance_exceeded', remainingCents: 10_000 } });
  });

  it('accepts one of ten concurrent $60 claims with $100 remaining', async () => {
    const member = await createMemberWithHsa(10_000);
    const attachmentKeys = [await uploadTestReceipt(member)];

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => sendClaim(member, { ...HSA_CLAIM, amountCents: 6000, attachmentKeys })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422, 422, 422, 422, 422, 422, 422]);
  });

  it('releases the amount of a withdrawn claim', async () => {
    const member = await createMemberWithHsa(10_000);
    const { id: claimId } = await submitTestClaim(member, { ...HSA_CLAIM, amountCents: 10_000 });

    await member.client.call(withdrawClaimEndpoint, { params: { claimId } });

    expect(await sendClaim(member, { ...HSA_CLAIM, amountCents: 10_000 })).toMatchObject({ status: 200 });
  });
});

describe('POST /claims/:claimId/withdraw', () => {
  it('withdraws a Submitted claim, also when repeated', async () => {
    const params = { claimId: (await submitTestClaim(sharedMember)).id };
    await sharedMember.client.call(withdrawClaimEndpoint, { params });
    server.clock.advance({ hours: 1 });

    const claim = await sharedMember.client.call(withdrawClaimEndpoint, { params });

    expect(claim).toMatchObject({ status: 'Withdrawn', closedAt: '2026-06-15T16:00:00.000Z' });
  });

  it('refuses an InReview claim', async () => {
    const params = { claimId: (await createClaimInReview(server, sharedMember)).id };

    const response = await sharedMember.client.send(withdrawClaimEndpoint, { params });

    expect(response).toMatchObject({ status: 409, body: { code: 'claim_not_withdrawable' } });
  });

  it('succeeds or lets a concurrent review succeed, never both', async () => {
    const params = { claimId: (await submitTestClaim(sharedMember)).id };

    const responses = await sendAgainstPlanLock(server, sharedMember.planId, () => [
      sharedMember.client.send(withdrawClaimEndpoint, { params }),
      server.backOffice.send(startClaimReviewEndpoint, { params }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});
