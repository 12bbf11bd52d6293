import type * as en from '../en';

export const mandates: typeof en.mandates = {
  title: 'Débit préautorisé',
  statuses: { PendingSubmission: 'Bientôt actif', Active: 'Actif', Cancelled: 'Annulé', Failed: 'Refusé' },
  cancelling: 'À annuler',
  notSetUp: 'Pour cotiser en tout temps',
  activatesOn: 'Actif à partir du {{date}}',
  requiredTitle: 'Ajoutez votre compte bancaire',
  requiredMessage:
    'Autorisez le débit une seule fois, puis cotisez quand vous voulez. Nous débitons seulement les montants que vous confirmez.',
  setUp: 'Configurer le débit préautorisé',
  pendingTitle: 'Vous pourrez cotiser dès le {{date}}',
  pendingMessage:
    'Un délai de préavis s’applique avant le premier débit du compte {{bankAccount}}. Nous vous aviserons à son terme.',
  view: 'Voir mon accord',
  bankAccountTitle: 'Quel compte devons-nous débiter?',
  bankAccountMessage: 'Utilisez un compte chèques canadien à votre nom.',
  accept: 'J’ai lu cet accord et je l’accepte.',
  authorize: 'Autoriser les débits',
  createdTitle: 'Votre compte bancaire est ajouté',
  createdMessage: 'Vous pourrez cotiser dès le {{date}}. Une copie de l’accord vous a été envoyée par courriel.',
  acceptedOn: 'Accepté le {{date}}',
  notices: {
    PendingSubmission: 'Vous pourrez cotiser dès le {{date}}, à la fin du délai de préavis.',
    Cancelled: 'Cet accord est annulé. Nous ne débitons plus ce compte.',
    Failed: 'Votre institution a refusé cet accord. Vérifiez vos coordonnées bancaires, puis recommencez.',
  },
  cancel: 'Annuler cet accord',
  cancelTitle: 'Annuler le débit préautorisé?',
  cancelMessage:
    'Les cotisations qui n’ont pas encore été transmises à votre institution seront annulées. Les retenues sur la paie continuent. Un nouvel accord entraîne un nouveau préavis.',
  confirmCancel: 'Annuler l’accord',
  keep: 'Le conserver',
};
