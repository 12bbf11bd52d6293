import type * as en from '../en';

export const settings: typeof en.settings = {
  language: 'Langue',
  security: 'Connexion et sécurité',
  help: 'Aide et confidentialité',
  callInsurer: 'Appeler {{name}}',
  terms: 'Conditions et confidentialité',
  version: 'Tandem {{version}}',
  signOutTitle: 'Fermer la session sur ce téléphone?',
  signOutMessage: 'Votre carte et les autres données enregistrées ici seront retirées jusqu’à votre prochaine session.',
  unsentDrafts_one: 'Vous avez {{count}} brouillon non envoyé. Il sera supprimé.',
  unsentDrafts_other: 'Vous avez {{count}} brouillons non envoyés. Ils seront supprimés.',
};
