/** The messages of validation issues. The app translates each one and shows it beside its field. */
const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'too_long',
  'invalid_characters',

  'email_invalid',
  'password_too_short',
  'password_too_common',
  'password_incorrect',
  'code_invalid',

  'contract_no_invalid',
  'certificate_no_invalid',

  'amount_invalid',
  'claim_amount_out_of_range',
  'other_plan_amount_too_large',
  'attachment_count_out_of_range',

  'date_invalid',

  'institution_invalid',
  'transit_invalid',
  'account_number_invalid',
  'postal_code_invalid',

  'sin_invalid',
  'birth_date_out_of_range',
  'date_not_in_future',
  'goal_target_out_of_range',
  'share_invalid',
  'shares_total_invalid',
  'percent_invalid',
  'allocation_total_invalid',
  'contribution_rate_invalid',
  'contribution_too_small',
  'contribution_too_large',
  'amount_not_positive',
  'amount_exceeds_available',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** Maps a validation message to its code. A schema without its own message yields `invalid`. */
export function toFieldErrorCode(message: string): FieldErrorCode {
  return FIELD_ERROR_CODES.find((code) => code === message) ?? 'invalid';
}
