/** Removes case, accents and the apostrophe's style. The server's transliteration table is too large to bundle. */
export function toSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('’', "'")
    .trim()
    .toLowerCase();
}
