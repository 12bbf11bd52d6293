import { parseAmountCents, type Locale } from '@tandem/core';

/** Returns the amount in `text` as `formatCents` writes it, without a currency sign, or `text` when it is invalid. */
export function formatTypedAmount(
  text: string,
  locale: Locale,
  formatCents: (amountCents: number, locale: Locale) => string,
): string {
  const amountCents = parseAmountCents(text, locale);
  return amountCents === null ? text : formatCents(amountCents, locale).replace('$', '').trim();
}
