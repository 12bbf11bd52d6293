import type * as en from '../en';

export const tabs: typeof en.tabs = {
  home: 'Accueil',
  insurance: 'Assurance',
  savings: 'Épargne',
  more: 'Plus',
};
