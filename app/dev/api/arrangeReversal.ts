import { createWithdrawalEndpoint, listTransactionsEndpoint } from '@tandem/core';
import { reverseTransactionEndpoint } from '@tandem/core/back-office';
import { arrangeSavings } from './arrangeSavings';
import type { Credentials, DevApi } from './createDevApi';

/** Links a savings plan whose $500 payroll contribution the insurer reversed after `member` withdrew $200 of it. */
export async function arrangeReversal(api: DevApi, member: Credentials): Promise<void> {
  await arrangeSavings(api, member, { balanceCents: 50_000, hasDepositAccount: true });
  const callAsMember = await api.signIn(member);
  const [contribution] = (await callAsMember(listTransactionsEndpoint, { query: {} })).transactions;
  if (!contribution) {
    throw new Error(`the plan of ${member.email} has no payroll contribution`);
  }
  await callAsMember(createWithdrawalEndpoint, {
    body: {
      id: crypto.randomUUID(),
      accountId: contribution.accountId,
      amountCents: 20_000,
      reauthentication: { method: 'password', password: member.password },
    },
  });
  await api.callBackOffice(reverseTransactionEndpoint, {
    params: { transactionId: contribution.id },
    body: { reason: 'Recorded for the wrong member' },
  });
}
