import { SAMPLE_BANK_ACCOUNT } from '@tandem/server/dev/depositRequests';
import type { EntryContext } from './CatalogueEntry';

export async function fillBankAccount(
  { app }: EntryContext,
  institution = SAMPLE_BANK_ACCOUNT.institution,
): Promise<void> {
  await app.fill('deposits.fields.transit', SAMPLE_BANK_ACCOUNT.transit);
  await app.fill('deposits.fields.institution', institution);
  await app.fill('deposits.fields.accountNumber', SAMPLE_BANK_ACCOUNT.accountNumber);
}
