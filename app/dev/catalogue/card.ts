import type { CatalogueEntry } from './CatalogueEntry';
import { linkInsurancePlan } from './linkPlans';

export const cardEntries: CatalogueEntry[] = [
  {
    name: 'card',
    route: 'PaymentCard',
    start: 'demoMember',
    steps: ({ app }) => app.press('home.card'),
  },
  {
    name: 'card-offline',
    route: 'PaymentCard',
    start: 'newMember',
    isFullest: true,
    arrange: linkInsurancePlan,
    async steps({ app }) {
      await app.controlDevice('setOnline', false);
      await app.press('home.card');
    },
  },
];
