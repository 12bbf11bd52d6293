import type * as en from '../en';

export const card: typeof en.card = {
  title: 'Carte de paiement',
  show: 'Ma carte',
  planMember: 'Personne adhérente',
  contract: 'Contrat',
  certificate: 'Certificat',
  drugCarrier: 'Code médicaments',
  dentalCarrier: 'Code dentaire',
  dependants: 'Personnes à charge',
  relations: {
    spouse: 'Conjoint(e)',
    child: 'Enfant',
    other: 'Autre',
  },
  offline: 'Hors ligne. Carte en date du {{date}}.',
  unreachable: 'Impossible de joindre Tandem. Carte en date du {{date}}.',
  refreshFailed: 'Actualisation impossible. Carte en date du {{date}}.',
  coverageEnded: 'Cette protection a pris fin le {{date}}.',
  coverageStarts: 'Cette protection commence le {{date}}.',
};
