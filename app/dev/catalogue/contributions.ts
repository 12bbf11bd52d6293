import { listOpenPaymentsEndpoint, sendMandateEventEndpoint } from '@tandem/server/dev/paymentEndpoints';
import { arrangeReversal } from '../api/arrangeReversal';
import { arrangeSavings } from '../api/arrangeSavings';
import type { CatalogueEntry, EntryContext } from './CatalogueEntry';

const WITH_ACTIVE_MANDATE = {
  start: 'newMember',
  arrange: ({ api, member }) => arrangeSavings(api, member, { mandateStatus: 'Active', balanceCents: 125_000 }),
} satisfies Partial<CatalogueEntry>;

async function enterAmount({ app }: EntryContext, text: string): Promise<void> {
  await app.press('home.contribute');
  await app.fill('contributions.amount', text);
}

async function submitContribution(context: EntryContext): Promise<void> {
  await enterAmount(context, '50');
  await context.app.pressLabel(new RegExp(`^${context.app.t('savings.contribute')} \\$?50`));
}

async function contributeOffline(context: EntryContext): Promise<void> {
  await context.app.controlDevice('setOnline', false);
  await submitContribution(context);
}

async function cancelMandate({ api, member }: EntryContext): Promise<void> {
  const { mandates } = await api.callBackOffice(listOpenPaymentsEndpoint, { query: {} });
  const mandateId = mandates.find(({ email }) => email === member.email)?.id ?? '';
  await api.callBackOffice(sendMandateEventEndpoint, { params: { mandateId, outcome: 'cancelled' } });
}

export const contributionEntries: CatalogueEntry[] = [
  { name: 'contribute-empty', route: 'Contribute', start: 'demoMember', steps: (context) => enterAmount(context, '') },
  {
    name: 'contribute',
    route: 'Contribute',
    start: 'demoMember',
    isFullest: true,
    steps: (context) => enterAmount(context, '500'),
  },
  {
    name: 'contribute-too-small',
    route: 'Contribute',
    start: 'demoMember',
    steps: (context) => enterAmount(context, '10'),
  },
  {
    name: 'contribute-over-limit',
    route: 'Contribute',
    start: 'demoMember',
    steps: (context) => enterAmount(context, '40000'),
  },
  {
    name: 'contribute-account-choice',
    route: 'Contribute',
    start: 'demoMember',
    steps: async (context) => {
      await enterAmount(context, '100');
      await context.app.press('savings.accountNames.RRSP');
    },
  },
  { name: 'contribute-sent', route: 'Contribute', ...WITH_ACTIVE_MANDATE, steps: submitContribution },
  { name: 'contribute-waiting', route: 'Contribute', ...WITH_ACTIVE_MANDATE, steps: contributeOffline },
  {
    name: 'savings-contribution-waiting',
    route: 'Savings',
    ...WITH_ACTIVE_MANDATE,
    steps: async (context) => {
      await contributeOffline(context);
      await context.app.press('common.done');
      await context.app.press('tabs.savings');
    },
  },
  {
    name: 'transaction-waiting',
    route: 'TransactionDetail',
    ...WITH_ACTIVE_MANDATE,
    steps: async (context) => {
      await contributeOffline(context);
      await context.app.press('transactions.view');
    },
  },
  {
    name: 'transaction-refused',
    route: 'TransactionDetail',
    ...WITH_ACTIVE_MANDATE,
    steps: async (context) => {
      await contributeOffline(context);
      await context.app.press('transactions.view');
      await cancelMandate(context);
      await context.app.controlDevice('setOnline', true);
      await context.app.waitForText('states.refused');
    },
  },
  {
    name: 'transaction-pending',
    route: 'TransactionDetail',
    ...WITH_ACTIVE_MANDATE,
    steps: async (context) => {
      await submitContribution(context);
      await context.app.press('transactions.view');
    },
  },
  {
    name: 'savings-contribution-failed',
    route: 'Savings',
    start: 'newMember',
    arrange: async ({ api, member }) => {
      const savings = await arrangeSavings(api, member, { mandateStatus: 'Active', balanceCents: 250_000 });
      await savings.sendPaymentEvent(await savings.contribute(7500), 'failed');
    },
    steps: ({ app }) => app.press('tabs.savings'),
  },
  {
    name: 'transaction-returned-by-bank',
    route: 'TransactionDetail',
    start: 'newMember',
    arrange: async ({ api, member }) => {
      const savings = await arrangeSavings(api, member, { mandateStatus: 'Active' });
      const transactionId = await savings.contribute(20_000);
      await savings.sendPaymentEvent(transactionId, 'confirmed');
      await savings.sendPaymentEvent(transactionId, 'failed');
    },
    steps: async ({ app }) => {
      await app.press('tabs.savings');
      await app.press('savings.accountNames.RRSP');
      await app.press('transactions.statuses.Failed');
    },
  },
  {
    name: 'transaction-reversed-by-insurer',
    route: 'TransactionDetail',
    start: 'newMember',
    arrange: ({ api, member }) => arrangeReversal(api, member),
    steps: async ({ app }) => {
      await app.press('tabs.savings');
      await app.press('savings.accountNames.RRSP');
      await app.press('transactions.types.payroll');
    },
  },
];
