import type { TermsAcceptance } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';

/** An earlier or repeated version changes nothing. `transaction` is a member transaction. */
export async function acceptTerms(
  transaction: DatabaseTransaction,
  { version, language, acceptedAt }: TermsAcceptance,
): Promise<void> {
  await transaction
    .updateTable('members')
    .set({ termsVersion: version, termsLanguage: language, termsAcceptedAt: acceptedAt })
    .where('termsVersion', '<', version)
    .execute();
}
