import type { Language } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';

export function getRecipient(
  transaction: DatabaseTransaction,
  memberId: string,
): Promise<{ email: string; language: Language }> {
  return transaction
    .selectFrom('members')
    .select(['email', 'language'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
}
