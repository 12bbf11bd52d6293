import type { TranslatedEmailContent } from '../../email/EmailContent';

export const CODE_LIFETIME_MINUTES = 10;

/** The keys are the purposes that a code can have. */
const INSTRUCTIONS = {
  signUp: {
    en: 'Enter this code in the app to finish creating your account.',
    fr: 'Entrez ce code dans l’application pour terminer la création de votre compte.',
  },
  passwordReset: {
    en: 'Enter this code in the app to confirm your new password.',
    fr: 'Entrez ce code dans l’application pour confirmer votre nouveau mot de passe.',
  },
  emailChange: {
    en: 'Enter this code in the app to use this email for your account.',
    fr: 'Entrez ce code dans l’application pour utiliser ce courriel avec votre compte.',
  },
  link: {
    en: 'Someone entered your plan’s numbers in the Tandem app. If it was you, enter this code to link the plan.',
    fr: 'Quelqu’un a saisi les numéros de votre régime dans l’application Tandem. Si c’était vous, entrez ce code pour associer le régime.',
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
