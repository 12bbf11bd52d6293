import type { Language } from '@tandem/core';

const en = {
  formatSubtitle: (year: number, date: string): string => `${year} summary, as of ${date}`,
  total: 'Total',
  medicalExpenses: {
    title: 'Medical expenses',
    formatFigure: (year: number): string => `You paid out of pocket in ${year}`,
    byPerson: 'By person',
    person: 'Person',
    serviceDate: 'Service date',
    provider: 'Provider',
    billed: 'Billed',
    reimbursed: 'Reimbursed',
    outOfPocket: 'Out of pocket',
    formatHighestPeriod: (amount: string): string => `Your highest 12 months: ${amount}`,
    explainHighestPeriod: (year: number, startsOn: string, endsOn: string): string =>
      `For the medical expense tax credit you can choose any 12 months that end in ${year}. You paid the most from ${startsOn} to ${endsOn}. Leave out any expense that you claimed on an earlier tax return.`,
    note: 'This is not an official tax slip. It counts the claims decided so far, by service date, with what this plan, another plan and your HSA paid. Not every expense qualifies for the credit, so keep your receipts.',
  },
  contributions: {
    title: 'Contributions',
    formatFigure: (year: number): string => `Contributed in ${year}`,
    byAccount: 'By account',
    account: 'Account',
    member: 'You',
    employer: 'Employer',
    rrspByPeriod: 'Your RRSP, by period',
    period: 'Period',
    explainRrspPeriods: (year: number): string =>
      `Contributions made in the first 60 days of a year are reported for the year before. The first period belongs on your ${year - 1} tax return, and the other two on your ${year} return.`,
    note: 'This is not an official tax slip. It counts the contributions settled so far. Use your official contribution receipts for your tax return.',
  },
};

const fr: typeof en = {
  formatSubtitle: (year, date) => `Sommaire ${year}, en date du ${date}`,
  total: 'Total',
  medicalExpenses: {
    title: 'Frais médicaux',
    formatFigure: (year) => `Payé de votre poche en ${year}`,
    byPerson: 'Par personne',
    person: 'Personne',
    serviceDate: 'Date du service',
    provider: 'Professionnel',
    billed: 'Facturé',
    reimbursed: 'Remboursé',
    outOfPocket: 'Votre part',
    formatHighestPeriod: (amount) => `Vos 12 mois les plus élevés\u00a0: ${amount}`,
    explainHighestPeriod: (year, startsOn, endsOn) =>
      `Pour le crédit d’impôt pour frais médicaux, vous pouvez choisir toute période de 12 mois se terminant en ${year}. C’est du ${startsOn} au ${endsOn} que vous avez payé le plus. Excluez les frais déjà inscrits dans une déclaration antérieure.`,
    note: 'Ce document n’est pas un feuillet fiscal officiel. Il compte les réclamations réglées à ce jour, selon la date du service, avec les sommes versées par ce régime, un autre régime et votre compte santé. Tous les frais ne donnent pas droit au crédit; conservez vos reçus.',
  },
  contributions: {
    title: 'Cotisations',
    formatFigure: (year) => `Cotisé en ${year}`,
    byAccount: 'Par compte',
    account: 'Compte',
    member: 'Vous',
    employer: 'Employeur',
    rrspByPeriod: 'Votre REER, par période',
    period: 'Période',
    explainRrspPeriods: (year) =>
      `Les cotisations des 60 premiers jours d’une année se déclarent pour l’année précédente. La première période va dans votre déclaration de ${year - 1}, et les deux autres dans celle de ${year}.`,
    note: 'Ce document n’est pas un feuillet fiscal officiel. Il compte les cotisations réglées à ce jour. Pour votre déclaration de revenus, utilisez vos reçus de cotisation officiels.',
  },
};

export const SUMMARY_TEXT: Record<Language, typeof en> = { en, fr };
