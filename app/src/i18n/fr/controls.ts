import type * as en from '../en';

export const controls: typeof en.controls = {
  choose: 'Choisir',
  clearSearch: 'Effacer la recherche',
  dismissSheet: 'Fermer le panneau',
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  increase: 'Augmenter : {{label}}',
  decrease: 'Diminuer : {{label}}',
  percentSuffix: ' %',
  percentInvalid: 'Entrez un nombre de 0 à {{max}}.',
  percentTooHigh: 'Le maximum est de {{max}}.',
  amountPlaceholder: '0,00',
  numberPadReturn: 'OK',
  stepStates: {
    done: 'étape terminée',
    current: 'étape en cours',
    upcoming: 'étape à venir',
    failed: 'étape non réussie',
    cancelled: 'étape annulée',
  },
};
