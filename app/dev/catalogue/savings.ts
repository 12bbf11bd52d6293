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
    name: 'savings-not-enrolled',
    route: 'Savings',
    start: 'newMember',
    arrange: (context) => linkSavingsPlan(context, { plan: { enrolledRatePct: null } }),
    steps: ({ app }) => app.press('tabs.savings'),
  },
];
