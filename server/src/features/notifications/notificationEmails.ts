import type { NotificationKind } from '@tandem/core';
import type { TranslatedEmailContent } from '../../email/EmailContent';
import { SECURITY_EMAILS } from './securityEmails';

/** Email is not confidential, so these name no provider, benefit, patient or amount. */
export const NOTIFICATION_EMAILS: Record<NotificationKind, TranslatedEmailContent> = {
  ...SECURITY_EMAILS,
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

  depositAccountChanged: {
    en: {
      subject: 'Your direct deposit account changed',
      paragraphs: [
        'The bank account that receives payments from one of your plans was just changed in Tandem.',
        'If this wasn’t you, change your password and call us right away.',
      ],
    },
    fr: {
      subject: 'Votre compte de dépôt direct a été modifié',
      paragraphs: [
        'Le compte bancaire qui reçoit les paiements de l’un de vos régimes vient d’être modifié dans Tandem.',
        'Si ce n’était pas vous, changez votre mot de passe et appelez-nous sans tarder.',
      ],
    },
  },
  depositAccountRequired: {
    en: {
      subject: 'Tell us where to deposit your money',
      paragraphs: ['A payment is waiting for you. Open Tandem and add your bank account under Direct deposit.'],
    },
    fr: {
      subject: 'Dites-nous où déposer votre argent',
      paragraphs: ['Un paiement vous attend. Ouvrez Tandem et ajoutez votre compte bancaire sous Dépôt direct.'],
    },
  },
  payoutReturned: {
    en: {
      subject: 'Your bank returned a deposit',
      paragraphs: [
        'Your money is safe. Open Tandem and check your bank account under Direct deposit, so that we can send it again.',
      ],
    },
    fr: {
      subject: 'Votre institution financière a retourné un dépôt',
      paragraphs: [
        'Votre argent est en sécurité. Ouvrez Tandem et vérifiez votre compte bancaire sous Dépôt direct pour que nous puissions le renvoyer.',
      ],
    },
  },
};
