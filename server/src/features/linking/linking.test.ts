import {
  errorResponseSchema,
  getHomeEndpoint,
  linkPlanEndpoint,
  unlinkPlanEndpoint,
  verifyLinkEndpoint,
} from '@tandem/core';
import { removePlanLinkEndpoint } from '@tandem/core/back-office';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import type { SignedInMember } from '../../../dev/LocalApi';
import { createInsuredMember, createTestInsurancePlan } from '../../../test/createInsuredMember';
import { createTestSavingsPlan } from '../../../test/createSavingsMember';
import { buildSignUpDetails, createTestMember } from '../../../test/createTestMember';
import { createTestServer } from '../../../test/createTestServer';
import { sendAgainstPlanLock } from '../../../test/sendAgainstPlanLock';

const server = await createTestServer();

const UNKNOWN_NUMBERS = { type: 'insurance', contractNo: '000000', certificateNo: 'UNKNOWN' } as const;

async function failLinkAttempts(member: SignedInMember, attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) {
    await member.client.send(linkPlanEndpoint, { body: UNKNOWN_NUMBERS });
  }
}

describe('POST /link', () => {
  it('returns the card of an insurance plan', async () => {
    const member = await createTestMember(server);
    const { numbers } = await createTestInsurancePlan(server);

    const { card } = await member.client.call(linkPlanEndpoint, { body: numbers });

    expect(card).toEqual({
      insurerName: 'Tandem Life',
      groupName: 'Atelier Boréal',
      holderName: 'Camille Tremblay',
      contractNo: numbers.contractNo,
      certificateNo: numbers.certificateNo,
      drugCarrierCode: '12',
      dentalCarrierCode: '610045',
      dependants: [
        { name: 'Noor Haddad', relation: 'spouse' },
        { name: 'Léo Tremblay', relation: 'child' },
      ],
    });
  });

  it('links a savings plan, which has no card', async () => {
    const member = await createTestMember(server);
    const { planId, numbers } = await createTestSavingsPlan(server);

    const link = await member.client.call(linkPlanEndpoint, { body: numbers });

    expect(link).toMatchObject({ planId, card: null });
  });

  it("takes the member's province from the first linked plan", async () => {
    const member = await createInsuredMember(server, { plan: { province: 'ON' } });
    const secondPlan = await createTestInsurancePlan(server, { plan: { province: 'BC' } });

    await member.client.call(linkPlanEndpoint, { body: secondPlan.numbers });

    expect(await member.client.call(getHomeEndpoint, {})).toMatchObject({ member: { province: 'ON' } });
  });

  it('returns 404 for unknown numbers', async () => {
    const member = await createTestMember(server);

    const response = await member.client.send(linkPlanEndpoint, { body: UNKNOWN_NUMBERS });

    expect(response).toMatchObject({ status: 404, body: { code: 'plan_not_found' } });
  });

  it("links by numbers when the holder's email is the member's", async () => {
    const member = await createTestMember(server);
    const { planId, numbers } = await createTestInsurancePlan(server, {
      contract: { allowsLinkByNumbersOnly: false },
      plan: { holderEmail: member.email },
    });

    expect(await member.client.call(linkPlanEndpoint, { body: numbers })).toMatchObject({ planId });
  });

  it("does not link by numbers when the holder's email is another", async () => {
    const member = await createTestMember(server);
    const { numbers } = await createTestInsurancePlan(server, { plan: { holderEmail: 'holder@example.com' } });

    await member.client.send(linkPlanEndpoint, { body: numbers });

    expect(await member.client.call(getHomeEndpoint, {})).toMatchObject({ insurancePlans: [] });
  });

  it('succeeds when the same member repeats it', async () => {
    const { client, numbers, planId } = await createInsuredMember(server);

    expect(await client.call(linkPlanEndpoint, { body: numbers })).toMatchObject({ planId });
  });

  it('links one of two members who send the same certificate concurrently', async () => {
    const members = [await createTestMember(server), await createTestMember(server)];
    const { planId, numbers } = await createTestInsurancePlan(server);

    const responses = await sendAgainstPlanLock(server, planId, () =>
      members.map(({ client }) => client.send(linkPlanEndpoint, { body: numbers })),
    );

    expect(responses.toSorted((first, second) => first.status - second.status)).toMatchObject([
      { status: 200 },
      { status: 409, body: { code: 'plan_already_linked' } },
    ]);
  });
});

describe('link lockout', () => {
  it('refuses correct numbers after five failures, also after a restart', async () => {
    const member = await createTestMember(server);
    const { numbers } = await createTestInsurancePlan(server);
    await failLinkAttempts(member, 5);

    const response = await server
      .restart()
      .client.withToken(member.accessToken)
      .send(linkPlanEndpoint, { body: numbers });

    expect(response).toMatchObject({ status: 429, body: { code: 'linking_locked', retryAfterSeconds: 1800 } });
  });

  it('ends after 30 minutes', async () => {
    const member = await createTestMember(server);
    const { planId, numbers } = await createTestInsurancePlan(server);
    await failLinkAttempts(member, 5);

    server.clock.advance({ minutes: 30 });

    expect(await member.client.call(linkPlanEndpoint, { body: numbers })).toMatchObject({ planId });
  });

  it('ignores failures that are more than an hour apart', async () => {
    const member = await createTestMember(server);
    const { planId, numbers } = await createTestInsurancePlan(server);
    await failLinkAttempts(member, 4);
    server.clock.advance({ minutes: 61 });

    await failLinkAttempts(member, 1);

    expect(await member.client.call(linkPlanEndpoint, { body: numbers })).toMatchObject({ planId });
  });

  it('counts "already linked" as a failure', async () => {
    const holder = await createInsuredMember(server);
    const member = await createTestMember(server);
    await failLinkAttempts(member, 4);

    await member.client.send(linkPlanEndpoint, { body: holder.numbers });

    const response = await member.client.send(linkPlanEndpoint, { body: UNKNOWN_NUMBERS });
    expect(response.body).toMatchObject({ code: 'linking_locked' });
  });

  it('evaluates only five of ten concurrent attempts', async () => {
    const { client } = await createTestMember(server);

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => client.send(linkPlanEndpoint, { body: UNKNOWN_NUMBERS })),
    );

    expect(responses.filter(({ status }) => status === 404)).toHaveLength(5);
  });
});

describe('link code', () => {
  async function startLink() {
    const member = await createTestMember(server);
    const holderEmail = `holder.${buildSignUpDetails().email}`;
    const { planId, numbers } = await createTestInsurancePlan(server, { plan: { holderEmail } });
    const response = await member.client.send(linkPlanEndpoint, { body: numbers });
    const verificationId = v.parse(errorResponseSchema, response.body).verification?.verificationId ?? '';
    return { member, planId, response, submission: { verificationId, code: await server.getLatestCode(holderEmail) } };
  }

  it("names the holder's email only in masked form", async () => {
    const { response } = await startLink();

    expect(response).toMatchObject({
      status: 403,
      body: { code: 'link_code_required', verification: { maskedEmail: 'h•••@e•••.com' } },
    });
  });

  it('links the plan with the code sent to the holder', async () => {
    const { member, planId, submission } = await startLink();

    await member.client.call(verifyLinkEndpoint, { body: submission });

    expect(await member.client.call(getHomeEndpoint, {})).toMatchObject({ insurancePlans: [{ id: planId }] });
  });

  it('refuses the code from another member', async () => {
    const { submission } = await startLink();
    const otherMember = await createTestMember(server);

    const response = await otherMember.client.send(verifyLinkEndpoint, { body: submission });

    expect(response.body).toMatchObject({ code: 'code_expired' });
  });
});

describe('unlinking', () => {
  it('removes the plan from Home', async () => {
    const { client, planId } = await createInsuredMember(server);

    await client.call(unlinkPlanEndpoint, { params: { planId } });

    expect(await client.call(getHomeEndpoint, {})).toMatchObject({ insurancePlans: [] });
  });

  it("leaves another member's plan linked", async () => {
    const { client, planId } = await createInsuredMember(server);
    const otherMember = await createTestMember(server);

    await otherMember.client.call(unlinkPlanEndpoint, { params: { planId } });

    expect(await client.call(getHomeEndpoint, {})).toMatchObject({ insurancePlans: [{ id: planId }] });
  });

  it('emails the member when the back office unlinks the plan', async () => {
    const { email, planId } = await createInsuredMember(server);

    await server.backOffice.call(removePlanLinkEndpoint, { params: { planId } });

    const [latestEmail] = await server.listEmails(email);
    expect(latestEmail).toMatchObject({ subject: 'A plan was removed from your Tandem account' });
  });
});
