import type { CatalogueEntry } from './CatalogueEntry';

export const settingsEntries: CatalogueEntry[] = [
  { name: 'more', route: 'More', start: 'demoMember', isFullest: true, steps: ({ app }) => app.press('tabs.more') },
];
