import type * as en from '../en';

export const auth: typeof en.auth = {
  email: 'Courriel',
  password: 'Mot de passe',
  passwordHint: 'Au moins {{minLength}} caractères. Quelques mots sans lien font l’affaire.',
  signUpTitle: 'Créez votre compte',
  signUpMessage: 'Un seul accès pour vos assurances et votre épargne.',
  createAccount: 'Créer mon compte',
  haveAccount: 'J’ai déjà un compte',
  signInTitle: 'Bon retour',
  signInMessage: 'Ouvrez une session pour voir vos régimes.',
  signIn: 'Ouvrir une session',
  needAccount: 'Créer un compte',
  signOut: 'Fermer la session',
  sessionExpired: 'Votre session a pris fin. Ce qui n’a pas encore été envoyé le sera dès votre retour.',
  forgotPassword: 'Mot de passe oublié?',
  resetTitle: 'Réinitialisez votre mot de passe',
  resetMessage: 'Choisissez-en un nouveau. Nous vous enverrons un code pour confirmer votre identité.',
  newPassword: 'Nouveau mot de passe',
  sendCode: 'M’envoyer un code',
  resetCodeMessage:
    'Si un compte existe pour {{email}}, nous y avons envoyé un code à 6 chiffres. Il est valide 10 minutes.',
  deletedTitle: 'Votre compte est supprimé',
  deletedMessage:
    'Vos renseignements ont été effacés de ce téléphone. Votre couverture et votre épargne restent chez votre assureur.',
  codeTitle: 'Consultez vos courriels',
  codeMessage: 'Nous avons envoyé un code à 6 chiffres à {{email}}. Il est valide 10 minutes.',
  code: 'Code de vérification',
  verify: 'Vérifier',
  resendCode: 'Envoyer un nouveau code',
  resendCountdown: 'Rien reçu? Vous pourrez demander un autre code dans {{seconds}} s.',
  codeResent: 'Un nouveau code est en route.',
};
