import { toSearchText } from '../db/toSearchText';

/** Removes case, accents, spacing and punctuation, so that "Contract No." matches "contract_no". */
export function toMatchKey(text: string): string {
  return toSearchText(text).replace(/[^a-z\d]/g, '');
}
