import type * as en from '../en';

export const home: typeof en.home = {
  welcome: 'Bienvenue',
  greeting: 'Bonjour, {{firstName}}',
  linkFirstPlan: 'Associez votre premier régime.',
  claim: 'Réclamer',
  card: 'Carte',
  contribute: 'Cotiser',
  groupInsurance: 'Assurance collective',
  peopleCovered_one: '{{count}} personne assurée',
  peopleCovered_other: '{{count}} personnes assurées',
  coverageEnded: 'Terminée le {{date}}',
  leftInHsa: 'au compte santé',
  retirementSavings: 'Épargne-retraite',
  recentActivity: 'Activité récente',
  allActivity: 'Toute l’activité',
  claimHistory: 'Réclamations d’assurance',
  savingsHistory: 'Opérations d’épargne',
};
