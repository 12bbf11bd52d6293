import {
  findHighestExpensePeriod,
  formatAmount,
  getLocale,
  sumExpenses,
  type ExpenseTotals,
  type InsurancePlan,
  type Language,
  type MedicalExpense,
} from '@tandem/core';
import { formatLongDate } from '../../pdf/formatLongDate';
import type { PdfBlock, PdfTable } from '../../pdf/PdfBlock';
import { SUMMARY_TEXT } from './summaryText';

interface MedicalSummary {
  plan: InsurancePlan;
  year: number;
  yearExpenses: MedicalExpense[];
  /** With the previous year's, which a 12-month period can include. */
  twoYearExpenses: MedicalExpense[];
}

function formatTotals({ billedCents, reimbursedCents, outOfPocketCents }: ExpenseTotals, language: Language): string[] {
  return [billedCents, reimbursedCents, outOfPocketCents].map((amountCents) =>
    formatAmount(amountCents, getLocale(language)),
  );
}

function buildAmountColumns(language: Language): PdfTable['columns'] {
  const { billed, reimbursed, outOfPocket } = SUMMARY_TEXT[language].medicalExpenses;
  return [billed, reimbursed, outOfPocket].map((label) => ({ label, widthPct: 15, align: 'right' }));
}

export function buildMedicalBlocks(
  { plan, year, yearExpenses, twoYearExpenses }: MedicalSummary,
  language: Language,
): PdfBlock[] {
  const { medicalExpenses: text, total } = SUMMARY_TEXT[language];
  const locale = getLocale(language);
  const totals = sumExpenses(yearExpenses);
  const highestPeriod = findHighestExpensePeriod(twoYearExpenses, year);
  const people = [{ id: null, name: plan.holderName }, ...plan.dependants]
    .map(({ id, name }) => ({ name, expenses: yearExpenses.filter(({ patientId }) => patientId === id) }))
    .filter(({ expenses }) => expenses.length > 0);

  return [
    {
      type: 'figure',
      label: text.formatFigure(year),
      value: formatAmount(totals.outOfPocketCents, locale),
      caption: `${plan.holderName} · ${plan.groupName} · ${plan.certificateNo}`,
    },
    { type: 'heading', text: text.byPerson },
    {
      type: 'table',
      columns: [{ label: text.person, widthPct: 55 }, ...buildAmountColumns(language)],
      rows: people.map(({ name, expenses }) => [name, ...formatTotals(sumExpenses(expenses), language)]),
      totalRow: [total, ...formatTotals(totals, language)],
    },
    { type: 'heading', text: text.formatHighestPeriod(formatAmount(highestPeriod.outOfPocketCents, locale)) },
    {
      type: 'paragraph',
      text: text.explainHighestPeriod(
        year,
        formatLongDate(highestPeriod.startsOn, language),
        formatLongDate(highestPeriod.endsOn, language),
      ),
    },
    { type: 'note', text: text.note },
    ...people.flatMap(({ name, expenses }): PdfBlock[] => [
      { type: 'heading', text: name },
      {
        type: 'table',
        columns: [
          { label: text.serviceDate, widthPct: 23 },
          { label: text.provider, widthPct: 32 },
          ...buildAmountColumns(language),
        ],
        rows: expenses.map((expense) => [
          formatLongDate(expense.serviceDate, language),
          expense.providerName,
          ...formatTotals(expense, language),
        ]),
      },
    ]),
  ];
}
