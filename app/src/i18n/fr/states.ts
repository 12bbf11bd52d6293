import type * as en from '../en';

export const states: typeof en.states = {
  loadFailed: 'Le chargement a échoué',
  offline: 'Vous êtes hors ligne.',
  refreshFailed: 'Actualisation impossible.',
  asOf: 'Données du {{date}}',
  waiting: 'En attente d’envoi.',
  waitingMessage: 'C’est enregistré sur ce téléphone. L’envoi se fera dès que Tandem sera joignable.',
  sendNow: 'Envoyer maintenant',
  refused: 'Envoi refusé.',
  discardTitle: 'Supprimer ce brouillon?',
  discardMessage: 'Il ne sera pas envoyé et sera retiré de ce téléphone.',
  leaveTitle: 'Quitter sans enregistrer?',
  leaveMessage: 'Ce que vous avez saisi ici sera perdu.',
  leave: 'Quitter',
  keepEditing: 'Continuer la saisie',
  crashTitle: 'Un problème est survenu',
  crashMessage: 'Vos brouillons sont en sécurité sur ce téléphone. Relancez Tandem pour continuer.',
  restart: 'Relancer Tandem',
};
