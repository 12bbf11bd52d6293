import type { Transaction } from '@tandem/core';
import type { Insertable } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import type { Transactions } from '../../db/schema';
import { ApiError } from '../../http/ApiError';
import { findTransaction } from './getTransaction';

type TransactionRequest = Pick<Transaction, 'id' | 'kind' | 'accountId' | 'amountCents'>;

/** Returns the transaction that an earlier copy of `request` created. The same id with other content is refused. */
export async function findRepeatedTransaction(
  transaction: DatabaseTransaction,
  { id, kind, accountId, amountCents }: TransactionRequest,
): Promise<Transaction | undefined> {
  const existing = await findTransaction(transaction, id);
  if (
    existing &&
    (existing.kind !== kind || existing.accountId !== accountId || existing.amountCents !== amountCents)
  ) {
    throw new ApiError('id_conflict', `transaction ${id} exists with other content`);
  }
  return existing;
}

/** Call `findRepeatedTransaction` first, under the plan's lock: a conflict here is another plan's transaction. */
export async function insertMemberTransaction(
  transaction: DatabaseTransaction,
  row: Omit<Insertable<Transactions>, 'source'>,
): Promise<void> {
  await transaction
    .insertInto('transactions')
    .values({ ...row, source: 'member' })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('id_conflict', `transaction ${row.id} exists in another plan`));
}
