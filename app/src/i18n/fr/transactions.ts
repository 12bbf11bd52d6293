import type * as en from '../en';

export const transactions: typeof en.transactions = {
  title: 'Opérations',
  detailTitle: 'Opération',
  view: 'Voir l’opération',
  emptyTitle: 'Aucune opération',
  emptyMessage: 'Vos cotisations, vos retraits et vos frais s’afficheront ici.',
  loadFailed: 'Vos opérations n’ont pas été chargées. Tirez vers le bas pour réessayer.',
  types: {
    member: 'Cotisation',
    payroll: 'Cotisation salariale',
    employer: 'Cotisation patronale',
    Withdrawal: 'Retrait',
    Fee: 'Frais',
    Return: 'Distribution',
    Transfer: 'Transfert',
  },
  statuses: {
    Pending: 'En attente',
    Settled: 'Réglée',
    Failed: 'Échouée',
  },
  date: 'Date',
  debitedFrom: 'Compte débité',
  paidTo: 'Compte de dépôt',
  maskedAccount: '···· {{last4}}',
  funds: 'Fonds',
  bought: 'Achat de {{units}} parts à {{price}}',
  sold: 'Vente de {{units}} parts à {{price}}',
  reversed: 'Contrepassation le {{date}}',
  contributionPending:
    'Nous l’investirons dès que votre institution aura confirmé le débit, habituellement d’ici 3 jours ouvrables.',
  contributionFailed:
    'Le débit n’a pas été effectué : ce montant n’est pas dans votre épargne. Vérifiez auprès de votre institution.',
  reversedByInsurer: 'Cette opération a été inscrite par erreur. Votre assureur l’a annulée.',
  withdrawalPending: 'Votre argent est en route. Il arrive habituellement d’ici 5 jours ouvrables.',
  shortfall: 'Vous devez encore {{amount}}, une somme déjà sortie du compte. Appelez votre assureur pour la régler.',
  federalTax: 'Impôt fédéral retenu',
  provincialTax: 'Impôt du Québec retenu',
  noTax: 'Impôt retenu',
  netAmount: 'Vous recevez',
};
