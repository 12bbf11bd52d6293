import { randomUUID } from 'node:crypto';
import { addClaimDocumentsEndpoint, claimRemainderEndpoint, getClaimEndpoint } from '@tandem/core';
import {
  decideClaimEndpoint,
  requestClaimDocumentsEndpoint,
  startClaimReviewEndpoint,
  type ClaimDecision,
} from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import { createInsuredMember, type InsuredMember } from '../../../test/createInsuredMember';
import { createTestServer } from '../../../test/createTestServer';
import { sendAgainstPlanLock } from '../../../test/sendAgainstPlanLock';
import {
  createClaimInReview,
  createDecidedClaim,
  HSA_CLAIM,
  submitTestClaim,
  uploadTestReceipt,
} from '../../../test/testClaims';

const server = await createTestServer();

const PAID: ClaimDecision = { status: 'Paid' };

function createMemberWithMaximum(maximumCents: number) {
  return createInsuredMember(server, {
    contract: { benefits: [{ code: 'physiotherapy', coveragePct: 100, maximumCents }] },
  });
}

function sendDecision(claim: { id: string }, body: ClaimDecision) {
  return server.backOffice.send(decideClaimEndpoint, { params: { claimId: claim.id }, body });
}

function listNotifications({ memberId }: InsuredMember) {
  return server.dependencies.database.owner
    .selectFrom('notifications')
    .select(['kind', 'subjectId'])
    .where('memberId', '=', memberId)
    .execute();
}

describe('POST /back-office/claims/:claimId/decision', () => {
  it('pays the calculated amount and stores the breakdown', async () => {
    const claim = await createDecidedClaim(server, await createInsuredMember(server), { amountCents: 9500 });

    expect(claim).toMatchObject({
      status: 'Paid',
      paidCents: 7200,
      breakdown: { amountCents: 9500, coveragePct: 80, eligibleLimitCents: 9000, maximumRemainingCents: 75_000 },
    });
  });

  it("charges a person's deductible once in a period", async () => {
    const member = await createInsuredMember(server);
    const prescription = { benefitCode: 'prescriptionDrugs', amountCents: 10_000 } as const;

    const claims = [
      await createDecidedClaim(server, member, prescription),
      await createDecidedClaim(server, member, { ...prescription, serviceDate: '2026-06-14' }),
    ];

    expect(claims.map(({ paidCents }) => paidCents)).toEqual([6000, 8000]);
  });

  it('does not reserve coverage for another open claim', async () => {
    const member = await createMemberWithMaximum(10_000);
    await submitTestClaim(member, { amountCents: 10_000 });

    expect(await createDecidedClaim(server, member, { amountCents: 10_000 })).toMatchObject({ paidCents: 10_000 });
  });

  it('shares one maximum between concurrent decisions', async () => {
    const member = await createMemberWithMaximum(10_000);
    const claims = await Promise.all(
      ['2026-06-01', '2026-06-02', '2026-06-03'].map((serviceDate) =>
        createClaimInReview(server, member, { serviceDate, amountCents: 6000 }),
      ),
    );

    const paidClaims = await Promise.all(
      claims.map(({ id }) => server.backOffice.call(decideClaimEndpoint, { params: { claimId: id }, body: PAID })),
    );

    expect(paidClaims.map(({ paidCents }) => paidCents).sort()).toEqual([0, 4000, 6000]);
  });

  it("pays an adjusted amount up to the member's cost", async () => {
    const claim = await createClaimInReview(server, await createInsuredMember(server), { otherPlanPaidCents: 1000 });

    const response = await sendDecision(claim, {
      status: 'Paid',
      adjustment: { paidCents: 8500, reason: 'Exception' },
    });

    expect(response.body).toMatchObject({ paidCents: 8500, reason: 'Exception' });
  });

  it("refuses an adjusted amount above the member's cost", async () => {
    const claim = await createClaimInReview(server, await createInsuredMember(server), { otherPlanPaidCents: 1000 });

    const response = await sendDecision(claim, {
      status: 'Paid',
      adjustment: { paidCents: 8501, reason: 'Exception' },
    });

    expect(response).toMatchObject({ status: 422, body: { code: 'paid_amount_too_large' } });
  });

  it('pays an HSA claim that takes the whole allotment', async () => {
    const claim = await createDecidedClaim(server, await createInsuredMember(server), {
      ...HSA_CLAIM,
      amountCents: 50_000,
    });

    expect(claim.paidCents).toBe(50_000);
  });

  it('requires reason with the rejectionReason "other"', async () => {
    const claim = await createClaimInReview(server, await createInsuredMember(server));

    const response = await sendDecision(claim, { status: 'Rejected', rejectionReason: 'other' });

    expect(response).toMatchObject({ status: 422, body: { fields: { reason: 'required' } } });
  });

  it('refuses a claim that is not InReview', async () => {
    const claim = await submitTestClaim(await createInsuredMember(server));

    expect(await sendDecision(claim, PAID)).toMatchObject({ status: 409, body: { code: 'claim_transition_invalid' } });
  });

  it('refuses to change a decision', async () => {
    const claim = await createDecidedClaim(server, await createInsuredMember(server));

    const response = await sendDecision(claim, {
      status: 'Paid',
      adjustment: { paidCents: 100, reason: 'Correction' },
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'claim_transition_invalid' } });
  });

  it.each<[ClaimDecision, string]>([
    [PAID, 'claimPaid'],
    [{ status: 'Rejected', rejectionReason: 'duplicate' }, 'claimRejected'],
  ])('notifies once of %j, also when repeated', async (decision, kind) => {
    const member = await createInsuredMember(server);
    const claim = await createClaimInReview(server, member);

    const responses = await Promise.all([sendDecision(claim, decision), sendDecision(claim, decision)]);

    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    const notifications = await listNotifications(member);
    expect(notifications.filter(({ subjectId }) => subjectId === claim.id)).toEqual([{ kind, subjectId: claim.id }]);
  });

  it('emails the member without health details', async () => {
    const member = await createInsuredMember(server);

    await createDecidedClaim(server, member);

    const emails = await server.listEmails(member.email);
    expect(emails.map(({ subject }) => subject)).toContain('Your claim was paid');
    expect(JSON.stringify(emails)).not.toMatch(/Rivière|physio|72\.00/i);
  });
});

describe('a second claim for one expense', () => {
  /** The plan paid $72 of the $95 expense. */
  async function createDuplicateInReview() {
    const member = await createInsuredMember(server);
    await createDecidedClaim(server, member);
    return createClaimInReview(server, member);
  }

  it('is not paid after the HSA paid the rejected first claim', async () => {
    const member = await createInsuredMember(server);
    const rejectedClaim = await createDecidedClaim(
      server,
      member,
      {},
      { status: 'Rejected', rejectionReason: 'notCovered' },
    );
    const remainderClaim = await member.client.call(claimRemainderEndpoint, {
      params: { claimId: rejectedClaim.id },
      body: { id: randomUUID() },
    });
    await server.backOffice.call(startClaimReviewEndpoint, { params: { claimId: remainderClaim.id } });
    await sendDecision(remainderClaim, PAID);
    const resubmission = await createClaimInReview(server, member, { providerName: 'clinique  riviere' });

    const response = await sendDecision(resubmission, PAID);

    expect(response).toMatchObject({ status: 409, body: { code: 'expense_already_reimbursed', remainingCents: 0 } });
  });

  it('is not paid by a concurrent decision', async () => {
    const member = await createInsuredMember(server);
    const claims = [await createClaimInReview(server, member), await createClaimInReview(server, member)];

    const responses = await sendAgainstPlanLock(server, member.planId, () =>
      claims.map((claim) => sendDecision(claim, PAID)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('is not paid with an adjustment either', async () => {
    const adjustment = { paidCents: 2300, reason: 'Exception' };

    const response = await sendDecision(await createDuplicateInReview(), { status: 'Paid', adjustment });

    expect(response).toMatchObject({ status: 409, body: { code: 'expense_already_reimbursed' } });
  });

  it('is paid in full with isSeparateExpense', async () => {
    const response = await sendDecision(await createDuplicateInReview(), { status: 'Paid', isSeparateExpense: true });

    expect(response.body).toMatchObject({ status: 'Paid', paidCents: 7200, isSeparateExpense: true });
  });
});

describe('document requests', () => {
  async function createDocumentRequest() {
    const member = await createInsuredMember(server);
    const params = { claimId: (await createClaimInReview(server, member)).id };
    const id = randomUUID();
    await server.backOffice.call(requestClaimDocumentsEndpoint, { params, body: { id, message: 'Add the referral.' } });
    const body = { documentRequestId: id, attachmentKeys: [await uploadTestReceipt(member)] };
    return { member, answer: { params, body } };
  }

  it('show on the claim as open', async () => {
    const { member, answer } = await createDocumentRequest();

    expect(await member.client.call(getClaimEndpoint, { params: answer.params })).toMatchObject({
      hasOpenDocumentRequest: true,
      documentRequests: [{ message: 'Add the referral.', fulfilledAt: null }],
    });
  });

  it('notify the member', async () => {
    const { member, answer } = await createDocumentRequest();

    expect(await listNotifications(member)).toEqual([
      { kind: 'claimDocumentsRequested', subjectId: answer.params.claimId },
    ]);
  });

  it('close when the member adds a document, also when that is repeated', async () => {
    const { member, answer } = await createDocumentRequest();
    await member.client.call(addClaimDocumentsEndpoint, answer);

    const claim = await member.client.call(addClaimDocumentsEndpoint, answer);

    expect(claim).toMatchObject({ hasOpenDocumentRequest: false, attachments: { length: 2 } });
  });

  it('take no document after the decision', async () => {
    const { member, answer } = await createDocumentRequest();
    await sendDecision({ id: answer.params.claimId }, PAID);

    const response = await member.client.send(addClaimDocumentsEndpoint, answer);

    expect(response).toMatchObject({ status: 409, body: { code: 'documents_not_requested' } });
  });
});
