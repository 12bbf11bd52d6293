import { saveBeneficiariesEndpoint } from '@tandem/core';
import { arrangeReversal } from '../api/arrangeReversal';
import { arrangeSavings } from '../api/arrangeSavings';
import type { CatalogueEntry, EntryContext } from './CatalogueEntry';
import { confirmWithPassword } from './confirmWithPassword';
import { linkSavingsPlan } from './linkPlans';

const WITH_BALANCE = {
  start: 'newMember',
  arrange: ({ api, member }) => arrangeSavings(api, member, { balanceCents: 500_000, hasDepositAccount: true }),
} satisfies Partial<CatalogueEntry>;

async function openWithdraw({ app }: EntryContext): Promise<void> {
  await app.press('tabs.savings');
  await app.press('savings.withdraw');
}

async function enterAmount(context: EntryContext, text = '2000'): Promise<void> {
  await openWithdraw(context);
  await context.app.fill('contributions.amount', text);
}

async function submitWithdrawal(context: EntryContext): Promise<void> {
  await enterAmount(context);
  await context.app.press('withdrawals.submit');
  await confirmWithPassword(context);
}

async function saveIrrevocableBeneficiary(context: EntryContext): Promise<void> {
  const planId = await linkSavingsPlan(context, { balanceCents: 500_000 });
  const callAsMember = await context.api.signIn(context.member);
  const spouse = {
    id: crypto.randomUUID(),
    name: 'Noor Haddad',
    relation: 'marriedSpouse',
    sharePct: 100,
    revocable: false,
  } as const;
  await callAsMember(saveBeneficiariesEndpoint, { params: { planId }, body: { beneficiaries: [spouse] } });
}

export const withdrawalEntries: CatalogueEntry[] = [
  { name: 'withdraw', route: 'Withdraw', start: 'demoMember', isFullest: true, steps: enterAmount },
  {
    name: 'withdraw-too-large',
    route: 'Withdraw',
    start: 'demoMember',
    steps: (context) => enterAmount(context, '900000'),
  },
  {
    name: 'withdraw-tfsa',
    route: 'Withdraw',
    start: 'demoMember',
    steps: async (context) => {
      await enterAmount(context);
      await context.app.press('savings.accountNames.RRSP');
      await context.app.press('savings.accountNames.TFSA');
    },
  },
  {
    name: 'withdraw-no-bank-account',
    route: 'Withdraw',
    start: 'newMember',
    arrange: (context) => linkSavingsPlan(context, { balanceCents: 500_000 }),
    steps: openWithdraw,
  },
  { name: 'withdraw-no-balance', route: 'Withdraw', start: 'newMember', arrange: linkSavingsPlan, steps: openWithdraw },
  {
    name: 'withdraw-blocked',
    route: 'Withdraw',
    start: 'newMember',
    arrange: saveIrrevocableBeneficiary,
    steps: openWithdraw,
  },
  {
    name: 'withdraw-shortfall',
    route: 'Withdraw',
    start: 'newMember',
    arrange: ({ api, member }) => arrangeReversal(api, member),
    steps: openWithdraw,
  },
  {
    name: 'withdraw-offline',
    route: 'Withdraw',
    ...WITH_BALANCE,
    steps: async (context) => {
      await context.app.controlDevice('setOnline', false);
      await submitWithdrawal(context);
    },
  },
  { name: 'withdraw-sent', route: 'Withdraw', ...WITH_BALANCE, steps: submitWithdrawal },
  {
    name: 'transaction-withdrawal',
    route: 'TransactionDetail',
    ...WITH_BALANCE,
    steps: async (context) => {
      await submitWithdrawal(context);
      await context.app.press('transactions.view');
    },
  },
];
