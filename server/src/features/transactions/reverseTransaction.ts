import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { getAllocation } from '../ledger/loadAllocations';
import { postOrder } from '../ledger/postOrders';
import { reverseDeposit } from '../ledger/reverseDeposit';
import { getPlanTermsForUpdate } from '../savings/getPlanTerms';

/**
 * Moves the transaction's amount back at today's prices and marks it Failed; its ledger entries stay. Repeating it
 * changes nothing. A member's own transaction is refused, because a reversal would not move their bank's money.
 */
export async function reverseTransaction(
  transaction: DatabaseTransaction,
  transactionId: string,
  reversalReason: string,
  now: Date,
): Promise<{ shortfallCents: number }> {
  const query = transaction
    .selectFrom('transactions')
    .select(['planId', 'accountId', 'externalId', 'kind', 'status', 'amountCents', 'shortfallCents'])
    .where('id', '=', transactionId);
  const { planId, accountId, externalId, kind, amountCents } = await query.executeTakeFirstOrThrow(
    () => new ApiError('not_found', `transaction ${transactionId} does not exist`),
  );
  if (externalId === null) {
    throw new ApiError('transaction_not_reversible', `transaction ${transactionId} was requested by the member`);
  }
  const { today } = await getPlanTermsForUpdate(transaction, planId, now);
  const current = await query.executeTakeFirstOrThrow();
  if (current.status === 'Failed') {
    return { shortfallCents: current.shortfallCents };
  }

  const posting = { transactionId, planId, accountId, postedOn: today };
  let shortfallCents = 0;
  if (kind === 'Fee') {
    const allocation = await getAllocation(transaction, planId);
    await postOrder(transaction, { ...posting, isReversal: true, order: { type: 'buy', amountCents, allocation } });
  } else {
    shortfallCents = await reverseDeposit(transaction, posting, amountCents);
  }
  await transaction
    .updateTable('transactions')
    .set({ status: 'Failed', reversalReason, shortfallCents })
    .where('id', '=', transactionId)
    .execute();
  return { shortfallCents };
}
