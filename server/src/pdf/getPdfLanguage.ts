import type { Language } from '@tandem/core';
import type { DatabaseTransaction } from '../db/Database';

/** `transaction` is a member transaction. Without `requestedLanguage`, the member's saved language applies. */
export async function getPdfLanguage(
  transaction: DatabaseTransaction,
  requestedLanguage?: Language,
): Promise<Language> {
  return (
    requestedLanguage ?? (await transaction.selectFrom('members').select('language').executeTakeFirstOrThrow()).language
  );
}
