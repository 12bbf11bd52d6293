import type * as en from '../en';

export const fieldErrors: typeof en.fieldErrors = {
  required: 'Ce champ est obligatoire.',
  invalid: 'Vérifiez cette information.',
  too_long: 'Ce texte est trop long.',
  invalid_characters: 'Retirez les caractères spéciaux.',

  email_invalid: 'Entrez un courriel comme nom@exemple.com.',
  password_too_short: 'Utilisez au moins 12 caractères.',
  password_too_common: 'Ce mot de passe est trop courant. Choisissez-en un autre.',
  password_incorrect: 'Ce mot de passe est incorrect.',
  code_invalid: 'Entrez le code à 6 chiffres.',

  contract_no_invalid: 'Un numéro de contrat compte de 6 à 10 chiffres.',
  certificate_no_invalid: 'Un numéro de certificat compte de 6 à 12 lettres ou chiffres.',

  amount_invalid: 'Entrez un montant comme 45,50.',
  claim_amount_out_of_range: 'Le montant doit être de 0,01 $ à 10 000 $.',
  other_plan_amount_too_large: 'Ce montant doit être inférieur à celui de la réclamation.',
  attachment_count_out_of_range: 'Ajoutez de 1 à 5 reçus.',

  date_invalid: 'Choisissez une date.',

  institution_invalid: 'Un numéro d’institution compte 3 chiffres.',
  transit_invalid: 'Un numéro de transit compte 5 chiffres.',
  account_number_invalid: 'Un numéro de compte contient de 7 à 12 chiffres.',
  postal_code_invalid: 'Entrez un code postal comme G1R 4P5.',

  sin_invalid: 'Vérifiez les 9 chiffres de votre numéro d’assurance sociale.',
  birth_date_out_of_range: 'Vérifiez votre date de naissance. Il faut avoir au moins 14 ans.',
  date_not_in_future: 'Choisissez une date à venir.',
  goal_target_out_of_range: 'Entrez une cible de 1 $ à 10 000 000 $.',
  share_invalid: 'Entrez un pourcentage entier de 1 à 100.',
  shares_total_invalid: 'Les parts doivent totaliser 100 %.',
  percent_invalid: 'Entrez un pourcentage entier de 0 à 100.',
  allocation_total_invalid: 'Votre répartition doit totaliser 100 %.',
  contribution_rate_invalid: 'Entrez un taux de 0 % à 30 %.',
  contribution_too_small: 'La cotisation minimale est de 25 $.',
  contribution_too_large: 'La cotisation maximale est de 100 000 $.',
  amount_not_positive: 'Entrez un montant supérieur à 0 $.',
  amount_exceeds_available: 'Ce montant dépasse votre solde disponible.',
};
