import { getAccountPerformanceEndpoint, type ChartRange } from '@tandem/core';
import { describe, expect, it } from 'vitest';
import {
  createSavingsMember,
  getHomeSavingsPlan,
  recordPayroll,
  recordPrices,
  type SavingsMember,
} from '../../../test/createSavingsMember';
import { createTestServer } from '../../../test/createTestServer';

const server = await createTestServer();

function getPerformance(member: SavingsMember, range: ChartRange) {
  return member.client.call(getAccountPerformanceEndpoint, { params: { accountId: member.rrspId }, query: { range } });
}

/** $1,000 bought at $10 two years ago; the price was $11 a year ago and is $12.10 now. */
async function createTwoYearInvestor() {
  server.clock.set('2024-06-15T16:00:00Z');
  const member = await createSavingsMember(server, { balanceCents: 100_000 });
  server.clock.set('2026-06-15T16:00:00Z');
  await recordPrices(server, member, '2025-06-15', '11');
  await recordPrices(server, member, '2026-06-12', '12.1');
  return member;
}

describe('GET /savings/accounts/:accountId/performance', () => {
  it('has no point and no return for an account without history', async () => {
    const member = await createSavingsMember(server);

    expect(await getPerformance(member, '1Y')).toMatchObject({ points: [], balanceCents: 0, personalReturn: null });
  });

  it('has one point and no return on the day of the first contribution', async () => {
    const member = await createSavingsMember(server, { balanceCents: 5000 });

    expect(await getPerformance(member, '1Y')).toMatchObject({
      points: [{ date: '2026-06-15', balanceCents: 5000, netDepositCents: 5000 }],
      personalReturn: null,
    });
  });

  it("separates the member's and the employer's contributions from growth", async () => {
    const member = await createTwoYearInvestor();
    await recordPayroll(server, member, 4000);
    await recordPayroll(server, member, 3000, { source: 'employer' });

    expect(await getPerformance(member, '1Y')).toMatchObject({
      openingBalanceCents: 110_000,
      memberContributionCents: 4000,
      employerContributionCents: 3000,
      growthCents: 11_000,
      balanceCents: 128_000,
    });
  });

  it.each([
    ['1M', { pct: 10, isAnnualized: false }],
    ['1Y', { pct: 10, isAnnualized: true }],
    ['5Y', { pct: 10, isAnnualized: true }],
  ] as const)('calculates the personal return over %s', async (range, personalReturn) => {
    const member = await createTwoYearInvestor();

    expect(await getPerformance(member, range)).toMatchObject({ personalReturn });
  });

  it('starts the chart at the first contribution when the range is longer than the history', async () => {
    const member = await createTwoYearInvestor();

    const { points } = await getPerformance(member, '5Y');

    expect(points[0]).toEqual({ date: '2024-06-15', balanceCents: 100_000, netDepositCents: 100_000 });
  });

  it('ends the chart at the balance and growth that Home shows', async () => {
    const member = await createTwoYearInvestor();

    const { points } = await getPerformance(member, '1Y');

    expect(points.at(-1)).toMatchObject({ date: '2026-06-15', balanceCents: 121_000 });
    expect(await getHomeSavingsPlan(member)).toMatchObject({ balanceCents: 121_000, yearGrowthCents: 11_000 });
  });

  it("returns 404 for another member's account", async () => {
    const owner = await createSavingsMember(server);
    const otherMember = await createSavingsMember(server);

    const response = await otherMember.client.send(getAccountPerformanceEndpoint, {
      params: { accountId: owner.rrspId },
      query: { range: '1Y' },
    });

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});
