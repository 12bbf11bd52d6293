import { shiftDate, type DateOffset, type IsoDate, type Period } from '@tandem/core';
import { DateTime } from 'luxon';

/** What one cell of the calendar stands for. */
export type CalendarUnit = 'day' | 'month' | 'year';

export interface CalendarPage extends Period {
  cells: Period[];
}

const YEARS_PER_PAGE = 20;
const OFFSET_KEY_BY_UNIT: Record<CalendarUnit, keyof DateOffset> = { day: 'days', month: 'months', year: 'years' };

function getPageStart(unit: CalendarUnit, date: IsoDate): IsoDate {
  const year = Number(date.slice(0, 4));
  switch (unit) {
    case 'day':
      return `${date.slice(0, 7)}-01`;
    case 'month':
      return `${year}-01-01`;
    case 'year':
      return `${year - (year % YEARS_PER_PAGE)}-01-01`;
  }
}

function countCells(unit: CalendarUnit, date: IsoDate): number {
  return { day: DateTime.fromISO(date).endOf('month').day, month: 12, year: YEARS_PER_PAGE }[unit];
}

/** Returns the month of days, the year of months or the range of years that contains `date`. */
export function getCalendarPage(unit: CalendarUnit, date: IsoDate): CalendarPage {
  const startsOn = getPageStart(unit, date);
  const cellCount = countCells(unit, date);
  const getStart = (index: number): IsoDate => shiftDate(startsOn, { [OFFSET_KEY_BY_UNIT[unit]]: index });
  const getEndBefore = (index: number): IsoDate => shiftDate(getStart(index), { days: -1 });

  return {
    startsOn,
    endsOn: getEndBefore(cellCount),
    cells: Array.from({ length: cellCount }, (_, index) => ({
      startsOn: getStart(index),
      endsOn: getEndBefore(index + 1),
    })),
  };
}

/** Returns 0 for a Sunday, the first day of the week in Canada, and 6 for a Saturday. */
export function getWeekdayIndex(date: IsoDate): number {
  return DateTime.fromISO(date).weekday % 7;
}

export function clampDate(date: IsoDate, range: Period): IsoDate {
  if (date < range.startsOn) {
    return range.startsOn;
  }
  return date > range.endsOn ? range.endsOn : date;
}
