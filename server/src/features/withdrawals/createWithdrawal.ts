import {
  calculateWithholding,
  listWithdrawalAccounts,
  type SavingsAccount,
  type SavingsPlan,
  type Transaction,
  type WithdrawalRequest,
} from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { postOrder } from '../ledger/postOrders';
import { createPayout } from '../payouts/createPayout';
import { lockPlan } from '../plans/lockPlan';
import { getSavingsAccount } from '../savings/getSavingsAccount';
import { getSavingsPlan } from '../savings/getSavingsPlan';
import { getTransaction } from '../transactions/getTransaction';
import { findRepeatedTransaction, insertMemberTransaction } from '../transactions/insertMemberTransaction';

/** Returns the account of `request`, or throws the first rule that forbids the withdrawal. */
function getWithdrawableAccount(plan: SavingsPlan, { accountId, amountCents }: WithdrawalRequest): SavingsAccount {
  const account = listWithdrawalAccounts(plan).find(({ id }) => id === accountId);
  if (!account) {
    throw new ApiError('withdrawals_not_allowed', `plan ${plan.id} allows no withdrawal from account ${accountId}`);
  }
  if (plan.withdrawalBlock === 'shortfall') {
    throw new ApiError('shortfall_outstanding', `plan ${plan.id} has an unresolved shortfall`);
  }
  if (plan.withdrawalBlock === 'irrevocableBeneficiary') {
    throw new ApiError(
      'beneficiary_consent_required',
      `plan ${plan.id} has an irrevocable beneficiary without consent`,
    );
  }
  if (amountCents > account.availableCents) {
    const message = `amountCents (${amountCents}) exceeds availableCents (${account.availableCents})`;
    throw new ApiError('available_balance_exceeded', message, { remainingCents: account.availableCents });
  }
  if (plan.depositAccount === null) {
    throw new ApiError('deposit_account_required', `plan ${plan.id} has no deposit account`);
  }
  return account;
}

/** Sells the units now, so that the money cannot be withdrawn twice. The withdrawal settles with its payout. */
export async function createWithdrawal(
  transaction: DatabaseTransaction,
  request: WithdrawalRequest,
  now: Date,
): Promise<Transaction> {
  const { id, accountId, amountCents } = request;
  const { planId } = await getSavingsAccount(transaction, accountId);
  await lockPlan(transaction, planId);
  const repeatedWithdrawal = await findRepeatedTransaction(transaction, { ...request, kind: 'Withdrawal' });
  if (repeatedWithdrawal) {
    return repeatedWithdrawal;
  }
  const plan = await getSavingsPlan(transaction, planId, now);
  const account = getWithdrawableAccount(plan, request);
  const withholding = calculateWithholding({
    accountType: account.type,
    province: plan.province,
    grossCents: amountCents,
  });

  await insertMemberTransaction(transaction, {
    id,
    planId,
    accountId,
    kind: 'Withdrawal',
    status: 'Pending',
    amountCents,
    occurredAt: now,
    federalTaxCents: withholding.federalCents,
    provincialTaxCents: withholding.provincialCents,
    taxProvince: plan.province,
  });
  const changeCents = await postOrder(transaction, {
    transactionId: id,
    planId,
    accountId,
    postedOn: plan.valuationDate,
    isReversal: false,
    order: { type: 'sell', amountCents },
  });
  // The plan's lock does not stop a lower price from being recorded between the check and the sale.
  if (changeCents !== -amountCents) {
    const message = `amountCents (${amountCents}) exceeds balanceCents (${-changeCents}) at the latest prices`;
    throw new ApiError('available_balance_exceeded', message, { remainingCents: -changeCents });
  }
  await createPayout(transaction, { withdrawalId: id, planId, amountCents: withholding.netCents }, now);
  return getTransaction(transaction, id);
}
