import { decideClaim } from '../api/createClaim';
import type { CatalogueEntry, EntryContext } from './CatalogueEntry';
import { linkPlanWithClaim } from './claimSteps';
import { confirmWithPassword } from './confirmWithPassword';
import { fillBankAccount } from './fillBankAccount';
import { linkInsurancePlan } from './linkPlans';

const EDIT = { route: 'EditDepositAccount', start: 'demoMember' } as const;

async function linkPlanWithPaidClaim(context: EntryContext): Promise<void> {
  await decideClaim(context.api, await linkPlanWithClaim(context), { status: 'Paid' });
}

async function openDirectDeposit({ app }: EntryContext): Promise<void> {
  await app.press('tabs.insurance');
  await app.press('deposits.title');
}

async function openForm(context: EntryContext): Promise<void> {
  await openDirectDeposit(context);
  await context.app.press('deposits.change');
}

export const depositEntries: CatalogueEntry[] = [
  { name: 'deposit', route: 'DirectDeposit', start: 'demoMember', isFullest: true, steps: openDirectDeposit },
  {
    name: 'deposit-empty',
    route: 'DirectDeposit',
    start: 'newMember',
    arrange: linkInsurancePlan,
    steps: openDirectDeposit,
  },
  {
    name: 'deposit-payout-waiting',
    route: 'DirectDeposit',
    start: 'newMember',
    arrange: linkPlanWithPaidClaim,
    steps: openDirectDeposit,
  },
  {
    name: 'deposit-saved',
    route: 'DirectDeposit',
    start: 'newMember',
    arrange: linkPlanWithPaidClaim,
    async steps(context) {
      const { app } = context;
      await openDirectDeposit(context);
      await app.press('deposits.add');
      await fillBankAccount(context, '003');
      await app.press('deposits.save');
      await confirmWithPassword(context);
      await app.waitForText('deposits.saved');
    },
  },
  {
    name: 'deposit-offline',
    route: 'DirectDeposit',
    start: 'demoMember',
    async steps(context) {
      await context.app.controlDevice('setOnline', false);
      await openDirectDeposit(context);
    },
  },
  {
    ...EDIT,
    name: 'deposit-edit',
    isFullest: true,
    async steps(context) {
      await openForm(context);
      await fillBankAccount(context, '815');
    },
  },
  {
    ...EDIT,
    name: 'deposit-edit-unknown-institution',
    async steps(context) {
      await openForm(context);
      await context.app.fill('deposits.fields.institution', '999');
    },
  },
  {
    ...EDIT,
    name: 'deposit-edit-errors',
    async steps(context) {
      await openForm(context);
      await context.app.fill('deposits.fields.transit', '2003');
      await context.app.fill('deposits.fields.accountNumber', '4821');
      await context.app.press('deposits.save');
    },
  },
];
