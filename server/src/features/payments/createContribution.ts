import { isPersonalAccountType, type ContributionRequest, type Transaction } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import type { PaymentGateway } from '../../payments/PaymentGateway';
import { notifyPlanMember } from '../notifications/notifyMember';
import { assertEnrolled, assertFeature, assertNotEnded, getPlanTermsForUpdate } from '../savings/getPlanTerms';
import { getSavingsAccount } from '../savings/getSavingsAccount';
import { getTransaction } from '../transactions/getTransaction';
import { findRepeatedTransaction, insertMemberTransaction } from '../transactions/insertMemberTransaction';

/** The lock makes a concurrent cancellation wait, so that it also fails this contribution. */
async function lockActiveMandate(transaction: DatabaseTransaction): Promise<{ id: string; gatewayMandateId: string }> {
  const mandate = await transaction
    .selectFrom('mandates')
    .select(['id', 'gatewayMandateId', 'status', 'activatesOn'])
    .where('status', 'in', ['PendingSubmission', 'Active'])
    .forShare()
    .executeTakeFirst();
  if (!mandate) {
    throw new ApiError('mandate_required', 'the member has no open mandate');
  }
  if (mandate.status !== 'Active') {
    throw new ApiError('mandate_not_active', `mandate ${mandate.id} activates on ${mandate.activatesOn}`);
  }
  return mandate;
}

/** `transaction` is a member transaction. The contribution buys units only when its payment is confirmed. */
export async function createContribution(
  transaction: DatabaseTransaction,
  paymentGateway: PaymentGateway,
  request: ContributionRequest,
  now: Date,
): Promise<Transaction> {
  const account = await getSavingsAccount(transaction, request.accountId);
  const plan = await getPlanTermsForUpdate(transaction, account.planId, now);
  const repeatedContribution = await findRepeatedTransaction(transaction, { ...request, kind: 'Contribution' });
  if (repeatedContribution) {
    return repeatedContribution;
  }
  assertFeature(plan, 'contributions');
  assertEnrolled(plan);
  assertNotEnded(plan);
  if (!isPersonalAccountType(account.type)) {
    throw new ApiError('feature_unavailable', `a member cannot contribute to an account of type ${account.type}`);
  }
  const mandate = await lockActiveMandate(transaction);

  const payment = await paymentGateway.createPayment(mandate.gatewayMandateId, request.amountCents);
  await insertMemberTransaction(transaction, {
    ...request,
    planId: plan.id,
    kind: 'Contribution',
    status: payment.status,
    occurredAt: now,
    mandateId: mandate.id,
    gatewayPaymentId: payment.id,
  });
  if (payment.status === 'Failed') {
    await notifyPlanMember(transaction, plan.id, { kind: 'contributionFailed', subjectId: request.id }, now);
  }
  return getTransaction(transaction, request.id);
}
