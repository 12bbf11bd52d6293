import { saveEnrolmentStepEndpoint, getHomeEndpoint, type EnrolmentStepRequest } from '@tandem/core';
import type { AppDriver } from '../browser/createAppDriver';
import type { CatalogueEntry, EntryContext } from './CatalogueEntry';
import { linkSavingsPlan } from './linkPlans';

function buildStepRequests(fundIds: string[]): EnrolmentStepRequest[] {
  return [
    {
      step: 'personalInfo',
      personalInfo: {
        legalName: 'Camille Tremblay',
        birthDate: '1989-06-15',
        address: { street: '480 rue Fictive', unit: 'app. 3', city: 'Québec', province: 'QC', postalCode: 'G1R4P5' },
        sin: '046454286',
      },
    },
    {
      step: 'goal',
      goal: { name: 'Retire at 63', targetCents: 24_000_000, targetDate: `${new Date().getFullYear() + 25}-06-01` },
    },
    {
      step: 'beneficiaries',
      beneficiaries: [
        { id: crypto.randomUUID(), name: 'Noor Haddad', relation: 'marriedSpouse', sharePct: 70, revocable: false },
        { id: crypto.randomUUID(), name: 'Léo Tremblay', relation: 'child', sharePct: 30, revocable: true },
      ],
    },
    { step: 'investments', allocation: fundIds.slice(-2).map((fundId) => ({ fundId, pct: 50 })) },
    { step: 'contributionRate', contributionRatePct: 5 },
  ];
}

/** Returns the `arrange` of a member who has saved the first `stepCount` steps. */
function arrangeSavedSteps(stepCount: number): (context: EntryContext) => Promise<void> {
  return async (context) => {
    const planId = await linkSavingsPlan(context, { plan: { enrolledRatePct: null } });
    const callAsMember = await context.api.signIn(context.member);
    const { savingsPlans } = await callAsMember(getHomeEndpoint, {});
    const fundIds = savingsPlans.flatMap(({ funds }) => funds.map(({ id }) => id));
    for (const body of buildStepRequests(fundIds).slice(0, stepCount)) {
      await callAsMember(saveEnrolmentStepEndpoint, { params: { planId }, body });
    }
  };
}

/** An entry that opens the enrolment after `stepCount` saved steps, then runs `continueSteps`. */
function defineStepEntry(
  name: string,
  stepCount: number,
  continueSteps?: (app: AppDriver) => Promise<void>,
): CatalogueEntry {
  return {
    name,
    route: 'Enrolment',
    start: 'newMember',
    arrange: arrangeSavedSteps(stepCount),
    async steps({ app }) {
      await app.press('tabs.savings');
      await app.press(stepCount === 0 ? 'enrolment.start' : 'enrolment.resume');
      await app.waitUntilIdle();
      await continueSteps?.(app);
    },
  };
}

async function openAddress(app: AppDriver): Promise<void> {
  await app.press('tabs.more');
  await app.press('address.title');
}

export const enrolmentEntries: CatalogueEntry[] = [
  {
    name: 'enrolment-invitation',
    route: 'Savings',
    start: 'newMember',
    arrange: arrangeSavedSteps(2),
    steps: ({ app }) => app.press('tabs.savings'),
  },
  { ...defineStepEntry('enrolment-personal-info', 0), isFullest: true },
  defineStepEntry('enrolment-personal-info-invalid', 0, async (app) => {
    await app.fill('enrolment.sin', '123 456 789');
    await app.press('common.continue');
  }),
  defineStepEntry('enrolment-goal', 1),
  defineStepEntry('enrolment-beneficiaries', 2),
  defineStepEntry('enrolment-investments-question', 3),
  defineStepEntry('enrolment-investments', 3, async (app) => {
    await app.press('investments.modes.custom');
    const percentInputs = await app.page.locator('input:visible').all();
    for (const [index, input] of percentInputs.entries()) {
      await input.fill(String([0, 20, 45, 25][index]));
    }
  }),
  defineStepEntry('enrolment-rate', 4),
  { ...defineStepEntry('enrolment-confirm', 5), isFullest: true },
  defineStepEntry('enrolment-success', 5, (app) => app.press('enrolment.confirm')),
  defineStepEntry('enrolment-step-offline', 2, (app) => app.controlDevice('setOnline', false)),
  {
    name: 'enrolment-offline',
    route: 'Enrolment',
    start: 'newMember',
    arrange: arrangeSavedSteps(0),
    async steps({ app }) {
      await app.press('tabs.savings');
      await app.controlDevice('setOnline', false);
      await app.press('enrolment.start');
    },
  },
  {
    name: 'enrolment-loading',
    route: 'Enrolment',
    start: 'newMember',
    arrange: arrangeSavedSteps(0),
    async steps({ app }) {
      await app.press('tabs.savings');
      await app.holdRequests('GET /savings/plans/*/enrolment');
      await app.press('enrolment.start');
    },
  },
  { name: 'address', route: 'Address', start: 'demoMember', steps: ({ app }) => openAddress(app) },
  {
    name: 'address-loading',
    route: 'Address',
    start: 'newMember',
    arrange: ({ app }) => app.holdRequests('GET /address'),
    steps: ({ app }) => openAddress(app),
  },
];
