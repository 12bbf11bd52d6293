import { maskBankAccount, type BankAccount, type MaskedBankAccount } from '@tandem/core';
import { decryptField, encryptField, type EncryptionKeys } from './fieldEncryption';

/** The columns that store a bank account. */
export interface EncryptedBankAccount extends MaskedBankAccount {
  encryptedAccountNumber: string;
}

export function encryptBankAccount(keys: EncryptionKeys, bankAccount: BankAccount): EncryptedBankAccount {
  return { ...maskBankAccount(bankAccount), encryptedAccountNumber: encryptField(keys, bankAccount.accountNumber) };
}

export function decryptBankAccount(
  keys: EncryptionKeys,
  { institution, transit, encryptedAccountNumber }: Omit<EncryptedBankAccount, 'accountLast4'>,
): BankAccount {
  return { institution, transit, accountNumber: decryptField(keys, encryptedAccountNumber) };
}
