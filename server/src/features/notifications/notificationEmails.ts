import type { NotificationKind } from '@tandem/core';
import type { TranslatedEmailContent } from '../../email/EmailContent';

/** Email is not confidential, so these name no provider, benefit, patient or amount. */
export const NOTIFICATION_EMAILS: Record<NotificationKind, TranslatedEmailContent> = {
  claimPaid: {
    en: {
      subject: 'Your claim was paid',
      paragraphs: ['We finished reviewing your claim. Open Tandem to see the amount and how we calculated it.'],
    },
    fr: {
      subject: 'Votre réclamation a été payée',
      paragraphs: [
        'Nous avons terminé l’examen de votre réclamation. Ouvrez Tandem pour voir le montant et son calcul.',
      ],
    },
  },
  claimRejected: {
    en: {
      subject: 'We couldn’t pay your claim',
      paragraphs: ['We finished reviewing your claim. Open Tandem to see the reason and what you can do next.'],
    },
    fr: {
      subject: 'Nous n’avons pas pu payer votre réclamation',
      paragraphs: [
        'Nous avons terminé l’examen de votre réclamation. Ouvrez Tandem pour voir la raison et ce que vous pouvez faire.',
      ],
    },
  },
  claimDocumentsRequested: {
    en: {
      subject: 'We need a document for your claim',
      paragraphs: ['Open Tandem to see what is missing and add it. Our review continues as soon as we have it.'],
    },
    fr: {
      subject: 'Il nous manque un document pour votre réclamation',
      paragraphs: ['Ouvrez Tandem pour voir ce qui manque et l’ajouter. L’examen reprendra dès sa réception.'],
    },
  },
};
