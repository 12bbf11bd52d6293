import { formatAmount, formatSignedAmount, getLocale, type Language } from '@tandem/core';
import { formatDecimal } from '../../pdf/formatDecimal';
import { formatLongDate } from '../../pdf/formatLongDate';
import type { PdfBlock, PdfTable } from '../../pdf/PdfBlock';
import type { AccountStatement, StatementLine } from './loadAccountStatements';
import { STATEMENT_TEXT } from './statementText';

// Every digit of the units is shown, so that the columns add up exactly.
const UNIT_FORMAT: Intl.NumberFormatOptions = { minimumFractionDigits: 6, useGrouping: false };
const PRICE_FORMAT: Intl.NumberFormatOptions = { style: 'currency', currency: 'CAD', minimumFractionDigits: 4 };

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
  return {
    type: 'table',
    columns: [
      { label: text.fund, widthPct: 19 },
      { label: text.openingUnits, widthPct: 17, align: 'right' },
      { label: text.tradedUnits, widthPct: 18, align: 'right' },
      { label: text.closingUnits, widthPct: 17, align: 'right' },
      { label: text.unitPrice, widthPct: 13, align: 'right' },
      { label: text.value, widthPct: 16, align: 'right' },
    ],
    rows: holdings.map((holding) => [
      holding.fundName[language],
      formatDecimal(holding.openingUnits, language, UNIT_FORMAT),
      formatDecimal(holding.tradedUnits, language, { ...UNIT_FORMAT, signDisplay: 'exceptZero' }),
      formatDecimal(holding.closingUnits, language, UNIT_FORMAT),
      holding.unitPrice === null ? '—' : formatDecimal(holding.unitPrice, language, PRICE_FORMAT),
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

export function buildAccountBlocks(account: AccountStatement, language: Language): PdfBlock[] {
  const text = STATEMENT_TEXT[language];
  const accountName = text.accountTypes[account.type];
  return [
    { type: 'heading', text: text.formatInvestmentsHeading(accountName) },
    buildHoldingsTable(account, language),
    { type: 'heading', text: text.formatTransactionsHeading(accountName) },
    account.lines.length === 0
      ? { type: 'note', text: text.noTransactions }
      : buildTransactionsTable(account, language),
  ];
}
