import { randomUUID } from 'node:crypto';
import * as memberApi from '@tandem/core';
import { requestClaimDocumentsEndpoint } from '@tandem/core/back-office';
import { buildDepositAccountRequest } from '../../dev/depositRequests';
import { createTestInsurancePlan } from '../createInsuredMember';
import { createTestSavingsPlan, recordPrices } from '../createSavingsMember';
import type { TestServer } from '../createTestServer';
import { addDepositAccount, submitContribution, createContributingMember } from '../savingsPayments';
import { createClaimInReview, createDecidedClaim, submitTestClaim, uploadTestReceipt } from '../testClaims';

export const GOAL = { name: 'Retirement', targetCents: 50_000_000, targetDate: '2050-01-01' };
export const BENEFICIARY = { name: 'Noor Haddad', relation: 'child', sharePct: 100, revocable: true } as const;

export type RecordHolder = Awaited<ReturnType<typeof createRecordHolder>>;

/** Creates a member with one record of each kind. `ids` names them, and `secret` occurs only in this member's data. */
export async function createRecordHolder(server: TestServer) {
  const secret = `Secret${randomUUID().slice(0, 8)}`;
  const plan = { holderLastName: secret };
  const now = server.clock.now();
  // A statement needs a transaction in a finished quarter, and a later price.
  server.clock.set('2026-02-13T16:00:00Z');
  const saver = await createContributingMember(server, { plan, balanceCents: 100_000 });
  server.clock.set(now);
  await recordPrices(server, saver, '2026-04-01', '12');
  const { client } = saver;
  const unenrolledPlan = await createTestSavingsPlan(server, { plan: { ...plan, enrolledRatePct: null } });
  const insured = { ...saver, ...(await createTestInsurancePlan(server, { plan })) };
  await client.call(memberApi.linkPlanEndpoint, { body: unenrolledPlan.numbers });
  await client.call(memberApi.linkPlanEndpoint, { body: insured.numbers });
  await client.call(memberApi.saveDepositAccountEndpoint, buildDepositAccountRequest(insured));
  await addDepositAccount(saver);

  const [goalId, beneficiaryId, documentRequestId] = [randomUUID(), randomUUID(), randomUUID()];
  const params = { planId: saver.planId };
  await client.call(memberApi.saveGoalEndpoint, { params: { ...params, goalId }, body: { ...GOAL, name: secret } });
  const beneficiaries = [{ ...BENEFICIARY, id: beneficiaryId, name: secret }];
  await client.call(memberApi.saveBeneficiariesEndpoint, { params, body: { beneficiaries } });

  const claim = { providerName: `Clinique ${secret}` };
  const paidClaim = await createDecidedClaim(server, insured, claim);
  const reviewedClaim = await createClaimInReview(server, insured, { ...claim, amountCents: 6000 });
  await server.backOffice.call(requestClaimDocumentsEndpoint, {
    params: { claimId: reviewedClaim.id },
    body: { id: documentRequestId, message: secret },
  });
  const { notifications } = await client.call(memberApi.listNotificationsEndpoint, { query: {} });
  const { sessions } = await client.call(memberApi.listSessionsEndpoint, {});

  return {
    secret,
    saver,
    insured,
    unenrolledPlan,
    ids: {
      memberId: saver.memberId,
      sessionId: sessions[0]?.id ?? '',
      notificationId: notifications[0]?.id ?? '',
      insurancePlanId: insured.planId,
      dependantId: insured.dependantIds[0] ?? '',
      fileId: (await uploadTestReceipt(insured)).slice(-36),
      submittedClaimId: (await submitTestClaim(insured, claim)).id,
      reviewedClaimId: reviewedClaim.id,
      paidClaimId: paidClaim.id,
      documentRequestId,
      savingsPlanId: saver.planId,
      unenrolledPlanId: unenrolledPlan.planId,
      accountId: saver.rrspId,
      mandateId: saver.mandateId,
      transactionId: await submitContribution(saver, 5000),
      goalId,
      beneficiaryId,
    },
  };
}
