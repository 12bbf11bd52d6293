import * as v from 'valibot';
import { payoutSummarySchema } from '../deposits';
import { centsSchema, createTextSchema, dateSchema, nameSchema, uuidSchema } from '../fields';
import { BENEFIT_CODES, CLAIM_TYPES } from '../insurance/benefits';
import { claimSummarySchema, type ClaimStatus } from '../insurance/claim';
import { reimbursementInputsSchema } from '../insurance/reimbursement';
import type { Endpoint } from './endpoint';
import { attachmentSchema, pdfQuerySchema, receiptKeySchema } from './files';

const MAX_CLAIM_CENTS = 1_000_000;
export const MAX_ATTACHMENT_COUNT = 5;
export const CLAIM_PAGE_SIZE = 20;
export const CLAIM_STATUS_FILTERS = ['open', 'paid', 'rejected', 'withdrawn'] as const;

export const claimAmountSchema = v.pipe(
  v.number('amount_invalid'),
  v.integer('amount_invalid'),
  v.minValue(1, 'claim_amount_out_of_range'),
  v.maxValue(MAX_CLAIM_CENTS, 'claim_amount_out_of_range'),
);

const attachmentKeysSchema = v.pipe(
  v.array(receiptKeySchema),
  v.minLength(1, 'attachment_count_out_of_range'),
  v.maxLength(MAX_ATTACHMENT_COUNT, 'attachment_count_out_of_range'),
  v.check((keys) => new Set(keys).size === keys.length, 'invalid'),
);

export const claimRequestSchema = v.pipe(
  v.object({
    id: uuidSchema,
    planId: uuidSchema,
    type: v.picklist(CLAIM_TYPES),
    /** `null` for an HSA claim. */
    benefitCode: v.nullable(v.picklist(BENEFIT_CODES)),
    /** A dependant's id, or `null` for the plan's holder. */
    patientId: v.nullable(uuidSchema),
    serviceDate: dateSchema,
    providerName: nameSchema,
    amountCents: claimAmountSchema,
    otherPlanPaidCents: v.optional(centsSchema, 0),
    shouldClaimRemainder: v.optional(v.boolean(), false),
    attachmentKeys: attachmentKeysSchema,
  }),
  v.forward(
    v.check((claim) => claim.otherPlanPaidCents < claim.amountCents, 'other_plan_amount_too_large'),
    ['otherPlanPaidCents'],
  ),
);

export const claimSchema = v.object({
  ...claimSummarySchema.entries,
  attachments: v.array(attachmentSchema),
  reviewStartedAt: v.nullable(v.string()),
  /** When the claim became Paid, Rejected or Withdrawn. */
  closedAt: v.nullable(v.string()),
  /** The inputs of a Paid claim's calculation. `paidCents` differs from its result when the back office adjusted it. */
  breakdown: v.nullable(reimbursementInputsSchema),
  /** The back office's message to the member about a rejection or an adjusted amount. */
  reason: v.nullable(v.string()),
  documentRequests: v.array(
    v.object({ id: v.string(), message: v.string(), requestedAt: v.string(), fulfilledAt: v.nullable(v.string()) }),
  ),
  /** `null` when the plan owes the member nothing for this claim, or has no direct deposit. */
  payout: v.nullable(payoutSummarySchema),
});

export type ClaimRequest = v.InferOutput<typeof claimRequestSchema>;
export type Claim = v.InferOutput<typeof claimSchema>;
export type ClaimStatusFilter = (typeof CLAIM_STATUS_FILTERS)[number];

export const STATUSES_BY_FILTER: Record<ClaimStatusFilter, ClaimStatus[]> = {
  open: ['Submitted', 'InReview'],
  paid: ['Paid'],
  rejected: ['Rejected'],
  withdrawn: ['Withdrawn'],
};

export const claimParamsSchema = v.object({ claimId: uuidSchema });

export const submitClaimEndpoint = {
  method: 'POST',
  path: '/claims',
  access: 'member',
  summary: 'Submit a claim whose receipts are uploaded',
  body: claimRequestSchema,
  response: claimSchema,
} satisfies Endpoint;

export const listClaimsEndpoint = {
  method: 'GET',
  path: '/claims',
  access: 'member',
  summary: 'List one page of claims, latest service date first',
  query: v.object({
    planId: v.optional(uuidSchema),
    status: v.optional(v.picklist(CLAIM_STATUS_FILTERS)),
    /** A dependant's id, or `self` for the plan's holder. */
    patient: v.optional(v.union([v.literal('self'), uuidSchema])),
    /** Part of the provider's name, in any case and with or without accents. */
    search: v.optional(nameSchema),
    cursor: v.optional(createTextSchema(200)),
  }),
  response: v.object({ claims: v.array(claimSummarySchema), nextCursor: v.nullable(v.string()) }),
} satisfies Endpoint;

export const getClaimEndpoint = {
  method: 'GET',
  path: '/claims/:claimId',
  access: 'member',
  summary: 'Read a claim',
  params: claimParamsSchema,
  response: claimSchema,
} satisfies Endpoint;

export const withdrawClaimEndpoint = {
  method: 'POST',
  path: '/claims/:claimId/withdraw',
  access: 'member',
  summary: 'Withdraw a Submitted claim',
  params: claimParamsSchema,
  response: claimSchema,
} satisfies Endpoint;

export const claimRemainderEndpoint = {
  method: 'POST',
  path: '/claims/:claimId/remainder',
  access: 'member',
  summary: "Claim a decided claim's unpaid remainder from the HSA, with the same receipts; returns the new claim",
  params: claimParamsSchema,
  body: v.object({ id: uuidSchema }),
  response: claimSchema,
} satisfies Endpoint;

export const addClaimDocumentsEndpoint = {
  method: 'POST',
  path: '/claims/:claimId/documents',
  access: 'member',
  summary: 'Answer a document request with uploaded files',
  params: claimParamsSchema,
  body: v.object({ documentRequestId: uuidSchema, attachmentKeys: attachmentKeysSchema }),
  response: claimSchema,
} satisfies Endpoint;

/** The path of a Paid or Rejected claim's explanation of benefits, a PDF. */
export function buildClaimExplanationPath(claimId: string): string {
  return `/claims/${claimId}/explanation`;
}

export const downloadClaimExplanationEndpoint = {
  method: 'GET',
  path: buildClaimExplanationPath(':claimId'),
  access: 'member',
  summary: "Download a decided claim's explanation of benefits",
  params: claimParamsSchema,
  query: pdfQuerySchema,
  response: v.never(),
  responseMediaTypes: ['application/pdf'],
} satisfies Endpoint;
