import { saveInsuranceContractEndpoint, saveInsurancePlanEndpoint } from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import {
  buildInsuranceContractRequest,
  buildInsurancePlanRequest,
  type InsurancePlanRequest,
} from '../../../dev/backOfficeRequests';
import { createInsuredMember, getHomeInsurancePlan, type InsuredMember } from '../../../test/createInsuredMember';
import { createTestServer } from '../../../test/createTestServer';
import { createDecidedClaim, HSA_CLAIM, sendClaim, type ClaimBody } from '../../../test/testClaims';

const server = await createTestServer();

const CHILD = {
  dependantNo: 2,
  firstName: 'Léo',
  lastName: 'Tremblay',
  birthDate: '2005-05-31',
  relation: 'child',
  startsOn: '2020-01-01',
} as const;

function updatePlan({ numbers }: InsuredMember, overrides: Partial<InsurancePlanRequest['body']>) {
  const { body } = buildInsurancePlanRequest(numbers.contractNo, overrides);
  return server.backOffice.send(saveInsurancePlanEndpoint, { params: numbers, body });
}

describe('PUT /back-office/insurance-contracts/:contractNo/plans/:certificateNo', () => {
  it("keeps the link and the dependants' ids on an update", async () => {
    const member = await createInsuredMember(server);

    await updatePlan(member, { holderLastName: 'Côté' });

    expect(await getHomeInsurancePlan(member)).toMatchObject({
      id: member.planId,
      holderName: 'Camille Côté',
      dependants: member.dependantIds.map((id) => ({ id })),
    });
  });

  it('requires holderEmail unless the contract allows links by numbers only', async () => {
    const contract = buildInsuranceContractRequest({ allowsLinkByNumbersOnly: false });
    await server.backOffice.call(saveInsuranceContractEndpoint, contract);

    const response = await server.backOffice.send(
      saveInsurancePlanEndpoint,
      buildInsurancePlanRequest(contract.params.contractNo, { holderEmail: null }),
    );

    expect(response).toMatchObject({ status: 422, body: { fields: { holderEmail: 'required' } } });
  });

  it.each<[Partial<InsurancePlanRequest['body']>, Record<string, string>]>([
    [{ endsOn: '2019-12-31' }, { endsOn: 'date_invalid' }],
    [{ dependants: [{ ...CHILD, endsOn: '2019-12-31' }] }, { 'dependants.0.endsOn': 'date_invalid' }],
    [{ dependants: [CHILD, CHILD] }, { dependants: 'invalid' }],
  ])('refuses the inconsistent record %j', async (overrides, fields) => {
    const response = await updatePlan(await createInsuredMember(server), overrides);

    expect(response).toMatchObject({ status: 422, body: { fields } });
  });
});

describe('features', () => {
  function createMemberIn(province: 'ON' | 'QC') {
    return createInsuredMember(server, {
      contract: { features: [{ feature: 'dental' }, { feature: 'hsa', provinces: ['ON'] }] },
      plan: { province },
    });
  }

  it.each([
    ['ON', ['dental', 'hsa']],
    ['QC', ['dental']],
  ] as const)('in %s are %j', async (province, features) => {
    expect(await getHomeInsurancePlan(await createMemberIn(province))).toMatchObject({ features });
  });

  it('that are absent leave no card, benefit or allotment in Home', async () => {
    const plan = await getHomeInsurancePlan(await createMemberIn('QC'));

    expect(plan).toMatchObject({ card: null, benefits: [{ code: 'basicDental' }], hsaAllotments: [] });
  });

  it.each<Partial<ClaimBody>>([HSA_CLAIM, { type: 'vision', benefitCode: 'glasses' }])(
    'that are absent refuse a $type claim',
    async (claim) => {
      expect((await sendClaim(await createMemberIn('QC'), claim)).body).toMatchObject({ code: 'feature_unavailable' });
    },
  );
});

describe('a new benefit year', () => {
  const GLASSES = { type: 'vision', benefitCode: 'glasses', amountCents: 25_000 } as const;
  const DENTAL = { type: 'dental', benefitCode: 'basicDental', amountCents: 200_000 } as const;

  it.each([
    { rule: 'renews a 12-month maximum', claim: DENTAL, serviceDate: '2027-01-01', paidCents: 150_000 },
    {
      rule: "counts a December expense in last year's maximum",
      claim: DENTAL,
      serviceDate: '2026-12-31',
      paidCents: 0,
    },
    { rule: 'does not renew a 24-month maximum', claim: GLASSES, serviceDate: '2027-01-01', paidCents: 0 },
  ])('$rule', async ({ claim, serviceDate, paidCents }) => {
    const member = await createInsuredMember(server);
    await createDecidedClaim(server, member, claim);

    server.clock.set('2027-01-05T16:00:00Z');

    expect(await createDecidedClaim(server, member, { ...claim, serviceDate })).toMatchObject({ paidCents });
  });

  it('opens the HSA with the whole allotment', async () => {
    const member = await createInsuredMember(server);
    const claim = { ...HSA_CLAIM, amountCents: 50_000 };
    await createDecidedClaim(server, member, claim);

    server.clock.set('2027-01-01T16:00:00Z');

    expect((await sendClaim(member, { ...claim, serviceDate: '2027-01-01' })).body).toMatchObject({
      status: 'Submitted',
    });
  });

  it.each([
    ['2027-03-31', { status: 'Submitted' }],
    ['2027-04-01', { code: 'run_out_ended' }],
  ])("on %s returns %j for a claim on last year's HSA", async (today, expectedBody) => {
    const member = await createInsuredMember(server);

    server.clock.set(`${today}T16:00:00Z`);

    expect((await sendClaim(member, { ...HSA_CLAIM, serviceDate: '2026-12-31' })).body).toMatchObject(expectedBody);
  });
});

describe('coverage that ended on May 31', () => {
  it.each([
    { today: '2026-08-29', serviceDate: '2026-05-31', expectedBody: { status: 'Submitted' } },
    { today: '2026-08-30', serviceDate: '2026-05-31', expectedBody: { code: 'run_out_ended' } },
    { today: '2026-06-15', serviceDate: '2026-06-01', expectedBody: { code: 'patient_not_covered' } },
  ])('on $today returns $expectedBody for an expense of $serviceDate', async ({ today, serviceDate, expectedBody }) => {
    const member = await createInsuredMember(server, { plan: { endsOn: '2026-05-31' } });

    server.clock.set(`${today}T16:00:00Z`);

    expect((await sendClaim(member, { serviceDate })).body).toMatchObject(expectedBody);
  });

  it('removes a dependant from the card', async () => {
    const member = await createInsuredMember(server);

    await updatePlan(member, { dependants: [{ ...CHILD, endsOn: '2026-05-31' }] });

    expect((await getHomeInsurancePlan(member)).card?.dependants).toEqual([
      { name: 'Noor Haddad', relation: 'spouse' },
    ]);
  });

  it("refuses a dependant's later expense", async () => {
    const member = await createInsuredMember(server, { plan: { dependants: [{ ...CHILD, endsOn: '2026-05-31' }] } });

    const { body } = await sendClaim(member, { patientId: member.dependantIds[0] ?? null, serviceDate: '2026-06-01' });

    expect(body).toMatchObject({ code: 'patient_not_covered' });
  });
});
