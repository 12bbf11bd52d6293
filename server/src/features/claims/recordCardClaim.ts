import { randomUUID } from 'node:crypto';
import { CLAIM_TYPE_BY_BENEFIT, type Claim } from '@tandem/core';
import type { CardClaim } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { getInsurancePlan } from '../insurance/getInsurancePlan';
import { notifyPlanMember } from '../notifications/notifyMember';
import { lockPlan } from '../plans/lockPlan';
import { assertClaimable } from './assertClaimable';
import { buildPaidClaimUpdate } from './buildPaidClaimUpdate';
import { findRepeatedClaim, insertClaim } from './insertClaim';
import { updateClaim } from './updateClaim';

/** The insurer pays the provider, so the claim consumes coverage but creates no payout. */
export async function recordCardClaim(
  transaction: DatabaseTransaction,
  request: CardClaim & { externalId: string },
  now: Date,
): Promise<Claim> {
  const { adjustment, ...fields } = request;
  await lockPlan(transaction, request.planId);
  const repeatedClaim = await findRepeatedClaim(transaction, request.planId, request);
  if (repeatedClaim) {
    return repeatedClaim;
  }
  const plan = await getInsurancePlan(transaction, request.planId, now);
  if (!plan.features.includes('card')) {
    throw new ApiError('feature_unavailable', `plan ${plan.id} lacks the feature card`);
  }
  const claim = {
    ...fields,
    id: randomUUID(),
    type: CLAIM_TYPE_BY_BENEFIT[request.benefitCode],
    source: 'card',
  } as const;
  assertClaimable(plan, claim, now);
  await insertClaim(transaction, claim, request, now);
  await notifyPlanMember(transaction, plan.id, { kind: 'claimPaid', subjectId: claim.id }, now);
  const update = buildPaidClaimUpdate(plan, claim, adjustment);
  return updateClaim(transaction, claim.id, { ...update, reviewStartedAt: now, closedAt: now });
}
