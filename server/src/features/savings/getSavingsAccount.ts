import type { SavingsAccountType } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';

export function getSavingsAccount(
  transaction: DatabaseTransaction,
  accountId: string,
): Promise<{ planId: string; type: SavingsAccountType }> {
  return transaction
    .selectFrom('savingsAccounts')
    .select(['planId', 'type'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `savings account ${accountId} does not exist`));
}
