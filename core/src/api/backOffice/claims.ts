import * as v from 'valibot';
import { centsSchema, createTextSchema, dateSchema, nameSchema, uuidSchema } from '../../fields';
import { BENEFIT_CODES } from '../../insurance/benefits';
import { claimSummarySchema, REJECTION_REASONS } from '../../insurance/claim';
import { claimAmountSchema, claimParamsSchema, claimSchema } from '../claims';
import type { Endpoint } from '../endpoint';
import { dependantNoSchema, insurancePlanNumbersSchema } from './insurance';
import { downloadFileEndpoint } from '../files';
import { nextCursorSchema } from './pages';

/** Shown to the member as written, so it should be in their language. */
const messageSchema = createTextSchema(500);

/** Replaces the calculated amount. */
const adjustmentSchema = v.object({ paidCents: centsSchema, reason: messageSchema });

const claimDecisionSchema = v.variant('status', [
  v.object({
    status: v.literal('Paid'),
    adjustment: v.optional(adjustmentSchema),
    /** Confirms that the claim is a second expense with the same patient, date, provider and amount as another. */
    isSeparateExpense: v.optional(v.boolean()),
  }),
  v.pipe(
    v.object({
      status: v.literal('Rejected'),
      rejectionReason: v.picklist(REJECTION_REASONS),
      reason: v.optional(messageSchema),
    }),
    v.forward(
      v.check(({ rejectionReason, reason }) => rejectionReason !== 'other' || reason !== undefined, 'required'),
      ['reason'],
    ),
  ),
]);

const cardClaimSchema = v.pipe(
  v.object({
    planId: uuidSchema,
    benefitCode: v.picklist(BENEFIT_CODES),
    /** A dependant's id, or `null` for the plan's holder. */
    patientId: v.nullable(uuidSchema),
    serviceDate: dateSchema,
    providerName: nameSchema,
    amountCents: claimAmountSchema,
    otherPlanPaidCents: v.optional(centsSchema, 0),
    adjustment: v.optional(adjustmentSchema),
  }),
  v.forward(
    v.check((claim) => claim.otherPlanPaidCents < claim.amountCents, 'other_plan_amount_too_large'),
    ['otherPlanPaidCents'],
  ),
);

export const PAID_CLAIM_BENEFITS = [...BENEFIT_CODES, 'hsa'] as const;

/** A claim that the insurer's previous system paid. */
export const paidClaimRowSchema = v.object({
  externalId: createTextSchema(100),
  ...insurancePlanNumbersSchema.entries,
  /** `null` for the plan's holder. */
  dependantNo: v.optional(v.nullable(dependantNoSchema), null),
  benefit: v.picklist(PAID_CLAIM_BENEFITS),
  serviceDate: dateSchema,
  providerName: nameSchema,
  amountCents: claimAmountSchema,
  otherPlanPaidCents: v.optional(centsSchema, 0),
  deductibleCents: v.optional(centsSchema, 0),
  paidCents: centsSchema,
  paidOn: dateSchema,
});

export type PaidClaimRow = v.InferOutput<typeof paidClaimRowSchema>;
export type ClaimAdjustment = v.InferOutput<typeof adjustmentSchema>;
export type ClaimDecision = v.InferOutput<typeof claimDecisionSchema>;
export type CardClaim = v.InferOutput<typeof cardClaimSchema>;

export const listOpenClaimsEndpoint = {
  method: 'GET',
  path: '/back-office/claims',
  access: 'backOffice',
  summary: 'List one page of Submitted and InReview claims, oldest submission first',
  query: v.object({ cursor: v.optional(uuidSchema) }),
  response: v.object({
    claims: v.array(v.object({ ...claimSummarySchema.entries, contractNo: v.string(), certificateNo: v.string() })),
    nextCursor: nextCursorSchema,
  }),
} satisfies Endpoint;

export const getBackOfficeClaimEndpoint = {
  method: 'GET',
  path: '/back-office/claims/:claimId',
  access: 'backOffice',
  summary: 'Read a claim with the keys of its attachments',
  params: claimParamsSchema,
  response: claimSchema,
} satisfies Endpoint;

export const downloadAttachmentEndpoint = {
  ...downloadFileEndpoint,
  path: `/back-office${downloadFileEndpoint.path}`,
  access: 'backOffice',
  summary: "Download a claim's attachment: its storageKey follows /back-office/files/",
  isAudited: true,
} satisfies Endpoint;

export const startClaimReviewEndpoint = {
  method: 'POST',
  path: '/back-office/claims/:claimId/review',
  access: 'backOffice',
  summary: 'Move a Submitted claim to InReview',
  params: claimParamsSchema,
  response: claimSchema,
} satisfies Endpoint;

export const requestClaimDocumentsEndpoint = {
  method: 'POST',
  path: '/back-office/claims/:claimId/document-requests',
  access: 'backOffice',
  summary: 'Ask the member for documents on an InReview claim',
  params: claimParamsSchema,
  body: v.object({ id: uuidSchema, message: messageSchema }),
  response: claimSchema,
} satisfies Endpoint;

export const decideClaimEndpoint = {
  method: 'POST',
  path: '/back-office/claims/:claimId/decision',
  access: 'backOffice',
  summary: 'Pay or reject an InReview claim',
  params: claimParamsSchema,
  body: claimDecisionSchema,
  response: claimSchema,
} satisfies Endpoint;

export const recordCardClaimEndpoint = {
  method: 'PUT',
  path: '/back-office/card-claims/:externalId',
  access: 'backOffice',
  summary: 'Record a claim that a provider billed through the card; it is Paid at once and has no payout',
  params: v.object({ externalId: createTextSchema(100) }),
  body: cardClaimSchema,
  response: claimSchema,
} satisfies Endpoint;
