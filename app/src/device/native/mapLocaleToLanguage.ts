import { LANGUAGES, type Language } from '@tandem/core';

export function mapLocaleToLanguage(locale: string): Language {
  const [languageCode] = locale.split(/[-_]/);
  return LANGUAGES.find((language) => language === languageCode) ?? 'en';
}
