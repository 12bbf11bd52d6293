import type * as en from '../en';

export const insurance: typeof en.insurance = {
  newClaim: 'Réclamer',
  openClaims_one: '{{count}} en cours',
  openClaims_other: '{{count}} en cours',
  noOpenClaims: 'Votre historique et vos reçus',
  ended: 'Votre protection a pris fin le {{date}}.',
  runOut: 'Vous pouvez réclamer les frais antérieurs jusqu’au {{date}}.',
  runOutEnded: 'Vos réclamations passées restent accessibles.',
  startsOn: 'Votre protection commence le {{date}}.',
};
