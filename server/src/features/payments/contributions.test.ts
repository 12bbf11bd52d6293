import { randomUUID } from 'node:crypto';
import { createContributionEndpoint, type ContributionRequest } from '@tandem/core';
import { describe, expect, it } from 'vitest';
import {
  createSavingsMember,
  getAccountId,
  getHomeSavingsPlan,
  type SavingsMember,
} from '../../../test/createSavingsMember';
import { createTestServer } from '../../../test/createTestServer';
import {
  submitContribution,
  countEmails,
  createContributingMember,
  createMandateHolder,
} from '../../../test/savingsPayments';

const server = await createTestServer();

function sendContribution({ client, rrspId }: SavingsMember, fields: Partial<ContributionRequest> = {}) {
  return client.send(createContributionEndpoint, {
    body: { id: randomUUID(), accountId: rrspId, amountCents: 5000, ...fields },
  });
}

describe('POST /savings/contributions', () => {
  it('creates a Pending transaction that is not in the balance', async () => {
    const member = await createContributingMember(server);

    const response = await sendContribution(member);

    expect(response.body).toMatchObject({ kind: 'Contribution', status: 'Pending', bankAccountLast4: '4821' });
    expect((await getHomeSavingsPlan(member)).accounts[0]).toMatchObject({
      balanceCents: 0,
      pendingContributionCents: 5000,
    });
  });

  it('creates one payment for a request sent twice concurrently', async () => {
    const productionServer = server.withProductionGateway();
    const member = await createContributingMember(productionServer);
    const id = randomUUID();

    const responses = await Promise.all([sendContribution(member, { id }), sendContribution(member, { id })]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(
      await server.dependencies.database.owner.selectFrom('gatewayPayments').select('amountCents').execute(),
    ).toEqual([{ amountCents: 5000 }]);
  });

  it('returns 409 for the same id with another amount', async () => {
    const member = await createContributingMember(server);
    const id = await submitContribution(member, 5000);

    expect(await sendContribution(member, { id, amountCents: 6000 })).toMatchObject({
      status: 409,
      body: { code: 'id_conflict' },
    });
  });

  it("returns 409 for the id of another member's transaction", async () => {
    const id = await submitContribution(await createContributingMember(server), 5000);
    const member = await createContributingMember(server);

    expect(await sendContribution(member, { id })).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('marks a refused payment Failed', async () => {
    const member = await createContributingMember(server);
    server.dependencies.fakePaymentGateway.refuseNextPayment();

    const response = await sendContribution(member);

    expect(response.body).toMatchObject({ status: 'Failed' });
  });

  it('notifies the member of a refused payment', async () => {
    const member = await createContributingMember(server);
    server.dependencies.fakePaymentGateway.refuseNextPayment();

    await sendContribution(member);

    expect(await countEmails(server, member, 'Your contribution didn’t go through')).toBe(1);
  });

  it('refuses $24.99', async () => {
    const member = await createSavingsMember(server);

    expect(await sendContribution(member, { amountCents: 2499 })).toMatchObject({
      status: 422,
      body: { fields: { amountCents: 'contribution_too_small' } },
    });
  });

  it('refuses a member without a mandate', async () => {
    const member = await createSavingsMember(server);

    expect(await sendContribution(member)).toMatchObject({ status: 409, body: { code: 'mandate_required' } });
  });

  it('refuses a mandate in its notice period', async () => {
    const member = await createMandateHolder(server);

    expect(await sendContribution(member)).toMatchObject({ status: 409, body: { code: 'mandate_not_active' } });
  });

  it('refuses a plan that has ended', async () => {
    const member = await createContributingMember(server, { plan: { endsOn: '2026-06-14' } });

    expect(await sendContribution(member)).toMatchObject({ status: 409, body: { code: 'savings_plan_ended' } });
  });

  it('refuses a DPSP', async () => {
    const member = await createContributingMember(server, { plan: { accountTypes: ['DPSP'] } });

    const response = await sendContribution(member, { accountId: await getAccountId(member, 'DPSP') });

    expect(response).toMatchObject({ status: 403, body: { code: 'feature_unavailable' } });
  });
});
