import { DateTime } from 'luxon';
import { TIME_ZONE_BY_PROVINCE, type Province } from './provinces';

/** A calendar date as `YYYY-MM-DD`. String comparison orders these chronologically. */
export type IsoDate = string;

/** An inclusive range of calendar dates. */
export interface Period {
  startsOn: IsoDate;
  endsOn: IsoDate;
}

export interface DateOffset {
  years?: number;
  months?: number;
  days?: number;
}

const MS_PER_DAY = 86_400_000;

function toIsoDate(dateTime: DateTime): IsoDate {
  const date = dateTime.toISODate();
  if (date === null) {
    throw new RangeError(`dateTime is invalid: ${String(dateTime.invalidExplanation)}`);
  }
  return date;
}

/** Avoids luxon, whose parser would take a third of the time of reading an imported file. */
export function isValidDate(date: string): boolean {
  // Date moves a day that its month lacks, such as February 30, into the next month.
  return /^(19|2\d)\d\d-\d\d-\d\d$/.test(date) && new Date(date).getUTCDate() === Number(date.slice(8));
}

/** Limits the UTC offset to the range that PostgreSQL accepts. */
export function isValidTimestamp(timestamp: string): boolean {
  const dateTime = DateTime.fromISO(timestamp, { setZone: true });
  return isValidDate(timestamp.slice(0, 10)) && dateTime.isValid && Math.abs(dateTime.offset) < 16 * 60;
}

/** Returns the calendar date in `province` at the instant `now`. */
export function getToday(province: Province, now: Date): IsoDate {
  return toIsoDate(DateTime.fromJSDate(now, { zone: TIME_ZONE_BY_PROVINCE[province] }));
}

/** Returns the date that the server applies to a plan. A savings plan's `province` is the member's, which sets no date. */
export function getPlanToday(plan: { province: Province; planProvince?: Province }, now: Date): IsoDate {
  return getToday(plan.planProvince ?? plan.province, now);
}

/**
 * Adds the years and months, stopping at the end of a shorter month, then the days. It equals Luxon's `plus`, which is
 * too slow to call for each point of a chart or each claim of a history.
 */
export function shiftDate(date: IsoDate, { years = 0, months = 0, days = 0 }: DateOffset): IsoDate {
  const start = new Date(date);
  const year = start.getUTCFullYear() + years;
  const monthIndex = start.getUTCMonth() + months;
  const lastDayOfMonth = new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
  const day = Math.min(start.getUTCDate(), lastDayOfMonth) + days;
  return new Date(Date.UTC(year, monthIndex, day)).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  // Date.parse reads a date without a time as UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns the period that contains `date`, among consecutive periods of `monthCount` months aligned on `anchorDate`. */
export function getRecurringPeriod(anchorDate: IsoDate, monthCount: number, date: IsoDate): Period {
  const [anchor, target] = [new Date(anchorDate), new Date(date)];
  const calendarMonths =
    (target.getUTCFullYear() - anchor.getUTCFullYear()) * 12 + target.getUTCMonth() - anchor.getUTCMonth();
  const elapsedMonths = shiftDate(anchorDate, { months: calendarMonths }) > date ? calendarMonths - 1 : calendarMonths;
  const startOffsetMonths = Math.floor(elapsedMonths / monthCount) * monthCount;
  return {
    startsOn: shiftDate(anchorDate, { months: startOffsetMonths }),
    endsOn: shiftDate(shiftDate(anchorDate, { months: startOffsetMonths + monthCount }), { days: -1 }),
  };
}

/** A `null` `endsOn` means that the period has no end. */
export function isWithinPeriod(date: IsoDate, period: { startsOn: IsoDate; endsOn: IsoDate | null }): boolean {
  return date >= period.startsOn && (period.endsOn === null || date <= period.endsOn);
}
