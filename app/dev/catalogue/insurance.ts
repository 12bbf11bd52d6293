import type { CatalogueEntry } from './CatalogueEntry';

export const insuranceEntries: CatalogueEntry[] = [
  {
    name: 'insurance',
    route: 'Insurance',
    start: 'demoMember',
    isFullest: true,
    steps: ({ app }) => app.press('tabs.insurance'),
  },
  { name: 'insurance-empty', route: 'Insurance', start: 'newMember', steps: ({ app }) => app.press('tabs.insurance') },
  {
    name: 'insurance-loading',
    route: 'Insurance',
    start: 'newMember',
    arrange: ({ app }) => app.holdRequests('GET /home'),
    steps: ({ app }) => app.press('tabs.insurance'),
  },
];
