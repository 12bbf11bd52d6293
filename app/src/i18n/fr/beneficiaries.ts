import type * as en from '../en';

export const beneficiaries: typeof en.beneficiaries = {
  title: 'Bénéficiaires',
  people_one: '{{count}} personne',
  people_other: '{{count}} personnes',
  estate: 'Votre succession',
  estateMessage: 'Sans bénéficiaire désigné, votre épargne va à votre succession à votre décès.',
  add: 'Ajouter un bénéficiaire',
  new: 'Nouveau bénéficiaire',
  edit: 'Modifier le bénéficiaire',
  remove: 'Retirer de la liste',
  name: 'Nom complet',
  relation: 'Lien',
  relations: {
    marriedSpouse: 'Conjoint marié',
    civilUnionSpouse: 'Conjoint uni civilement',
    commonLawPartner: 'Conjoint de fait',
    child: 'Enfant',
    parent: 'Parent',
    sibling: 'Frère ou sœur',
    other: 'Autre',
  },
  share: 'Part',
  total: 'Ces parts totalisent {{total}}.',
  revocable: 'Révocable',
  irrevocable: 'Irrévocable',
  revocableHint: 'Vous pouvez changer d’idée en tout temps',
  irrevocableHint: 'Désactivé : tout changement exigera son consentement',
  quebecDefault: 'Au Québec, un conjoint marié ou uni civilement est irrévocable, sauf si vous activez « Révocable ».',
  consequence:
    'Il vous faudra le consentement écrit d’un bénéficiaire irrévocable pour modifier sa part, le retirer de la liste ou faire un retrait.',
  confirmTitle: 'Désigner {{names}} à titre irrévocable?',
  confirm: 'Confirmer la désignation',
  locked_one: '{{names}} est bénéficiaire irrévocable.',
  locked_other: '{{names}} sont bénéficiaires irrévocables.',
  lockedMessage:
    'Un consentement écrit est requis pour modifier cette désignation ou faire un retrait. Appelez {{insurer}} au {{phone}} pour obtenir le formulaire.',
};
