import type { Selectable } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import type { Payouts } from '../../db/schema';
import { ApiError } from '../../http/ApiError';
import { lockPlan } from '../plans/lockPlan';

/** Locks the payout's plan, then reads the payout. Only a payout that went to the bank can have a result. */
export async function getExportedPayoutForUpdate(
  transaction: DatabaseTransaction,
  payoutId: string,
): Promise<Selectable<Payouts>> {
  const query = transaction.selectFrom('payouts').where('id', '=', payoutId).where('status', '<>', 'Pending');
  const payout = await query.select('planId').executeTakeFirst();
  if (!payout) {
    throw new ApiError('not_found', `payout ${payoutId} does not exist or has not been exported`);
  }
  await lockPlan(transaction, payout.planId);
  return query.selectAll().executeTakeFirstOrThrow();
}
