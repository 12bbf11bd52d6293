import * as v from 'valibot';
import { BENEFIT_CODES, CLAIM_TYPES } from './benefits';

/** The statuses that the server stores. A Draft exists only in the phone's outbox. */
export const CLAIM_STATUSES = ['Submitted', 'InReview', 'Paid', 'Rejected', 'Withdrawn'] as const;

export const REJECTION_REASONS = [
  'receiptUnreadable',
  'receiptIncomplete',
  'referralMissing',
  'duplicate',
  'notCovered',
  'providerNotEligible',
  'maximumReached',
  'other',
] as const;

export type ClaimStatus = (typeof CLAIM_STATUSES)[number];
export type RejectionReason = (typeof REJECTION_REASONS)[number];

export const claimSummarySchema = v.object({
  id: v.string(),
  planId: v.string(),
  type: v.picklist(CLAIM_TYPES),
  benefitCode: v.nullable(v.picklist(BENEFIT_CODES)),
  patientId: v.nullable(v.string()),
  serviceDate: v.string(),
  providerName: v.string(),
  amountCents: v.number(),
  otherPlanPaidCents: v.number(),
  /** `null` unless the claim is Paid. */
  paidCents: v.nullable(v.number()),
  /** The part of the deductible that the decision consumed. */
  deductibleCents: v.number(),
  status: v.picklist(CLAIM_STATUSES),
  rejectionReason: v.nullable(v.picklist(REJECTION_REASONS)),
  /** `card`: billed by the provider. `import`: paid by the insurer's previous system. */
  source: v.picklist(['member', 'card', 'import']),
  /** Set on an HSA claim for the remainder of another claim. */
  originalClaimId: v.nullable(v.string()),
  shouldClaimRemainder: v.boolean(),
  /** The back office confirmed that an identical claim is for another expense. */
  isSeparateExpense: v.boolean(),
  hasOpenDocumentRequest: v.boolean(),
  submittedAt: v.string(),
});

export type ClaimSummary = v.InferOutput<typeof claimSummarySchema>;

/** What the coverage rules need to know about an expense, claimed or not. */
export type Expense = Pick<
  ClaimSummary,
  'type' | 'benefitCode' | 'patientId' | 'serviceDate' | 'amountCents' | 'otherPlanPaidCents'
>;

// These rejections are about coverage. The others dispute the expense itself, which the member corrects and resubmits.
const COVERAGE_REJECTION_REASONS: RejectionReason[] = ['notCovered', 'maximumReached'];

const NEXT_STATUSES: Record<ClaimStatus, ClaimStatus[]> = {
  Submitted: ['InReview', 'Withdrawn'],
  InReview: ['Paid', 'Rejected'],
  Paid: [],
  Rejected: [],
  Withdrawn: [],
};

export function canTransition(currentStatus: ClaimStatus, nextStatus: ClaimStatus): boolean {
  return NEXT_STATUSES[currentStatus].includes(nextStatus);
}

export function isOpenClaim({ status }: Pick<ClaimSummary, 'status'>): boolean {
  return status === 'Submitted' || status === 'InReview';
}

/** Whether the claim is paid or may still be. */
export function isActiveClaim(claim: Pick<ClaimSummary, 'status'>): boolean {
  return claim.status === 'Paid' || isOpenClaim(claim);
}

/** Whether a decision accepted the expense as real, whatever it paid. */
export function isConfirmedExpense({ status, rejectionReason }: ClaimSummary): boolean {
  return status === 'Paid' || (rejectionReason !== null && COVERAGE_REJECTION_REASONS.includes(rejectionReason));
}
