import { saveBeneficiariesEndpoint, saveGoalEndpoint, type Beneficiary } from '@tandem/core';
import type { AppDriver } from '../browser/createAppDriver';
import type { CatalogueEntry, EntryContext } from './CatalogueEntry';
import { chooseDistantDate } from './chooseDistantDate';
import { linkSavingsPlan } from './linkPlans';

const NEXT_YEAR = new Date().getFullYear() + 1;

async function linkPlanWithGoals(context: EntryContext): Promise<void> {
  const planId = await linkSavingsPlan(context);
  const callAsMember = await context.api.signIn(context.member);
  const goals = [
    { name: 'Trip to Japan', targetCents: 600_000, targetDate: `${NEXT_YEAR + 1}-04-01` },
    { name: 'Down payment on a cottage in Charlevoix', targetCents: 9_000_000, targetDate: `${NEXT_YEAR + 9}-06-01` },
    { name: 'Retirement', targetCents: 200_000_000, targetDate: `${NEXT_YEAR + 24}-06-01` },
  ];
  for (const body of goals) {
    await callAsMember(saveGoalEndpoint, { params: { planId, goalId: crypto.randomUUID() }, body });
  }
}

async function linkPlanWithLockedBeneficiary(context: EntryContext): Promise<void> {
  const planId = await linkSavingsPlan(context);
  const callAsMember = await context.api.signIn(context.member);
  const beneficiaries: Beneficiary[] = [
    { id: crypto.randomUUID(), name: 'Noor Haddad', relation: 'marriedSpouse', sharePct: 60, revocable: false },
    { id: crypto.randomUUID(), name: 'Léo Tremblay', relation: 'child', sharePct: 40, revocable: true },
  ];
  await callAsMember(saveBeneficiariesEndpoint, { params: { planId }, body: { beneficiaries } });
}

async function openFromSavings(app: AppDriver, label: string): Promise<void> {
  await app.press('tabs.savings');
  await app.pressLabel(label);
}

async function fillGoal(app: AppDriver): Promise<void> {
  await openFromSavings(app, app.t('goals.emptyTitle'));
  await app.fill('goals.name', 'First home');
  await app.fill('goals.target', '60000');
  await chooseDistantDate(app, 'goals.date', NEXT_YEAR + 7);
}

async function fillSpouse(app: AppDriver): Promise<void> {
  await openFromSavings(app, app.t('beneficiaries.title'));
  await app.press('beneficiaries.add');
  await app.fill('beneficiaries.name', 'Noor Haddad');
  await app.press('beneficiaries.relations.marriedSpouse');
}

async function saveOffline(app: AppDriver): Promise<void> {
  await app.controlDevice('setOnline', false);
  await app.press('common.save');
  await app.waitForText('states.waitingBadge');
}

const goalEntries: CatalogueEntry[] = [
  { name: 'goals', route: 'Goals', start: 'demoMember', steps: ({ app }) => openFromSavings(app, 'Retire at 63') },
  {
    name: 'goals-several',
    route: 'Goals',
    start: 'newMember',
    isFullest: true,
    arrange: linkPlanWithGoals,
    steps: ({ app }) => openFromSavings(app, 'Trip to Japan'),
  },
  {
    name: 'goals-assumptions',
    route: 'Goals',
    start: 'demoMember',
    async steps({ app }) {
      await openFromSavings(app, 'Retire at 63');
      await app.press('projection.showAssumptions');
    },
  },
  {
    name: 'goals-new',
    route: 'EditGoal',
    start: 'newMember',
    arrange: linkSavingsPlan,
    steps: ({ app }) => fillGoal(app),
  },
  {
    name: 'goals-waiting',
    route: 'Goals',
    start: 'newMember',
    arrange: linkSavingsPlan,
    async steps({ app }) {
      await fillGoal(app);
      await saveOffline(app);
      await app.pressLabel('First home');
    },
  },
  {
    name: 'goals-delete',
    route: 'EditGoal',
    start: 'demoMember',
    async steps({ app }) {
      await openFromSavings(app, 'Retire at 63');
      await app.pressLabel(app.t('goals.editNamed', { name: 'Retire at 63' }));
      await app.press('goals.delete');
    },
  },
  {
    name: 'goals-empty',
    route: 'Goals',
    start: 'newMember',
    arrange: linkSavingsPlan,
    async steps({ app }) {
      await fillGoal(app);
      await app.press('common.save');
      await app.pressLabel('First home');
      await app.pressLabel(app.t('goals.editNamed', { name: 'First home' }));
      await app.press('goals.delete');
      await app.press('common.delete');
      await app.waitForText('goals.add');
    },
  },
];

const beneficiaryEntries: CatalogueEntry[] = [
  {
    name: 'beneficiaries-estate',
    route: 'Beneficiaries',
    start: 'newMember',
    arrange: linkSavingsPlan,
    steps: ({ app }) => openFromSavings(app, app.t('beneficiaries.title')),
  },
  {
    name: 'beneficiaries-edit',
    route: 'Beneficiaries',
    start: 'demoMember',
    async steps({ app }) {
      await openFromSavings(app, app.t('beneficiaries.title'));
      await app.pressLabel('Léo Tremblay');
    },
  },
  {
    name: 'beneficiaries-invalid-total',
    route: 'Beneficiaries',
    start: 'demoMember',
    async steps({ app }) {
      await openFromSavings(app, app.t('beneficiaries.title'));
      await app.pressLabel('Noor Haddad');
      await app.fill('beneficiaries.share', '60');
      await app.press('common.done');
      await app.press('common.save');
    },
  },
  {
    name: 'beneficiaries-quebec-spouse',
    route: 'Beneficiaries',
    start: 'newMember',
    isFullest: true,
    arrange: linkSavingsPlan,
    steps: ({ app }) => fillSpouse(app),
  },
  {
    name: 'beneficiaries-confirm-irrevocable',
    route: 'Beneficiaries',
    start: 'newMember',
    arrange: linkSavingsPlan,
    async steps({ app }) {
      await fillSpouse(app);
      await app.press('common.done');
      await app.press('common.save');
    },
  },
  {
    name: 'beneficiaries-locked',
    route: 'Beneficiaries',
    start: 'newMember',
    arrange: linkPlanWithLockedBeneficiary,
    steps: ({ app }) => openFromSavings(app, app.t('beneficiaries.title')),
  },
];

const investmentEntries: CatalogueEntry[] = [
  {
    name: 'investments',
    route: 'Investments',
    start: 'demoMember',
    isFullest: true,
    steps: ({ app }) => openFromSavings(app, app.t('investments.title')),
  },
  {
    name: 'investments-proposal',
    route: 'Investments',
    start: 'newMember',
    arrange: linkSavingsPlan,
    async steps({ app }) {
      await openFromSavings(app, app.t('investments.title'));
      await app.press('investments.modes.guided');
      for (const answer of ['from15', 'wait', 'grow', 'some'] as const) {
        await app.press(`investments.answers.${answer}`);
      }
    },
  },
  {
    name: 'investments-move-balance',
    route: 'Investments',
    start: 'demoMember',
    async steps({ app }) {
      await openFromSavings(app, app.t('investments.title'));
      await app.press('common.save');
    },
  },
];

const rateEntries: CatalogueEntry[] = [
  {
    name: 'contribution-rate',
    route: 'ContributionRate',
    start: 'demoMember',
    isFullest: true,
    steps: ({ app }) => openFromSavings(app, app.t('contributionRate.title')),
  },
  {
    name: 'contribution-rate-no-salary',
    route: 'ContributionRate',
    start: 'newMember',
    arrange: (context) =>
      linkSavingsPlan(context, {
        group: { matchFormula: { matchPct: 50, maxRatePct: 6 } },
        plan: { annualSalaryCents: null },
      }),
    steps: ({ app }) => openFromSavings(app, app.t('contributionRate.title')),
  },
  {
    name: 'contribution-rate-waiting',
    route: 'ContributionRate',
    start: 'newMember',
    arrange: linkSavingsPlan,
    async steps({ app }) {
      await openFromSavings(app, app.t('contributionRate.title'));
      await app.fill('contributionRate.percentOfPay', '6');
      await saveOffline(app);
      await app.press('contributionRate.title');
    },
  },
];

export const planningEntries = [...goalEntries, ...beneficiaryEntries, ...investmentEntries, ...rateEntries];
