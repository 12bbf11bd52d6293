import {
  formatAmount,
  formatSignedAmount,
  getLocale,
  shiftDate,
  sumCents,
  type Language,
  type Period,
} from '@tandem/core';
import { formatDecimal } from '../../pdf/formatDecimal';
import { formatLongDate } from '../../pdf/formatLongDate';
import type { PdfBlock } from '../../pdf/PdfBlock';
import type { PdfContent } from '../../pdf/renderPdf';
import { calculatePeriodReturn, type PeriodActivity } from '../ledger/calculatePeriodReturn';
import type { PlanTerms } from '../savings/getPlanTerms';
import { buildAccountBlocks } from './buildAccountBlocks';
import { buildSummaryTable } from './buildSummaryTable';
import type { AccountStatement } from './loadAccountStatements';
import { STATEMENT_TEXT } from './statementText';

const RETURN_FORMAT: Intl.NumberFormatOptions = {
  style: 'percent',
  minimumFractionDigits: 1,
  signDisplay: 'exceptZero',
};

function buildReturnBlocks(activity: PeriodActivity, { startsOn, endsOn }: Period, language: Language): PdfBlock[] {
  const personalReturn = calculatePeriodReturn(activity, shiftDate(startsOn, { days: -1 }), endsOn);
  if (personalReturn === null) {
    return [];
  }
  const text = STATEMENT_TEXT[language];
  const percent = formatDecimal(personalReturn.pct / 100, language, RETURN_FORMAT);
  return [
    { type: 'heading', text: text.formatReturn(percent) },
    { type: 'paragraph', text: text.returnExplanation },
  ];
}

export function buildStatementContent(
  plan: PlanTerms,
  period: Period,
  accounts: AccountStatement[],
  language: Language,
): Omit<PdfContent, 'insurer' | 'createdAt'> {
  const text = STATEMENT_TEXT[language];
  const locale = getLocale(language);
  const closingDate = formatLongDate(period.endsOn, language);
  const activity = {
    openingBalanceCents: sumCents(accounts.map((account) => account.openingBalanceCents)),
    lines: accounts.flatMap((account) => account.lines),
    closingBalanceCents: sumCents(accounts.map((account) => account.closingBalanceCents)),
  };
  return {
    title: text.title,
    subtitle: text.formatPeriod(formatLongDate(period.startsOn, language), closingDate),
    language,
    blocks: [
      {
        type: 'figure',
        label: text.formatBalanceOn(closingDate),
        value: formatAmount(activity.closingBalanceCents, locale),
        caption: text.formatChange(
          formatSignedAmount(activity.closingBalanceCents - activity.openingBalanceCents, locale),
        ),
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
      ...buildReturnBlocks(activity, period, language),
      { type: 'note', text: text.note },
      { type: 'pageBreak' },
      ...accounts.flatMap((account) => buildAccountBlocks(account, language)),
    ],
  };
}
