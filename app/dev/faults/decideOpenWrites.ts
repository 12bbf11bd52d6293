import { decideClaimEndpoint, startClaimReviewEndpoint } from '@tandem/core/back-office';
import type { ProductionStack } from '@tandem/server/dev/production/startProductionStack';
import { createDevApi } from '../api/createDevApi';
import type { Write } from './generateWrite';

const MAX_CONCURRENT_DECISION_COUNT = 8;

async function decideClaim(serverUrl: string, claimId: string, isPaid: boolean): Promise<void> {
  const { callBackOffice } = createDevApi(serverUrl);
  await callBackOffice(startClaimReviewEndpoint, { params: { claimId } });
  await callBackOffice(decideClaimEndpoint, {
    params: { claimId },
    // Two generated claims can have the same amount.
    body: isPaid
      ? { status: 'Paid', isSeparateExpense: true }
      : { status: 'Rejected', rejectionReason: 'other', reason: 'Illegible receipt' },
  });
}

/**
 * Plays the back office and the bank for some of the open claims and Pending contributions, and returns their count.
 * A decision that a fault interrupts leaves its record open, so a later call repeats it.
 */
export async function decideOpenWrites(stack: ProductionStack, writes: Write[]): Promise<number> {
  const claims = await stack.database.owner
    .selectFrom('claims')
    .select('id')
    .where('status', 'in', ['Submitted', 'InReview'])
    .limit(MAX_CONCURRENT_DECISION_COUNT)
    .execute();
  const contributions = await stack.database.owner
    .selectFrom('transactions')
    .select(['id', 'gatewayPaymentId'])
    .where('status', '=', 'Pending')
    .limit(MAX_CONCURRENT_DECISION_COUNT)
    .execute();
  const getOutcome = (id: string): Write['outcome'] | undefined => writes.find((write) => write.id === id)?.outcome;

  const server = stack.getServer();
  if (!server.hasExited()) {
    await Promise.allSettled([
      ...claims.map(({ id }) => decideClaim(server.url, id, getOutcome(id) === 'Paid')),
      ...contributions.map(({ id, gatewayPaymentId }) =>
        stack.sendPaymentEvent({
          type: getOutcome(id) === 'Settled' ? 'payment.confirmed' : 'payment.failed',
          data: { paymentId: gatewayPaymentId ?? '' },
        }),
      ),
    ]);
  }
  return claims.length + contributions.length;
}
