import { randomUUID } from 'node:crypto';
import { saveBeneficiariesEndpoint, type Beneficiary } from '@tandem/core';
import { listBeneficiariesEndpoint, recordBeneficiaryConsentEndpoint } from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import { createSavingsMember, getHomeSavingsPlan, type SavingsMember } from '../../../test/createSavingsMember';
import { createTestServer } from '../../../test/createTestServer';

const server = await createTestServer();

const SPOUSE: Beneficiary = {
  id: randomUUID(),
  name: 'Noor Haddad',
  relation: 'marriedSpouse',
  sharePct: 60,
  revocable: false,
};
const CHILD: Beneficiary = { id: randomUUID(), name: 'Léo Tremblay', relation: 'child', sharePct: 40, revocable: true };

function saveBeneficiaries({ client, planId }: SavingsMember, beneficiaries: Beneficiary[]) {
  return client.send(saveBeneficiariesEndpoint, { params: { planId }, body: { beneficiaries } });
}

async function createMemberWithIrrevocableSpouse() {
  const member = await createSavingsMember(server, { balanceCents: 10_000 });
  await saveBeneficiaries(member, [SPOUSE, CHILD]);
  return member;
}

function recordSpouseConsent({ planId }: SavingsMember) {
  return server.backOffice.call(recordBeneficiaryConsentEndpoint, { params: { planId, beneficiaryId: SPOUSE.id } });
}

describe('PUT /savings/plans/:planId/beneficiaries', () => {
  it('refuses shares of 60% and 30%', async () => {
    const member = await createSavingsMember(server);

    const response = await saveBeneficiaries(member, [SPOUSE, { ...CHILD, sharePct: 30 }]);

    expect(response).toMatchObject({ status: 422, body: { fields: { beneficiaries: 'shares_total_invalid' } } });
  });

  it('sends one security email when the same list is saved twice', async () => {
    const member = await createMemberWithIrrevocableSpouse();

    await saveBeneficiaries(member, [SPOUSE, CHILD]);

    const emails = await server.listEmails(member.email);
    expect(emails.filter(({ subject }) => subject === 'Your beneficiaries changed')).toHaveLength(1);
  });
});

describe('an irrevocable beneficiary', () => {
  it('blocks a change to their share', async () => {
    const member = await createMemberWithIrrevocableSpouse();

    const response = await saveBeneficiaries(member, [{ ...CHILD, sharePct: 100 }]);

    expect(response).toMatchObject({ status: 409, body: { code: 'beneficiary_consent_required' } });
  });

  it('blocks withdrawals', async () => {
    const member = await createMemberWithIrrevocableSpouse();

    const plan = await getHomeSavingsPlan(member);

    expect(plan.withdrawalBlock).toBe('irrevocableBeneficiary');
    expect(plan.accounts[0]?.availableCents).toBe(0);
  });

  it('can be removed after their consent', async () => {
    const member = await createMemberWithIrrevocableSpouse();
    await recordSpouseConsent(member);

    await saveBeneficiaries(member, []);

    expect((await getHomeSavingsPlan(member)).beneficiaries).toEqual([]);
  });

  it('keeps their consent when another beneficiary changes', async () => {
    const member = await createMemberWithIrrevocableSpouse();
    await recordSpouseConsent(member);

    await saveBeneficiaries(member, [SPOUSE, { ...CHILD, name: 'Emma Tremblay' }]);

    expect(await getHomeSavingsPlan(member)).toMatchObject({ withdrawalBlock: null });
  });

  it('is locked again by a new irrevocable designation', async () => {
    const member = await createMemberWithIrrevocableSpouse();
    await recordSpouseConsent(member);

    await saveBeneficiaries(member, [{ ...SPOUSE, sharePct: 100 }]);

    const { beneficiaries } = await server.backOffice.call(listBeneficiariesEndpoint, { params: member });
    expect(beneficiaries).toMatchObject([{ sharePct: 100, isLocked: true }]);
  });
});
