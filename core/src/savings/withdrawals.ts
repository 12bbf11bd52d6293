import * as v from 'valibot';
import { isPersonalAccountType, type SavingsAccount } from './savingsAccount';
import type { SavingsPlan } from './savingsPlan';

/** The upper limit is the account's `availableCents`; its field error is `amount_exceeds_available`. */
export const withdrawalAmountSchema = v.pipe(
  v.number('amount_invalid'),
  v.safeInteger('amount_invalid'),
  v.minValue(1, 'amount_not_positive'),
);

/** Returns the accounts that the plan lets the member withdraw from. With none, Withdraw is hidden. */
export function listWithdrawalAccounts(plan: SavingsPlan): SavingsAccount[] {
  return plan.withdrawalsAllowed ? plan.accounts.filter(({ type }) => isPersonalAccountType(type)) : [];
}
