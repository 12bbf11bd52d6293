import type { BankAccount } from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { decryptBankAccount } from '../../security/bankAccountEncryption';
import type { EncryptionKeys } from '../../security/fieldEncryption';
import { HOLDER_NAME_SQL } from '../plans/holderNameSql';

export interface ExportedPayout {
  id: string;
  planId: string;
  claimId: string | null;
  withdrawalId: string | null;
  amountCents: number;
  holderName: string;
  bankAccount: BankAccount;
}

/**
 * Marks as Exported every Pending payout whose plan has a deposit account, and copies that account to it. It is one
 * statement, so concurrent exports never share a payout. `payoutIds` limits it to those payouts.
 */
export async function exportPayouts(
  transaction: DatabaseTransaction,
  encryptionKeys: EncryptionKeys,
  now: Date,
  payoutIds?: string[],
): Promise<ExportedPayout[]> {
  const rows = await transaction
    .updateTable('payouts')
    .from('depositAccounts as account')
    .innerJoin('plans', 'plans.id', 'account.planId')
    .set((expression) => ({
      status: 'Exported',
      exportedAt: now,
      institution: expression.ref('account.institution'),
      transit: expression.ref('account.transit'),
      accountLast4: expression.ref('account.accountLast4'),
      encryptedAccountNumber: expression.ref('account.encryptedAccountNumber'),
    }))
    .whereRef('payouts.planId', '=', 'account.planId')
    .where('status', '=', 'Pending')
    .$if(payoutIds !== undefined, (query) => query.where(sql<boolean>`payouts.id = ANY (${payoutIds}::uuid[])`))
    .returning(['payouts.id', 'payouts.planId', 'claimId', 'withdrawalId', 'amountCents'])
    .returning(['account.institution', 'account.transit', 'account.encryptedAccountNumber'])
    .returning(HOLDER_NAME_SQL)
    .execute();
  return rows.map(({ institution, transit, encryptedAccountNumber, ...payout }) => ({
    ...payout,
    amountCents: Number(payout.amountCents),
    bankAccount: decryptBankAccount(encryptionKeys, { institution, transit, encryptedAccountNumber }),
  }));
}
