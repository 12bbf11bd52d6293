import type * as en from '../en';

export const welcome: typeof en.welcome = {
  title: 'Vos assurances et votre épargne, réunies.',
  readTerms: 'Lire les conditions complètes',
  accept: 'Accepter',
  decline: 'Refuser',
  declinedTitle: 'Vous avez refusé les conditions',
  declinedMessage:
    'Tandem ne peut pas être utilisé sans elles. Vos régimes ne changent pas, et vous pouvez toujours joindre votre assureur par téléphone.',
  reviewTerms: 'Revoir les conditions',
};
