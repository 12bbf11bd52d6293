import type * as en from '../en';

export const projection: typeof en.projection = {
  statuses: { reached: 'Atteint', onTrack: 'En bonne voie', behind: 'En retard' },
  range: '{{low}} à {{high}}',
  rangeCaption: 'Estimation pour {{date}}, en dollars d’aujourd’hui',
  salaryUnknown: 'Nous n’avons pas votre salaire : les retenues sur la paie ne sont pas comptées.',
  showAssumptions: 'Comment nous estimons',
  assumptions: 'Nos hypothèses',
  disclaimer: 'Ces taux annuels sont des estimations, pas une promesse. Vos rendements réels seront différents.',
  inflation: 'Inflation',
  assetClasses: {
    shortTerm: 'Placements à court terme',
    fixedIncome: 'Obligations',
    canadianEquity: 'Actions canadiennes',
    usEquity: 'Actions américaines',
    otherDevelopedEquity: 'Autres marchés développés',
    emergingEquity: 'Marchés émergents',
  },
  expectedReturn: 'Votre répartition, après frais',
  method:
    'La fourchette prévoit un écart de {{margin}}, en plus ou en moins, sur ce rendement annuel. Nous supposons que votre salaire suit l’inflation, que votre taux et la part de votre employeur ne changent pas, et que vous dépensez chaque objectif à sa date. Les montants sont avant impôt.',
  source: 'Source : Normes d’hypothèses de projection 2026, Institut de planification financière et FP Canada.',
};
