import type * as en from '../en';

export const account: typeof en.account = {
  passwordTitle: 'Changez votre mot de passe',
  passwordMessage: 'Votre session reste ouverte ici. Elle sera fermée sur vos autres téléphones.',
  currentPassword: 'Mot de passe actuel',
  changePassword: 'Changer le mot de passe',
  passwordChanged: 'Votre mot de passe est modifié.',
  emailTitle: 'Changez votre courriel',
  emailMessage: 'Vous utilisez actuellement {{email}}. Nous enverrons un code à la nouvelle adresse pour la confirmer.',
  newEmail: 'Nouveau courriel',
  emailUnchanged: 'C’est déjà votre courriel.',
  emailCodeMessage:
    'Nous avons envoyé un code à 6 chiffres à {{email}}, sauf si cette adresse a déjà un compte Tandem. Il est valide 10 minutes.',
  emailChanged: 'Votre courriel est modifié.',
  export: 'Exporter mes données',
  exportTitle: 'Obtenez une copie de vos données',
  exportMessage: 'Un seul fichier JSON, à conserver ou à transmettre à un autre service.',
  exportAccount: 'Compte',
  exportAccountDetail: 'Vos coordonnées, sessions et notifications',
  exportInsuranceDetail: 'Personnes à charge, réclamations et paiements. Les reçus restent dans chaque réclamation.',
  exportSavingsDetail: 'Opérations, placements, objectifs et bénéficiaires',
  exportWarning:
    'Le fichier contient des renseignements médicaux et financiers, sans mot de passe. Gardez-le en lieu sûr.',
  exportAndShare: 'Exporter et partager',
  exportFileName: 'donnees-tandem.json',
  delete: 'Supprimer mon compte',
  deleteTitle: 'Supprimer votre compte?',
  deleteMessage: 'Cette action est définitive. Voici ce qui se passera.',
  consequences: {
    login: {
      title: 'Votre accès est supprimé',
      detail: 'Toutes vos sessions sont fermées, et vos données sont effacées de ce téléphone.',
    },
    debits: {
      title: 'Les débits préautorisés sont annulés',
      detail: 'Les paiements en cours seront traités. Les retenues sur la paie continuent.',
    },
    plans: {
      title: 'Vos régimes continuent',
      detail:
        'Votre assureur conserve votre couverture, vos réclamations et votre épargne. Vous pourrez les associer à un nouveau compte.',
    },
  },
};
