import type * as en from '../en';

export const accounts: typeof en.accounts = {
  balanceAsOf: 'Solde au {{date}}',
  range: 'Période',
  ranges: { '1M': '1 mois', '1Y': '1 an', '5Y': '5 ans' },
  balance: 'Solde',
  netDeposits: 'Dépôts nets',
  chartSummary:
    'Graphique. Votre solde est passé de {{startBalance}} le {{startDate}} à {{endBalance}} le {{endDate}}. Vos dépôts nets sont de {{netDeposits}}.',
  chartFailed: 'Graphique non disponible',
  noChart: 'Pas encore de graphique',
  noChartMessage: 'Votre croissance s’affichera ici quelques jours après votre première cotisation.',
  openingBalance: 'Solde de départ',
  memberContributions: 'Vos cotisations',
  employerContributions: 'Cotisations patronales',
  transferredIn: 'Transferts reçus',
  withdrawals: 'Vos retraits',
  growth: 'Croissance après frais',
  personalReturn: 'Rendement personnel',
  annualizedReturn: '{{percent}} par an',
  returnUnavailable: 'Non disponible',
};
