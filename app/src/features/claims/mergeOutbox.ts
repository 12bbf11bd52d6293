import {
  calculateRemainderCents,
  claimRemainderEndpoint,
  claimRequestSchema,
  getPlanToday,
  submitClaimEndpoint,
  withdrawClaimEndpoint,
  type ClaimRequest,
  type ClaimSummary,
  type InsurancePlan,
} from '@tandem/core';
import * as v from 'valibot';
import { getEndpointKey, type OutboxEntry } from '../../outbox/OutboxEntry';

export interface ListedClaim extends ClaimSummary {
  /** Whether only this phone has the claim. Its `status` is then Submitted, so that the rules count it as open. */
  isDraft?: boolean;
  /** The waiting or refused request that creates or withdraws the claim. */
  outboxEntry?: OutboxEntry;
}

/** A plan as it will be once the outbox is sent: pass it to the rules in `core`. */
export interface MergedPlan extends InsurancePlan {
  /** `claims` and the refused drafts, which use no coverage. Latest service date first. */
  listedClaims: ListedClaim[];
}

type DraftFields = Omit<ClaimRequest, 'attachmentKeys'> & Pick<ClaimSummary, 'originalClaimId'>;

export function getClaimResourceKey(claimId: string): string {
  return `claims/${claimId}`;
}

export function isRefusedDraft({ isDraft = false, outboxEntry }: ListedClaim): boolean {
  return isDraft && Boolean(outboxEntry?.refusal);
}

export function sortByServiceDate(claims: ListedClaim[]): ListedClaim[] {
  return [...claims].sort((first, second) => Date.parse(second.serviceDate) - Date.parse(first.serviceDate));
}

function replaceClaims(plan: InsurancePlan, listedClaims: ListedClaim[]): MergedPlan {
  const claims = listedClaims.filter((claim) => !isRefusedDraft(claim));
  return { ...plan, claims, listedClaims };
}

function updateClaim(plan: MergedPlan, claim: ListedClaim): MergedPlan {
  return replaceClaims(
    plan,
    plan.listedClaims.map((other) => (other.id === claim.id ? claim : other)),
  );
}

function addDraft(plan: MergedPlan, outboxEntry: OutboxEntry, fields: DraftFields, now: Date): MergedPlan {
  // The server already has the claim when its response was lost, and until the outbox removes the entry.
  const serverClaim = plan.listedClaims.find(({ id }) => id === fields.id);
  if (serverClaim) {
    return updateClaim(plan, { ...serverClaim, outboxEntry });
  }
  const draft: ListedClaim = {
    ...fields,
    status: 'Submitted',
    source: 'member',
    paidCents: null,
    deductibleCents: 0,
    rejectionReason: null,
    isSeparateExpense: false,
    hasOpenDocumentRequest: false,
    submittedAt: now.toISOString(),
    isDraft: true,
    outboxEntry,
  };
  return replaceClaims(plan, sortByServiceDate([draft, ...plan.listedClaims]));
}

function applyEntry(plan: MergedPlan, entry: OutboxEntry, now: Date): MergedPlan {
  if (entry.endpointKey === getEndpointKey(submitClaimEndpoint)) {
    const request = v.parse(claimRequestSchema, entry.request.body);
    return request.planId === plan.id ? addDraft(plan, entry, { ...request, originalClaimId: null }, now) : plan;
  }
  const claim = plan.listedClaims.find(({ id }) => getClaimResourceKey(id) === entry.resourceKey);
  if (claim && entry.endpointKey === getEndpointKey(withdrawClaimEndpoint)) {
    const isWithdrawn = claim.status === 'Submitted' && !entry.refusal;
    return updateClaim(plan, { ...claim, status: isWithdrawn ? 'Withdrawn' : claim.status, outboxEntry: entry });
  }
  if (claim && entry.endpointKey === getEndpointKey(claimRemainderEndpoint)) {
    const remainder: DraftFields = {
      ...claim,
      id: entry.id,
      type: 'hsa',
      benefitCode: null,
      amountCents: calculateRemainderCents(plan, claim, getPlanToday(plan, now)),
      otherPlanPaidCents: 0,
      shouldClaimRemainder: false,
      originalClaimId: claim.id,
    };
    return addDraft(plan, entry, remainder, now);
  }
  return plan;
}

/** Applies the outbox's drafts, withdrawals and remainder claims to `plan`, in the order in which they are sent. */
export function mergeOutbox(plan: InsurancePlan, entries: OutboxEntry[], now: Date): MergedPlan {
  return entries.reduce((mergedPlan, entry) => applyEntry(mergedPlan, entry, now), replaceClaims(plan, plan.claims));
}

/** Returns `plan` without one claim, so that a claim's estimate does not count the claim itself. */
export function omitClaim(plan: InsurancePlan, claimId: string): InsurancePlan {
  return { ...plan, claims: plan.claims.filter(({ id }) => id !== claimId) };
}
