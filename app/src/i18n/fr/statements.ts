import type * as en from '../en';

export const statements: typeof en.statements = {
  title: 'Relevés',
  subtitle: 'Un PDF chaque trimestre',
  period: '{{firstMonth}} à {{lastMonth}}',
  closingBalance: 'Solde de clôture : {{amount}}',
  documentTitle: 'Relevé T{{quarter}} {{year}}',
  fileName: 'releve-{{period}}.pdf',
  emptyTitle: 'Aucun relevé',
  emptyMessage: 'Vous recevrez le premier à la fin du trimestre de votre première cotisation.',
};
