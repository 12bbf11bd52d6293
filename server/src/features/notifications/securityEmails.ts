import type { Language } from '@tandem/core';
import type { TranslatedEmailContent } from '../../email/EmailContent';

type SecurityText = Record<Language, { subject: string; message: string }>;

export function buildSecurityEmail({ en, fr }: SecurityText): TranslatedEmailContent {
  return {
    en: {
      subject: en.subject,
      paragraphs: [en.message],
      note: 'If this wasn’t you, call us right away, and reset your password if you still can.',
    },
    fr: {
      subject: fr.subject,
      paragraphs: [fr.message],
      note: 'Si ce n’était pas vous, appelez-nous sans tarder et, si possible, réinitialisez votre mot de passe.',
    },
  };
}

export const SECURITY_EMAILS = {
  biometricsEnabled: buildSecurityEmail({
    en: {
      subject: 'Biometric sign-in was turned on',
      message: 'A face or fingerprint can now unlock Tandem and confirm requests on one of your phones.',
    },
    fr: {
      subject: 'La connexion biométrique a été activée',
      message:
        'Un visage ou une empreinte peut maintenant déverrouiller Tandem et confirmer des demandes sur un de vos téléphones.',
    },
  }),
  biometricsDisabled: buildSecurityEmail({
    en: {
      subject: 'Biometric sign-in was turned off',
      message: 'Tandem now asks for your password on one of your phones.',
    },
    fr: {
      subject: 'La connexion biométrique a été désactivée',
      message: 'Tandem demande maintenant votre mot de passe sur un de vos téléphones.',
    },
  }),
  passwordChanged: buildSecurityEmail({
    en: {
      subject: 'Your Tandem password was changed',
      message: 'Your old password no longer works, and your other phones were signed out.',
    },
    fr: {
      subject: 'Votre mot de passe Tandem a été modifié',
      message: 'Votre ancien mot de passe ne fonctionne plus, et la session a été fermée sur vos autres téléphones.',
    },
  }),
  emailChanged: buildSecurityEmail({
    en: {
      subject: 'Your Tandem email was changed',
      message: 'From now on, you sign in with the new address, and our emails go there.',
    },
    fr: {
      subject: 'Votre courriel Tandem a été modifié',
      message: 'Vous ouvrez désormais votre session avec la nouvelle adresse, et nos courriels y sont envoyés.',
    },
  }),
  sessionRevoked: buildSecurityEmail({
    en: {
      subject: 'A phone was signed out of Tandem',
      message: 'One of your phones was signed out from another one. It needs your password to sign in again.',
    },
    fr: {
      subject: 'Une session Tandem a été fermée',
      message:
        'La session d’un de vos téléphones a été fermée à distance. Il faudra votre mot de passe pour la rouvrir.',
    },
  }),
  dataExported: buildSecurityEmail({
    en: { subject: 'Your Tandem data was exported', message: 'A copy of your data was downloaded in the app.' },
    fr: {
      subject: 'Vos données Tandem ont été exportées',
      message: 'Une copie de vos données a été téléchargée dans l’application.',
    },
  }),
  planUnlinked: buildSecurityEmail({
    en: {
      subject: 'A plan was removed from your Tandem account',
      message: 'Its records stay with your insurer, and come back if you link the plan again.',
    },
    fr: {
      subject: 'Un régime a été dissocié de votre compte Tandem',
      message: 'Votre assureur conserve son dossier, que vous retrouverez si vous associez de nouveau ce régime.',
    },
  }),
};
