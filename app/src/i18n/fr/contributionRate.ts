import type * as en from '../en';

export const contributionRate: typeof en.contributionRate = {
  title: 'Taux de cotisation',
  percentOfPay: 'Part de la paie',
  fromEachPay: 'sur chaque paie',
  currentRate: 'Votre taux actuel est de {{rate}}.',
  noDeduction: 'Aucune retenue sur la paie',
  ratePerPay: '{{rate}} · {{amount}} par paie',
  rateOfPay: '{{rate}} de la paie',
  memberAmount: 'Vous versez',
  employerAmount: 'Votre employeur ajoute',
  totalAmount: 'Épargné par paie',
  equalMatch: 'Votre employeur égale vos cotisations jusqu’à {{maxRate}}.',
  partialMatch: 'Votre employeur ajoute {{match}} de vos cotisations, sur un maximum de {{maxRate}} de votre paie.',
  increase: 'Passer de {{rate}} à {{maxRate}} vous donne {{gain}}.',
  yearlyGain: '{{amount}} de plus par année',
  wholeMatch: 'sa pleine cotisation',
  useRate: 'Choisir {{rate}}',
  matchClaimed: 'Ce taux vous donne la pleine cotisation de votre employeur.',
  goalEffects_one: 'Votre objectif à ce taux',
  goalEffects_other: 'Vos objectifs à ce taux',
  goalTarget: 'Cible : {{amount}}',
};
