import type * as en from '../en';

export const reauthentication: typeof en.reauthentication = {
  title: 'Confirmez votre identité',
  message: 'Entrez votre mot de passe Tandem pour continuer.',
  confirm: 'Confirmer',
  confirmWith: {
    faceId: 'Confirmer avec Face ID',
    touchId: 'Confirmer avec Touch ID',
    face: 'Confirmer avec mon visage',
    fingerprint: 'Confirmer avec mon empreinte',
  },
  usePassword: 'Utiliser mon mot de passe',
  offline: 'Vous êtes hors ligne. Une connexion est nécessaire pour confirmer.',
  unreachable: 'Impossible de joindre Tandem pour le moment. La confirmation pourrait échouer.',
  tooManyFailures: 'Nous n’avons pas pu vous reconnaître. Utilisez votre mot de passe cette fois-ci.',
  enrolmentChanged:
    'Les visages ou les empreintes enregistrés sur ce téléphone ont changé. Nous avons donc désactivé la connexion biométrique. Vous pouvez la réactiver dans Plus.',
};
