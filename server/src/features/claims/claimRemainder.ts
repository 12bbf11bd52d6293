import { randomUUID } from 'node:crypto';
import { calculateRemainderCents, getToday, type Claim } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { getInsurancePlan } from '../insurance/getInsurancePlan';
import { attachFiles } from './attachFiles';
import { getClaim, getClaimForUpdate } from './getClaim';
import { findRepeatedClaim, insertClaim } from './insertClaim';

interface RemainderRequest {
  id: string;
  originalClaimId: string;
}

async function insertRemainderClaim(
  transaction: DatabaseTransaction,
  request: RemainderRequest,
  { planId, patientId, serviceDate, providerName, attachments }: Claim,
  amountCents: number,
  now: Date,
): Promise<void> {
  const expense = {
    type: 'hsa',
    benefitCode: null,
    patientId,
    serviceDate,
    amountCents,
    otherPlanPaidCents: 0,
  } as const;
  await insertClaim(transaction, { ...request, ...expense, planId, providerName, source: 'member' }, request, now);
  const storageKeys = attachments.map(({ storageKey }) => storageKey);
  await attachFiles(transaction, { planId, claimId: request.id }, storageKeys);
}

/** Returns the new HSA claim. */
export async function claimRemainder(
  transaction: DatabaseTransaction,
  request: RemainderRequest,
  now: Date,
): Promise<Claim> {
  const originalClaim = await getClaimForUpdate(transaction, request.originalClaimId);
  const repeatedClaim = await findRepeatedClaim(transaction, originalClaim.planId, request);
  if (repeatedClaim) {
    return repeatedClaim;
  }
  const plan = await getInsurancePlan(transaction, originalClaim.planId, now);
  if (!plan.features.includes('hsa')) {
    throw new ApiError('feature_unavailable', `plan ${plan.id} lacks the feature hsa`);
  }
  const remainderCents = calculateRemainderCents(plan, originalClaim, getToday(plan.province, now));
  if (remainderCents === 0) {
    throw new ApiError('remainder_unavailable', `claim ${originalClaim.id} has no remainder that the HSA can pay`);
  }
  await insertRemainderClaim(transaction, request, originalClaim, remainderCents, now);
  return getClaim(transaction, request.id);
}

/** The member asked at submission, so the deadlines apply to that date and not to the date of the decision. */
export async function claimRemainderAutomatically(
  transaction: DatabaseTransaction,
  decidedClaim: Claim,
  now: Date,
): Promise<void> {
  const submittedAt = new Date(decidedClaim.submittedAt);
  const plan = await getInsurancePlan(transaction, decidedClaim.planId, submittedAt);
  const remainderCents = calculateRemainderCents(plan, decidedClaim, getToday(plan.province, submittedAt));
  if (remainderCents > 0) {
    const request = { id: randomUUID(), originalClaimId: decidedClaim.id };
    await insertRemainderClaim(transaction, request, decidedClaim, remainderCents, now);
  }
}
