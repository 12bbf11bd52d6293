import type { CatalogueEntry } from './CatalogueEntry';
import { linkSavingsPlan } from './linkPlans';

export const savingsEntries: CatalogueEntry[] = [
  { name: 'savings-empty', route: 'Savings', start: 'newMember', steps: ({ app }) => app.press('tabs.savings') },
  {
    name: 'savings-not-enrolled',
    route: 'Savings',
    start: 'newMember',
    arrange: linkSavingsPlan,
    steps: ({ app }) => app.press('tabs.savings'),
  },
];
