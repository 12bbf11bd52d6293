import { formatBankAccount, type MandateDetail } from '@tandem/core';
import type { TranslatedEmailContent } from '../../email/EmailContent';
import { getBankingDate } from '../../payments/noticePeriod';
import { formatLongDate } from '../../pdf/formatLongDate';

/** The member's copy of the agreement. Send it in the agreement's language. */
export function buildMandateEmail({
  bankAccount,
  acceptedAt,
  activatesOn,
  agreement,
}: MandateDetail): TranslatedEmailContent {
  const acceptedOn = getBankingDate(new Date(acceptedAt));
  return {
    en: {
      subject: 'Your pre-authorized debit agreement',
      paragraphs: [
        `On ${formatLongDate(acceptedOn, 'en')}, you accepted this agreement for the account ${formatBankAccount(bankAccount, 'en')}. You can contribute from ${formatLongDate(activatesOn, 'en')}.`,
        ...agreement.sections.map(({ heading, body }) => `${heading}: ${body}`),
      ],
      note: 'Keep this email as your copy. If you didn’t set this up, call us right away.',
    },
    fr: {
      subject: 'Votre accord de débit préautorisé',
      paragraphs: [
        `Le ${formatLongDate(acceptedOn, 'fr')}, vous avez accepté cet accord pour le compte ${formatBankAccount(bankAccount, 'fr')}. Vous pourrez cotiser à compter du ${formatLongDate(activatesOn, 'fr')}.`,
        ...agreement.sections.map(({ heading, body }) => `${heading}\u00a0: ${body}`),
      ],
      note: 'Conservez ce courriel comme copie de l’accord. Si cette demande ne vient pas de vous, appelez-nous sans tarder.',
    },
  };
}
