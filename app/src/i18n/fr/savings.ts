import type * as en from '../en';

export const savings: typeof en.savings = {
  contribute: 'Cotiser',
  withdraw: 'Retirer',
  accountTypes: { RRSP: 'REER', TFSA: 'CELI', DPSP: 'RPDB', pension: 'régime de retraite' },
  accountNames: {
    RRSP: 'REER collectif',
    TFSA: 'CELI collectif',
    DPSP: 'RPDB collectif',
    pension: 'Régime de retraite',
  },
  accountList: '{{types}} et {{lastType}} collectifs',
  whichAccount: 'Quel compte?',
  yearGrowth: '{{amount}} de croissance depuis un an',
  yearChange: '{{amount}} depuis un an',
  percentOfPay: '{{percent}} de la paie',
  lumpSums: 'Cotisations forfaitaires',
  employerFunded: 'Versé par l’employeur',
  ended: 'Ce régime a pris fin le {{date}}.',
  endedMessage: 'Il n’accepte plus de cotisations. Votre épargne reste investie.',
  noBalance: 'Votre solde commencera à croître dès votre première cotisation.',
  notEnrolled: 'Vous n’avez pas adhéré',
  notEnrolledMessage: 'Demandez à votre employeur, {{groupName}}, comment adhérer à son régime d’épargne.',
  invitation: 'Épargnez pour la retraite',
  invitationMessage: 'L’adhésion prend environ cinq minutes.',
  resumeInvitation: 'Terminez votre adhésion',
  resumeInvitationMessage: 'Reprenez là où vous en étiez.',
};
