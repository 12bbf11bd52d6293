import { submitClaimEndpoint } from '@tandem/core';
import {
  endCoverageEndpoint,
  getInsuranceContractEndpoint,
  getSavingsGroupEndpoint,
  listAuditEntriesEndpoint,
  listPlansEndpoint,
  saveInsurancePlanEndpoint,
  type PlanQuery,
} from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import { buildInsurancePlanRequest } from '../../../dev/backOfficeRequests';
import { createInsuredMember, createTestInsurancePlan } from '../../../test/createInsuredMember';
import { createTestSavingsPlan } from '../../../test/createSavingsMember';
import { createTestServer } from '../../../test/createTestServer';
import { buildClaimRequest, uploadTestReceipt } from '../../../test/testClaims';

const server = await createTestServer();
const { backOffice } = server;

async function listPlans(query: PlanQuery) {
  return (await backOffice.call(listPlansEndpoint, { query })).plans;
}

describe('GET /back-office/plans', () => {
  it('finds an insurance plan by a certificate number in lower case', async () => {
    const { planId, numbers, memberId } = await createInsuredMember(server);

    const plans = await listPlans({ certificateNo: numbers.certificateNo.toLowerCase() });

    expect(plans).toMatchObject([{ planId, numbers, memberId, holderLastName: 'Tremblay' }]);
  });

  it('finds a savings plan by its group and member numbers', async () => {
    const { planId, numbers } = await createTestSavingsPlan(server);

    const plans = await listPlans({ groupNo: numbers.groupNo, memberNo: numbers.memberNo });

    expect(plans).toMatchObject([{ planId, numbers, memberId: null }]);
  });

  it("finds a plan by its holder's email", async () => {
    const { planId } = await createTestInsurancePlan(server, { plan: { holderEmail: 'holder@example.com' } });

    expect(await listPlans({ email: 'Holder@Example.com ' })).toMatchObject([{ planId }]);
  });

  it("finds a plan by its member's email", async () => {
    const { planId, email } = await createInsuredMember(server);

    expect(await listPlans({ email })).toMatchObject([{ planId, memberEmail: email }]);
  });

  it('returns 101 plans as a page of 100 and a last page of one', async () => {
    const { contractNo } = (await createTestInsurancePlan(server)).numbers;
    await Promise.all(
      Array.from({ length: 100 }, () =>
        backOffice.call(saveInsurancePlanEndpoint, buildInsurancePlanRequest(contractNo)),
      ),
    );

    const firstPage = await backOffice.call(listPlansEndpoint, { query: { contractNo } });
    const lastPage = await backOffice.call(listPlansEndpoint, {
      query: { contractNo, cursor: firstPage.nextCursor ?? '' },
    });

    expect([firstPage.plans.length, lastPage.plans.length, lastPage.nextCursor]).toEqual([100, 1, null]);
    expect(firstPage.plans).not.toContainEqual(lastPage.plans[0]);
  });
});

describe('PUT /back-office/plans/:planId/end', () => {
  it('makes a later expense unclaimable', async () => {
    const member = await createInsuredMember(server);

    await backOffice.call(endCoverageEndpoint, { params: { planId: member.planId }, body: { endsOn: '2026-06-14' } });

    const response = await member.client.send(submitClaimEndpoint, await buildClaimRequest(member));
    expect(response.body).toMatchObject({ code: 'patient_not_covered' });
  });

  it('refuses a date before the start', async () => {
    const { planId } = await createTestInsurancePlan(server);

    const response = await backOffice.send(endCoverageEndpoint, { params: { planId }, body: { endsOn: '2019-12-31' } });

    expect(response.body).toMatchObject({ fields: { endsOn: 'date_invalid' } });
  });
});

describe('reading options', () => {
  it("returns a contract's features with their provinces", async () => {
    const features = [{ feature: 'dental' as const, provinces: ['QC' as const] }];
    const { numbers } = await createTestInsurancePlan(server, { contract: { features } });

    expect(await backOffice.call(getInsuranceContractEndpoint, { params: numbers })).toMatchObject({ features });
  });

  it("returns a savings group's funds", async () => {
    const { numbers, fundIds } = await createTestSavingsPlan(server);

    expect(await backOffice.call(getSavingsGroupEndpoint, { params: numbers })).toMatchObject({
      fundIds: [fundIds.balanced, fundIds.bond, fundIds.equity, fundIds.money],
      defaultFundId: fundIds.balanced,
    });
  });
});

describe('GET /back-office/audit-entries', () => {
  it("lists the download of a receipt with the key's name and the request's id", async () => {
    const path = `/back-office/files/${await uploadTestReceipt(await createInsuredMember(server))}`;
    await backOffice.inject({ url: path, headers: { 'x-request-id': 'review-0001' } });

    const { entries } = await backOffice.call(listAuditEntriesEndpoint, { query: {} });

    expect(entries[0]).toMatchObject({ keyName: 'development', method: 'GET', path, requestId: 'review-0001' });
  });
});
