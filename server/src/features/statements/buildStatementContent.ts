import { formatAmount, formatSignedAmount, getLocale, sumCents, type Language, type Period } from '@tandem/core';
import { formatLongDate } from '../../pdf/formatLongDate';
import type { PdfContent } from '../../pdf/renderPdf';
import type { PlanTerms } from '../savings/getPlanTerms';
import { buildInvestmentBlocks, buildTransactionBlocks } from './buildAccountBlocks';
import { buildSummaryTable } from './buildSummaryTable';
import type { AccountStatement } from './loadAccountStatements';
import { STATEMENT_TEXT } from './statementText';

export function buildStatementContent(
  plan: PlanTerms,
  period: Period,
  accounts: AccountStatement[],
  language: Language,
): Omit<PdfContent, 'insurer' | 'createdAt'> {
  const text = STATEMENT_TEXT[language];
  const locale = getLocale(language);
  const closingDate = formatLongDate(period.endsOn, language);
  const openingCents = sumCents(accounts.map((account) => account.openingBalanceCents));
  const closingCents = sumCents(accounts.map((account) => account.closingBalanceCents));
  return {
    title: text.title,
    subtitle: text.formatPeriod(formatLongDate(period.startsOn, language), closingDate),
    language,
    blocks: [
      {
        type: 'figure',
        label: text.formatBalanceOn(closingDate),
        value: formatAmount(closingCents, locale),
        caption: text.formatChange(formatSignedAmount(closingCents - openingCents, locale)),
      },
      {
        type: 'fields',
        fields: [
          { label: text.holder, value: plan.holderName },
          { label: text.employer, value: plan.groupName },
          { label: text.numbers, value: `${plan.groupNo} · ${plan.memberNo}` },
        ],
      },
      { type: 'heading', text: text.summary },
      buildSummaryTable(accounts, language),
      ...accounts.flatMap((account) => buildInvestmentBlocks(account, language)),
      ...accounts.flatMap((account) => buildTransactionBlocks(account, language)),
      { type: 'note', text: text.note },
    ],
  };
}
