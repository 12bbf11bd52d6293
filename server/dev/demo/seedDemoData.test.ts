import { CLAIM_STATUSES, getHomeEndpoint, linkPlanEndpoint, signInEndpoint } from '@tandem/core';
import { describe, expect, it } from 'vitest';
import { createTestMember } from '../../test/createTestMember';
import { createTestServer } from '../../test/createTestServer';
import { DEMO_MEMBER, UNLINKED_INSURANCE_PLANS } from './demoAccounts';
import { seedDemoData } from './seedDemoData';

const server = await createTestServer();
await seedDemoData(server.dependencies, server.inbox);

async function readDemoHome() {
  const { accessToken } = await server.client.call(signInEndpoint, { body: DEMO_MEMBER });
  return server.client.withToken(accessToken).call(getHomeEndpoint, {});
}

describe('seedDemoData', () => {
  it('gives the demo member a claim in every status', async () => {
    const { insurancePlans } = await readDemoHome();

    const statuses = insurancePlans.flatMap(({ claims }) => claims.map(({ status }) => status));

    expect(new Set(statuses)).toEqual(new Set(CLAIM_STATUSES));
  });

  it('changes nothing on a second run', async () => {
    const expectedHome = await readDemoHome();

    await seedDemoData(server.dependencies, server.inbox);

    expect(await readDemoHome()).toEqual(expectedHome);
  });

  it.each(UNLINKED_INSURANCE_PLANS)('lets a new member link $certificateNo', async ({ contractNo, certificateNo }) => {
    const { client } = await createTestMember(server);

    const { card } = await client.call(linkPlanEndpoint, { body: { type: 'insurance', contractNo, certificateNo } });

    expect(card).toMatchObject({ contractNo, certificateNo });
  });
});
