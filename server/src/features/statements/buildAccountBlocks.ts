import { formatAmount, formatSignedAmount, getLocale, type Language } from '@tandem/core';
import { formatLongDate } from '../../pdf/formatLongDate';
import type { PdfBlock, PdfTable } from '../../pdf/PdfBlock';
import type { AccountStatement, StatementLine } from './loadAccountStatements';
import { STATEMENT_TEXT } from './statementText';

// Every digit of the units is shown, so that the columns add up exactly.
const UNIT_FORMAT: Intl.NumberFormatOptions = { minimumFractionDigits: 6 };
const PRICE_FORMAT: Intl.NumberFormatOptions = {
  style: 'currency',
  currency: 'CAD',
  minimumFractionDigits: 4,
  maximumFractionDigits: 6,
};

function describeLine(line: StatementLine, language: Language): string {
  const text = STATEMENT_TEXT[language];
  const locale = getLocale(language);
  switch (line.kind) {
    case 'Contribution':
      return text.contributions[line.source ?? 'member'];
    case 'Withdrawal':
      return line.taxCents === 0 ? text.withdrawal : text.formatTaxedWithdrawal(formatAmount(line.taxCents, locale));
    case 'Fee':
      return text.fee;
    case 'Return':
      return text.distribution;
    case 'Transfer':
      return line.amountCents === 0
        ? text.formatTransfer(formatAmount(line.transactionCents, locale))
        : text.transferIn;
  }
}

function buildHoldingsTable({ holdings, closingBalanceCents }: AccountStatement, language: Language): PdfTable {
  const text = STATEMENT_TEXT[language];
  const locale = getLocale(language);
  const formatDecimal = (decimal: string, options: Intl.NumberFormatOptions): string =>
    Number(decimal).toLocaleString(locale, options).replace('-', '−');
  return {
    type: 'table',
    columns: [
      { label: text.fund, widthPct: 22 },
      { label: text.openingUnits, widthPct: 16, align: 'right' },
      { label: text.tradedUnits, widthPct: 16, align: 'right' },
      { label: text.closingUnits, widthPct: 16, align: 'right' },
      { label: text.unitPrice, widthPct: 15, align: 'right' },
      { label: text.value, widthPct: 15, align: 'right' },
    ],
    rows: holdings.map((holding) => [
      holding.fundName[language],
      formatDecimal(holding.openingUnits, UNIT_FORMAT),
      formatDecimal(holding.tradedUnits, { ...UNIT_FORMAT, signDisplay: 'exceptZero' }),
      formatDecimal(holding.closingUnits, UNIT_FORMAT),
      holding.unitPrice === null ? '—' : formatDecimal(holding.unitPrice, PRICE_FORMAT),
      formatAmount(holding.valueCents, locale),
    ]),
    totalRow: [text.total, '', '', '', '', formatAmount(closingBalanceCents, locale)],
  };
}

function buildTransactionsTable({ lines }: AccountStatement, language: Language): PdfTable {
  const text = STATEMENT_TEXT[language];
  return {
    type: 'table',
    columns: [
      { label: text.date, widthPct: 25 },
      { label: text.description, widthPct: 55 },
      { label: text.amount, widthPct: 20, align: 'right' },
    ],
    rows: lines.map((line) => [
      formatLongDate(line.postedOn, language),
      line.isReversal ? text.formatReversal(describeLine(line, language)) : describeLine(line, language),
      formatSignedAmount(line.amountCents, getLocale(language)),
    ]),
  };
}

export function buildInvestmentBlocks(account: AccountStatement, language: Language): PdfBlock[] {
  const text = STATEMENT_TEXT[language];
  return [
    { type: 'heading', text: text.formatInvestmentsHeading(text.accountTypes[account.type]) },
    buildHoldingsTable(account, language),
  ];
}

export function buildTransactionBlocks(account: AccountStatement, language: Language): PdfBlock[] {
  const text = STATEMENT_TEXT[language];
  const heading = text.formatTransactionsHeading(text.accountTypes[account.type]);
  return account.lines.length === 0
    ? []
    : [{ type: 'heading', text: heading }, buildTransactionsTable(account, language)];
}
