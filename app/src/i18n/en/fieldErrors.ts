import type { FieldErrorCode } from '@tandem/core';

export const fieldErrors: Record<FieldErrorCode, string> = {
  required: 'This is required.',
  invalid: 'Check this entry.',
  too_long: 'This is too long.',
  invalid_characters: 'Remove the special characters.',

  email_invalid: 'Enter an email like name@example.com.',
  password_too_short: 'Use at least 12 characters.',
  password_too_common: 'This password is too common. Choose another.',
  password_incorrect: 'That password isn’t right.',
  code_invalid: 'Enter the 6-digit code.',

  contract_no_invalid: 'A contract number has 6 to 10 digits.',
  certificate_no_invalid: 'A certificate number has 6 to 12 letters or digits.',

  amount_invalid: 'Enter an amount like 45.50.',
  claim_amount_out_of_range: 'Amount must be from $0.01 to $10,000.',
  other_plan_amount_too_large: 'This must be less than the amount of the claim.',
  attachment_count_out_of_range: 'Add 1 to 5 receipts.',

  date_invalid: 'Choose a date.',

  institution_invalid: 'An institution number has 3 digits.',
  transit_invalid: 'A transit number has 5 digits.',
  account_number_invalid: 'An account number has 7 to 12 digits.',
  postal_code_invalid: 'Enter a postal code like G1R 4P5.',

  sin_invalid: 'Check the 9 digits of your social insurance number.',
  birth_date_out_of_range: 'Check your birth date. You must be at least 14.',
  date_not_in_future: 'Choose a date after today.',
  goal_target_out_of_range: 'Enter a target from $1 to $10,000,000.',
  share_invalid: 'Enter a whole percent from 1 to 100.',
  shares_total_invalid: 'Shares must total 100%.',
  percent_invalid: 'Enter a whole percent from 0 to 100.',
  allocation_total_invalid: 'Your allocation must total 100%.',
  contribution_rate_invalid: 'Enter a rate from 0% to 30%.',
  contribution_too_small: 'The minimum contribution is $25.',
  contribution_too_large: 'The maximum contribution is $100,000.',
  amount_not_positive: 'Enter an amount above $0.',
  amount_exceeds_available: 'This is more than your available balance.',
};
