import { arrangeSavings } from '../api/arrangeSavings';
import type { CatalogueEntry, EntryContext } from './CatalogueEntry';
import { confirmWithPassword } from './confirmWithPassword';
import { fillBankAccount } from './fillBankAccount';
import { linkSavingsPlan } from './linkPlans';

const WITHOUT_MANDATE = { start: 'newMember', arrange: linkSavingsPlan } as const;
const WITH_PENDING_MANDATE = {
  start: 'newMember',
  arrange: ({ api, member }) => arrangeSavings(api, member, { mandateStatus: 'PendingSubmission' }),
} satisfies Partial<CatalogueEntry>;

function openContribute({ app }: EntryContext): Promise<void> {
  return app.press('home.contribute');
}

async function enterBankAccount(context: EntryContext): Promise<void> {
  await openContribute(context);
  await context.app.press('mandates.setUp');
  await fillBankAccount(context);
}

async function openAgreement(context: EntryContext): Promise<void> {
  await enterBankAccount(context);
  await context.app.press('common.continue');
}

async function openMandate({ app }: EntryContext): Promise<void> {
  await app.press('tabs.savings');
  await app.press('mandates.title');
}

export const mandateEntries: CatalogueEntry[] = [
  { name: 'mandate-required', route: 'Contribute', ...WITHOUT_MANDATE, steps: openContribute },
  { name: 'mandate-not-active', route: 'Contribute', ...WITH_PENDING_MANDATE, steps: openContribute },
  {
    name: 'mandate-failed',
    route: 'Contribute',
    start: 'newMember',
    arrange: ({ api, member }) => arrangeSavings(api, member, { mandateStatus: 'Failed' }),
    steps: openContribute,
  },
  { name: 'mandate-bank-account', route: 'NewMandate', ...WITHOUT_MANDATE, steps: enterBankAccount },
  { name: 'mandate-agreement', route: 'NewMandate', ...WITHOUT_MANDATE, isFullest: true, steps: openAgreement },
  {
    name: 'mandate-created',
    route: 'NewMandate',
    ...WITHOUT_MANDATE,
    steps: async (context) => {
      await openAgreement(context);
      await context.app.press('mandates.accept');
      await context.app.press('mandates.authorize');
      await confirmWithPassword(context);
    },
  },
  { name: 'mandate-active', route: 'Mandate', start: 'demoMember', isFullest: true, steps: openMandate },
  { name: 'mandate-pending', route: 'Mandate', ...WITH_PENDING_MANDATE, steps: openMandate },
  {
    name: 'mandate-cancel',
    route: 'Mandate',
    start: 'demoMember',
    steps: async (context) => {
      await openMandate(context);
      await context.app.press('mandates.cancel');
    },
  },
  {
    name: 'mandate-cancelled',
    route: 'Mandate',
    ...WITH_PENDING_MANDATE,
    steps: async (context) => {
      await openMandate(context);
      await context.app.press('mandates.cancel');
      await context.app.press('mandates.confirmCancel');
    },
  },
];
