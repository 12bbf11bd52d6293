import {
  cancelMandateEndpoint,
  createMandateEndpoint,
  deleteAccountEndpoint,
  exportDataEndpoint,
  getMandateEndpoint,
} from '@tandem/core';
import { describe, expect, it } from 'vitest';
import type { SignedInMember } from '../../../dev/LocalApi';
import { createSavingsMember, getHomeSavingsPlan } from '../../../test/createSavingsMember';
import { createTestMember } from '../../../test/createTestMember';
import { createTestServer } from '../../../test/createTestServer';
import {
  buildMandateRequest,
  submitContribution,
  countEmails,
  createContributingMember,
  createMandateHolder,
  getMemberTransaction,
} from '../../../test/savingsPayments';
import { activateMandatesJob } from '../payments/activateMandatesJob';

const server = (await createTestServer()).withProductionGateway();
const { owner } = server.dependencies.database;

const WRONG_PASSWORD = { method: 'password', password: 'not the password' } as const;

function exportPendingPayments() {
  return owner.updateTable('gatewayPayments').set({ status: 'Exported' }).where('status', '=', 'Pending').execute();
}

describe('POST /mandates', () => {
  it('shows on Home a masked mandate with its activation date', async () => {
    const member = await createMandateHolder(server);

    const { mandate } = await getHomeSavingsPlan(member);

    expect(mandate).toMatchObject({
      status: 'PendingSubmission',
      activatesOn: '2026-06-25',
      bankAccount: { accountLast4: '4821' },
    });
  });

  it('emails the agreement in the language accepted', async () => {
    const member = await createTestMember(server);
    const request = buildMandateRequest(member);

    await member.client.call(createMandateEndpoint, {
      body: { ...request, agreement: { ...request.agreement, language: 'fr' } },
    });

    const [email] = await server.listEmails(member.email);
    expect(email?.text).toContain('Vous autorisez Tandem Life');
  });

  it('emails no full account number', async () => {
    const member = await createTestMember(server);
    const request = buildMandateRequest(member);

    await member.client.call(createMandateEndpoint, {
      body: { ...request, agreement: { ...request.agreement, language: 'fr' } },
    });

    const [email] = await server.listEmails(member.email);
    expect(email?.text).not.toContain('0734821');
  });

  it('stores the account number encrypted', async () => {
    const { mandateId } = await createMandateHolder(server);

    const row = await owner.selectFrom('mandates').selectAll().where('id', '=', mandateId).executeTakeFirstOrThrow();

    expect(JSON.stringify(row)).not.toContain('0734821');
  });

  it('requires reauthentication', async () => {
    const member = await createTestMember(server);

    const response = await member.client.send(createMandateEndpoint, {
      body: { ...buildMandateRequest(member), reauthentication: WRONG_PASSWORD },
    });

    expect(response).toMatchObject({ status: 403, body: { code: 'password_incorrect' } });
  });

  it('returns the first result to a repeated request, before reauthentication', async () => {
    const member = await createTestMember(server);
    const request = buildMandateRequest(member);
    const mandate = await member.client.call(createMandateEndpoint, { body: request });

    const response = await member.client.send(createMandateEndpoint, {
      body: { ...request, reauthentication: WRONG_PASSWORD },
    });

    expect(response.body).toEqual(mandate);
  });

  it('accepts one of two concurrent mandates', async () => {
    const member = await createTestMember(server);
    const sendMandate = () => member.client.send(createMandateEndpoint, { body: buildMandateRequest(member) });

    const responses = await Promise.all([sendMandate(), sendMandate()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('refuses an agreement of another version', async () => {
    const member = await createTestMember(server);

    const response = await member.client.send(createMandateEndpoint, {
      body: { ...buildMandateRequest(member), agreement: { version: '2020-01', language: 'en' } },
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'mandate_agreement_outdated' } });
  });
});

describe('activateMandatesJob', () => {
  it.each([
    [9, 'PendingSubmission', 0],
    [10, 'Active', 1],
  ])('after %i days leaves the mandate %s with %i notification', async (days, status, emailCount) => {
    const member = await createMandateHolder(server);
    server.clock.advance({ days });

    await activateMandatesJob.run(server.dependencies, undefined);

    expect(await member.client.call(getMandateEndpoint, { params: member })).toMatchObject({ status });
    expect(await countEmails(server, member, 'You can now contribute')).toBe(emailCount);
  });
});

describe('POST /mandates/:mandateId/cancel', () => {
  it('fails a contribution whose payment is not exported', async () => {
    const member = await createContributingMember(server);
    const transactionId = await submitContribution(member, 5000);

    await member.client.call(cancelMandateEndpoint, { params: member });

    expect(await getMemberTransaction(member, transactionId)).toMatchObject({ status: 'Failed' });
  });

  it('leaves a contribution Pending once its payment is exported', async () => {
    const member = await createContributingMember(server);
    const transactionId = await submitContribution(member, 5000);
    await exportPendingPayments();

    await member.client.call(cancelMandateEndpoint, { params: member });

    expect(await getMemberTransaction(member, transactionId)).toMatchObject({ status: 'Pending' });
  });

  it('allows a new mandate', async () => {
    const member = await createMandateHolder(server);
    await member.client.call(cancelMandateEndpoint, { params: member });

    const { id } = await member.client.call(createMandateEndpoint, { body: buildMandateRequest(member) });

    expect((await getHomeSavingsPlan(member)).mandate).toMatchObject({ id, status: 'PendingSubmission' });
  });

  it("does not cancel another member's mandate", async () => {
    const holder = await createMandateHolder(server);
    const otherMember = await createSavingsMember(server);

    const response = await otherMember.client.send(cancelMandateEndpoint, { params: holder });

    expect(response.status).toBe(404);
    expect((await getHomeSavingsPlan(holder)).mandate).toMatchObject({ status: 'PendingSubmission' });
  });
});

describe('account deletion', () => {
  function deleteAccount({ client, password }: SignedInMember) {
    return client.call(deleteAccountEndpoint, { body: { reauthentication: { method: 'password', password } } });
  }

  it('cancels the mandate', async () => {
    const member = await createContributingMember(server);

    await deleteAccount(member);

    const mandate = await owner
      .selectFrom('mandates')
      .select('status')
      .where('id', '=', member.mandateId)
      .executeTakeFirst();
    expect(mandate).toEqual({ status: 'Cancelled' });
  });

  it('lets an exported payment settle', async () => {
    const member = await createContributingMember(server);
    const transactionId = await submitContribution(member, 5000);
    await exportPendingPayments();
    await deleteAccount(member);

    await server.payments.sendPaymentEvent(transactionId, 'confirmed');

    expect(await owner.selectFrom('holdings').select('units').where('planId', '=', member.planId).execute()).toEqual([
      { units: '5.000000' },
    ]);
  });
});

describe('the data export', () => {
  it('includes the mandate and the savings transactions', async () => {
    const member = await createContributingMember(server);
    await submitContribution(member, 5000);

    const { sections } = await member.client.call(exportDataEndpoint, {
      body: { reauthentication: { method: 'password', password: member.password } },
    });

    expect(sections).toMatchObject({ mandates: [{ accountLast4: '4821' }], transactions: [{ amountCents: 5000 }] });
  });
});
