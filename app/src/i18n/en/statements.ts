export const statements = {
  title: 'Statements',
  subtitle: 'One PDF every quarter',
  period: '{{firstMonth}} to {{lastMonth}}',
  closingBalance: 'Closing balance {{amount}}',
  documentTitle: 'Q{{quarter}} {{year}} statement',
  fileName: 'statement-{{period}}.pdf',
  emptyTitle: 'No statements yet',
  emptyMessage: 'Your first one arrives at the end of the first quarter in which you have savings.',
};
