import type * as en from '../en';

export const deposits: typeof en.deposits = {
  title: 'Dépôt direct',
  notSetUp: 'Ajoutez votre compte bancaire',
  waitingForAccount: '{{amount}} en attente de votre compte bancaire',
  emptyTitle: 'Recevez votre argent dans votre compte',
  waitingTitle: 'Un paiement de {{amount}} vous attend',
  waitingMessage: 'Ajoutez votre compte bancaire et nous l’inclurons dans notre prochain dépôt.',
  add: 'Ajouter un compte bancaire',
  change: 'Changer de compte',
  insurance: {
    emptyMessage: 'Dites-nous où déposer l’argent quand nous payons une réclamation.',
    purpose: 'Reçoit vos remboursements',
  },
  savings: {
    emptyMessage: 'Dites-nous où déposer l’argent quand vous faites un retrait.',
    purpose: 'Reçoit vos retraits',
  },
  endingIn: 'Compte se terminant par {{digits}}',
  unknownInstitutionName: 'Institution {{institution}}',
  pending: 'Notre prochain dépôt sera de {{amount}}.',
  updatedOn: 'Dernière modification\u00a0: {{date}}',
  protectedTitle: 'Personne d’autre ne peut le changer',
  protectedMessage: 'Nous confirmons votre identité et vous avisons par courriel à chaque changement.',

  editTitle: 'Compte bancaire',
  save: 'Enregistrer le compte',
  saved: 'Compte enregistré. Nous vous avons envoyé un courriel.',
  fields: {
    transit: 'Numéro de transit',
    institution: 'Numéro d’institution',
    accountNumber: 'Numéro de compte',
  },
  hints: {
    transit: '5 chiffres',
    institution: '3 chiffres',
    accountNumber: 'De 7 à 12 chiffres, y compris les zéros du début',
  },
  cheque: {
    description:
      'Le bas d’un chèque indique, de gauche à droite, le numéro du chèque, le numéro de transit, le numéro d’institution et le numéro de compte.',
    transit: 'Transit',
    institution: 'Institution',
    accountNumber: 'Compte',
  },
  whereToFind: 'Pas de chèques? Cherchez «\u00a0spécimen de chèque\u00a0» dans l’application de votre institution.',
  unknownInstitution: 'Nous ne reconnaissons pas l’institution {{institution}}. Vérifiez le numéro avant de continuer.',
};
