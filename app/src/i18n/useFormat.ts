import {
  formatAmount,
  formatShortAmount,
  formatSignedAmount,
  getLocale,
  type IsoDate,
  type Locale,
} from '@tandem/core';
import { DateTime } from 'luxon';
import { useDevice } from '../device/DeviceContext';
import { useLanguage } from './useLanguage';

/** An `IsoDate`, or an instant in the phone's time zone: an ISO timestamp or epoch milliseconds. */
type DateInput = IsoDate | number;

export interface Format {
  locale: Locale;
  /** `$1,234.50` */
  formatAmount: (amountCents: number) => string;
  /** `$1,234` when the cents are zero. */
  formatShortAmount: (amountCents: number) => string;
  /** `+$50.00` or `−$50.00` */
  formatSignedAmount: (amountCents: number) => string;
  /** `1234.50`, to prefill an amount field. */
  formatAmountText: (amountCents: number) => string;
  /** `1,234.5` */
  formatNumber: (value: number, maxFractionDigits?: number) => string;
  /** `80%` or `4.25%` */
  formatPercent: (pct: number) => string;
  /** `+8.2%` or `−0.4%` */
  formatSignedPercent: (pct: number) => string;
  /** `Jan 4`, with the year when it is not the current one. */
  formatShortDate: (date: DateInput) => string;
  /** `Jan 4, 2027` */
  formatDate: (date: DateInput) => string;
  /** `January 4, 2027` */
  formatLongDate: (date: DateInput) => string;
  /** `January` */
  formatMonth: (date: DateInput) => string;
  /** `January 2027`; lower case in French. */
  formatMonthYear: (date: DateInput) => string;
  /** `formatMonthYear` with a capital, for a section title. */
  formatMonthTitle: (date: DateInput) => string;
  /** `Jan 4, 5:12 p.m.`, with the year when it is not the current one. */
  formatDateTime: (timestamp: DateInput) => string;
}

function parseDateInput(date: DateInput): DateTime {
  return typeof date === 'number' ? DateTime.fromMillis(date) : DateTime.fromISO(date);
}

function formatDateInput(date: DateInput, locale: Locale, options: Intl.DateTimeFormatOptions): string {
  const text = parseDateInput(date).toLocaleString(options, { locale });
  // French writes the first day of a month as an ordinal, which Intl does not.
  return locale === 'fr-CA' ? text.replace(/^1(?=\s)/, '1er') : text;
}

// Hermes on iOS has no signDisplay option, so signs are added here.
function formatDecimal(value: number, locale: Locale, options: Intl.NumberFormatOptions): string {
  return (value < 0 ? '−' : '') + Math.abs(value).toLocaleString(locale, options);
}

function getPlusSign(value: number): string {
  return value > 0 ? '+' : '';
}

function createFormat(locale: Locale, currentYear: number): Format {
  const percentSign = locale === 'fr-CA' ? '\u00A0%' : '%';

  function formatShortDate(date: DateInput): string {
    const year = parseDateInput(date).year === currentYear ? undefined : 'numeric';
    // The no-break space keeps the day and the month on one line.
    return formatDateInput(date, locale, { month: 'short', day: 'numeric', year }).replace(' ', '\u00A0');
  }

  function formatMonthYear(date: DateInput): string {
    return formatDateInput(date, locale, { month: 'long', year: 'numeric' });
  }

  return {
    locale,
    formatAmount: (amountCents) => formatAmount(amountCents, locale),
    formatShortAmount: (amountCents) => formatShortAmount(amountCents, locale),
    formatSignedAmount: (amountCents) => formatSignedAmount(amountCents, locale),
    formatAmountText: (amountCents) =>
      formatDecimal(amountCents / 100, locale, { minimumFractionDigits: 2, useGrouping: false }),
    formatNumber: (value, maximumFractionDigits = 2) => formatDecimal(value, locale, { maximumFractionDigits }),
    formatPercent: (pct) => formatDecimal(pct, locale, { maximumFractionDigits: 2 }) + percentSign,
    formatSignedPercent: (pct) => {
      const roundedPct = Number(pct.toFixed(1));
      return getPlusSign(roundedPct) + formatDecimal(roundedPct, locale, { minimumFractionDigits: 1 }) + percentSign;
    },
    formatShortDate,
    formatDate: (date) => formatDateInput(date, locale, DateTime.DATE_MED),
    formatLongDate: (date) => formatDateInput(date, locale, DateTime.DATE_FULL),
    formatMonth: (date) => formatDateInput(date, locale, { month: 'long' }),
    formatMonthYear,
    formatMonthTitle: (date) => formatMonthYear(date).replace(/^./, (initial) => initial.toUpperCase()),
    formatDateTime: (timestamp) => {
      const time = parseDateInput(timestamp).toLocaleString(DateTime.TIME_SIMPLE, { locale });
      // Intl pads the French hour ("01 h 37"), which Quebec usage does not. No-break spaces keep the time on one line.
      return `${formatShortDate(timestamp)}, ${time.replace(/^0(?=\d)/, '').replaceAll(' ', '\u00A0')}`;
    },
  };
}

/** Returns the formatters for the member's language. */
export function useFormat(): Format {
  const { clock } = useDevice();
  return createFormat(getLocale(useLanguage()), clock.now().getFullYear());
}
