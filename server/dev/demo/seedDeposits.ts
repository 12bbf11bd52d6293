import { saveDepositAccountEndpoint } from '@tandem/core';
import { runOwnerTransaction } from '../../src/db/transactions';
import { exportPayouts } from '../../src/features/payouts/exportPayouts';
import { settlePayouts } from '../../src/features/payouts/settlePayouts';
import { buildDepositAccountRequest } from '../depositRequests';
import type { DemoContext } from './DemoContext';

export async function seedDepositAccount({ member }: DemoContext, planId: string): Promise<void> {
  const request = buildDepositAccountRequest({ planId, password: member.password });
  await member.client.call(saveDepositAccountEndpoint, request);
}

/** Simulates the bank: every Pending payout is exported and settles at the clock's current time. */
export function settlePendingPayouts({ api }: DemoContext): Promise<void> {
  const { database, config, clock } = api.dependencies;
  return runOwnerTransaction(database, async (transaction) => {
    const payouts = await exportPayouts(transaction, config.encryptionKeys, clock.now());
    await settlePayouts(
      transaction,
      payouts.map(({ id }) => id),
      clock.now(),
    );
  });
}
