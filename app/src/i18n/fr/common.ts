import type * as en from '../en';

export const common: typeof en.common = {
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  continue: 'Continuer',
  done: 'Terminé',
  save: 'Enregistrer',
  edit: 'Modifier',
  discard: 'Supprimer',
  retry: 'Réessayer',
  seeAll: 'Tout voir',
  today: 'Aujourd’hui',
  openSettings: 'Ouvrir les réglages',
  add: 'Ajouter',
  change: 'Modifier',
  delete: 'Supprimer',
  view: 'Voir',
  share: 'Partager',
  loading: 'Chargement',
  stepOf: 'Étape {{current}} sur {{total}}',
};
