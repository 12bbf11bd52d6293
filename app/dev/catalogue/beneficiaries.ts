import { getHomeEndpoint, saveBeneficiariesEndpoint, type Beneficiary } from '@tandem/core';
import type { AppDriver } from '../browser/createAppDriver';
import type { CatalogueEntry, EntryContext } from './CatalogueEntry';
import { linkSavingsPlan } from './linkPlans';
import { openFromSavings, saveOffline } from './savingsSteps';

async function saveLockedBeneficiary(context: EntryContext): Promise<void> {
  const callAsMember = await context.api.signIn(context.member);
  const planId = (await callAsMember(getHomeEndpoint, {})).savingsPlans[0]?.id ?? '';
  const beneficiaries: Beneficiary[] = [
    { id: crypto.randomUUID(), name: 'Noor Haddad', relation: 'marriedSpouse', sharePct: 60, revocable: false },
    { id: crypto.randomUUID(), name: 'Léo Tremblay', relation: 'child', sharePct: 40, revocable: true },
  ];
  await callAsMember(saveBeneficiariesEndpoint, { params: { planId }, body: { beneficiaries } });
}

async function fillSpouse(app: AppDriver): Promise<void> {
  await openFromSavings(app, app.t('beneficiaries.title'));
  await app.press('beneficiaries.add');
  await app.fill('beneficiaries.name', 'Noor Haddad');
  await app.press('beneficiaries.relations.marriedSpouse');
}

export const beneficiaryEntries: CatalogueEntry[] = [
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
    name: 'beneficiaries-fractional-share',
    route: 'Beneficiaries',
    start: 'newMember',
    arrange: linkSavingsPlan,
    async steps({ app }) {
      await fillSpouse(app);
      await app.fill('beneficiaries.share', '2.5');
      await app.press('common.done');
    },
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
    arrange: (context) => linkSavingsPlan(context).then(() => saveLockedBeneficiary(context)),
    steps: ({ app }) => openFromSavings(app, app.t('beneficiaries.title')),
  },
  {
    name: 'beneficiaries-refused',
    route: 'Beneficiaries',
    start: 'newMember',
    arrange: linkSavingsPlan,
    async steps(context) {
      const { app } = context;
      await fillSpouse(app);
      await app.press('beneficiaries.revocable');
      await app.press('common.done');
      await saveOffline(app);
      await saveLockedBeneficiary(context);
      await app.controlDevice('setOnline', true);
      await app.press('states.refusedBadge');
    },
  },
];
