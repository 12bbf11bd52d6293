import { BENEFIT_NAMES, type Language, type RejectionReason } from '@tandem/core';

const ENGLISH_TEXT = {
  title: 'Explanation of benefits',
  formatSubtitle: (reference: string, date: string) => `Claim ${reference} · Decided on ${date}`,
  planPaid: 'Plan paid',
  planPaidProvider: 'Plan paid your provider',
  hsaPaid: 'Your HSA paid',
  rejected: 'Claim rejected',
  formatBilledCaption: (amount: string) => `of ${amount} billed`,

  detailsHeading: 'Plan and expense',
  member: 'Plan member',
  contractNo: 'Contract number',
  certificateNo: 'Certificate number',
  employer: 'Employer',
  patient: 'Patient',
  serviceDate: 'Service date',
  provider: 'Provider',
  service: 'Service',
  submittedOn: 'Submitted on',

  formatBreakdownHeading: (amount: string) => `How we got to ${amount}`,
  billed: 'Amount billed',
  formatAboveLimit: (limit: string) => `Above the ${limit} visit limit`,
  deductible: 'Deductible',
  formatMemberShare: (pct: number) => `Your ${pct}% share`,
  aboveMaximum: 'Above the maximum for the period',
  otherPlanReduction: 'Reduction for the other plan’s payment',
  adjustment: 'Adjustment after review',
  rejectionHeading: 'Why we couldn’t pay',

  sharesHeading: 'Who paid what',
  paidByOtherPlan: 'Paid by another plan',
  paidByThisPlan: 'Paid on this claim',
  unpaid: 'Not reimbursed',
  note: 'If another plan covers this person, send it this document with a copy of the receipt. This is not a bill.',

  services: { ...BENEFIT_NAMES.en, hsa: 'Health spending account' },
  rejectionReasons: {
    receiptUnreadable: 'We couldn’t read the receipt.',
    receiptIncomplete: 'The receipt is missing required details.',
    referralMissing: 'This service needs a referral from a doctor.',
    duplicate: 'This expense was already claimed.',
    notCovered: 'The plan doesn’t cover this expense.',
    providerNotEligible: 'The plan doesn’t recognize this provider.',
    maximumReached: 'The maximum for this benefit was already reached.',
    other: 'The claim doesn’t meet the plan’s conditions.',
  } satisfies Record<RejectionReason, string>,
};

export type ExplanationText = typeof ENGLISH_TEXT;

const FRENCH_TEXT: ExplanationText = {
  title: 'Relevé de prestations',
  formatSubtitle: (reference, date) => `Réclamation ${reference} · Décision du ${date}`,
  planPaid: 'Payé par le régime',
  planPaidProvider: 'Payé au professionnel par le régime',
  hsaPaid: 'Payé par votre CGS',
  rejected: 'Réclamation refusée',
  formatBilledCaption: (amount) => `sur un montant facturé de ${amount}`,

  detailsHeading: 'Régime et dépense',
  member: 'Personne adhérente',
  contractNo: 'Numéro de contrat',
  certificateNo: 'Numéro de certificat',
  employer: 'Employeur',
  patient: 'Personne soignée',
  serviceDate: 'Date du service',
  provider: 'Professionnel',
  service: 'Service',
  submittedOn: 'Soumise le',

  formatBreakdownHeading: (amount) => `Comment nous arrivons à ${amount}`,
  billed: 'Montant facturé',
  formatAboveLimit: (limit) => `Au-delà de la limite de ${limit} par visite`,
  deductible: 'Franchise',
  formatMemberShare: (pct) => `Votre part de ${pct}\u00a0%`,
  aboveMaximum: 'Au-delà du maximum de la période',
  otherPlanReduction: 'Réduction liée au paiement de l’autre régime',
  adjustment: 'Ajustement après examen',
  rejectionHeading: 'Motif du refus',

  sharesHeading: 'Qui a payé quoi',
  paidByOtherPlan: 'Payé par un autre régime',
  paidByThisPlan: 'Payé pour cette réclamation',
  unpaid: 'Non remboursé',
  note: 'Si un autre régime couvre cette personne, envoyez-lui ce relevé et une copie du reçu. Ceci n’est pas une facture.',

  services: { ...BENEFIT_NAMES.fr, hsa: 'Compte de gestion santé' },
  rejectionReasons: {
    receiptUnreadable: 'Nous n’avons pas pu lire le reçu.',
    receiptIncomplete: 'Il manque des renseignements requis sur le reçu.',
    referralMissing: 'Ce service exige une recommandation médicale.',
    duplicate: 'Cette dépense a déjà été réclamée.',
    notCovered: 'Le régime ne couvre pas cette dépense.',
    providerNotEligible: 'Le régime ne reconnaît pas ce professionnel.',
    maximumReached: 'Le maximum de cette garantie était déjà atteint.',
    other: 'La réclamation ne remplit pas les conditions du régime.',
  },
};

export const EXPLANATION_TEXT: Record<Language, ExplanationText> = { en: ENGLISH_TEXT, fr: FRENCH_TEXT };
