import type { Language } from '@tandem/core';

export const PIXELS_PER_POINT = 2;

export interface Variant {
  name: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
  /** Rendered only for entries marked `isFullest`. */
  isForFullestOnly: boolean;
}

const LIGHT_ENGLISH: Variant = {
  name: 'light',
  language: 'en',
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
  fontScale: 1,
  isForFullestOnly: false,
};

export const VARIANTS: Variant[] = [
  LIGHT_ENGLISH,
  { ...LIGHT_ENGLISH, name: 'dark', language: 'fr', colorScheme: 'dark' },
  // French is the longer language.
  { ...LIGHT_ENGLISH, name: 'small', language: 'fr', viewport: { width: 320, height: 568 }, isForFullestOnly: true },
  { ...LIGHT_ENGLISH, name: 'large-text', fontScale: 2, isForFullestOnly: true },
];
