import type { CatalogueEntry } from './CatalogueEntry';
import { linkSavingsPlan } from './linkPlans';

export const savingsEntries: CatalogueEntry[] = [
  {
    name: 'savings',
    route: 'Savings',
    start: 'demoMember',
    isFullest: true,
    steps: ({ app }) => app.press('tabs.savings'),
  },
  { name: 'savings-empty', route: 'Savings', start: 'newMember', steps: ({ app }) => app.press('tabs.savings') },
  {
    name: 'savings-no-balance',
    route: 'Savings',
    start: 'newMember',
    arrange: (context) => linkSavingsPlan(context, { plan: { withdrawalsAllowed: false } }),
    steps: ({ app }) => app.press('tabs.savings'),
  },
  {
    name: 'savings-ended',
    route: 'Savings',
    start: 'newMember',
    arrange: (context) => linkSavingsPlan(context, { plan: { endsOn: '2026-09-30' } }),
    steps: ({ app }) => app.press('tabs.savings'),
  },
  {
    name: 'savings-invitation-on-home',
    route: 'Home',
    start: 'newMember',
    arrange: (context) => linkSavingsPlan(context, { plan: { enrolledRatePct: null } }),
  },
  {
    name: 'savings-not-enrolled',
    route: 'Savings',
    start: 'newMember',
    arrange: (context) => linkSavingsPlan(context, { plan: { enrolledRatePct: null } }),
    steps: ({ app }) => app.press('tabs.savings'),
  },
];
