import { randomUUID } from 'node:crypto';
import { getClaimEndpoint, saveDepositAccountEndpoint, type BankAccount } from '@tandem/core';
import { decideClaimEndpoint, recordCardClaimEndpoint } from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import { buildDepositAccountRequest } from '../../../dev/depositRequests';
import { createInsuredMember, getHomeInsurancePlan, type InsuredMember } from '../../../test/createInsuredMember';
import { createTestServer, TEST_TODAY } from '../../../test/createTestServer';
import { countEmails } from '../../../test/savingsPayments';
import { createClaimInReview, createDecidedClaim } from '../../../test/testClaims';
import { runOwnerTransaction } from '../../db/transactions';
import { exportPayouts } from './exportPayouts';
import { failPayout } from './failPayout';
import { settlePayouts } from './settlePayouts';

const server = await createTestServer();
const { database, config } = server.dependencies;
const OTHER_ACCOUNT = { institution: '003', transit: '00012', accountNumber: '1000099' };

function saveAccount(member: InsuredMember, overrides?: Partial<BankAccount>) {
  return member.client.call(saveDepositAccountEndpoint, buildDepositAccountRequest(member, overrides));
}

async function exportPlanPayouts({ planId }: InsuredMember) {
  const payouts = await runOwnerTransaction(database, (transaction) =>
    exportPayouts(transaction, config.encryptionKeys, server.clock.now()),
  );
  return payouts.filter((payout) => payout.planId === planId);
}

function recordSettlement(payoutId: string) {
  return runOwnerTransaction(database, (transaction) => settlePayouts(transaction, [payoutId], server.clock.now()));
}

function recordReturn(payoutId: string) {
  return runOwnerTransaction(database, (transaction) => failPayout(transaction, payoutId, server.clock.now()));
}

async function getPayout(member: InsuredMember, claimId: string) {
  const claim = await member.client.call(getClaimEndpoint, { params: { claimId } });
  return claim.payout;
}

/** A $72 payout to the account ending in 4821. */
async function createPendingPayout() {
  const member = await createInsuredMember(server);
  await saveAccount(member);
  const claim = await createDecidedClaim(server, member);
  return { member, claimId: claim.id };
}

async function createExportedPayout() {
  const { member, claimId } = await createPendingPayout();
  const [payout] = await exportPlanPayouts(member);
  return { member, claimId, payoutId: payout?.id ?? '' };
}

describe('a claim decision', () => {
  it('creates a Pending payout to the deposit account', async () => {
    const { member, claimId } = await createPendingPayout();

    expect(await getPayout(member, claimId)).toEqual({ status: 'Pending', accountLast4: '4821' });
  });

  it('creates one payout when it is sent five times concurrently', async () => {
    const member = await createInsuredMember(server);
    const claim = await createClaimInReview(server, member);
    const request = { params: { claimId: claim.id }, body: { status: 'Paid' as const } };

    await Promise.all(Array.from({ length: 5 }, () => server.backOffice.call(decideClaimEndpoint, request)));

    expect(await getHomeInsurancePlan(member)).toMatchObject({ pendingPayoutCents: 7200 });
  });

  it('asks for an account when the plan has none', async () => {
    const member = await createInsuredMember(server);

    await createDecidedClaim(server, member);

    expect(await countEmails(server, member, 'Tell us where to deposit your money')).toBe(1);
  });

  it('does not ask for an account when the plan has one', async () => {
    const { member } = await createPendingPayout();

    expect(await countEmails(server, member, 'Tell us where to deposit your money')).toBe(0);
  });

  it.each([
    ['a rejection', { status: 'Rejected', rejectionReason: 'duplicate' }],
    ['$0', { status: 'Paid', adjustment: { paidCents: 0, reason: 'Paid by the province.' } }],
  ] as const)('creates no payout for %s', async (_description, decision) => {
    const member = await createInsuredMember(server);

    const claim = await createDecidedClaim(server, member, {}, decision);

    expect(claim.payout).toBeNull();
  });

  it('creates no payout in a plan without the directDeposit feature', async () => {
    const member = await createInsuredMember(server, { contract: { features: [{ feature: 'health' }] } });

    const claim = await createDecidedClaim(server, member);

    expect(claim).toMatchObject({ paidCents: 7200, payout: null });
  });

  it('creates no payout for a claim billed through the card', async () => {
    const { planId } = await createInsuredMember(server);
    const expense = { patientId: null, serviceDate: TEST_TODAY, providerName: 'Centre Élan', amountCents: 9500 };

    const claim = await server.backOffice.call(recordCardClaimEndpoint, {
      params: { externalId: randomUUID() },
      body: { planId, benefitCode: 'physiotherapy', ...expense },
    });

    expect(claim).toMatchObject({ paidCents: 7200, payout: null });
  });
});

describe('exportPayouts', () => {
  it('takes the account that the plan has at export', async () => {
    const { member, claimId } = await createPendingPayout();
    await saveAccount(member, OTHER_ACCOUNT);

    const payouts = await exportPlanPayouts(member);

    expect(payouts).toMatchObject([
      { claimId, amountCents: 7200, holderName: 'Camille Tremblay', bankAccount: OTHER_ACCOUNT },
    ]);
  });

  it('keeps the exported account when the member changes theirs', async () => {
    const { member, claimId } = await createExportedPayout();

    await saveAccount(member, OTHER_ACCOUNT);

    expect(await getPayout(member, claimId)).toEqual({ status: 'Exported', accountLast4: '4821' });
  });

  it('leaves a payout without an account Pending', async () => {
    const member = await createInsuredMember(server);
    const claim = await createDecidedClaim(server, member);

    await exportPlanPayouts(member);

    expect(await getPayout(member, claim.id)).toEqual({ status: 'Pending', accountLast4: null });
  });

  it('returns a payout from only one of five concurrent exports', async () => {
    const { member } = await createPendingPayout();

    const exports = await Promise.all(Array.from({ length: 5 }, () => exportPlanPayouts(member)));

    expect(exports.flat()).toHaveLength(1);
  });
});

describe('settlePayouts', () => {
  it('settles an Exported payout', async () => {
    const { member, claimId, payoutId } = await createExportedPayout();

    await recordSettlement(payoutId);

    expect(await getPayout(member, claimId)).toEqual({ status: 'Settled', accountLast4: '4821' });
  });

  it('ignores a payout that has failed', async () => {
    const { member, claimId, payoutId } = await createExportedPayout();
    await recordReturn(payoutId);

    await recordSettlement(payoutId);

    expect(await getPayout(member, claimId)).toEqual({ status: 'Pending', accountLast4: null });
  });
});

describe('failPayout', () => {
  it('refuses an unknown payout', async () => {
    await expect(recordReturn(randomUUID())).rejects.toMatchObject({ code: 'not_found' });
  });

  it('clears the account that the bank refused', async () => {
    const { member, payoutId } = await createExportedPayout();

    await recordReturn(payoutId);

    expect(await getHomeInsurancePlan(member)).toMatchObject({ depositAccount: null });
  });

  it('keeps an account that the member entered after the export', async () => {
    const { member, payoutId } = await createExportedPayout();
    await saveAccount(member, OTHER_ACCOUNT);

    await recordReturn(payoutId);

    expect(await getHomeInsurancePlan(member)).toMatchObject({ depositAccount: { accountLast4: '0099' } });
  });

  it('replaces the payout once when the return is repeated', async () => {
    const { member, payoutId } = await createExportedPayout();

    await Promise.all([recordReturn(payoutId), recordReturn(payoutId)]);

    expect(await getHomeInsurancePlan(member)).toMatchObject({ pendingPayoutCents: 7200 });
  });

  it('notifies the member once when the return is repeated', async () => {
    const { member, payoutId } = await createExportedPayout();

    await Promise.all([recordReturn(payoutId), recordReturn(payoutId)]);

    expect(await countEmails(server, member, 'Your bank returned a deposit')).toBe(1);
  });

  it('pays a payout that was returned after it settled to the next account', async () => {
    const { member, claimId, payoutId } = await createExportedPayout();
    await recordSettlement(payoutId);
    await recordReturn(payoutId);
    await saveAccount(member, OTHER_ACCOUNT);

    const payouts = await exportPlanPayouts(member);

    expect(payouts).toMatchObject([{ claimId, amountCents: 7200, bankAccount: OTHER_ACCOUNT }]);
  });
});
