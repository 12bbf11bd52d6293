import { getToday, shiftDate } from '@tandem/core';
import type { CatalogueEntry, EntryContext } from './CatalogueEntry';
import { linkInsurancePlan } from './linkPlans';

function getPastDate(dayCount: number): string {
  return shiftDate(getToday('QC', new Date()), { days: -dayCount });
}

async function openCoverage({ app }: EntryContext): Promise<void> {
  await app.press('tabs.insurance');
  await app.press('coverage.all');
}

async function openCostEstimate({ app }: EntryContext): Promise<void> {
  await app.press('home.card');
  await app.press('coverage.costEstimate.title');
}

async function openHsa({ app }: EntryContext): Promise<void> {
  await app.press('tabs.insurance');
  await app.press('hsa.title');
}

export const coverageEntries: CatalogueEntry[] = [
  { name: 'coverage', route: 'Coverage', start: 'demoMember', isFullest: true, steps: openCoverage },
  {
    name: 'coverage-offline',
    route: 'Coverage',
    start: 'demoMember',
    steps: async (context) => {
      await context.app.controlDevice('setOnline', false);
      await openCoverage(context);
    },
  },
  { name: 'cost-estimate', route: 'CostEstimate', start: 'demoMember', isFullest: true, steps: openCostEstimate },
  {
    name: 'cost-estimate-no-price',
    route: 'CostEstimate',
    start: 'newMember',
    arrange: (context) => linkInsurancePlan(context),
    steps: openCostEstimate,
  },
  { name: 'hsa', route: 'Hsa', start: 'demoMember', isFullest: true, steps: openHsa },
  {
    name: 'hsa-run-out',
    route: 'Hsa',
    start: 'newMember',
    arrange: (context) =>
      linkInsurancePlan(context, { contract: { benefitYearStartsOn: shiftDate(getPastDate(20), { years: -2 }) } }),
    steps: async (context) => {
      await openHsa(context);
      await context.app.press('hsa.lastYear');
    },
  },
  {
    name: 'hsa-closed',
    route: 'Hsa',
    start: 'newMember',
    arrange: (context) => linkInsurancePlan(context, { plan: { endsOn: getPastDate(200) } }),
    steps: openHsa,
  },
  {
    name: 'insurance-ended',
    route: 'Insurance',
    start: 'newMember',
    arrange: (context) => linkInsurancePlan(context, { plan: { endsOn: getPastDate(20) } }),
    steps: ({ app }) => app.press('tabs.insurance'),
  },
  {
    name: 'insurance-two-plans',
    route: 'Insurance',
    start: 'newMember',
    arrange: async (context) => {
      await linkInsurancePlan(context);
      await linkInsurancePlan(context, { contract: { groupName: 'Transport Laurentien' } });
    },
    steps: ({ app }) => app.press('tabs.insurance'),
  },
];
