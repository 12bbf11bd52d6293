import type { ClaimSummary } from '@tandem/core';
import { sql } from 'kysely';

/** A row of `claims` as a ClaimSummary. PostgreSQL builds the JSON, which is faster than mapping columns in Node. */
export const CLAIM_SUMMARY_SQL = sql<ClaimSummary>`(
  SELECT row_to_json(summary) FROM (
    SELECT
      claims.id,
      claims.plan_id AS "planId",
      claims.type,
      claims.benefit_code AS "benefitCode",
      claims.patient_id AS "patientId",
      claims.service_date AS "serviceDate",
      claims.provider_name AS "providerName",
      claims.amount_cents AS "amountCents",
      claims.other_plan_paid_cents AS "otherPlanPaidCents",
      claims.paid_cents AS "paidCents",
      claims.deductible_cents AS "deductibleCents",
      claims.status,
      claims.rejection_reason AS "rejectionReason",
      claims.source,
      claims.original_claim_id AS "originalClaimId",
      claims.should_claim_remainder AS "shouldClaimRemainder",
      claims.is_separate_expense AS "isSeparateExpense",
      claims.status = 'InReview' AND EXISTS (
        SELECT FROM document_requests WHERE claim_id = claims.id AND fulfilled_at IS NULL
      ) AS "hasOpenDocumentRequest",
      to_char(claims.submitted_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "submittedAt"
  ) AS summary
)`;

export const CLAIM_ORDER_SQL = sql`claims.service_date DESC, claims.submitted_at DESC, claims.id DESC`;
