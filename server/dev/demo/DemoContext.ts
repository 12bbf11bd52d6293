import { shiftDate, TIME_ZONE_BY_PROVINCE, type IsoDate } from '@tandem/core';
import { DateTime } from 'luxon';
import type { LocalApi, SignedInMember } from '../LocalApi';

/** What each feature's demo data receives. The clock may be set to any past time, in any order. */
export interface DemoContext {
  api: LocalApi;
  member: SignedInMember;
  today: IsoDate;
}

/** Sets the clock to `time` (HH:mm) in Quebec, `dayCount` days before today, and returns that date. */
export function setClockDaysAgo({ api, today }: Omit<DemoContext, 'member'>, dayCount: number, time: string): IsoDate {
  const date = shiftDate(today, { days: -dayCount });
  api.clock.set(DateTime.fromISO(`${date}T${time}`, { zone: TIME_ZONE_BY_PROVINCE.QC }).toJSDate());
  return date;
}

/** Something that happens at `time` (HH:mm), `daysAgo` days before today. */
export interface DemoStep {
  daysAgo: number;
  time: string;
  run: () => Promise<unknown>;
}
