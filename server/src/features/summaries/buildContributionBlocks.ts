import { formatAmount, getLocale, type ContributionTotals, type ContributionYear, type Language } from '@tandem/core';
import { formatLongDate } from '../../pdf/formatLongDate';
import type { PdfBlock, PdfTable } from '../../pdf/PdfBlock';
import type { PlanTerms } from '../savings/getPlanTerms';
import { STATEMENT_TEXT } from '../statements/statementText';
import { SUMMARY_TEXT } from './summaryText';

function formatTotals({ memberCents, employerCents, totalCents }: ContributionTotals, language: Language): string[] {
  return [memberCents, employerCents, totalCents].map((amountCents) => formatAmount(amountCents, getLocale(language)));
}

function buildColumns(firstLabel: string, language: Language): PdfTable['columns'] {
  const { contributions: text, total } = SUMMARY_TEXT[language];
  const amountColumns = [text.member, text.employer, total].map((label) => ({
    label,
    widthPct: 17,
    align: 'right' as const,
  }));
  return [{ label: firstLabel, widthPct: 49 }, ...amountColumns];
}

function buildRrspBlocks({ year, rrspPeriods }: ContributionYear, language: Language): PdfBlock[] {
  const { contributions: text } = SUMMARY_TEXT[language];
  const rows = rrspPeriods.map((period) => [
    STATEMENT_TEXT[language].formatPeriod(
      formatLongDate(period.startsOn, language),
      formatLongDate(period.endsOn, language),
    ),
    ...formatTotals(period, language),
  ]);
  return [
    { type: 'heading', text: text.rrspByPeriod },
    { type: 'table', columns: buildColumns(text.period, language), rows },
    { type: 'paragraph', text: text.explainRrspPeriods(year) },
  ];
}

export function buildContributionBlocks(plan: PlanTerms, summary: ContributionYear, language: Language): PdfBlock[] {
  const { contributions: text, total } = SUMMARY_TEXT[language];
  return [
    {
      type: 'figure',
      label: text.formatFigure(summary.year),
      value: formatAmount(summary.total.totalCents, getLocale(language)),
      caption: `${plan.holderName} · ${plan.groupName} · ${plan.memberNo}`,
    },
    { type: 'heading', text: text.byAccount },
    {
      type: 'table',
      columns: buildColumns(text.account, language),
      rows: summary.accounts.map((account) => [
        STATEMENT_TEXT[language].accountTypes[account.accountType],
        ...formatTotals(account, language),
      ]),
      totalRow: [total, ...formatTotals(summary.total, language)],
    },
    ...(summary.rrspPeriods.length > 0 ? buildRrspBlocks(summary, language) : []),
    { type: 'note', text: text.note },
  ];
}
