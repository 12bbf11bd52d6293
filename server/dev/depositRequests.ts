import type { BankAccount, EndpointInput, saveDepositAccountEndpoint } from '@tandem/core';

// The app's tests import this module, so it imports only types.

/** Desjardins, ending in 4821. */
export const SAMPLE_BANK_ACCOUNT: BankAccount = { institution: '815', transit: '20030', accountNumber: '0734821' };

export function buildDepositAccountRequest(
  { planId, password }: { planId: string; password: string },
  overrides: Partial<BankAccount> = {},
): EndpointInput<typeof saveDepositAccountEndpoint> {
  return {
    params: { planId },
    body: { bankAccount: { ...SAMPLE_BANK_ACCOUNT, ...overrides }, reauthentication: { method: 'password', password } },
  };
}
