import { formatAmount, formatSignedAmount, getLocale, sumCents, type Language } from '@tandem/core';
import type { PdfTable } from '../../pdf/PdfBlock';
import type { AccountStatement, StatementLine } from './loadAccountStatements';
import { STATEMENT_TEXT, type StatementText } from './statementText';

type Category = keyof StatementText['categories'];

const CATEGORIES: Category[] = [
  'memberContributions',
  'employerContributions',
  'transfers',
  'withdrawals',
  'distributions',
  'fees',
];
const MAX_AMOUNT_WIDTH_PCT = 20;
const MIN_LABEL_WIDTH_PCT = 25;

function getCategory({ kind, source }: StatementLine): Category {
  switch (kind) {
    case 'Contribution':
      return source === 'employer' ? 'employerContributions' : 'memberContributions';
    case 'Transfer':
      return 'transfers';
    case 'Withdrawal':
      return 'withdrawals';
    case 'Return':
      return 'distributions';
    case 'Fee':
      return 'fees';
  }
}

function sumCategoryCents({ lines }: AccountStatement, category: Category): number {
  return sumCents(lines.filter((line) => getCategory(line) === category).map(({ amountCents }) => amountCents));
}

/** From the opening to the closing balance, with a column for each account and, with several, for their total. */
export function buildSummaryTable(accounts: AccountStatement[], language: Language): PdfTable {
  const text = STATEMENT_TEXT[language];
  const columns = accounts.map((account) => ({ label: text.accountTypes[account.type], accounts: [account] }));
  if (accounts.length > 1) {
    columns.push({ label: text.total, accounts });
  }
  const widthPct = Math.min(MAX_AMOUNT_WIDTH_PCT, (100 - MIN_LABEL_WIDTH_PCT) / columns.length);
  const buildRow = (
    label: string,
    getCents: (account: AccountStatement) => number,
    format: typeof formatAmount,
  ): string[] => [
    label,
    ...columns.map((column) => format(sumCents(column.accounts.map(getCents)), getLocale(language))),
  ];
  const usedCategories = CATEGORIES.filter((category) =>
    accounts.some((account) => sumCategoryCents(account, category) !== 0),
  );

  return {
    type: 'table',
    columns: [
      { widthPct: 100 - widthPct * columns.length },
      ...columns.map(({ label }) => ({ label, widthPct, align: 'right' as const })),
    ],
    rows: [
      buildRow(text.openingBalance, (account) => account.openingBalanceCents, formatAmount),
      ...usedCategories.map((category) =>
        buildRow(text.categories[category], (account) => sumCategoryCents(account, category), formatSignedAmount),
      ),
      buildRow(text.marketChange, (account) => account.marketChangeCents, formatSignedAmount),
    ],
    totalRow: buildRow(text.closingBalance, (account) => account.closingBalanceCents, formatAmount),
  };
}
