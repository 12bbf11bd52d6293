import type { EndpointResponse } from '@tandem/core';
import type { postBankFileResultEndpoint } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';
import { handlePaymentEvent } from '../payments/handlePaymentEvent';
import { failPayout } from '../payouts/failPayout';
import { settlePayout } from '../payouts/settlePayout';
import { listBankFileItems, type StoredBankFileItem } from './listBankFileItems';
import { assertReferencesMatch } from './references';

async function recordItemOutcome(
  transaction: DatabaseTransaction,
  { paymentId, payoutId }: StoredBankFileItem,
  isReturned: boolean,
  now: Date,
): Promise<void> {
  if (paymentId !== null) {
    const type = isReturned ? 'payment.failed' : 'payment.confirmed';
    await handlePaymentEvent(transaction, { type, data: { paymentId } }, now);
  } else if (payoutId !== null) {
    await (isReturned ? failPayout : settlePayout)(transaction, payoutId, now);
  }
}

/** The handlers decide from each item's current status, so a repeated result changes nothing and Failed is final. */
export async function postBankFileResult(
  transaction: DatabaseTransaction,
  bankFileId: string,
  returnedReferences: string[],
  now: Date,
): Promise<EndpointResponse<typeof postBankFileResultEndpoint>> {
  const items = await listBankFileItems(transaction, bankFileId);
  assertReferencesMatch('returnedReferences', returnedReferences, items);
  const returned = new Set(returnedReferences);
  const affectedItems = items.filter(({ reference, status }) => returned.has(reference) || status === 'Exported');

  // Each handler locks its plan. The order of the ids is that of a payroll batch, which prevents a deadlock.
  affectedItems.sort((first, second) => first.planId.localeCompare(second.planId));
  for (const item of affectedItems) {
    await recordItemOutcome(transaction, item, returned.has(item.reference), now);
  }
  await transaction.updateTable('bankFiles').set({ resultPostedAt: now }).where('id', '=', bankFileId).execute();

  const failedCount = (await listBankFileItems(transaction, bankFileId)).filter(
    ({ status }) => status === 'Failed',
  ).length;
  return { settledCount: items.length - failedCount, failedCount };
}
