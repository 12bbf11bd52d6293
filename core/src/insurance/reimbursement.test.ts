import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildBenefit, buildClaim, buildHsaClaim, buildInsurancePlan } from '../../test/insuranceFixtures';
import { sumCents } from '../money';
import type { ClaimSummary } from './claim';
import { buildReimbursementInputs } from './coverage';
import { calculateReimbursement, itemizeReimbursement } from './reimbursement';
import { calculateRemainderCents } from './remainder';

describe('calculateReimbursement', () => {
  it.each([
    {
      rule: 'limits the eligible amount',
      inputs: { amountCents: 10_000, eligibleLimitCents: 9000, coveragePct: 80 },
      expected: { paidCents: 7200, eligibleCents: 9000, deductibleCents: 0 },
    },
    {
      rule: 'subtracts the deductible before the percent',
      inputs: { amountCents: 10_000, deductibleRemainingCents: 2500, coveragePct: 80 },
      expected: { paidCents: 6000, eligibleCents: 10_000, deductibleCents: 2500 },
    },
    {
      rule: 'pays at most what another plan left',
      inputs: { amountCents: 10_000, coveragePct: 80, otherPlanPaidCents: 7500 },
      expected: { paidCents: 2500, eligibleCents: 10_000, deductibleCents: 0 },
    },
    {
      rule: 'pays nothing below the deductible',
      inputs: { amountCents: 2000, deductibleRemainingCents: 5000, coveragePct: 80 },
      expected: { paidCents: 0, eligibleCents: 2000, deductibleCents: 2000 },
    },
    {
      rule: 'stops at the remaining maximum',
      inputs: {
        amountCents: 15_000,
        eligibleLimitCents: 12_000,
        deductibleRemainingCents: 2500,
        coveragePct: 80,
        maximumRemainingCents: 3000,
      },
      expected: { paidCents: 3000, eligibleCents: 12_000, deductibleCents: 2500 },
    },
  ])('$rule', ({ inputs, expected }) => {
    expect(calculateReimbursement(inputs)).toEqual(expected);
  });
});

const scenarioArbitrary = fc.record({
  benefit: fc
    .record({
      coveragePct: fc.integer({ min: 1, max: 100 }),
      eligibleLimitCents: fc.option(fc.nat(30_000)),
      deductibleCents: fc.nat(10_000),
      maximumCents: fc.nat(100_000),
    })
    .map(buildBenefit),
  allotmentCents: fc.nat(100_000),
  expenses: fc.array(
    fc
      .integer({ min: 1, max: 50_000 })
      .chain((amountCents) =>
        fc.record({ amountCents: fc.constant(amountCents), otherPlanPaidCents: fc.nat(amountCents - 1) }),
      ),
    { minLength: 1 },
  ),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Decides each expense in turn, and sends each remainder to the HSA. */
function decideExpenses({ benefit, allotmentCents, expenses }: Scenario) {
  const claims: ClaimSummary[] = [];
  const hsaAllotments = [{ startsOn: '2020-01-01', allotmentCents }];
  const plan = buildInsurancePlan({ benefits: [benefit], hsaAllotments, claims });
  return expenses.map((expense, index) => {
    const items = itemizeReimbursement(buildReimbursementInputs(plan, benefit, buildClaim(expense)));
    const { paidCents, deductibleCents } = items;
    const claim = buildClaim({ ...expense, id: String(index), status: 'Paid', paidCents, deductibleCents });
    const hsaCents = calculateRemainderCents(plan, claim, claim.serviceDate);
    claims.push(claim, buildHsaClaim({ status: 'Paid', amountCents: hsaCents, paidCents: hsaCents }));
    return { ...expense, items, paidCents, hsaCents };
  });
}

function assertForAllScenarios(predicate: (scenario: Scenario) => boolean) {
  fc.assert(fc.property(scenarioArbitrary, predicate), { seed: 20_270_110, numRuns: 100 });
}

describe('a year of decisions', { timeout: 30_000 }, () => {
  it('never pays more than was billed, across the plan, another plan and the HSA', () => {
    assertForAllScenarios((scenario) =>
      decideExpenses(scenario).every(
        ({ paidCents, otherPlanPaidCents, hsaCents, amountCents }) =>
          paidCents + otherPlanPaidCents + hsaCents <= amountCents,
      ),
    );
  });

  it("never exceeds the benefit's maximum", () => {
    assertForAllScenarios(
      (scenario) =>
        sumCents(decideExpenses(scenario).map(({ paidCents }) => paidCents)) <= (scenario.benefit.maximumCents ?? 0),
    );
  });

  it("never exceeds the HSA's allotment", () => {
    assertForAllScenarios(
      (scenario) => sumCents(decideExpenses(scenario).map(({ hsaCents }) => hsaCents)) <= scenario.allotmentCents,
    );
  });

  it('itemizes each billed amount into parts that add up to it', () => {
    assertForAllScenarios((scenario) =>
      decideExpenses(scenario).every(({ items, amountCents }) => sumCents(Object.values({ ...items })) === amountCents),
    );
  });
});
