import { cancelMandateEndpoint, getMandateEndpoint } from '@tandem/core';
import { listShortfallsEndpoint, resolveShortfallEndpoint } from '@tandem/core/back-office';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { getHomeSavingsPlan, recordPayroll, recordPrices } from '../../../test/createSavingsMember';
import { createTestServer } from '../../../test/createTestServer';
import {
  addDepositAccount,
  submitContribution,
  countEmails,
  createContributingMember,
  createMandateHolder,
  getMemberTransaction,
  sendWithdrawal,
} from '../../../test/savingsPayments';
import { sendAgainstPlanLock } from '../../../test/sendAgainstPlanLock';
import { runOwnerTransaction } from '../../db/transactions';
import { handlePaymentEvent } from './handlePaymentEvent';

const fakeGatewayServer = await createTestServer();

const FAILURE_SUBJECT = 'Your contribution didn’t go through';

describe.each([
  ['production', fakeGatewayServer.withProductionGateway()],
  ['fake', fakeGatewayServer],
])('events with the %s gateway', (_name, server) => {
  /** A member with $100.00 and a Pending contribution of $50.00, at a price that divides neither. */
  async function createPendingContribution() {
    const member = await createContributingMember(server);
    await recordPrices(server, member, '2026-06-12', '13.3719');
    await recordPayroll(server, member, 10_000);
    return { member, id: await submitContribution(member, 5000) };
  }

  it('changes the balance once when payment.confirmed arrives twice concurrently', async () => {
    const { member, id } = await createPendingContribution();

    await sendAgainstPlanLock(server, member.planId, () => [
      server.payments.sendPaymentEvent(id, 'confirmed'),
      server.payments.sendPaymentEvent(id, 'confirmed'),
    ]);

    const plan = await getHomeSavingsPlan(member);
    expect(plan.recentTransactions[0]).toMatchObject({ id, status: 'Settled' });
    expect(plan.balanceCents).toBe(15_000);
  });

  it('reverses once and emails once when payment.failed arrives twice concurrently', async () => {
    const { member, id } = await createPendingContribution();
    await server.payments.sendPaymentEvent(id, 'confirmed');

    await sendAgainstPlanLock(server, member.planId, () => [
      server.payments.sendPaymentEvent(id, 'failed'),
      server.payments.sendPaymentEvent(id, 'failed'),
    ]);

    expect(await getHomeSavingsPlan(member)).toMatchObject({ balanceCents: 10_000 });
    expect(await countEmails(server, member, FAILURE_SUBJECT)).toBe(1);
  });

  it.each([
    ['confirmed', 'failed'],
    ['failed', 'confirmed'],
  ] as const)('ends Failed with the original balance after %s then %s', async (firstOutcome, secondOutcome) => {
    const { member, id } = await createPendingContribution();
    await server.payments.sendPaymentEvent(id, firstOutcome);

    await server.payments.sendPaymentEvent(id, secondOutcome);

    expect(await getMemberTransaction(member, id)).toMatchObject({ status: 'Failed' });
    expect(await getHomeSavingsPlan(member)).toMatchObject({ balanceCents: 10_000 });
  });

  it('keeps a mandate Cancelled when mandate.activated arrives after mandate.cancelled', async () => {
    const member = await createMandateHolder(server);
    await server.payments.sendMandateEvent(member.mandateId, 'cancelled');

    await server.payments.sendMandateEvent(member.mandateId, 'activated');

    expect(await member.client.call(getMandateEndpoint, { params: member })).toMatchObject({ status: 'Cancelled' });
  });

  it('fails the unsent contributions of a mandate that failed', async () => {
    const { member, id } = await createPendingContribution();

    await server.payments.sendMandateEvent(member.mandateId, 'failed');

    expect(await getMemberTransaction(member, id)).toMatchObject({ status: 'Failed' });
  });

  it('keeps a settled contribution when its mandate is cancelled', async () => {
    const { member, id } = await createPendingContribution();
    await server.payments.sendPaymentEvent(id, 'confirmed');

    await member.client.call(cancelMandateEndpoint, { params: member });

    expect(await getMemberTransaction(member, id)).toMatchObject({ status: 'Settled' });
  });
});

describe('a returned debit', () => {
  const server = fakeGatewayServer;

  /** The member contributed $50.00 and withdrew $30.00 of it before the bank returned the debit. */
  async function createShortfall() {
    const member = await createContributingMember(server);
    const id = await submitContribution(member, 5000);
    await server.payments.sendPaymentEvent(id, 'confirmed');
    await addDepositAccount(member);
    await sendWithdrawal(member, 3000);
    server.clock.advance({ days: 5 });
    await server.payments.sendPaymentEvent(id, 'failed');
    return { member, id };
  }

  it('sells what is left, dated the day of the return', async () => {
    const { member, id } = await createShortfall();

    const { trades } = await getMemberTransaction(member, id);

    expect(trades.at(-1)).toMatchObject({ isReversal: true, units: '-2.000000', postedOn: '2026-06-20' });
    expect((await getHomeSavingsPlan(member)).accounts[0]?.holdings).toEqual([]);
  });

  it('reports the shortfall to the back office', async () => {
    const { id } = await createShortfall();

    const { shortfalls } = await server.backOffice.call(listShortfallsEndpoint, { query: {} });

    expect(shortfalls.at(-1)).toMatchObject({ transactionId: id, shortfallCents: 3000 });
  });

  it('blocks withdrawals', async () => {
    const { member } = await createShortfall();
    await recordPayroll(server, member, 10_000);

    expect(await sendWithdrawal(member, 1000)).toMatchObject({ status: 409, body: { code: 'shortfall_outstanding' } });
  });

  it('stops blocking withdrawals once the back office resolves it', async () => {
    const { member, id } = await createShortfall();

    await server.backOffice.call(resolveShortfallEndpoint, { params: { transactionId: id } });

    expect(await getHomeSavingsPlan(member)).toMatchObject({ withdrawalBlock: null });
  });

  it("adds an entry to the member's inbox", async () => {
    const { id } = await createShortfall();

    const notifications = await server.dependencies.database.owner
      .selectFrom('notifications')
      .select('kind')
      .where('subjectId', '=', id)
      .execute();

    expect(notifications).toEqual([{ kind: 'contributionFailed' }]);
  });
});

describe('POST /payment-events', () => {
  const server = fakeGatewayServer;
  const event = { type: 'payment.confirmed', data: { paymentId: 'unknown' } } as const;

  it('refuses an unsigned event', async () => {
    const response = await server.client.inject({ method: 'POST', url: '/payment-events', payload: event });

    expect(response.statusCode).toBe(401);
  });

  it('refuses an event signed with another secret', async () => {
    const secret = `whsec_${Buffer.alloc(32, 'other').toString('base64')}`;

    expect(await server.payments.sendEvent(event, { secret })).toMatchObject({ status: 401 });
  });

  it('refuses an event signed six minutes ago', async () => {
    const signedAt = new Date(Date.now() - 6 * 60_000);

    expect(await server.payments.sendEvent(event, { signedAt })).toMatchObject({ status: 401 });
  });

  it('returns 404 for an unknown payment, so that its sender retries', async () => {
    expect(await server.payments.sendEvent(event)).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it('processes an event again after its handling failed midway', async () => {
    const { database } = server.dependencies;
    const member = await createContributingMember(server);
    const id = await submitContribution(member, 5000);
    const { gatewayPaymentId } = await database.owner
      .selectFrom('transactions')
      .select('gatewayPaymentId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const failedHandling = runOwnerTransaction(database, async (transaction) => {
      // The status is the handler's last write, after the units are bought.
      await sql`ALTER TABLE transactions ADD CONSTRAINT outage CHECK (status <> 'Settled') NOT VALID`.execute(
        transaction,
      );
      await handlePaymentEvent(
        transaction,
        { ...event, data: { paymentId: gatewayPaymentId ?? '' } },
        server.clock.now(),
      );
    });
    await expect(failedHandling).rejects.toThrow('outage');

    await server.payments.sendPaymentEvent(id, 'confirmed');

    expect(await getHomeSavingsPlan(member)).toMatchObject({ balanceCents: 5000 });
  });
});
