import { randomUUID } from 'node:crypto';
import { recordCardClaimEndpoint } from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import { createInsuredMember, type InsuredMember } from '../../../test/createInsuredMember';
import { createTestServer, TEST_TODAY } from '../../../test/createTestServer';
import { createDecidedClaim } from '../../../test/testClaims';

const server = await createTestServer();

describe('PUT /back-office/card-claims/:externalId', () => {
  function buildCardClaim({ planId }: InsuredMember) {
    const expense = { patientId: null, serviceDate: TEST_TODAY, providerName: 'Clinique Rivière', amountCents: 6000 };
    return {
      params: { externalId: randomUUID() },
      body: { ...expense, planId, benefitCode: 'physiotherapy' as const },
    };
  }

  it('records a Paid claim without a payout', async () => {
    const claim = await server.backOffice.call(
      recordCardClaimEndpoint,
      buildCardClaim(await createInsuredMember(server)),
    );

    expect(claim).toMatchObject({ source: 'card', status: 'Paid', paidCents: 4800, payout: null });
  });

  it('consumes coverage once, also when repeated', async () => {
    const member = await createInsuredMember(server, {
      contract: { benefits: [{ code: 'physiotherapy', coveragePct: 100, maximumCents: 10_000 }] },
    });
    const request = buildCardClaim(member);

    await Promise.all([1, 2].map(() => server.backOffice.call(recordCardClaimEndpoint, request)));

    expect(await createDecidedClaim(server, member, { amountCents: 9500 })).toMatchObject({ paidCents: 4000 });
  });

  it('returns 409 for the same externalId with other content', async () => {
    const { params, body } = buildCardClaim(await createInsuredMember(server));
    await server.backOffice.call(recordCardClaimEndpoint, { params, body });

    const response = await server.backOffice.send(recordCardClaimEndpoint, {
      params,
      body: { ...body, amountCents: 1 },
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('refuses a plan without the card feature', async () => {
    const member = await createInsuredMember(server, { contract: { features: [{ feature: 'health' }] } });

    const response = await server.backOffice.send(recordCardClaimEndpoint, buildCardClaim(member));

    expect(response).toMatchObject({ status: 403, body: { code: 'feature_unavailable' } });
  });
});
