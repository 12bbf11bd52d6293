import anyAscii from 'any-ascii';

/** Removes case, accents and typographic punctuation, so that "riviere" finds "Clinique Rivière". */
export function toSearchText(text: string): string {
  return anyAscii(text).toLowerCase();
}
