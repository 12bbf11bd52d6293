import type { NotificationKind } from '@tandem/core';
import type { TranslatedEmailContent } from '../../email/EmailContent';
import { buildSecurityEmail, SECURITY_EMAILS } from './securityEmails';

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

  depositAccountChanged: buildSecurityEmail({
    en: {
      subject: 'Your direct deposit account changed',
      message: 'From now on, payments from one of your plans go to the bank account that was just entered in Tandem.',
    },
    fr: {
      subject: 'Votre compte de dépôt direct a été modifié',
      message: 'Les paiements de l’un de vos régimes iront désormais au compte qui vient d’être saisi dans Tandem.',
    },
  }),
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

  beneficiariesChanged: {
    en: {
      subject: 'Your beneficiaries changed',
      paragraphs: [
        'The beneficiaries of your group savings were just changed in Tandem.',
        'If you didn’t make this change, reset your password and call us right away.',
      ],
    },
    fr: {
      subject: 'Vos bénéficiaires ont été modifiés',
      paragraphs: [
        'Les bénéficiaires de votre épargne collective viennent d’être modifiés dans Tandem.',
        'Si ce changement ne vient pas de vous, réinitialisez votre mot de passe et appelez-nous sans tarder.',
      ],
    },
  },
  contributionFailed: {
    en: {
      subject: 'Your contribution didn’t go through',
      paragraphs: [
        'We couldn’t collect a contribution from your bank account, so it isn’t part of your savings. Open Tandem to see which one and to contribute again.',
      ],
    },
    fr: {
      subject: 'Votre cotisation a échoué',
      paragraphs: [
        'Le débit préautorisé d’une cotisation a échoué. Celle-ci ne fait donc pas partie de votre épargne. Ouvrez Tandem pour la voir et cotiser de nouveau.',
      ],
    },
  },
  mandateActivated: {
    en: {
      subject: 'You can now contribute',
      paragraphs: ['Your pre-authorized debit is active. You can contribute to your savings at any time in Tandem.'],
    },
    fr: {
      subject: 'Vous pouvez maintenant cotiser',
      paragraphs: ['Votre débit préautorisé est actif. Vous pouvez cotiser à votre épargne en tout temps dans Tandem.'],
    },
  },
  mandateCancelled: {
    en: {
      subject: 'Your pre-authorized debit was cancelled',
      paragraphs: [
        'We won’t make any new debit from your bank account. A debit already sent to your bank still goes through. You can set up a new agreement in Tandem at any time.',
      ],
    },
    fr: {
      subject: 'Votre débit préautorisé a été annulé',
      paragraphs: [
        'Nous ne ferons aucun nouveau débit dans votre compte bancaire. Un débit déjà transmis à votre institution sera tout de même effectué. Vous pouvez conclure un nouvel accord dans Tandem en tout temps.',
      ],
    },
  },
  mandateFailed: {
    en: {
      subject: 'Your bank refused your pre-authorized debit',
      paragraphs: [
        'Your bank didn’t accept debits from the account that you gave us. Check its numbers, then set up a new agreement in Tandem.',
      ],
    },
    fr: {
      subject: 'Votre institution a refusé votre débit préautorisé',
      paragraphs: [
        'Votre institution n’accepte pas les débits du compte que vous avez indiqué. Vérifiez ses numéros, puis concluez un nouvel accord dans Tandem.',
      ],
    },
  },
};
