import {
  exportDataEndpoint,
  getHomeEndpoint,
  linkPlanEndpoint,
  saveDepositAccountEndpoint,
  unlinkPlanEndpoint,
} from '@tandem/core';
import { removePlanLinkEndpoint } from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import { buildDepositAccountRequest } from '../../../dev/depositRequests';
import type { SignedInMember } from '../../../dev/LocalApi';
import { createInsuredMember, getHomeInsurancePlan } from '../../../test/createInsuredMember';
import { createTestSavingsPlan } from '../../../test/createSavingsMember';
import { createTestMember } from '../../../test/createTestMember';
import { createTestServer } from '../../../test/createTestServer';

const server = await createTestServer();

async function getInsuranceDepositAccount(member: SignedInMember) {
  return (await getHomeInsurancePlan(member)).depositAccount;
}

describe('PUT /plans/:planId/deposit-account', () => {
  it('returns only the masked account', async () => {
    const member = await createInsuredMember(server);

    const response = await member.client.send(saveDepositAccountEndpoint, buildDepositAccountRequest(member));

    expect(response.body).toEqual({
      institution: '815',
      transit: '20030',
      accountLast4: '4821',
      updatedAt: '2026-06-15T16:00:00.000Z',
    });
  });

  it('replaces the previous account, keeping leading zeros and dropping separators', async () => {
    const member = await createInsuredMember(server);
    await member.client.call(saveDepositAccountEndpoint, buildDepositAccountRequest(member));
    const newAccount = { institution: '003', transit: '00012', accountNumber: '100-200 0099' };

    await member.client.call(saveDepositAccountEndpoint, buildDepositAccountRequest(member, newAccount));

    expect(await getInsuranceDepositAccount(member)).toMatchObject({
      institution: '003',
      transit: '00012',
      accountLast4: '0099',
    });
  });

  it('keeps a separate account for a savings plan', async () => {
    const member = await createInsuredMember(server);
    const { numbers } = await createTestSavingsPlan(server);
    const { planId } = await member.client.call(linkPlanEndpoint, { body: numbers });

    await member.client.call(saveDepositAccountEndpoint, buildDepositAccountRequest({ ...member, planId }));

    expect(await member.client.call(getHomeEndpoint, {})).toMatchObject({
      insurancePlans: [{ depositAccount: null }],
      savingsPlans: [{ depositAccount: { accountLast4: '4821' } }],
    });
  });

  it('stores the account number only encrypted', async () => {
    const member = await createInsuredMember(server);

    await member.client.call(saveDepositAccountEndpoint, buildDepositAccountRequest(member));

    const row = await server.dependencies.database.owner
      .selectFrom('depositAccounts')
      .selectAll()
      .where('planId', '=', member.planId)
      .executeTakeFirstOrThrow();
    expect(JSON.stringify(row)).not.toContain('0734821');
  });

  it('emails a notice that has no part of the account number', async () => {
    const member = await createInsuredMember(server);

    await member.client.call(saveDepositAccountEndpoint, buildDepositAccountRequest(member));

    const [email] = await server.listEmails(member.email);
    expect(email?.subject).toBe('Your direct deposit account changed');
    expect(email?.text).not.toContain('4821');
  });

  it('saves nothing when the password is incorrect', async () => {
    const member = await createInsuredMember(server);
    const request = buildDepositAccountRequest({ ...member, password: 'not the password' });

    const response = await member.client.send(saveDepositAccountEndpoint, request);

    expect(response).toMatchObject({ status: 403, body: { code: 'password_incorrect' } });
    expect(await getInsuranceDepositAccount(member)).toBeNull();
  });

  it('refuses a short transit number instead of padding it', async () => {
    const member = await createInsuredMember(server);
    const request = buildDepositAccountRequest(member, { transit: '2003' });

    const response = await member.client.send(saveDepositAccountEndpoint, request);

    expect(response).toMatchObject({ status: 422, body: { fields: { 'bankAccount.transit': 'transit_invalid' } } });
  });

  it('refuses an insurance plan without the directDeposit feature', async () => {
    const member = await createInsuredMember(server, { contract: { features: [{ feature: 'health' }] } });

    const response = await member.client.send(saveDepositAccountEndpoint, buildDepositAccountRequest(member));

    expect(response).toMatchObject({ status: 403, body: { code: 'feature_unavailable' } });
  });

  it("returns 404 for another member's plan", async () => {
    const [member, otherMember] = await Promise.all([createInsuredMember(server), createInsuredMember(server)]);
    const request = buildDepositAccountRequest({ ...member, planId: otherMember.planId });

    const response = await member.client.send(saveDepositAccountEndpoint, request);

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});

describe('a deposit account', () => {
  it('is cleared when the back office unlinks the plan', async () => {
    const member = await createInsuredMember(server);
    await member.client.call(saveDepositAccountEndpoint, buildDepositAccountRequest(member));

    await server.backOffice.call(removePlanLinkEndpoint, { params: { planId: member.planId } });

    await member.client.call(linkPlanEndpoint, { body: member.numbers });
    expect(await getInsuranceDepositAccount(member)).toBeNull();
  });

  it('is cleared when another member links the plan', async () => {
    const member = await createInsuredMember(server);
    await member.client.call(saveDepositAccountEndpoint, buildDepositAccountRequest(member));
    await member.client.call(unlinkPlanEndpoint, { params: { planId: member.planId } });
    const nextMember = await createTestMember(server);

    await nextMember.client.call(linkPlanEndpoint, { body: member.numbers });

    expect(await getInsuranceDepositAccount(nextMember)).toBeNull();
  });

  it('stays when the same member links the plan again', async () => {
    const member = await createInsuredMember(server);
    await member.client.call(saveDepositAccountEndpoint, buildDepositAccountRequest(member));
    await member.client.call(unlinkPlanEndpoint, { params: { planId: member.planId } });

    await member.client.call(linkPlanEndpoint, { body: member.numbers });

    expect(await getInsuranceDepositAccount(member)).toMatchObject({ accountLast4: '4821' });
  });

  it('is masked in the data export', async () => {
    const member = await createInsuredMember(server);
    const request = buildDepositAccountRequest(member);
    await member.client.call(saveDepositAccountEndpoint, request);

    const { sections } = await member.client.call(exportDataEndpoint, {
      body: { reauthentication: request.body.reauthentication },
    });

    expect(sections.depositAccounts).toEqual([
      {
        planId: member.planId,
        institution: '815',
        transit: '20030',
        accountLast4: '4821',
        updatedAt: '2026-06-15T16:00:00.000Z',
      },
    ]);
  });
});
