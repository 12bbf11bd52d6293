import type { CatalogueEntry, EntryContext } from './CatalogueEntry';

const SEARCH = { route: 'FindProvider', start: 'demoMember' } as const;

async function openSearch({ app }: EntryContext): Promise<void> {
  await app.press('tabs.insurance');
  await app.press('providers.title');
}

async function searchPostalCode(context: EntryContext, postalCode: string): Promise<void> {
  await openSearch(context);
  await context.app.fill('providers.postalCode', postalCode);
}

export const providerEntries: CatalogueEntry[] = [
  { ...SEARCH, name: 'providers', isFullest: true, steps: (context) => searchPostalCode(context, 'G1R 4P5') },
  { ...SEARCH, name: 'providers-near-you', steps: openSearch },
  { ...SEARCH, name: 'providers-fallback-area', steps: (context) => searchPostalCode(context, 'G6Y 1A1') },
  { ...SEARCH, name: 'providers-invalid-postal-code', steps: (context) => searchPostalCode(context, '90210') },
  {
    ...SEARCH,
    name: 'providers-empty',
    async steps(context) {
      await context.app.controlDevice('setLocation', { lat: 49, lng: -64.48 });
      await openSearch(context);
    },
  },
  {
    ...SEARCH,
    name: 'providers-empty-at-maximum',
    async steps(context) {
      await context.app.controlDevice('setLocation', { lat: 57, lng: -72 });
      await openSearch(context);
      await context.app.pressLabel(/^50/);
    },
  },
  {
    ...SEARCH,
    name: 'providers-location-denied',
    async steps(context) {
      await context.app.controlDevice('setPermission', 'location', 'denied');
      await openSearch(context);
    },
  },
  {
    ...SEARCH,
    name: 'providers-location-unavailable',
    async steps(context) {
      await context.app.controlDevice('setLocation', undefined);
      await openSearch(context);
    },
  },
  { ...SEARCH, name: 'providers-loading', arrange: ({ app }) => app.holdRequests('GET /providers'), steps: openSearch },
  { ...SEARCH, name: 'providers-failed', arrange: ({ app }) => app.failRequests('GET /providers'), steps: openSearch },
  {
    ...SEARCH,
    name: 'providers-offline',
    async steps(context) {
      await context.app.controlDevice('setOnline', false);
      await openSearch(context);
    },
  },
  {
    name: 'providers-detail',
    route: 'ProviderDetail',
    start: 'demoMember',
    isFullest: true,
    async steps(context) {
      await searchPostalCode(context, 'G1R 4P5');
      await context.app.pressLabel(/^Clinique Rivière/);
    },
  },
  {
    name: 'providers-detail-without-card',
    route: 'ProviderDetail',
    start: 'demoMember',
    async steps(context) {
      await searchPostalCode(context, 'G1R 4P5');
      await context.app.pressLabel(/^Centre Élan/);
    },
  },
];
