import { saveGoalEndpoint } from '@tandem/core';
import type { AppDriver } from '../browser/createAppDriver';
import type { CatalogueEntry, EntryContext } from './CatalogueEntry';
import { chooseDistantDate } from './chooseDistantDate';
import { linkSavingsPlan } from './linkPlans';
import { openFromSavings, saveOffline } from './savingsSteps';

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

async function fillGoal(app: AppDriver): Promise<void> {
  await openFromSavings(app, app.t('goals.emptyTitle'));
  await app.fill('goals.name', 'First home');
  await app.fill('goals.target', '60000');
  await chooseDistantDate(app, 'goals.date', NEXT_YEAR + 7);
}

export const goalEntries: CatalogueEntry[] = [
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
    name: 'goals-saved',
    route: 'Savings',
    start: 'newMember',
    arrange: linkSavingsPlan,
    async steps({ app }) {
      await fillGoal(app);
      await app.press('common.save');
      await app.waitForText('states.saved');
    },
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
