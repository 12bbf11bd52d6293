import type * as en from '../en';

export const terms: typeof en.terms = {
  title: 'Conditions d’utilisation',
  summary:
    'Tandem présente les régimes offerts par votre employeur et vous permet de réclamer, de cotiser et de tenir votre dossier à jour. Votre contrat détermine ce qui est couvert. Vos renseignements servent uniquement à gérer vos régimes.',
  updateTitle: 'Nos conditions ont changé',
  updateMessage: 'Lisez et acceptez la nouvelle version pour continuer à utiliser Tandem.',
  version: 'Version {{version}}',
  sections: {
    service: {
      title: 'Ce qu’est Tandem',
      body: 'Tandem est l’application de votre assureur pour votre assurance et votre épargne collectives. En cas d’écart entre l’application et votre contrat, le contrat prévaut. Les estimations et les projections ne sont ni des promesses ni des conseils.',
    },
    account: {
      title: 'Votre compte',
      body: 'N’associez que vos propres régimes et gardez votre mot de passe secret. Si vous activez la biométrie, toute personne dont le visage ou l’empreinte est enregistré sur votre téléphone peut ouvrir Tandem. Appelez votre assureur si vous croyez qu’une autre personne a utilisé votre compte.',
    },
    claims: {
      title: 'Réclamations',
      body: 'Ne réclamez que des frais réellement engagés et déclarez ce qu’un autre régime a payé. Conservez vos reçus originaux pendant 12 mois. Votre assureur peut vérifier une réclamation auprès du professionnel et récupérer une somme versée par erreur. En réclamant pour une personne à charge, vous confirmez être autorisé à communiquer ses renseignements.',
    },
    savings: {
      title: 'Épargne',
      body: 'Les placements peuvent perdre de la valeur, et les rendements passés ne garantissent pas les rendements futurs. Il vous revient de respecter vos droits de cotisation. Les retraits peuvent être imposables.',
    },
    privacy: {
      title: 'Confidentialité',
      body: 'Votre assureur recueille vos coordonnées et vos renseignements médicaux, bancaires et fiscaux uniquement pour gérer vos régimes et respecter la loi. Votre employeur ne voit pas vos réclamations. Votre position sert seulement à chercher un professionnel et n’est pas conservée. Tandem ne contient ni publicité ni traceur.',
    },
    rights: {
      title: 'Vos droits',
      body: 'Vous pouvez en tout temps obtenir une copie de vos renseignements, les faire corriger ou supprimer votre compte. La suppression efface votre accès et les données sur votre téléphone. Votre assureur conserve les dossiers de vos régimes comme la loi l’exige.',
    },
    changes: {
      title: 'Communications et modifications',
      body: 'Vous acceptez de recevoir les avis liés à vos régimes par courriel et dans l’application. Si ces conditions changent, nous vous demanderons d’accepter la nouvelle version.',
    },
  },
};
