import { parseAmountCents } from '@tandem/core';
import { CellError, type CellFormat } from './Column';
import { findScientificNotation } from './textCells';

type DecimalSeparator = NonNullable<CellFormat['decimalSeparator']>;

// Each pattern captures the sign, the integer digits with their group separators, and the fraction.
// Neither English nor French Canada groups digits with periods, so a period groups only before a decimal comma.
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  period: /^(-?)(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d+))?$/,
  comma: /^(-?)(\d*|[1-9]\d{0,2}(?: \d{3})+|[1-9]\d{0,2}(?:\.\d{3})+(?=,))(?:,(\d+))?$/,
};

const CURRENCY_SIGN = /^(?:(?:CA?)?\$|CAD)\s*|\s*(?:\$(?:\s*CAD?)?|CAD)$/gi;

function readNumber(text: string, separator: DecimalSeparator): string | undefined {
  const match = /\d/.test(text) ? NUMBER_PATTERNS[separator].exec(text) : null;
  if (!match) {
    return undefined;
  }
  const [, sign = '', groupedDigits = '', fraction] = match;
  const integer = sign + (groupedDigits.replace(/\D/g, '') || '0');
  return fraction === undefined ? integer : `${integer}.${fraction}`;
}

/** Returns the number as `-1234.5`, with all its digits. */
export function parseDecimal(cellText: string, { decimalSeparator }: CellFormat): string | CellError {
  const text = cellText.replace(/\s+/g, ' ').replace('−', '-');
  const periodReading = decimalSeparator === 'comma' ? undefined : readNumber(text, 'period');
  const commaReading = decimalSeparator === 'period' ? undefined : readNumber(text, 'comma');
  if (periodReading !== undefined && commaReading !== undefined && periodReading !== commaReading) {
    return new CellError(
      `is ambiguous: pass decimalSeparator=period to read ${periodReading}, or decimalSeparator=comma to read ${commaReading}`,
    );
  }
  const condition = decimalSeparator === undefined ? '' : ` with decimalSeparator=${decimalSeparator}`;
  return periodReading ?? commaReading ?? findScientificNotation(text) ?? new CellError(`is not a number${condition}`);
}

export function parseNumber(text: string, format: CellFormat): number | CellError {
  const decimal = parseDecimal(text, format);
  return decimal instanceof CellError ? decimal : Number(decimal);
}

export function parseDollars(text: string, format: CellFormat): string | CellError {
  if (/^[^\d]*[-−(].*\d/.test(text)) {
    return new CellError('is negative');
  }
  return parseDecimal(text.replace(CURRENCY_SIGN, ''), format);
}

export function parseCents(text: string, format: CellFormat): number | CellError {
  const dollars = parseDollars(text, format);
  if (dollars instanceof CellError) {
    return dollars;
  }
  return parseAmountCents(dollars, 'en-CA') ?? new CellError('has more than two decimals or twelve digits');
}

/** Excel writes 4% as 0.04 when the cell loses its percent format. */
export function parsePercent(text: string, format: CellFormat): number | CellError {
  const pct = parseNumber(text.replace(/\s*%$/, ''), format);
  const isAmbiguous = typeof pct === 'number' && pct > 0 && pct < 1 && !text.endsWith('%');
  return isAmbiguous ? new CellError('is ambiguous: it can be a fraction or a percent; write it with a % sign') : pct;
}

/** No coordinate reaches 1,000, so a comma can only be its decimal separator. */
export function parseDegrees(text: string): number | CellError {
  return parseNumber(text.replace(',', '.'), {});
}
