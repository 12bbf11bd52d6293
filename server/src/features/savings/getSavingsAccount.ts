import type { SavingsAccountType } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';

export async function getSavingsAccount(
  transaction: DatabaseTransaction,
  accountId: string,
): Promise<{ planId: string; type: SavingsAccountType }> {
  const account = await transaction
    .selectFrom('savingsAccounts')
    .select(['planId', 'type'])
    .where('id', '=', accountId)
    .executeTakeFirst();
  if (!account) {
    throw new ApiError('not_found', `savings account ${accountId} does not exist`);
  }
  return account;
}
