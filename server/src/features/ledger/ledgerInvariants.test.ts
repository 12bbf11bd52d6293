import { randomUUID } from 'node:crypto';
import {
  getAccountPerformanceEndpoint,
  getToday,
  listStatementsEndpoint,
  saveAllocationEndpoint,
  shiftDate,
  splitCents,
} from '@tandem/core';
import { recordFundPricesEndpoint } from '@tandem/core/back-office';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import { getHomeSavingsPlan, recordPayroll, recordPrices, type SavingsMember } from '../../../test/createSavingsMember';
import { createTestServer } from '../../../test/createTestServer';
import {
  addDepositAccount,
  buildWithdrawalRequest,
  submitContribution,
  createContributingMember,
} from '../../../test/savingsPayments';
import { runMemberTransaction, runOwnerTransaction } from '../../db/transactions';
import { loadAccountStatements } from '../statements/loadAccountStatements';
import { createWithdrawal } from '../withdrawals/createWithdrawal';
import { addUnits } from './units';

const server = (await createTestServer()).withProductionGateway();
const { database } = server.dependencies;

const STEP_COUNT = 45;
const STEP_INTERVAL_DAYS = 6;
const START_TIME = '2025-04-01T16:00:00Z';
/** After the last step. */
const CLOSING_DATE = '2025-12-31';

function createPerFundArbitrary(min: number, max: number) {
  return fc.array(fc.integer({ min, max }), { minLength: 4, maxLength: 4 });
}

const stepArbitrary = fc.oneof(
  fc.record({ type: fc.constant('payroll' as const), amountCents: fc.integer({ min: 1, max: 500_000 }) }),
  fc.record({ type: fc.constant('contribution' as const), amountCents: fc.integer({ min: 2500, max: 500_000 }) }),
  fc.record({ type: fc.constant('prices' as const), microDollars: createPerFundArbitrary(1_000_000, 99_000_000) }),
  fc.record({ type: fc.constant('rebalance' as const), weights: createPerFundArbitrary(1, 1000) }),
  fc.record({ type: fc.constant('withdrawal' as const), pct: fc.constantFrom(1, 33, 50, 99, 100) }),
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('event' as const),
      age: fc.nat(2),
      outcome: fc.constantFrom('confirmed' as const, 'confirmed' as const, 'failed' as const),
    }),
  },
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function withdrawPercent(member: SavingsMember, pct: number) {
  const { accounts } = await getHomeSavingsPlan(member);
  const amountCents = Math.floor(((accounts[0]?.availableCents ?? 0) * pct) / 100);
  if (amountCents > 0) {
    await runMemberTransaction(database, member.memberId, (transaction) =>
      createWithdrawal(transaction, buildWithdrawalRequest(member, amountCents), server.clock.now()),
    );
  }
}

/** `contributionIds` is newest first; an event applies to one of the latest, so events repeat and change order. */
async function runStep(member: SavingsMember, contributionIds: string[], step: Step): Promise<unknown> {
  const fundIds = Object.values(member.fundIds);
  switch (step.type) {
    case 'payroll':
      return recordPayroll(server, member, step.amountCents);
    case 'contribution':
      return contributionIds.unshift(await submitContribution(member, step.amountCents));
    case 'prices': {
      const pricedOn = getToday('QC', server.clock.now());
      const rows = step.microDollars.map((price, index) => ({
        fundId: fundIds[index] ?? '',
        pricedOn,
        unitPrice: (price / 1e6).toFixed(6),
      }));
      return server.backOffice.call(recordFundPricesEndpoint, { body: { rows } });
    }
    case 'rebalance': {
      const shares = splitCents(100, fundIds, (fundId) => step.weights[fundIds.indexOf(fundId)] ?? 0);
      const allocation = shares.map((share) => ({ fundId: share.item, pct: share.amountCents }));
      return member.client.call(saveAllocationEndpoint, {
        params: member,
        body: { allocation, transferId: randomUUID() },
      });
    }
    case 'withdrawal':
      return withdrawPercent(member, step.pct);
    case 'event': {
      const contributionId = contributionIds[step.age];
      return contributionId && server.payments.sendPaymentEvent(contributionId, step.outcome);
    }
  }
}

async function runScenario(steps: Step[]) {
  server.clock.set(START_TIME);
  const member = await createContributingMember(server, { balanceCents: 10_000 });
  await addDepositAccount(member);
  const contributionIds: string[] = [];
  for (const step of steps) {
    server.clock.advance({ days: STEP_INTERVAL_DAYS });
    await runStep(member, contributionIds, step);
  }
  server.clock.set(`${CLOSING_DATE}T22:00:00Z`);
  await recordPrices(server, member, CLOSING_DATE, '17.123457');
  await recordPayroll(server, member, 2501);
  return member;
}

const scenarios = fc.sample(fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }), {
  seed: 1,
  numRuns: 6,
});

describe.each(scenarios.map((steps) => ({ steps })))('random history %#', ({ steps }) => {
  let member: SavingsMember;

  beforeAll(async () => {
    member = await runScenario(steps);
  });

  it('never holds negative units', async () => {
    const { rows } = await sql`
      SELECT * FROM (
        SELECT fund_id, posted_on, sum(units) OVER (PARTITION BY fund_id ORDER BY posted_on) AS held_units
        FROM ledger_entries WHERE plan_id = ${member.planId}
      ) history WHERE held_units < 0
    `.execute(database.owner);

    expect(rows).toEqual([]);
  });

  it('keeps the holdings equal to the sum of the ledger', async () => {
    const { accounts } = await getHomeSavingsPlan(member);

    const holdings = await database.owner
      .selectFrom('holdings')
      .select(['fundId', 'units'])
      .where('planId', '=', member.planId)
      .where('units', '>', '0')
      .execute();

    expect(new Map(accounts[0]?.holdings.map(({ fundId, units }) => [fundId, units]))).toEqual(
      new Map(holdings.map(({ fundId, units }) => [fundId, units])),
    );
  });

  it.each(['2025-04-01', '2025-07-01', '2025-10-01'])(
    'adds the transactions of the quarter from %s to its opening units to reach its closing units',
    async (startsOn) => {
      const period = { startsOn, endsOn: shiftDate(shiftDate(startsOn, { months: 3 }), { days: -1 }) };

      const accounts = await runOwnerTransaction(database, (transaction) =>
        loadAccountStatements(transaction, member.planId, period),
      );

      const holdings = accounts.flatMap((account) => account.holdings);
      expect(holdings).not.toEqual([]);
      expect(holdings.map(({ openingUnits, tradedUnits }) => addUnits(openingUnits, tradedUnits))).toEqual(
        holdings.map(({ closingUnits }) => closingUnits),
      );
    },
  );

  it("shows one balance on Home, in account detail, at the chart's last point and in the statement", async () => {
    server.clock.set(`${CLOSING_DATE}T23:00:00Z`);
    const plan = await getHomeSavingsPlan(member);
    const performance = await member.client.call(getAccountPerformanceEndpoint, {
      params: { accountId: member.rrspId },
      query: { range: '1Y' },
    });
    server.clock.advance({ days: 1 });

    const { statements } = await member.client.call(listStatementsEndpoint, {});

    expect([
      plan.accounts[0]?.balanceCents,
      plan.sparklineCents.at(-1),
      performance.balanceCents,
      performance.points.at(-1)?.balanceCents,
      statements[0]?.closingBalanceCents,
    ]).toEqual(Array.from({ length: 5 }, () => plan.balanceCents));
  });
});
