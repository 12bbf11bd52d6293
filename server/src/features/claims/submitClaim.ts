import type { Claim, ClaimRequest } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { getInsurancePlan } from '../insurance/getInsurancePlan';
import { lockPlan } from '../plans/lockPlan';
import { assertClaimable } from './assertClaimable';
import { attachFiles } from './attachFiles';
import { getClaim } from './getClaim';
import { findRepeatedClaim, insertClaim } from './insertClaim';

export async function submitClaim(transaction: DatabaseTransaction, request: ClaimRequest, now: Date): Promise<Claim> {
  const { attachmentKeys, ...claim } = request;
  // Locks the plan so that concurrent claims cannot exceed the HSA's allotmentCents.
  await lockPlan(transaction, claim.planId);
  const repeatedClaim = await findRepeatedClaim(transaction, claim.planId, request);
  if (repeatedClaim) {
    return repeatedClaim;
  }
  assertClaimable(await getInsurancePlan(transaction, claim.planId, now), claim, now);
  await insertClaim(transaction, { ...claim, source: 'member' }, request, now);
  await attachFiles(transaction, { planId: claim.planId, claimId: claim.id }, attachmentKeys);
  return getClaim(transaction, claim.id);
}
