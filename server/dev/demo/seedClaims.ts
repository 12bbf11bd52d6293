import { randomUUID } from 'node:crypto';
import {
  CLAIM_TYPE_BY_BENEFIT,
  claimRemainderEndpoint,
  shiftDate,
  submitClaimEndpoint,
  withdrawClaimEndpoint,
  type ClaimRequest,
} from '@tandem/core';
import {
  decideClaimEndpoint,
  recordCardClaimEndpoint,
  requestClaimDocumentsEndpoint,
  startClaimReviewEndpoint,
  type ClaimDecision,
} from '@tandem/core/back-office';
import { uploadReceipt } from '../uploadReceipt';
import { DEMO_CLAIMS, type DemoClaim } from './demoClaims';
import { setClockDaysAgo, type DemoContext } from './DemoContext';
import { drawReceipt } from './drawReceipt';
import { settlePendingPayouts } from './seedDeposits';
import type { DemoInsurancePlan } from './seedInsurancePlans';

const DOCUMENT_REQUEST_MESSAGE = 'Please add the optometrist’s prescription for these glasses.';

async function startReview(context: DemoContext, claimId: string, daysAgo: number): Promise<void> {
  setClockDaysAgo(context, daysAgo, '09:40');
  await context.api.backOffice.call(startClaimReviewEndpoint, { params: { claimId } });
}

/** Reviews the claim on the day after its submission and decides it on the next. */
async function decideClaim(
  context: DemoContext,
  claimId: string,
  submittedDaysAgo: number,
  decision: ClaimDecision,
): Promise<void> {
  await startReview(context, claimId, submittedDaysAgo - 1);
  setClockDaysAgo(context, submittedDaysAgo - 2, '11:05');
  await context.api.backOffice.call(decideClaimEndpoint, { params: { claimId }, body: decision });
  await settlePendingPayouts(context);
}

async function applyOutcome(context: DemoContext, claimId: string, { outcome, daysAgo }: DemoClaim): Promise<void> {
  const { api, member } = context;
  const params = { claimId };
  if (typeof outcome === 'object') {
    await decideClaim(context, claimId, daysAgo, { status: 'Rejected', ...outcome });
  } else if (outcome === 'withdrawn') {
    api.clock.advance({ hours: 2 });
    await member.client.call(withdrawClaimEndpoint, { params });
  } else if (outcome === 'documentsRequested') {
    await startReview(context, claimId, daysAgo - 1);
    const body = { id: randomUUID(), message: DOCUMENT_REQUEST_MESSAGE };
    await api.backOffice.call(requestClaimDocumentsEndpoint, { params, body });
  } else if (outcome === 'paid') {
    await decideClaim(context, claimId, daysAgo, { status: 'Paid' });
  } else if (outcome === 'paidWithRemainder') {
    await decideClaim(context, claimId, daysAgo, { status: 'Paid' });
    const remainderClaim = await member.client.call(claimRemainderEndpoint, { params, body: { id: randomUUID() } });
    await decideClaim(context, remainderClaim.id, daysAgo - 2, { status: 'Paid' });
  }
}

async function seedClaim(
  context: DemoContext,
  { planId, dependantIds: [noor, leo] }: DemoInsurancePlan,
  demoClaim: DemoClaim,
  attachmentKeys: string[],
): Promise<void> {
  const { daysAgo, service, patient, amountCents, otherPlanPaidCents, outcome } = demoClaim;
  const { benefitCode, providerName } = service;
  const serviceDate = setClockDaysAgo(context, daysAgo, '17:12');
  const patientId = { camille: null, noor, leo }[patient] ?? null;
  const expense = { planId, patientId, serviceDate, providerName, amountCents, otherPlanPaidCents };
  const id = randomUUID();
  if (outcome === 'billedByCard' && benefitCode !== null) {
    const body = { ...expense, benefitCode };
    await context.api.backOffice.call(recordCardClaimEndpoint, { params: { externalId: id }, body });
    return;
  }
  const type: ClaimRequest['type'] = benefitCode === null ? 'hsa' : CLAIM_TYPE_BY_BENEFIT[benefitCode];
  await context.member.client.call(submitClaimEndpoint, {
    body: { ...expense, id, type, benefitCode, attachmentKeys },
  });
  await applyOutcome(context, id, demoClaim);
}

async function uploadReceipts({ member, today }: DemoContext, demoClaim: DemoClaim): Promise<string[]> {
  if (demoClaim.outcome === 'billedByCard') {
    return [];
  }
  const receipt = await drawReceipt(demoClaim, shiftDate(today, { days: -demoClaim.daysAgo }));
  return [await uploadReceipt(member, receipt)];
}

export async function seedClaims(context: DemoContext, plan: DemoInsurancePlan): Promise<void> {
  // Drawing is the slow part, so it runs in parallel. The claims run in order, because each affects the next.
  const entries = await Promise.all(
    DEMO_CLAIMS.map(async (demoClaim) => ({ demoClaim, attachmentKeys: await uploadReceipts(context, demoClaim) })),
  );
  for (const { demoClaim, attachmentKeys } of entries) {
    await seedClaim(context, plan, demoClaim, attachmentKeys);
  }
}
