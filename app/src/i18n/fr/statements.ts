import type * as en from '../en';

export const statements: typeof en.statements = {
  title: 'Relevés',
  subtitle: 'Un PDF chaque trimestre',
  period: '{{firstMonth}} à {{lastMonth}}',
  closingBalance: 'Solde de clôture : {{amount}}',
  documentTitle: 'Relevé T{{quarter}} {{year}}',
  fileName: 'releve-{{period}}.pdf',
  medicalExpenses: {
    title: 'Frais médicaux {{year}}',
    total: '{{amount}} de votre poche',
    fileName: 'frais-medicaux-{{year}}.pdf',
  },
  contributions: { title: 'Cotisations {{year}}', total: '{{amount}} au total', fileName: 'cotisations-{{year}}.pdf' },
  summaries: 'Sommaires annuels',
  summariesSubtitle: 'Vos totaux pour les impôts',
  noSummariesTitle: 'Aucun sommaire',
  noSummariesMessage: 'Le premier s’affichera dès qu’une réclamation sera payée ou qu’une cotisation sera réglée.',
  emptyTitle: 'Aucun relevé',
  emptyMessage: 'Vous recevrez le premier à la fin du trimestre de votre première cotisation.',
};
