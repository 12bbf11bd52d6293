export const LANGUAGES = ['en', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Locale = `${Language}-CA`;

export function getLocale(language: Language): Locale {
  return `${language}-CA`;
}
