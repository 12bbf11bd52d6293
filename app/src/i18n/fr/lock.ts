import type * as en from '../en';

export const lock: typeof en.lock = {
  greeting: 'Bon retour, {{firstName}}',
  reasons: {
    launch: 'Déverrouillez Tandem pour voir vos régimes.',
    timeout: 'Tandem s’est verrouillé après 5\u00a0minutes d’absence.',
  },
  unlock: 'Déverrouiller',
  unlockWith: {
    faceId: 'Déverrouiller avec Face ID',
    touchId: 'Déverrouiller avec Touch ID',
    face: 'Déverrouiller avec mon visage',
    fingerprint: 'Déverrouiller avec mon empreinte',
  },
  promptTitle: 'Déverrouiller Tandem',
  connectionRequired:
    'Nous ne pouvons plus vérifier votre mot de passe hors ligne. Connectez-vous à Internet et réessayez.',
  resetMessage:
    'Nous fermerons d’abord votre session sur ce téléphone, et il vous faudra une connexion pour la rouvrir. Vos brouillons non envoyés sont conservés.',
  signOutAndReset: 'Fermer la session et réinitialiser',
};
