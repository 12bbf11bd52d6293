import type { CatalogueEntry } from './CatalogueEntry';
import { linkSavingsPlan } from './linkPlans';
import { openFromSavings } from './savingsSteps';

export const investmentEntries: CatalogueEntry[] = [
  {
    name: 'investments',
    route: 'Investments',
    start: 'demoMember',
    isFullest: true,
    steps: ({ app }) => openFromSavings(app, app.t('investments.title')),
  },
  {
    name: 'investments-proposal',
    route: 'Investments',
    start: 'newMember',
    arrange: linkSavingsPlan,
    async steps({ app }) {
      await openFromSavings(app, app.t('investments.title'));
      await app.press('investments.modes.guided');
      for (const answer of ['from15', 'wait', 'grow', 'some'] as const) {
        await app.press(`investments.answers.${answer}`);
      }
    },
  },
  {
    name: 'investments-move-balance',
    route: 'Investments',
    start: 'demoMember',
    async steps({ app }) {
      await openFromSavings(app, app.t('investments.title'));
      await app.press('common.save');
    },
  },
];
