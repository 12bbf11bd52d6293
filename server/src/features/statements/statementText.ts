import type { Language } from '@tandem/core';

const en = {
  title: 'Savings statement',
  formatPeriod: (startsOn: string, endsOn: string): string => `${startsOn} to ${endsOn}`,
  formatBalanceOn: (date: string): string => `Your balance on ${date}`,
  formatChange: (amount: string): string => `${amount} since the start of the quarter`,
  holder: 'Plan member',
  employer: 'Employer',
  numbers: 'Group and member numbers',

  summary: 'Your quarter',
  total: 'Total',
  accountTypes: { RRSP: 'Group RRSP', TFSA: 'Group TFSA', DPSP: 'DPSP', pension: 'Pension plan' },
  openingBalance: 'Opening balance',
  categories: {
    memberContributions: 'Your contributions',
    employerContributions: 'Employer contributions',
    transfers: 'Transfers in',
    withdrawals: 'Withdrawals',
    distributions: 'Distributions',
    fees: 'Fees',
  },
  marketChange: 'Market change',
  closingBalance: 'Closing balance',
  formatReturn: (percent: string): string => `Your personal return: ${percent}`,
  returnExplanation:
    'This is how your money did over the quarter, after fees. It reflects when you contributed and withdrew.',

  formatInvestmentsHeading: (account: string): string => `${account}: investments`,
  fund: 'Fund',
  openingUnits: 'Opening units',
  tradedUnits: 'Bought or sold',
  closingUnits: 'Closing units',
  unitPrice: 'Unit price',
  value: 'Value',

  formatTransactionsHeading: (account: string): string => `${account}: transactions`,
  noTransactions: 'No transactions this quarter.',
  date: 'Date',
  description: 'Description',
  amount: 'Amount',
  contributions: {
    payroll: 'Payroll contribution',
    employer: 'Employer contribution',
    member: 'Lump-sum contribution',
  },
  withdrawal: 'Withdrawal',
  formatTaxedWithdrawal: (tax: string): string => `Withdrawal, including ${tax} of tax withheld`,
  fee: 'Fee',
  distribution: 'Reinvested distribution',
  transferIn: 'Transfer in',
  formatTransfer: (amount: string): string => `${amount} moved between funds`,
  formatReversal: (description: string): string => `${description}, reversed`,

  note: 'Unit prices are net of fund management fees. The value of your investments can go down as well as up. This statement is not a tax slip. If anything looks wrong, call us.',
};

export type StatementText = typeof en;

const fr: StatementText = {
  title: 'Relevé d’épargne',
  formatPeriod: (startsOn, endsOn) => `Du ${startsOn} au ${endsOn}`,
  formatBalanceOn: (date) => `Votre solde au ${date}`,
  formatChange: (amount) => `${amount} depuis le début du trimestre`,
  holder: 'Titulaire',
  employer: 'Employeur',
  numbers: 'Numéros de groupe et de participant',

  summary: 'Votre trimestre',
  total: 'Total',
  accountTypes: { RRSP: 'REER collectif', TFSA: 'CELI collectif', DPSP: 'RPDB', pension: 'Régime de retraite' },
  openingBalance: 'Solde d’ouverture',
  categories: {
    memberContributions: 'Vos cotisations',
    employerContributions: 'Cotisations de l’employeur',
    transfers: 'Transferts reçus',
    withdrawals: 'Retraits',
    distributions: 'Distributions',
    fees: 'Frais',
  },
  marketChange: 'Variation du marché',
  closingBalance: 'Solde de clôture',
  formatReturn: (percent) => `Votre rendement personnel\u00a0: ${percent}`,
  returnExplanation:
    'Il s’agit du rendement de votre épargne pour le trimestre, après les frais. Il tient compte du moment de vos cotisations et de vos retraits.',

  formatInvestmentsHeading: (account) => `${account}\u00a0: placements`,
  fund: 'Fonds',
  openingUnits: 'Unités au début',
  tradedUnits: 'Achats, ventes',
  closingUnits: 'Unités à la fin',
  unitPrice: 'Prix unitaire',
  value: 'Valeur',

  formatTransactionsHeading: (account) => `${account}\u00a0: transactions`,
  noTransactions: 'Aucune transaction ce trimestre.',
  date: 'Date',
  description: 'Description',
  amount: 'Montant',
  contributions: {
    payroll: 'Cotisation salariale',
    employer: 'Cotisation de l’employeur',
    member: 'Cotisation forfaitaire',
  },
  withdrawal: 'Retrait',
  formatTaxedWithdrawal: (tax) => `Retrait, dont ${tax} de retenue d’impôt`,
  fee: 'Frais',
  distribution: 'Distribution réinvestie',
  transferIn: 'Transfert reçu',
  formatTransfer: (amount) => `Transfert de ${amount} entre fonds`,
  formatReversal: (description) => `${description} (annulation)`,

  note: 'Les prix unitaires sont nets des frais de gestion des fonds. La valeur de vos placements peut baisser comme elle peut monter. Ce relevé n’est pas un feuillet fiscal. Appelez-nous si un renseignement vous semble inexact.',
};

export const STATEMENT_TEXT: Record<Language, StatementText> = { en, fr };
