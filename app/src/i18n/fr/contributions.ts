import type * as en from '../en';

export const contributions: typeof en.contributions = {
  amount: 'Montant',
  minimum: 'Minimum de {{amount}}',
  quickAmounts: 'Montants suggérés',
  toAccount: 'Vers le {{account}}',
  fromBankAccount: 'Du compte {{bankAccount}}',
  yearContributions: '{{amount}} cotisés cette année',
  submit: 'Cotiser {{amount}}',
  limitWarning:
    'Vous dépasseriez de {{excess}} le plafond {{type}} de {{year}}, soit {{limit}}. Vérifiez d’abord vos droits inutilisés auprès de l’ARC : l’excédent est imposé.',
  rrspDeadline: 'Cotisez d’ici le {{deadline}} pour déduire ce montant de votre revenu de {{taxYear}}.',
  sentTitle: 'Votre cotisation de {{amount}} est en route',
  waitingTitle: 'Votre cotisation est enregistrée',
  waitingMessage: 'Nous enverrons vos {{amount}} dès que Tandem sera joignable. Vous n’avez rien d’autre à faire.',
  failedTitle: 'Votre cotisation a échoué',
  unavailableTitle: 'Cotisations non offertes',
  unavailableMessage: 'Ce régime n’accepte pas de cotisations de votre compte bancaire pour le moment.',
};
