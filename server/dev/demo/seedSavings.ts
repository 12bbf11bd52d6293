import { randomUUID } from 'node:crypto';
import {
  linkPlanEndpoint,
  saveAddressEndpoint,
  saveAllocationEndpoint,
  saveBeneficiariesEndpoint,
  saveGoalEndpoint,
  shiftDate,
} from '@tandem/core';
import { saveSavingsGroupEndpoint, saveSavingsPlanEndpoint } from '@tandem/core/back-office';
import { buildSavingsGroupRequest, buildSavingsPlanRequest } from '../backOfficeRequests';
import { DEMO_MEMBER, DEMO_SAVINGS_NUMBERS, UNLINKED_SAVINGS_PLANS } from './demoAccounts';
import { setClockDaysAgo, type DemoContext } from './DemoContext';
import { listPayrollSteps } from './listPayrollSteps';
import { prepareContributions } from './prepareContributions';
import { DEMO_FUND_IDS, seedFunds } from './seedFunds';

const LINK_DAYS_AGO = 390;

/** Returns the id of the demo member's plan. */
async function seedPlans({ api, member }: DemoContext): Promise<string> {
  const { groupNo } = DEMO_SAVINGS_NUMBERS;
  const group = buildSavingsGroupRequest({
    fundIds: Object.values(DEMO_FUND_IDS),
    defaultFundId: DEMO_FUND_IDS.balanced,
  });
  await api.backOffice.call(saveSavingsGroupEndpoint, { params: { groupNo }, body: group.body });

  for (const { memberNo, firstName, lastName, isEnrolled, withdrawalsAllowed } of UNLINKED_SAVINGS_PLANS) {
    const { body } = buildSavingsPlanRequest(groupNo, {
      holderFirstName: firstName,
      holderLastName: lastName,
      enrolledRatePct: isEnrolled ? 4 : null,
      withdrawalsAllowed,
    });
    await api.backOffice.call(saveSavingsPlanEndpoint, { params: { groupNo, memberNo }, body });
  }

  const { body } = buildSavingsPlanRequest(groupNo, { holderEmail: DEMO_MEMBER.email });
  const { planId } = await api.backOffice.call(saveSavingsPlanEndpoint, { params: DEMO_SAVINGS_NUMBERS, body });
  await member.client.call(linkPlanEndpoint, { body: { type: 'savings', ...DEMO_SAVINGS_NUMBERS } });
  return planId;
}

async function seedChoices({ member: { client }, today }: DemoContext, planId: string): Promise<void> {
  await client.call(saveAddressEndpoint, {
    body: { street: '480 rue Fictive', unit: 'app. 3', city: 'Québec', province: 'QC', postalCode: 'G1R 4P5' },
  });
  await client.call(saveAllocationEndpoint, {
    params: { planId },
    body: {
      allocation: [
        { fundId: DEMO_FUND_IDS.bond, pct: 20 },
        { fundId: DEMO_FUND_IDS.balanced, pct: 55 },
        { fundId: DEMO_FUND_IDS.equity, pct: 25 },
      ],
    },
  });
  await client.call(saveGoalEndpoint, {
    params: { planId, goalId: randomUUID() },
    body: {
      name: 'Retire at 63',
      targetCents: 42_000_000,
      targetDate: shiftDate(`${today.slice(0, 4)}-06-01`, { years: 25 }),
    },
  });
  await client.call(saveBeneficiariesEndpoint, {
    params: { planId },
    body: {
      beneficiaries: [
        { id: randomUUID(), name: 'Noor Haddad', relation: 'commonLawPartner', sharePct: 70, revocable: true },
        { id: randomUUID(), name: 'Léo Tremblay', relation: 'child', sharePct: 30, revocable: true },
      ],
    },
  });
}

export async function seedSavings(context: DemoContext): Promise<void> {
  await seedFunds(context);
  setClockDaysAgo(context, LINK_DAYS_AGO, '20:00');
  const planId = await seedPlans(context);
  await seedChoices(context, planId);

  // The ledger is append-only, so its steps run oldest first.
  const steps = [...listPayrollSteps(context), ...(await prepareContributions(context, planId))];
  for (const { daysAgo, time, run } of steps.sort((first, second) => second.daysAgo - first.daysAgo)) {
    setClockDaysAgo(context, daysAgo, time);
    await run();
  }
}
