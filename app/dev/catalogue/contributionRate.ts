import type { CatalogueEntry } from './CatalogueEntry';
import { linkSavingsPlan } from './linkPlans';
import { openFromSavings, saveOffline } from './savingsSteps';

export const rateEntries: CatalogueEntry[] = [
  {
    name: 'contribution-rate',
    route: 'ContributionRate',
    start: 'demoMember',
    isFullest: true,
    steps: ({ app }) => openFromSavings(app, app.t('contributionRate.title')),
  },
  {
    name: 'contribution-rate-no-salary',
    route: 'ContributionRate',
    start: 'newMember',
    arrange: (context) =>
      linkSavingsPlan(context, {
        group: { matchFormula: { matchPct: 50, maxRatePct: 6 } },
        plan: { annualSalaryCents: null },
      }),
    steps: ({ app }) => openFromSavings(app, app.t('contributionRate.title')),
  },
  {
    name: 'contribution-rate-waiting',
    route: 'ContributionRate',
    start: 'newMember',
    arrange: linkSavingsPlan,
    async steps({ app }) {
      await openFromSavings(app, app.t('contributionRate.title'));
      await app.fill('contributionRate.percentOfPay', '6');
      await saveOffline(app);
      await app.press('contributionRate.title');
    },
  },
];
