import type * as en from '../en';

export const claimReview: typeof en.claimReview = {
  title: 'Vérification',
  estimate: 'Vous devriez recevoir environ',
  estimateCaption: 'Une estimation, jusqu’au traitement de la réclamation',
  otherPlanPaid: 'Payé par l’autre régime',
  planCovers: 'Couvert à {{percent}}',
  planCoversUpTo: 'Couvert à {{percent}} sur {{limit}}',
  fromHsa: 'De votre compte santé',
  restFromHsa: 'Réclamer le reste au compte santé',
  yourCost: 'À vos frais',
  afterDeductible: 'Une franchise de {{amount}} s’applique d’abord.',
  maximumLeft: 'Il reste {{amount}} sur votre maximum pour ce service.',
  otherPlanFirst: 'Un autre régime vous couvre? Réclamez-y d’abord : le compte santé paie en dernier.',
  duplicate: 'Cela ressemble à un doublon.',
  duplicateMessage:
    'Vous avez déjà une réclamation pour la même personne, le même professionnel, la même date et le même montant.',
  referral: 'Ce service exige une recommandation médicale.',
  referralMessage: 'Joignez-la à vos reçus si vous ne l’avez pas encore envoyée.',
  declaration:
    'En soumettant la réclamation, vous confirmez que ces frais sont exacts et que vous avez déclaré tout autre remboursement.',
  submit: 'Soumettre la réclamation',
};
