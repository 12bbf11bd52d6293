import type { CatalogueEntry } from './CatalogueEntry';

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
];
