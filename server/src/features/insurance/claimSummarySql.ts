import type { ClaimSummary } from '@tandem/core';
import { sql } from 'kysely';

/** A row of `claims` as a ClaimSummary. PostgreSQL builds the JSON, which is faster than mapping columns in Node. */
export const CLAIM_SUMMARY_SQL = sql<ClaimSummary>`json_build_object(
  'id', claims.id,
  'planId', claims.plan_id,
  'type', claims.type,
  'benefitCode', claims.benefit_code,
  'patientId', claims.patient_id,
  'serviceDate', claims.service_date,
  'providerName', claims.provider_name,
  'amountCents', claims.amount_cents,
  'otherPlanPaidCents', claims.other_plan_paid_cents,
  'paidCents', claims.paid_cents,
  'deductibleCents', claims.deductible_cents,
  'status', claims.status,
  'rejectionReason', claims.rejection_reason,
  'source', claims.source,
  'originalClaimId', claims.original_claim_id,
  'shouldClaimRemainder', claims.should_claim_remainder,
  'hasOpenDocumentRequest', claims.status = 'InReview' AND EXISTS (
    SELECT FROM document_requests WHERE claim_id = claims.id AND fulfilled_at IS NULL
  ),
  'submittedAt', to_char(claims.submitted_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
)`;

export const CLAIM_ORDER_SQL = sql`claims.service_date DESC, claims.submitted_at DESC, claims.id DESC`;
