import { getLocale, type IsoDate, type Language } from '@tandem/core';
import { DateTime } from 'luxon';

/** `March 1, 2026` or `1er mars 2026`. */
export function formatLongDate(date: IsoDate, language: Language): string {
  const text = DateTime.fromISO(date, { zone: 'utc', locale: getLocale(language) }).toLocaleString(DateTime.DATE_FULL);
  return language === 'fr' ? text.replace(/^1\s/, '1er ') : text;
}
