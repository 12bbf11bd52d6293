import type { Locale } from './language';

// Each pattern captures the dollars, with their group separators, and the cents.
const UNGROUPED_AMOUNT = /^(\d{0,12})(?:[.,](\d{0,2}))?$/;
const SPACE_GROUPED_AMOUNT = /^([1-9]\d{0,2}(?: \d{3}){1,3})(?:[.,](\d{0,2}))?$/;
const COMMA_GROUPED_AMOUNT = /^([1-9]\d{0,2}(?:,\d{3}){1,3})\.(\d{0,2})$/;
const PERIOD_GROUPED_AMOUNT = /^([1-9]\d{0,2}(?:\.\d{3}){1,3}),(\d{0,2})$/;
const COMMA_GROUPED_DOLLARS = /^([1-9]\d{0,2}(?:,\d{3}){1,3})$/;

const UNAMBIGUOUS_PATTERNS = [UNGROUPED_AMOUNT, SPACE_GROUPED_AMOUNT, COMMA_GROUPED_AMOUNT, PERIOD_GROUPED_AMOUNT];

// In fr-CA the comma is the decimal separator, so "1,234" has two readings.
const AMOUNT_PATTERNS_BY_LOCALE: Record<Locale, RegExp[]> = {
  'en-CA': [...UNAMBIGUOUS_PATTERNS, COMMA_GROUPED_DOLLARS],
  'fr-CA': UNAMBIGUOUS_PATTERNS,
};

/** Returns the cents in a typed, non-negative amount, or `null` when `text` is invalid or has two readings. */
export function parseAmountCents(text: string, locale: Locale): number | null {
  const number = text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^\$ ?| ?\$$/, '');
  const match = AMOUNT_PATTERNS_BY_LOCALE[locale].map((pattern) => pattern.exec(number)).find(Boolean);
  if (!match || !/\d/.test(number)) {
    return null;
  }
  const [, dollars = '', cents = ''] = match;
  return Number(dollars.replace(/\D/g, '') + cents.padEnd(2, '0'));
}

function createCurrencyFormats(fractionDigitCount: number): Record<Locale, Intl.NumberFormat> {
  const options: Intl.NumberFormatOptions = {
    style: 'currency',
    currency: 'CAD',
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  };
  return { 'en-CA': new Intl.NumberFormat('en-CA', options), 'fr-CA': new Intl.NumberFormat('fr-CA', options) };
}

const CENT_FORMATS = createCurrencyFormats(2);
const DOLLAR_FORMATS = createCurrencyFormats(0);

function formatCurrency(amountCents: number, format: Intl.NumberFormat): string {
  const sign = amountCents < 0 ? '−' : '';
  return sign + format.format(Math.abs(amountCents) / 100);
}

/** `$1,234.50` or `1 234,50 $`. */
export function formatAmount(amountCents: number, locale: Locale): string {
  return formatCurrency(amountCents, CENT_FORMATS[locale]);
}

/** `+$50.00` or `−$50.00`; zero has no sign. */
export function formatSignedAmount(amountCents: number, locale: Locale): string {
  return (amountCents > 0 ? '+' : '') + formatAmount(amountCents, locale);
}

/** Like `formatAmount`, without the cents when they are zero. */
export function formatShortAmount(amountCents: number, locale: Locale): string {
  return formatCurrency(amountCents, amountCents % 100 === 0 ? DOLLAR_FORMATS[locale] : CENT_FORMATS[locale]);
}

/** Returns `pct` percent of a non-negative amount, rounded half up to the cent. `pct` has at most two decimals. */
export function applyPercent(amountCents: number, pct: number): number {
  const basisPoints = BigInt(Math.round(pct * 100));
  return Number((BigInt(amountCents) * basisPoints + 5000n) / 10_000n);
}

export function sumCents(amountsCents: number[]): number {
  return amountsCents.reduce((totalCents, amountCents) => totalCents + amountCents, 0);
}
