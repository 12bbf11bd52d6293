import type * as en from '../en';

export const withdrawals: typeof en.withdrawals = {
  available: 'Solde disponible : {{amount}}',
  fromAccount: 'Du {{account}}',
  toBankAccount: 'Vers {{bankAccount}}',
  noBankAccount: 'Aucun compte bancaire',
  addBankAccount: 'Ajouter un compte bancaire',
  submit: 'Confirmer le retrait',
  consequences: {
    RRSP: 'Un retrait du REER s’ajoute à votre revenu de l’année, et vous ne récupérez pas les droits de cotisation.',
    TFSA: 'Un retrait du CELI n’est pas imposé. Vous récupérez les droits de cotisation le 1er janvier.',
  },
  unknownOutcome:
    'Nous n’avons pas reçu de réponse. Vérifiez votre connexion et confirmez de nouveau : le retrait ne sera pas fait deux fois.',
  sentTitle: 'Votre versement de {{amount}} est en route',
  sentMessage:
    'Vous avez retiré {{amount}} de votre {{account}} le {{date}}. Le dépôt prend habituellement 5 jours ouvrables.',
  blockedTitle: 'Les retraits sont suspendus',
  blocks: {
    irrevocableBeneficiary:
      'Votre bénéficiaire irrévocable doit consentir aux retraits. Appelez {{insurer}} pour obtenir le formulaire.',
    shortfall: 'Un dépôt dans votre épargne a été annulé et une somme reste due. Appelez {{insurer}} pour la régler.',
  },
  call: 'Appeler le {{phone}}',
  emptyTitle: 'Rien à retirer pour l’instant',
  emptyMessage: 'Une cotisation peut être retirée une fois réglée.',
};
