import type { CatalogueEntry, EntryContext } from './CatalogueEntry';
import { linkInsurancePlan } from './linkPlans';

async function openSummaries({ app }: EntryContext): Promise<void> {
  await app.press('tabs.insurance');
  await app.press('statements.summaries');
}

export const summaryEntries: CatalogueEntry[] = [
  { name: 'summaries', route: 'YearlySummaries', start: 'demoMember', isFullest: true, steps: openSummaries },
  {
    name: 'summaries-empty',
    route: 'YearlySummaries',
    start: 'newMember',
    arrange: (context) => linkInsurancePlan(context),
    steps: openSummaries,
  },
  {
    name: 'summaries-loading',
    route: 'YearlySummaries',
    start: 'demoMember',
    arrange: ({ app }) => app.holdRequests('GET /summaries'),
    steps: openSummaries,
  },
  {
    name: 'summaries-failed',
    route: 'YearlySummaries',
    start: 'demoMember',
    arrange: ({ app }) => app.failRequests('GET /summaries'),
    steps: openSummaries,
  },
];
