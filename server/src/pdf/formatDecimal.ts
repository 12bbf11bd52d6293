import { getLocale, type Language } from '@tandem/core';

/** Formats a number or a decimal string, with a typographic minus sign. */
export function formatDecimal(value: number | string, language: Language, options: Intl.NumberFormatOptions): string {
  return Number(value).toLocaleString(getLocale(language), options).replace('-', '−');
}
