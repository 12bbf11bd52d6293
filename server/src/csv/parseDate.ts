import { isValidDate, type IsoDate } from '@tandem/core';
import { Info } from 'luxon';
import { CellError, type CellFormat } from './Column';
import { toMatchKey } from './toMatchKey';

const MIDNIGHT = /[ T](?:0?0:00(?::00(?:\.0+)?)?|12:00(?::00)? ?AM)$/i;
const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})$/;
const DAY_THEN_MONTH_NAME = /^(?<day>\d{1,2})(?:er)?[-\s](?<month>\p{L}{3,})\.?[-\s,]+(?<year>\d{4})$/u;
const MONTH_NAME_THEN_DAY = /^(?<month>\p{L}{3,})\.?\s(?<day>\d{1,2}),?\s(?<year>\d{4})$/u;
const TWO_DIGIT_YEAR = /^\d{1,2}[-/.\s][\p{L}\d]+\.?[-/.\s]\d{2}$/u;
const SERIAL_NUMBER = /^\d{5}(?:[.,]\d+)?$/;

const MONTH_NAMES = ['en', 'fr'].flatMap((locale) => Info.months('long', { locale }).map(toMatchKey));

function buildDate(year = '', month = '', day = ''): IsoDate {
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Returns every date that `text` can mean, valid or not. */
function listReadings(text: string, { dateOrder }: CellFormat): IsoDate[] {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) {
    return [buildDate(yearFirst[1], yearFirst[2], yearFirst[3])];
  }
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    const dateByOrder = { dmy: buildDate(year, second, first), mdy: buildDate(year, first, second) };
    return dateOrder === undefined ? Object.values(dateByOrder) : [dateByOrder[dateOrder]];
  }
  const { year, month, day } = (DAY_THEN_MONTH_NAME.exec(text) ?? MONTH_NAME_THEN_DAY.exec(text))?.groups ?? {};
  return MONTH_NAMES.flatMap((name, index) =>
    month !== undefined && name.startsWith(toMatchKey(month)) ? [buildDate(year, String((index % 12) + 1), day)] : [],
  );
}

function describeInvalidDate(text: string, { dateOrder }: CellFormat): string {
  if (TWO_DIGIT_YEAR.test(text)) {
    return 'is ambiguous: its year has two digits; format the column as YYYY-MM-DD';
  }
  if (SERIAL_NUMBER.test(text)) {
    return 'is an Excel serial number; format the column as YYYY-MM-DD';
  }
  return `is not a date${dateOrder === undefined ? '' : ` with dateOrder=${dateOrder}`}; expected YYYY-MM-DD`;
}

export function parseDate(cellText: string, format: CellFormat): IsoDate | CellError {
  const text = cellText.replace(MIDNIGHT, '');
  const [date, otherDate] = new Set(listReadings(text, format).filter(isValidDate));
  if (date === undefined) {
    return new CellError(describeInvalidDate(text, format));
  }
  if (otherDate !== undefined) {
    return new CellError(`is ambiguous: it can be ${date} or ${otherDate}; pass dateOrder=dmy or dateOrder=mdy`);
  }
  return date;
}
