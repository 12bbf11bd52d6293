import { maskBankAccount, type BankAccount, type DepositAccount } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { encryptBankAccount } from '../../security/bankAccountEncryption';
import type { EncryptionKeys } from '../../security/fieldEncryption';
import { getPlanWithFeature } from '../insurance/findPlanWithFeature';
import { notifyPlanMember } from '../notifications/notifyMember';
import { lockPlan } from '../plans/lockPlan';

export async function saveDepositAccount(
  transaction: DatabaseTransaction,
  encryptionKeys: EncryptionKeys,
  { planId, bankAccount }: { planId: string; bankAccount: BankAccount },
  now: Date,
): Promise<DepositAccount> {
  await lockPlan(transaction, planId);
  const plan = await transaction.selectFrom('plans').select('type').where('id', '=', planId).executeTakeFirstOrThrow();
  if (plan.type === 'insurance') {
    await getPlanWithFeature(transaction, 'directDeposit', planId);
  }
  const columns = { ...encryptBankAccount(encryptionKeys, bankAccount), updatedAt: now };
  await transaction
    .insertInto('depositAccounts')
    .values({ planId, ...columns })
    .onConflict((conflict) => conflict.column('planId').doUpdateSet(columns))
    .execute();
  await notifyPlanMember(transaction, planId, { kind: 'depositAccountChanged', subjectId: planId }, now);
  return { ...maskBankAccount(bankAccount), updatedAt: now.toISOString() };
}
