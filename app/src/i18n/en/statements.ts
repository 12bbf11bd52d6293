export const statements = {
  title: 'Statements',
  subtitle: 'One PDF every quarter',
  period: '{{firstMonth}} to {{lastMonth}}',
  closingBalance: 'Closing balance {{amount}}',
  documentTitle: 'Q{{quarter}} {{year}} statement',
  fileName: 'statement-{{period}}.pdf',
  medicalExpenses: {
    title: 'Medical expenses {{year}}',
    total: '{{amount}} out of pocket',
    fileName: 'medical-expenses-{{year}}.pdf',
  },
  contributions: {
    title: 'Contributions {{year}}',
    total: '{{amount}} contributed',
    fileName: 'contributions-{{year}}.pdf',
  },
  summaries: 'Yearly summaries',
  summariesSubtitle: 'Your totals for tax time',
  noSummariesTitle: 'No summaries yet',
  noSummariesMessage: 'Your first one appears when a claim is paid or a contribution settles.',
  emptyTitle: 'No statements yet',
  emptyMessage: 'Your first one arrives at the end of the first quarter in which you have savings.',
};
