import type * as en from '../en';

export const languages: typeof en.languages = {
  en: 'English',
  fr: 'Français',
};
