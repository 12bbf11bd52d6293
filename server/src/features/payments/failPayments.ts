import type { DatabaseTransaction } from '../../db/Database';
import { reverseDeposit } from '../ledger/reverseDeposit';
import { notifyPlanMember } from '../notifications/notifyMember';
import { recordPaymentOutcome } from './recordPaymentOutcome';

/** A bank can return a debit after it settled. The account then repays what it can, and the rest is a shortfall. */
export async function failPayments(transaction: DatabaseTransaction, paymentIds: string[], now: Date): Promise<void> {
  const contributions = await recordPaymentOutcome(transaction, paymentIds, 'Failed', now);
  for (const { status, amountCents, ...posting } of contributions.filter(({ status }) => status !== 'Failed')) {
    const shortfallCents = status === 'Settled' ? await reverseDeposit(transaction, posting, amountCents) : 0;
    const { transactionId, planId } = posting;
    await transaction
      .updateTable('transactions')
      .set({ status: 'Failed', shortfallCents })
      .where('id', '=', transactionId)
      .execute();
    await notifyPlanMember(transaction, planId, { kind: 'contributionFailed', subjectId: transactionId }, now);
  }
}
