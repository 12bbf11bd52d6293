import type { CatalogueEntry, EntryContext } from './CatalogueEntry';
import { linkSavingsPlan } from './linkPlans';

const PERFORMANCE_REQUEST = 'GET /savings/accounts/*/performance';

async function openAccount({ app }: EntryContext): Promise<void> {
  await app.press('tabs.savings');
  await app.press('savings.accountNames.RRSP');
}

async function openTransactions(context: EntryContext): Promise<void> {
  await openAccount(context);
  await context.app.press('common.seeAll');
}

async function openStatements({ app }: EntryContext): Promise<void> {
  await app.press('tabs.savings');
  await app.press('statements.title');
}

export const accountEntries: CatalogueEntry[] = [
  { name: 'account', route: 'AccountDetail', start: 'demoMember', isFullest: true, steps: openAccount },
  {
    name: 'account-cursor',
    route: 'AccountDetail',
    start: 'demoMember',
    steps: async (context) => {
      const { app } = context;
      await openAccount(context);
      await app.press('accounts.ranges.5Y');
      await app.waitUntilIdle();
      await app.page.getByRole('img', { name: /\$/ }).hover({ position: { x: 240, y: 100 } });
      await app.page.mouse.down();
      await app.page
        .getByText(/20\d\d$/)
        .filter({ hasNotText: String(new Date().getFullYear()), visible: true })
        .first()
        .waitFor();
    },
  },
  {
    name: 'account-loading',
    route: 'AccountDetail',
    start: 'demoMember',
    steps: async (context) => {
      await context.app.holdRequests(PERFORMANCE_REQUEST);
      await context.app.holdRequests('GET /savings/transactions');
      await openAccount(context);
    },
  },
  {
    name: 'account-offline',
    route: 'AccountDetail',
    start: 'demoMember',
    steps: async (context) => {
      await context.app.controlDevice('setOnline', false);
      await openAccount(context);
    },
  },
  { name: 'account-empty', route: 'AccountDetail', start: 'newMember', arrange: linkSavingsPlan, steps: openAccount },
  { name: 'transactions', route: 'Transactions', start: 'demoMember', isFullest: true, steps: openTransactions },
  {
    name: 'transaction-payroll',
    route: 'TransactionDetail',
    start: 'demoMember',
    isFullest: true,
    steps: async (context) => {
      await openAccount(context);
      await context.app.press('transactions.types.payroll');
    },
  },
  { name: 'statements', route: 'Statements', start: 'demoMember', isFullest: true, steps: openStatements },
  {
    name: 'statements-empty',
    route: 'Statements',
    start: 'newMember',
    arrange: linkSavingsPlan,
    steps: openStatements,
  },
  {
    name: 'statements-failed',
    route: 'Statements',
    start: 'demoMember',
    steps: async (context) => {
      await context.app.failRequests('GET /statements');
      await openStatements(context);
    },
  },
  {
    name: 'statements-viewer',
    route: 'PdfViewer',
    start: 'demoMember',
    steps: async (context) => {
      await openStatements(context);
      await context.app.pressLabel(context.app.t('statements.closingBalance', { amount: '' }).trim());
      await context.app.page.getByAltText('Page 1').waitFor();
    },
  },
];
