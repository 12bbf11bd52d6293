import type { EndpointResponse } from '@tandem/core';
import type { postBankFileResultEndpoint } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';
import { mapChunks } from '../../db/mapChunks';
import { confirmPayments } from '../payments/confirmPayments';
import { failPayments } from '../payments/failPayments';
import { failPayout } from '../payouts/failPayout';
import { settlePayouts } from '../payouts/settlePayouts';
import { lockPlans } from '../plans/lockPlan';
import { listBankFileItems, type StoredBankFileItem } from './listBankFileItems';
import { assertReferencesMatch } from './references';

function listIds(items: StoredBankFileItem[], field: 'planId' | 'paymentId' | 'payoutId'): string[] {
  return items.flatMap((item) => item[field] ?? []);
}

/** Each item's current status decides what happens to it, so a repeated result changes nothing and Failed is final. */
export async function postBankFileResult(
  transaction: DatabaseTransaction,
  bankFileId: string,
  returnedReferences: string[],
  now: Date,
): Promise<EndpointResponse<typeof postBankFileResultEndpoint>> {
  // The row's lock serializes the results of one file.
  await transaction.updateTable('bankFiles').set({ resultPostedAt: now }).where('id', '=', bankFileId).execute();
  const items = await listBankFileItems(transaction, bankFileId);
  assertReferencesMatch('returnedReferences', returnedReferences, items);
  const returned = new Set(returnedReferences);
  const returnedItems = items.filter(({ reference, status }) => returned.has(reference) && status !== 'Failed');
  const settledItems = items.filter(({ reference, status }) => !returned.has(reference) && status === 'Exported');
  const settledDebits = settledItems.filter(({ paymentId }) => paymentId !== null);

  // The steps below lock these plans again, but only one statement takes them all in order.
  await lockPlans(transaction, listIds([...settledDebits, ...returnedItems], 'planId'));
  await settlePayouts(transaction, listIds(settledItems, 'payoutId'), now);
  await mapChunks(listIds(settledDebits, 'paymentId'), async (paymentIds) => {
    await confirmPayments(transaction, paymentIds, now);
    return [];
  });
  await failPayments(transaction, listIds(returnedItems, 'paymentId'), now);
  for (const payoutId of listIds(returnedItems, 'payoutId')) {
    await failPayout(transaction, payoutId, now);
  }

  const failedCount = (await listBankFileItems(transaction, bankFileId)).filter(
    ({ status }) => status === 'Failed',
  ).length;
  return { settledCount: items.length - failedCount, failedCount };
}
