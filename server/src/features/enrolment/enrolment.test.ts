import { randomUUID } from 'node:crypto';
import {
  confirmEnrolmentEndpoint,
  getAddressEndpoint,
  getEnrolmentEndpoint,
  linkPlanEndpoint,
  saveContributionRateEndpoint,
  saveEnrolmentStepEndpoint,
  unlinkPlanEndpoint,
  type EnrolmentStepRequest,
  type PersonalInfo,
} from '@tandem/core';
import {
  acknowledgePayrollChangeEndpoint,
  getPersonalInfoEndpoint,
  listPayrollChangesEndpoint,
} from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import type { SavingsOverrides } from '../../../dev/createSavingsPlan';
import { createSavingsMember, getHomeSavingsPlan, type SavingsMember } from '../../../test/createSavingsMember';
import { createTestMember } from '../../../test/createTestMember';
import { createTestServer } from '../../../test/createTestServer';
import { decryptField } from '../../security/fieldEncryption';

const server = await createTestServer();

const PERSONAL_INFO: PersonalInfo = {
  legalName: 'Camille Tremblay',
  birthDate: '1989-06-01',
  address: { street: '480 rue Fictive', unit: null, city: 'Québec', province: 'QC', postalCode: 'G1R4P5' },
  sin: '046 454 286',
};
const SPOUSE = {
  id: randomUUID(),
  name: 'Noor Haddad',
  relation: 'marriedSpouse',
  sharePct: 100,
  revocable: false,
} as const;

function createUnenrolledMember(group: SavingsOverrides['group'] = {}) {
  return createSavingsMember(server, { group, plan: { enrolledRatePct: null } });
}

function saveStep({ client, planId }: SavingsMember, body: EnrolmentStepRequest) {
  return client.send(saveEnrolmentStepEndpoint, { params: { planId }, body });
}

function savePersonalInfo(member: SavingsMember, fields: Partial<PersonalInfo> = {}) {
  return saveStep(member, { step: 'personalInfo', personalInfo: { ...PERSONAL_INFO, ...fields } });
}

function confirmEnrolment({ client, planId }: SavingsMember) {
  return client.send(confirmEnrolmentEndpoint, { params: { planId } });
}

async function createMemberAtConfirmation() {
  const member = await createUnenrolledMember();
  await savePersonalInfo(member);
  await saveStep(member, { step: 'goal', goal: { name: 'Retire', targetCents: 42_000_000, targetDate: '2052-06-01' } });
  await saveStep(member, { step: 'beneficiaries', beneficiaries: [SPOUSE] });
  await saveStep(member, { step: 'investments', allocation: [{ fundId: member.fundIds.equity, pct: 100 }] });
  await saveStep(member, { step: 'contributionRate', contributionRatePct: 5 });
  return member;
}

async function getStoredSin({ planId }: SavingsMember) {
  const { database, config } = server.dependencies;
  const row = await database.owner
    .selectFrom('enrolments')
    .select('encryptedSin')
    .where('planId', '=', planId)
    .executeTakeFirstOrThrow();
  return decryptField(config.encryptionKeys, row.encryptedSin ?? '');
}

describe('PUT /savings/plans/:planId/enrolment', () => {
  it('lets the member resume after the saved steps', async () => {
    const member = await createUnenrolledMember();
    await savePersonalInfo(member);

    await saveStep(member, { step: 'goal', goal: null });

    expect(await getHomeSavingsPlan(member)).toMatchObject({
      enrolled: false,
      completedEnrolmentSteps: ['personalInfo', 'goal'],
    });
  });

  it('returns only the last three digits of the social insurance number', async () => {
    const member = await createUnenrolledMember();
    await savePersonalInfo(member);

    const enrolment = await member.client.call(getEnrolmentEndpoint, { params: member });

    expect(enrolment.personalInfo).toEqual({
      legalName: 'Camille Tremblay',
      birthDate: '1989-06-01',
      address: PERSONAL_INFO.address,
      sinLast3: '286',
    });
  });

  it('keeps the encrypted social insurance number when the step is saved again without it', async () => {
    const member = await createUnenrolledMember();
    await savePersonalInfo(member);

    await savePersonalInfo(member, { legalName: 'Camille Roy', sin: null });

    expect(await getStoredSin(member)).toBe('046454286');
  });

  it.each([
    [{ sin: null }, { 'personalInfo.sin': 'required' }],
    [{ sin: '046454287' }, { 'personalInfo.sin': 'sin_invalid' }],
    [{ birthDate: '2020-01-01' }, { 'personalInfo.birthDate': 'birth_date_out_of_range' }],
  ])('refuses %o', async (personalInfo, fields) => {
    const member = await createUnenrolledMember();

    expect(await savePersonalInfo(member, personalInfo)).toMatchObject({ status: 422, body: { fields } });
  });

  it('lets an irrevocable beneficiary change before confirmation', async () => {
    const member = await createMemberAtConfirmation();

    expect(await saveStep(member, { step: 'beneficiaries', beneficiaries: [] })).toMatchObject({
      status: 200,
      body: { beneficiaries: [] },
    });
  });

  it('refuses a plan that is enrolled', async () => {
    const member = await createSavingsMember(server);

    expect(await savePersonalInfo(member)).toMatchObject({ status: 409, body: { code: 'already_enrolled' } });
  });
});

describe('POST /savings/plans/:planId/enrolment/confirm', () => {
  it('puts every answer into effect', async () => {
    const member = await createMemberAtConfirmation();

    await confirmEnrolment(member);

    expect(await getHomeSavingsPlan(member)).toMatchObject({
      enrolled: true,
      goals: [{ name: 'Retire' }],
      beneficiaries: [{ name: 'Noor Haddad', isLocked: true }],
      allocation: [{ fundId: member.fundIds.equity, pct: 100 }],
      contributionRatePct: 5,
    });
    expect(await member.client.call(getAddressEndpoint, {})).toEqual({ address: PERSONAL_INFO.address });
  });

  it('enrols once when it is sent twice concurrently', async () => {
    const member = await createMemberAtConfirmation();

    const responses = await Promise.all([confirmEnrolment(member), confirmEnrolment(member)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect((await getHomeSavingsPlan(member)).goals).toHaveLength(1);
  });

  it('refuses while a step is missing', async () => {
    const member = await createUnenrolledMember();
    await savePersonalInfo(member);
    await saveStep(member, { step: 'contributionRate', contributionRatePct: 5 });

    expect(await confirmEnrolment(member)).toMatchObject({ status: 409, body: { code: 'enrolment_incomplete' } });
  });

  it('does not need the steps whose feature the plan lacks', async () => {
    const member = await createUnenrolledMember({ features: [{ feature: 'enrolment' }] });
    await savePersonalInfo(member);
    await saveStep(member, { step: 'contributionRate', contributionRatePct: 5 });

    await confirmEnrolment(member);

    expect(await getHomeSavingsPlan(member)).toMatchObject({
      enrolled: true,
      allocation: [{ fundId: member.fundIds.balanced, pct: 100 }],
    });
  });
});

describe('the payroll queue', () => {
  async function listChanges({ numbers: { groupNo } }: SavingsMember) {
    return (await server.backOffice.call(listPayrollChangesEndpoint, { query: { groupNo } })).changes;
  }

  async function createMemberWithTwoChanges() {
    const member = await createMemberAtConfirmation();
    await confirmEnrolment(member);
    const params = { planId: member.planId };
    await member.client.call(saveContributionRateEndpoint, { params, body: { contributionRatePct: 6.5 } });
    return member;
  }

  it('lists an enrolment, then a rate change', async () => {
    expect(await listChanges(await createMemberWithTwoChanges())).toMatchObject([
      { kind: 'enrolment', contributionRatePct: 5 },
      { kind: 'rateChange', contributionRatePct: 6.5 },
    ]);
  });

  it.each([
    { index: 0, expectedKinds: ['rateChange'] },
    { index: 1, expectedKinds: [] },
  ])('keeps only the changes after an acknowledged change $index', async ({ index, expectedKinds }) => {
    const member = await createMemberWithTwoChanges();
    const changeId = (await listChanges(member))[index]?.id ?? '';

    await server.backOffice.call(acknowledgePayrollChangeEndpoint, { params: { changeId } });

    expect((await listChanges(member)).map(({ kind }) => kind)).toEqual(expectedKinds);
  });
});

describe('GET /back-office/savings-plans/:planId/personal-info', () => {
  it('returns the social insurance number of an enrolled plan', async () => {
    const member = await createMemberAtConfirmation();
    await confirmEnrolment(member);

    const personalInfo = await server.backOffice.call(getPersonalInfoEndpoint, { params: { planId: member.planId } });

    expect(personalInfo).toEqual({ ...PERSONAL_INFO, sin: '046454286' });
  });

  it('discloses nothing before the member confirms', async () => {
    const { planId } = await createMemberAtConfirmation();

    expect(await server.backOffice.send(getPersonalInfoEndpoint, { params: { planId } })).toMatchObject({
      status: 404,
    });
  });
});

describe('when another member links the plan', () => {
  async function linkToAnotherMember({ client, planId, numbers }: SavingsMember) {
    await client.call(unlinkPlanEndpoint, { params: { planId } });
    const nextMember = await createTestMember(server);
    await nextMember.client.call(linkPlanEndpoint, { body: numbers });
    return nextMember;
  }

  it('deletes the unconfirmed answers', async () => {
    const member = await createMemberAtConfirmation();

    const { client } = await linkToAnotherMember(member);

    const enrolment = await client.call(getEnrolmentEndpoint, { params: { planId: member.planId } });
    expect(enrolment).toMatchObject({ completedSteps: [], personalInfo: null, beneficiaries: null });
  });

  it('keeps the social insurance number of a confirmed enrolment', async () => {
    const member = await createMemberAtConfirmation();
    await confirmEnrolment(member);

    await linkToAnotherMember(member);

    expect(await getStoredSin(member)).toBe('046454286');
  });
});
