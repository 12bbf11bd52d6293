import type * as en from '../en';

export const biometrics: typeof en.biometrics = {
  title: 'Connexion biométrique',
  names: {
    faceId: 'Face ID',
    touchId: 'Touch ID',
    face: 'Reconnaissance faciale',
    fingerprint: 'Empreinte digitale',
  },
  purpose: 'Pour déverrouiller et confirmer',
  notEnrolled: 'Ajoutez d’abord un visage ou une empreinte dans les réglages du téléphone.',
  offerTitle: 'Sans mot de passe la prochaine fois?',
  offerMessage:
    'Déverrouillez Tandem et confirmez vos demandes en un instant. Vous pourrez changer ce choix dans Plus.',
  warning: 'Fonctionne pour toute personne dont le visage ou l’empreinte est enregistré sur ce téléphone.',
  turnOn: 'Activer',
  notNow: 'Pas maintenant',
  enabled: 'La connexion biométrique est activée.',
};
