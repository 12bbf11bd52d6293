import type { TranslatedEmailContent } from '../../email/EmailContent';

export const CODE_LIFETIME_MINUTES = 10;

/** The keys are the purposes that a code can have. */
const INSTRUCTIONS = {
  signUp: {
    en: 'Enter this code in the app to finish creating your account.',
    fr: 'Entrez ce code dans l’application pour terminer la création de votre compte.',
  },
};

export type VerificationPurpose = keyof typeof INSTRUCTIONS;

export function buildCodeEmail(purpose: VerificationPurpose, code: string): TranslatedEmailContent {
  return {
    en: {
      subject: 'Your Tandem verification code',
      paragraphs: [INSTRUCTIONS[purpose].en],
      code,
      note: `It expires in ${CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, don’t share it with anyone.`,
    },
    fr: {
      subject: 'Votre code de vérification Tandem',
      paragraphs: [INSTRUCTIONS[purpose].fr],
      code,
      note: `Il expire dans ${CODE_LIFETIME_MINUTES}\u00a0minutes. Si vous ne l’avez pas demandé, ne le communiquez à personne.`,
    },
  };
}

export function isVerificationPurpose(purpose: string): purpose is VerificationPurpose {
  return purpose in INSTRUCTIONS;
}
