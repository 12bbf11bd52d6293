import type * as en from '../en';

export const errors: typeof en.errors = {
  unreachable: 'Impossible de joindre Tandem. Vérifiez votre connexion et réessayez.',

  validation_failed: 'Certains renseignements ne sont pas valides. Vérifiez-les et réessayez.',
  malformed_request: 'Un problème est survenu. Mettez l’application à jour et réessayez.',
  unauthenticated: 'Votre session est terminée. Ouvrez-en une nouvelle.',
  not_found: 'Cet élément n’est plus accessible.',
  id_conflict: 'Nous avons déjà reçu cette demande avec d’autres renseignements.',
  payload_too_large: 'Ce fichier est trop lourd. La limite est de 10 Mo.',
  rate_limited: 'C’est beaucoup à la fois. Patientez une minute et réessayez.',
  internal_error: 'Un problème est survenu de notre côté. Réessayez dans un instant.',
  feature_unavailable: 'Votre régime n’offre pas cette option.',

  credentials_invalid: 'Le courriel ou le mot de passe est incorrect.',
  password_incorrect: 'Ce mot de passe est incorrect.',
  signature_invalid: 'Nous n’avons pas pu confirmer votre identité. Réessayez ou utilisez votre mot de passe.',
  code_incorrect: 'Ce code est incorrect. Vérifiez le courriel et réessayez.',
  code_expired: 'Ce code n’est plus valide. Demandez-en un nouveau.',
  too_many_attempts: 'Trop de tentatives. Réessayez dans {{minutes}} min.',
  resend_too_early: 'Nous venons d’envoyer un code. Patientez un peu avant d’en demander un autre.',

  plan_not_found: 'Nous n’avons trouvé aucun régime avec ces numéros.',
  plan_already_linked: 'Ce régime est déjà associé à un compte. Si ce n’est pas le vôtre, appelez votre assureur.',
  link_code_required: 'Entrez le code envoyé au courriel inscrit à ce régime.',
  linking_locked: 'Trop de tentatives. Vous pourrez associer un régime dans {{minutes}} min.',

  file_key_invalid: 'Nous n’avons pas pu accepter un des fichiers. Joignez-le de nouveau.',
  file_empty: 'Un des fichiers est vide. Joignez-le de nouveau.',
  file_type_unsupported: 'Un des fichiers n’est pas au format JPEG, PNG ou PDF.',
  file_corrupt: 'Un des fichiers est endommagé. Joignez-le de nouveau.',
  file_password_protected: 'Un des PDF est protégé par un mot de passe. Joignez une copie non protégée ou une photo.',
  file_too_many_pixels: 'Une des images est trop grande. Joignez-en une plus petite.',
  attachment_missing: 'Un des reçus n’est plus sur ce téléphone. Joignez-le de nouveau.',

  benefit_not_covered: 'Votre régime ne couvre pas ce service.',
  patient_not_covered: 'Cette personne n’était pas assurée à cette date.',
  service_date_in_future: 'La date ne peut pas être dans le futur.',
  service_date_too_old: 'La date doit se situer dans les 12 derniers mois.',
  run_out_ended: 'Le délai de réclamation pour cette date est passé.',
  hsa_balance_exceeded: 'Il vous reste {{remaining}} dans votre compte santé.',
  claim_not_withdrawable: 'L’étude de cette réclamation a commencé; elle ne peut plus être annulée.',
  remainder_unavailable: 'Il ne reste rien à réclamer au compte santé pour cette dépense.',
  documents_not_requested: 'Nous n’avons plus besoin de documents pour cette réclamation.',

  postal_code_unknown: 'Nous ne connaissons pas ce code postal. Vérifiez-le ou essayez-en un à proximité.',

  already_enrolled: 'Vous avez déjà adhéré à ce régime.',
  not_enrolled: 'Terminez d’abord votre adhésion à ce régime.',
  enrolment_incomplete: 'Il manque une étape. Revenez en arrière pour la remplir.',
  savings_plan_ended: 'Ce régime a pris fin et n’accepte plus de cotisations.',
  too_many_goals: 'Vous avez atteint le nombre maximal d’objectifs. Supprimez-en un pour en ajouter un autre.',
  fund_unavailable: 'Votre régime n’offre pas un de ces fonds. Refaites votre choix.',
  beneficiary_consent_required:
    'Votre bénéficiaire irrévocable doit d’abord donner son consentement. Appelez votre assureur pour obtenir le formulaire.',
  mandate_required: 'Configurez le débit préautorisé avant de cotiser.',
  mandate_not_active: 'Votre débit préautorisé n’est pas encore actif. Nous vous aviserons dès qu’il le sera.',
  mandate_already_exists: 'Vous avez déjà un accord de débit préautorisé. Annulez-le pour utiliser un autre compte.',
  mandate_agreement_outdated: 'L’accord a changé. Mettez l’application à jour pour lire la nouvelle version.',
  withdrawals_not_allowed: 'Votre régime ne permet pas les retraits de ce compte.',
  shortfall_outstanding:
    'Un dépôt dans votre épargne a été annulé et une somme reste due. Appelez votre assureur avant de faire un retrait.',
  available_balance_exceeded: 'Vous pouvez retirer jusqu’à {{remaining}}.',
  deposit_account_required: 'Ajoutez le compte bancaire qui doit recevoir cet argent.',
};
