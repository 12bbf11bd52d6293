import type * as en from '../en';

export const plans: typeof en.plans = {
  link: 'Associer un régime',
  linkThisPlan: 'Associer ce régime',
  skip: 'Plus tard',
  linked: 'Votre régime est associé.',
  codeMessage:
    'Un autre courriel est inscrit à ce régime. Par sécurité, nous avons envoyé un code à 6 chiffres à {{email}}. Si vous n’y avez pas accès, appelez votre assureur.',
  linkedPlans: 'Régimes associés',
  planCount_one: '{{count}} régime',
  planCount_other: '{{count}} régimes',
  noneLinked: 'Aucun régime associé',
  unlink: 'Dissocier',
  unlinkTitle: 'Dissocier ce régime?',
  unlinkThisPlan: 'Dissocier ce régime',
  unlinked: 'Le régime est dissocié.',
  unlinkedDrafts_one:
    'Une réclamation ou une cotisation sur ce téléphone concerne un régime dissocié. Associez de nouveau le régime et nous l’enverrons.',
  unlinkedDrafts_other:
    '{{count}} réclamations ou cotisations sur ce téléphone concernent un régime dissocié. Associez de nouveau le régime et nous les enverrons.',
  discardDraftsTitle_one: 'Supprimer ce brouillon?',
  discardDraftsTitle_other: 'Supprimer ces {{count}} brouillons?',
  discardDraftsMessage:
    'La suppression ne touche que ce téléphone. Ce que votre assureur a déjà reçu sera tout de même traité.',
  planType: 'Type de régime',
  whichPlan: 'Quel régime?',
  whereToFindNumbers:
    'Vos numéros figurent sur votre lettre de bienvenue. Votre employeur peut aussi vous les fournir.',
  insurance: {
    name: 'Assurance',
    numbers: 'Numéros de contrat et de certificat',
    emptyTitle: 'Ajoutez votre assurance collective',
    emptyMessage: 'Associez-la pour faire vos réclamations, présenter votre carte et suivre vos garanties.',
    unlinkMessage:
      'La carte et les réclamations de ce régime ({{groupName}}) n’apparaîtront plus dans l’application, et les réclamations non envoyées ne pourront pas partir. Votre couverture continue, et vous pourrez associer le régime de nouveau.',
  },
  savings: {
    name: 'Épargne',
    numbers: 'Numéros de groupe et de participant',
    emptyTitle: 'Ajoutez votre épargne collective',
    emptyMessage: 'Associez votre régime pour suivre votre solde, cotiser et choisir vos placements.',
    unlinkMessage:
      'L’épargne de ce régime ({{groupName}}) n’apparaîtra plus dans l’application. Votre argent reste investi, les retenues sur la paie continuent et vous pourrez associer le régime de nouveau.',
  },
  fields: {
    contractNo: 'Numéro de contrat',
    certificateNo: 'Numéro de certificat',
    groupNo: 'Numéro de groupe',
    memberNo: 'Numéro de participant ou d’employé',
  },
  hints: {
    contractNo: '6 à 10 chiffres',
    certificateNo: '6 à 12 lettres ou chiffres',
    groupNo: 'Le même pour tous les participants du régime',
    memberNo: 'Souvent inscrit sur votre relevé de paie',
  },
};
