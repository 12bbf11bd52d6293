import type * as en from '../en';

export const actionItems: typeof en.actionItems = {
  title: 'À ne pas manquer',
  showAll: 'Voir les {{count}}',
  dismiss: 'Masquer : {{title}}',
  documentsRequested: {
    title: 'Envoyez un document',
    subtitle: '{{amount}} · {{providerName}}',
  },
  waitingDraft: {
    title: 'Réclamation de {{amount}} enregistrée',
    subtitle: 'Envoi dès le retour de la connexion',
  },
  refusedDraft: {
    title: 'Réclamation de {{amount}} non envoyée',
    subtitle: '{{providerName}}',
  },
  unfinishedClaim: {
    title: 'Terminez votre réclamation de {{amount}}',
    subtitle: 'Reprenez là où vous en étiez',
    title_noAmount: 'Terminez votre réclamation',
  },
  depositAccountMissing: {
    title: '{{amount}} à vous verser',
    subtitle: 'Ajoutez votre compte bancaire',
  },
  hsaRemainder: {
    title: 'Récupérez {{amount}}',
    subtitle: 'Compte santé · {{providerName}}',
  },
  hsaExpiring: {
    title: '{{amount}} à utiliser au compte santé',
    subtitle: 'D’ici le {{date}}',
  },
  hsaRunOutEnding: {
    title: 'Ancien solde santé de {{amount}}',
    subtitle: 'Réclamez vos anciens reçus d’ici le {{date}}',
  },
  benefitExpiring: {
    title: '{{benefit}} : reste {{amount}}',
    subtitle: 'Pour {{patient}}, jusqu’au {{date}}',
  },
  unclaimedMatch: {
    title: 'Obtenez {{amount}} de plus par an',
    subtitle: 'En portant votre cotisation à {{rate}}',
    title_noAmount: 'Obtenez toute la part de l’employeur',
  },
  unfinishedEnrolment: {
    title: 'Terminez votre adhésion',
    subtitle: 'Votre employeur ajoute jusqu’à {{amount}} par an',
    subtitle_noAmount: 'Épargnez à même votre paie',
  },
  rrspDeadline: {
    title: 'Cotisez au REER d’ici le {{date}}',
    subtitle: 'Il pourrait vous rester {{amount}} pour {{taxYear}}',
    subtitle_noAmount: 'Cela peut compter pour {{taxYear}}',
  },
};
