import type { Claim } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { findPlanWithFeature } from '../insurance/findPlanWithFeature';
import { createPayout } from './createPayout';

/** Pays a decided claim to the member. The insurer pays the claims of a plan without direct deposit by other means. */
export async function createClaimPayout(transaction: DatabaseTransaction, claim: Claim, now: Date): Promise<void> {
  const { id: claimId, planId } = claim;
  const amountCents = claim.paidCents ?? 0;
  if (amountCents > 0 && (await findPlanWithFeature(transaction, 'directDeposit', planId))) {
    await createPayout(transaction, { planId, claimId, amountCents }, now);
  }
}
