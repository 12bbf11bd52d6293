import * as v from 'valibot';

/** Errors that a member's request can cause. The app has a translation for each code. */
const MEMBER_ERROR_STATUSES = {
  validation_failed: 422,
  malformed_request: 400,
  unauthenticated: 401,
  not_found: 404,
  id_conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  feature_unavailable: 403,

  // Accounts. A wrong password or code is a 403, because a 401 signs the member out.
  credentials_invalid: 403,
  password_incorrect: 403,
  signature_invalid: 403,
  code_incorrect: 403,
  code_expired: 403,
  too_many_attempts: 429,
  resend_too_early: 429,

  // Linking
  plan_not_found: 404,
  plan_already_linked: 409,
  link_code_required: 403,
  linking_locked: 429,

  // Files
  file_key_invalid: 403,
  file_empty: 422,
  file_type_unsupported: 422,
  file_corrupt: 422,
  file_password_protected: 422,
  file_too_many_pixels: 422,
  attachment_missing: 422,

  // Claims
  benefit_not_covered: 422,
  patient_not_covered: 422,
  service_date_in_future: 422,
  service_date_too_old: 422,
  run_out_ended: 422,
  hsa_balance_exceeded: 422,
  claim_not_withdrawable: 409,
  remainder_unavailable: 409,
  documents_not_requested: 409,

  // Providers and deposits
  postal_code_unknown: 404,

  // Savings
  already_enrolled: 409,
  not_enrolled: 409,
  enrolment_incomplete: 409,
  savings_plan_ended: 409,
  too_many_goals: 409,
  fund_unavailable: 422,
  beneficiary_consent_required: 409,
  mandate_required: 409,
  mandate_not_active: 409,
  mandate_already_exists: 409,
  mandate_agreement_outdated: 409,
  withdrawals_not_allowed: 403,
  shortfall_outstanding: 409,
  available_balance_exceeded: 422,
  deposit_account_required: 409,
} as const;

const BACK_OFFICE_ERROR_STATUSES = {
  claim_transition_invalid: 409,
  paid_amount_too_large: 422,
  expense_already_reimbursed: 409,
  transaction_not_reversible: 409,
  nothing_to_export: 409,
  not_ready: 503,
} as const;

export const ERROR_STATUSES = { ...MEMBER_ERROR_STATUSES, ...BACK_OFFICE_ERROR_STATUSES };

export type MemberErrorCode = keyof typeof MEMBER_ERROR_STATUSES;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export function isMemberErrorCode(code: string): code is MemberErrorCode {
  return code in MEMBER_ERROR_STATUSES;
}

/** `line` counts a file's physical lines from 1. `column` is its header's text, or `null` for the whole row. */
const lineErrorSchema = v.object({ line: v.number(), column: v.nullable(v.string()), message: v.string() });

const errorDetailsSchema = v.object({
  /** A field error code for each invalid field, by dot path. */
  fields: v.optional(v.record(v.string(), v.string())),
  /** The bad rows of an imported file. */
  lines: v.optional(v.array(lineErrorSchema)),
  remainingCents: v.optional(v.number()),
  retryAfterSeconds: v.optional(v.number()),
  /** Where `link_code_required` sent its code. `maskedEmail` hides most of the address. */
  verification: v.optional(v.object({ verificationId: v.string(), maskedEmail: v.string() })),
});

/** `code` is a plain string, so that an installed app can read the errors of a newer server. */
export const errorResponseSchema = v.object({ code: v.string(), message: v.string(), ...errorDetailsSchema.entries });

export type LineError = v.InferOutput<typeof lineErrorSchema>;
export type ErrorDetails = v.InferOutput<typeof errorDetailsSchema>;
export type ErrorResponse = v.InferOutput<typeof errorResponseSchema>;
