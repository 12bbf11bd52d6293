import { randomUUID } from 'node:crypto';
import { createWithdrawalEndpoint, saveAddressEndpoint, saveBeneficiariesEndpoint } from '@tandem/core';
import { describe, expect, it } from 'vitest';
import type { SavingsOverrides } from '../../../dev/createSavingsPlan';
import { createSavingsMember, getAccountId, getHomeSavingsPlan, recordPrices } from '../../../test/createSavingsMember';
import { createTestServer } from '../../../test/createTestServer';
import {
  addDepositAccount,
  buildWithdrawalRequest,
  getMemberTransaction,
  sendWithdrawal,
} from '../../../test/savingsPayments';
import { runMemberTransaction, runOwnerTransaction } from '../../db/transactions';
import { exportPayouts } from '../payouts/exportPayouts';
import { failPayout } from '../payouts/failPayout';
import { settlePayouts } from '../payouts/settlePayouts';
import { createWithdrawal } from './createWithdrawal';

const server = await createTestServer();
const { database, config } = server.dependencies;

const WRONG_PASSWORD = { method: 'password', password: 'not the password' } as const;

/** A Quebec member with $10,000.00 in the payroll account and a deposit account. */
async function createWithdrawingMember(overrides: SavingsOverrides = {}) {
  const member = await createSavingsMember(server, { balanceCents: 1_000_000, ...overrides });
  await addDepositAccount(member);
  return member;
}

describe('POST /savings/withdrawals', () => {
  it('returns a Pending withdrawal with its withholding', async () => {
    const member = await createWithdrawingMember();

    const response = await sendWithdrawal(member, 200_000);

    expect(response.body).toMatchObject({
      status: 'Pending',
      withholding: { federalCents: 10_000, provincialCents: 28_000, netCents: 162_000 },
      bankAccountLast4: '4821',
    });
  });

  it('sells the gross amount and creates a payout of the net amount', async () => {
    const member = await createWithdrawingMember();

    await sendWithdrawal(member, 200_000);

    expect(await getHomeSavingsPlan(member)).toMatchObject({ balanceCents: 800_000, pendingPayoutCents: 162_000 });
  });

  it("withholds by the province of the member's address", async () => {
    const member = await createWithdrawingMember();
    await member.client.call(saveAddressEndpoint, {
      body: { street: '1 Sample St', unit: null, city: 'Ottawa', province: 'ON', postalCode: 'K1A0B1' },
    });

    const response = await sendWithdrawal(member, 200_000);

    expect(response.body).toMatchObject({ withholding: { federalCents: 20_000, provincialCents: 0 } });
  });

  it('accepts one of ten concurrent withdrawals of the whole balance, which is then exactly 0', async () => {
    const member = await createWithdrawingMember();
    await recordPrices(server, member, '2026-06-12', '13.371933');
    // The route would stop half of them earlier, at the limit on concurrent reauthentications.
    const withdrawBalance = () =>
      runMemberTransaction(database, member.memberId, (transaction) =>
        createWithdrawal(transaction, buildWithdrawalRequest(member, 1_337_193), server.clock.now()),
      );

    const results = await Promise.allSettled(Array.from({ length: 10 }, withdrawBalance));

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    expect((await getHomeSavingsPlan(member)).accounts[0]).toMatchObject({ balanceCents: 0, holdings: [] });
  });

  it('withdraws once when the member confirms again after a lost response', async () => {
    const member = await createWithdrawingMember();
    const body = buildWithdrawalRequest(member, 1_000_000);
    const withdrawal = await member.client.call(createWithdrawalEndpoint, { body });

    const response = await member.client.send(createWithdrawalEndpoint, {
      body: { ...body, reauthentication: WRONG_PASSWORD },
    });

    expect(response).toEqual({ status: 200, body: withdrawal });
  });

  it('withdraws once for a request sent twice concurrently', async () => {
    const member = await createWithdrawingMember();
    const body = buildWithdrawalRequest(member, 100_000);

    await Promise.all([
      member.client.call(createWithdrawalEndpoint, { body }),
      member.client.call(createWithdrawalEndpoint, { body }),
    ]);

    expect(await getHomeSavingsPlan(member)).toMatchObject({ balanceCents: 900_000 });
  });

  it('requires reauthentication', async () => {
    const member = await createWithdrawingMember();

    const response = await member.client.send(createWithdrawalEndpoint, {
      body: { ...buildWithdrawalRequest(member, 1000), reauthentication: WRONG_PASSWORD },
    });

    expect(response).toMatchObject({ status: 403, body: { code: 'password_incorrect' } });
  });

  it('refuses one cent above the balance', async () => {
    const member = await createWithdrawingMember();

    expect(await sendWithdrawal(member, 1_000_001)).toMatchObject({
      status: 422,
      body: { code: 'available_balance_exceeded', remainingCents: 1_000_000 },
    });
  });

  it('refuses a plan that disallows withdrawals', async () => {
    const member = await createSavingsMember(server, { balanceCents: 10_000, plan: { withdrawalsAllowed: false } });

    expect(await sendWithdrawal(member, 1000)).toMatchObject({
      status: 403,
      body: { code: 'withdrawals_not_allowed' },
    });
  });

  it('refuses a pension', async () => {
    const member = await createWithdrawingMember({ group: { payrollAccountType: 'pension' } });
    const body = { ...buildWithdrawalRequest(member, 1000), accountId: await getAccountId(member, 'pension') };

    expect(await member.client.send(createWithdrawalEndpoint, { body })).toMatchObject({
      status: 403,
      body: { code: 'withdrawals_not_allowed' },
    });
  });

  it('refuses a plan with an irrevocable beneficiary', async () => {
    const member = await createWithdrawingMember();
    const spouse = {
      id: randomUUID(),
      name: 'Noor',
      relation: 'marriedSpouse',
      sharePct: 100,
      revocable: false,
    } as const;
    await member.client.call(saveBeneficiariesEndpoint, { params: member, body: { beneficiaries: [spouse] } });

    expect(await sendWithdrawal(member, 1000)).toMatchObject({
      status: 409,
      body: { code: 'beneficiary_consent_required' },
    });
  });

  it('refuses a plan without a deposit account', async () => {
    const member = await createSavingsMember(server, { balanceCents: 10_000 });

    expect(await sendWithdrawal(member, 1000)).toMatchObject({
      status: 409,
      body: { code: 'deposit_account_required' },
    });
  });
});

describe("a withdrawal's payout", () => {
  async function createSettledWithdrawal() {
    const member = await createWithdrawingMember();
    const { id } = await member.client.call(createWithdrawalEndpoint, { body: buildWithdrawalRequest(member, 1000) });
    const payouts = await runOwnerTransaction(database, (transaction) =>
      exportPayouts(transaction, config.encryptionKeys, server.clock.now()),
    );
    const payoutId = payouts.find(({ withdrawalId }) => withdrawalId === id)?.id ?? '';
    await runOwnerTransaction(database, (transaction) => settlePayouts(transaction, [payoutId], server.clock.now()));
    return { member, id, payoutId };
  }

  it('settles the withdrawal', async () => {
    const { member, id } = await createSettledWithdrawal();

    expect(await getMemberTransaction(member, id)).toMatchObject({ status: 'Settled' });
  });

  it('makes the withdrawal Pending again when the bank returns it', async () => {
    const { member, id, payoutId } = await createSettledWithdrawal();

    await runOwnerTransaction(database, (transaction) => failPayout(transaction, payoutId, server.clock.now()));

    expect(await getMemberTransaction(member, id)).toMatchObject({ status: 'Pending' });
  });
});
