import type { MemberErrorCode } from '@tandem/core';

/** One text for each API error. `remaining` is an amount and `minutes` a number. */
export const errors = {
  unreachable: 'We can’t reach Tandem right now. Check your connection and try again.',

  validation_failed: 'Some of these details aren’t valid. Check them and try again.',
  malformed_request: 'Something went wrong. Update the app and try again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  not_found: 'This is no longer available.',
  id_conflict: 'We already received this with different details.',
  payload_too_large: 'This file is too large. The limit is 10 MB.',
  rate_limited: 'That’s a lot at once. Wait a minute and try again.',
  internal_error: 'Something went wrong on our side. Try again in a moment.',
  feature_unavailable: 'Your plan doesn’t include this.',

  credentials_invalid: 'That email and password don’t match.',
  password_incorrect: 'That password isn’t right.',
  signature_invalid: 'We couldn’t confirm it’s you. Try again, or use your password.',
  code_incorrect: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code is no longer valid. Ask for a new one.',
  too_many_attempts: 'Too many attempts. Try again in {{minutes}} min.',
  resend_too_early: 'We just sent a code. Wait a moment before asking for another.',

  plan_not_found: "We couldn't find a plan with these numbers.",
  plan_already_linked: 'This plan is already linked. If that wasn’t you, call your insurer.',
  link_code_required: 'Enter the code that we sent to the email on this plan.',
  linking_locked: 'Too many attempts. You can link a plan again in {{minutes}} min.',

  file_key_invalid: 'We couldn’t accept one of the files. Attach it again.',
  file_empty: 'One of the files is empty. Attach it again.',
  file_type_unsupported: 'One of the files isn’t a JPEG, PNG or PDF.',
  file_corrupt: 'One of the files is damaged and won’t open. Attach it again.',
  file_password_protected: 'One of the PDFs needs a password. Attach a copy without one, or a photo.',
  file_too_many_pixels: 'One of the images is too large. Attach a smaller one.',
  attachment_missing: 'One of the receipts is no longer on this phone. Attach it again.',

  benefit_not_covered: 'Your plan doesn’t cover this service.',
  patient_not_covered: 'This person wasn’t covered on that date.',
  service_date_in_future: 'The date can’t be in the future.',
  service_date_too_old: 'The date must be within the last 12 months.',
  run_out_ended: 'The deadline to claim for that date has passed.',
  hsa_balance_exceeded: 'You have {{remaining}} left in your HSA.',
  claim_not_withdrawable: 'We’ve started reviewing this claim, so it can’t be withdrawn.',
  remainder_unavailable: 'There’s nothing left to claim from your HSA for this expense.',
  documents_not_requested: 'We no longer need documents for this claim.',

  postal_code_unknown: 'We don’t know this postal code. Check it, or try one nearby.',

  already_enrolled: 'You’re already enrolled in this plan.',
  not_enrolled: 'Finish enrolling in this plan first.',
  enrolment_incomplete: 'A step is missing. Go back and complete it.',
  savings_plan_ended: 'This plan has ended, so it no longer accepts contributions.',
  too_many_goals: 'You have as many goals as a plan can hold. Delete one to add another.',
  fund_unavailable: 'Your plan doesn’t offer one of these funds. Choose again.',
  beneficiary_consent_required: 'Your irrevocable beneficiary must consent first. Call your insurer to get the form.',
  mandate_required: 'Set up pre-authorized debit before you contribute.',
  mandate_not_active: 'Your pre-authorized debit isn’t active yet. We’ll tell you when it is.',
  mandate_already_exists: 'You already have a pre-authorized debit agreement. Cancel it to use another account.',
  mandate_agreement_outdated: 'The agreement has changed. Update the app to read the new one.',
  withdrawals_not_allowed: 'Your plan doesn’t allow withdrawals from this account.',
  shortfall_outstanding:
    'A deposit to your savings was reversed, and you still owe money for it. Call your insurer before you withdraw.',
  available_balance_exceeded: 'You can withdraw up to {{remaining}}.',
  deposit_account_required: 'Add the bank account that should receive this money.',
} satisfies Record<MemberErrorCode | 'unreachable', string>;
