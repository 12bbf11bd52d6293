import type { Language } from '@tandem/core';

interface Fact {
  title: string;
  detail: string;
}

export interface DeletionPageText {
  languageName: string;
  title: string;
  introduction: string;
  inAppTitle: string;
  inAppSteps: string[];
  withoutAppTitle: string;
  withoutAppDetail: string;
  emailAction: string;
  emailSubject: string;
  callAction: string;
  consequencesTitle: string;
  consequences: Fact[];
}

export function getDeletionPageText(language: Language, insurerName: string): DeletionPageText {
  return {
    en: {
      languageName: 'English',
      title: 'Delete your Tandem account',
      introduction: `Tandem is the group insurance and savings app of ${insurerName}. You can delete your account at any time.`,
      inAppTitle: 'In the app',
      inAppSteps: [
        'Open Tandem and tap More.',
        'Tap Delete my account.',
        'Confirm with your password, face or fingerprint. Your account is deleted right away.',
      ],
      withoutAppTitle: 'Without the app',
      withoutAppDetail:
        'Write to us from the email you sign in with, or call. We’ll check that it’s you, delete your account and confirm by email. Never send your password.',
      emailAction: 'Write to',
      emailSubject: 'Delete my Tandem account',
      callAction: 'Call',
      consequencesTitle: 'What happens to your data',
      consequences: [
        {
          title: 'Your sign-in is deleted',
          detail:
            'This includes your email, password and notifications. Every phone is signed out. It can’t be undone.',
        },
        {
          title: 'Bank debits are cancelled',
          detail: 'Payments already on their way still go through. Payroll contributions continue.',
        },
        {
          title: 'Your plan records are kept',
          detail:
            'We keep your coverage, claims, receipts, savings, enrolment and banking details while your plans last, then for as long as insurance and tax laws require. You can link your plans to a new account.',
        },
      ],
    },
    fr: {
      languageName: 'Français',
      title: 'Supprimer votre compte Tandem',
      introduction: `Tandem est l’application d’assurance et d’épargne collectives offerte par ${insurerName}. Vous pouvez supprimer votre compte en tout temps.`,
      inAppTitle: 'Dans l’application',
      inAppSteps: [
        'Ouvrez Tandem et touchez Plus.',
        'Touchez Supprimer mon compte.',
        'Confirmez avec votre mot de passe, votre visage ou votre empreinte. Votre compte est supprimé aussitôt.',
      ],
      withoutAppTitle: 'Sans l’application',
      withoutAppDetail:
        'Écrivez-nous à partir du courriel de votre compte, ou appelez-nous. Nous vérifierons votre identité, supprimerons votre compte et vous le confirmerons par courriel. N’envoyez jamais votre mot de passe.',
      emailAction: 'Écrire à',
      emailSubject: 'Supprimer mon compte Tandem',
      callAction: 'Appeler le',
      consequencesTitle: 'Ce qui arrive à vos données',
      consequences: [
        {
          title: 'Votre accès est supprimé',
          detail:
            'Cela comprend votre courriel, votre mot de passe et vos notifications. Toutes vos sessions sont fermées. Cette action est définitive.',
        },
        {
          title: 'Les débits préautorisés sont annulés',
          detail: 'Les paiements en cours seront traités. Les retenues sur la paie continuent.',
        },
        {
          title: 'Les dossiers de vos régimes sont conservés',
          detail:
            'Nous conservons votre couverture, vos réclamations, vos reçus, votre épargne, votre adhésion et vos coordonnées bancaires pendant la durée de vos régimes, puis aussi longtemps que l’exigent les lois sur l’assurance et l’impôt. Vous pourrez associer vos régimes à un nouveau compte.',
        },
      ],
    },
  }[language];
}
