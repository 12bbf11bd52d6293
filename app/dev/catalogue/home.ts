import { getHomeEndpoint, unlinkPlanEndpoint } from '@tandem/core';
import type { CatalogueEntry, EntryContext } from './CatalogueEntry';
import { fillClaimForm, linkPlanWithClaim, submitClaimForm } from './claimSteps';
import { linkInsurancePlan, linkSavingsPlan } from './linkPlans';

async function queueClaim(context: EntryContext): Promise<void> {
  const { app } = context;
  await fillClaimForm(context);
  await app.controlDevice('setOnline', false);
  await submitClaimForm(context);
  await app.press('common.back');
}

async function queueClaimAndUnlinkPlan(context: EntryContext): Promise<void> {
  const { app, api, member } = context;
  await queueClaim(context);
  const callAsMember = await api.signIn(member);
  const { insurancePlans } = await callAsMember(getHomeEndpoint, {});
  await callAsMember(unlinkPlanEndpoint, { params: { planId: insurancePlans[0]?.id ?? '' } });
  await app.controlDevice('setOnline', true);
}

export const homeEntries: CatalogueEntry[] = [
  { name: 'home', route: 'Home', start: 'demoMember', isFullest: true },
  { name: 'home-empty', route: 'Home', start: 'newMember' },
  { name: 'home-loading', route: 'Home', start: 'newMember', arrange: ({ app }) => app.holdRequests('GET /home') },
  {
    name: 'home-failed',
    route: 'Home',
    start: 'newMember',
    arrange: ({ app }) => app.failRequests('GET /home'),
    steps: ({ app }) => app.waitForText('states.loadFailed'),
  },
  {
    name: 'home-offline',
    route: 'Home',
    start: 'demoMember',
    steps: ({ app }) => app.controlDevice('setOnline', false),
  },
  { name: 'home-activity-choice', route: 'Home', start: 'demoMember', steps: ({ app }) => app.press('common.seeAll') },
  {
    name: 'home-plans-of-one-employer',
    route: 'Home',
    start: 'newMember',
    async arrange(context) {
      await linkInsurancePlan(context);
      await linkInsurancePlan(context);
      await linkSavingsPlan(context, { balanceCents: 250_000 });
      await linkSavingsPlan(context);
    },
  },
  {
    name: 'home-waiting-draft',
    route: 'Home',
    start: 'newMember',
    arrange: linkPlanWithClaim,
    steps: queueClaim,
  },
  {
    name: 'home-unlinked-draft',
    route: 'Home',
    start: 'newMember',
    arrange: linkPlanWithClaim,
    steps: queueClaimAndUnlinkPlan,
  },
];
