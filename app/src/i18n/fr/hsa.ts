import type * as en from '../en';

export const hsa: typeof en.hsa = {
  title: 'Compte de gestion santé',
  summary: '{{amount}} jusqu’au {{date}}',
  year: 'Année',
  thisYear: 'Cette année',
  lastYear: 'L’an dernier',
  balance: 'Votre solde',
  expiresOn: 'Expire le {{expiresOn}}',
  expiredOn: 'Pour les frais engagés jusqu’au {{expiresOn}}',
  allotment: 'Montant annuel',
  used: 'Utilisé',
  pending: 'Réclamations en attente',
  left: 'Solde',
  advice: 'Il paie ce que votre régime ne couvre pas. Réclamez les frais de l’année d’ici le {{claimableUntil}}.',
  runOutAdvice:
    'Il vous reste des reçus de cette année-là? Réclamez-les d’ici le {{claimableUntil}}, sinon ce solde sera perdu.',
  claim: 'Réclamer au compte santé',
  noClaims: 'Aucune réclamation pour cette année.',
  closedTitle: 'Ce compte est fermé',
  closedMessage: 'Il n’accepte pas de réclamations. Les précédentes figurent dans votre liste de réclamations.',
};
