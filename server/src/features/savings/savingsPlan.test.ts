import { randomUUID } from 'node:crypto';
import {
  deleteGoalEndpoint,
  getAddressEndpoint,
  saveAddressEndpoint,
  saveAllocationEndpoint,
  saveContributionRateEndpoint,
  saveGoalEndpoint,
  type Allocation,
  type GoalFields,
} from '@tandem/core';
import { saveContributionLimitEndpoint, saveSavingsPlanEndpoint } from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import { buildSavingsPlanRequest } from '../../../dev/backOfficeRequests';
import {
  createSavingsMember,
  getHomeSavingsPlan,
  recordPayroll,
  type SavingsMember,
} from '../../../test/createSavingsMember';
import { createTestServer } from '../../../test/createTestServer';

const server = await createTestServer();

const GOAL: GoalFields = { name: 'Retire at 63', targetCents: 42_000_000, targetDate: '2052-06-01' };
const ONTARIO_ADDRESS = {
  street: '1 Sample St',
  unit: null,
  city: 'Ottawa',
  province: 'ON',
  postalCode: ' k1a 0b1',
} as const;

function saveGoal({ client, planId }: SavingsMember, goalId: string, body: GoalFields) {
  return client.send(saveGoalEndpoint, { params: { planId, goalId }, body });
}

function saveAllocation({ client, planId }: SavingsMember, allocation: Allocation, transferId?: string) {
  return client.send(saveAllocationEndpoint, { params: { planId }, body: { allocation, transferId } });
}

describe('a savings plan on Home', () => {
  it('has no withdrawals and nothing available when the plan disallows them', async () => {
    const member = await createSavingsMember(server, { plan: { withdrawalsAllowed: false }, balanceCents: 10_000 });

    const plan = await getHomeSavingsPlan(member);

    expect(plan.withdrawalsAllowed).toBe(false);
    expect(plan.accounts[0]).toMatchObject({ balanceCents: 10_000, availableCents: 0 });
  });

  it("takes its features from the province of the member's address", async () => {
    const member = await createSavingsMember(server, {
      group: {
        features: [
          { feature: 'goals', provinces: ['QC'] },
          { feature: 'statements', provinces: ['ON'] },
        ],
      },
    });

    await member.client.call(saveAddressEndpoint, { body: ONTARIO_ADDRESS });

    expect(await getHomeSavingsPlan(member)).toMatchObject({ province: 'ON', features: ['statements'] });
  });

  it("keeps planProvince when the member's address is in another province", async () => {
    const member = await createSavingsMember(server, { plan: { province: 'QC' } });

    await member.client.call(saveAddressEndpoint, { body: ONTARIO_ADDRESS });

    expect(await getHomeSavingsPlan(member)).toMatchObject({ planProvince: 'QC' });
  });

  it("counts contributions from midnight on January 1 in the plan's province", async () => {
    server.clock.set('2026-01-01T04:59:00Z');
    const member = await createSavingsMember(server, { balanceCents: 10_000 });
    server.clock.set('2026-01-01T05:00:00Z');
    await recordPayroll(server, member, 3000);

    const { accounts } = await getHomeSavingsPlan(member);

    expect(accounts[0]).toMatchObject({
      yearContributionCents: 3000,
      contributionLimit: { year: 2026, limitCents: 3_381_000 },
    });
  });

  it('shows the latest contribution limit that the back office set up to this year', async () => {
    await server.backOffice.call(saveContributionLimitEndpoint, {
      body: { accountType: 'TFSA', year: 2028, limitCents: 750_000 },
    });
    server.clock.set('2029-06-15T16:00:00Z');
    const member = await createSavingsMember(server);

    const { accounts } = await getHomeSavingsPlan(member);

    expect(accounts[1]).toMatchObject({ type: 'TFSA', contributionLimit: { year: 2028, limitCents: 750_000 } });
  });
});

describe('PUT /address', () => {
  it('saves the address with a normalized postal code', async () => {
    const { client } = await createSavingsMember(server);

    await client.call(saveAddressEndpoint, { body: ONTARIO_ADDRESS });

    expect(await client.call(getAddressEndpoint, {})).toMatchObject({
      address: { city: 'Ottawa', postalCode: 'K1A0B1' },
    });
  });
});

describe('the contribution rate', () => {
  it("keeps the member's choice when the back office saves the plan again", async () => {
    const member = await createSavingsMember(server);
    await member.client.call(saveContributionRateEndpoint, { params: member, body: { contributionRatePct: 5.5 } });
    const { body } = buildSavingsPlanRequest(member.numbers.groupNo);

    await server.backOffice.call(saveSavingsPlanEndpoint, { params: member.numbers, body });

    expect(await getHomeSavingsPlan(member)).toMatchObject({ contributionRatePct: 5.5 });
  });

  it.each([
    ['not_enrolled', { enrolledRatePct: null }],
    ['savings_plan_ended', { endsOn: '2026-06-14' }],
  ])('is refused with %s', async (code, plan) => {
    const member = await createSavingsMember(server, { plan });

    const response = await member.client.send(saveContributionRateEndpoint, {
      params: member,
      body: { contributionRatePct: 5 },
    });

    expect(response).toMatchObject({ status: 409, body: { code } });
  });
});

describe('goals', () => {
  it('replaces a goal that is saved again with its id', async () => {
    const member = await createSavingsMember(server);
    const goalId = randomUUID();
    await saveGoal(member, goalId, GOAL);

    await saveGoal(member, goalId, { ...GOAL, name: 'Retire at 60' });

    expect((await getHomeSavingsPlan(member)).goals).toEqual([{ ...GOAL, id: goalId, name: 'Retire at 60' }]);
  });

  it('deletes a goal', async () => {
    const member = await createSavingsMember(server);
    const goalId = randomUUID();
    await saveGoal(member, goalId, GOAL);

    await member.client.call(deleteGoalEndpoint, { params: { planId: member.planId, goalId } });

    expect((await getHomeSavingsPlan(member)).goals).toEqual([]);
  });

  it('refuses a target date that is not in the future', async () => {
    const member = await createSavingsMember(server);

    const response = await saveGoal(member, randomUUID(), { ...GOAL, targetDate: '2026-06-15' });

    expect(response).toMatchObject({ status: 422, body: { fields: { targetDate: 'date_not_in_future' } } });
  });

  it('refuses a plan without the feature', async () => {
    const member = await createSavingsMember(server, { group: { features: [] } });

    expect(await saveGoal(member, randomUUID(), GOAL)).toMatchObject({
      status: 403,
      body: { code: 'feature_unavailable' },
    });
  });

  it("returns 404 for another member's plan", async () => {
    const { planId } = await createSavingsMember(server);
    const otherMember = await createSavingsMember(server);

    expect(await saveGoal({ ...otherMember, planId }, randomUUID(), GOAL)).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });
});

describe('PUT /savings/plans/:planId/allocation', () => {
  it('leaves the current balance where it is', async () => {
    const member = await createSavingsMember(server, { balanceCents: 10_000 });

    await saveAllocation(member, [{ fundId: member.fundIds.bond, pct: 100 }]);

    const plan = await getHomeSavingsPlan(member);
    expect(plan.allocation).toEqual([{ fundId: member.fundIds.bond, pct: 100 }]);
    expect(plan.accounts[0]?.holdings).toMatchObject([{ fundId: member.fundIds.balanced, valueCents: 10_000 }]);
  });

  it('moves the balance of every account with a transferId', async () => {
    const member = await createSavingsMember(server, { balanceCents: 10_000 });
    await recordPayroll(server, member, 2000, { accountType: 'TFSA' });
    const { bond, equity } = member.fundIds;

    await saveAllocation(
      member,
      [
        { fundId: bond, pct: 25 },
        { fundId: equity, pct: 75 },
      ],
      randomUUID(),
    );

    expect((await getHomeSavingsPlan(member)).accounts).toMatchObject([
      {
        holdings: [
          { fundId: bond, valueCents: 2500 },
          { fundId: equity, valueCents: 7500 },
        ],
      },
      {
        holdings: [
          { fundId: bond, valueCents: 500 },
          { fundId: equity, valueCents: 1500 },
        ],
      },
    ]);
  });

  it('does not undo a later transfer when an earlier one is repeated', async () => {
    const member = await createSavingsMember(server, { balanceCents: 10_000 });
    const { bond, equity } = member.fundIds;
    const firstTransferId = randomUUID();
    await saveAllocation(member, [{ fundId: bond, pct: 100 }], firstTransferId);
    await saveAllocation(member, [{ fundId: equity, pct: 100 }], randomUUID());

    const response = await saveAllocation(member, [{ fundId: bond, pct: 100 }], firstTransferId);

    expect(response.status).toBe(200);
    expect((await getHomeSavingsPlan(member)).accounts[0]?.holdings).toMatchObject([{ fundId: equity }]);
  });

  it('refuses percents that do not total 100', async () => {
    const member = await createSavingsMember(server);

    const response = await saveAllocation(member, [{ fundId: member.fundIds.bond, pct: 90 }]);

    expect(response).toMatchObject({ status: 422, body: { fields: { allocation: 'allocation_total_invalid' } } });
  });

  it("refuses another group's fund", async () => {
    const member = await createSavingsMember(server);
    const { fundIds } = await createSavingsMember(server);

    const response = await saveAllocation(member, [{ fundId: fundIds.bond, pct: 100 }]);

    expect(response).toMatchObject({ status: 422, body: { code: 'fund_unavailable' } });
  });
});
