import type * as en from '../en';

export const address: typeof en.address = {
  title: 'Adresse',
  purpose: 'Votre province détermine l’impôt retenu sur vos retraits et les options d’épargne qui vous sont offertes.',
  street: 'Numéro et rue',
  unit: 'App. (facultatif)',
  city: 'Ville',
  province: 'Province ou territoire',
  postalCode: 'Code postal',
  provinces: {
    AB: 'Alberta',
    BC: 'Colombie-Britannique',
    MB: 'Manitoba',
    NB: 'Nouveau-Brunswick',
    NL: 'Terre-Neuve-et-Labrador',
    NS: 'Nouvelle-Écosse',
    NT: 'Territoires du Nord-Ouest',
    NU: 'Nunavut',
    ON: 'Ontario',
    PE: 'Île-du-Prince-Édouard',
    QC: 'Québec',
    SK: 'Saskatchewan',
    YT: 'Yukon',
  },
};
