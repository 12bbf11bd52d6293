import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import {
  countDaysBetween,
  getPlanToday,
  getRecurringPeriod,
  getToday,
  isValidDate,
  isWithinPeriod,
  shiftDate,
} from './dates';

describe('getToday', () => {
  it.each([
    ['QC', '2026-03-02T04:30:00Z', '2026-03-01'],
    ['NL', '2026-03-02T03:40:00Z', '2026-03-02'],
    ['BC', '2026-03-02T06:30:00Z', '2026-03-01'],
  ] as const)('in %s at %s is %s', (province, time, expectedDate) => {
    expect(getToday(province, new Date(time))).toBe(expectedDate);
  });
});

describe('getPlanToday', () => {
  it("uses planProvince when the member's province has another date", () => {
    expect(getPlanToday({ province: 'QC', planProvince: 'BC' }, new Date('2027-01-01T06:00:00Z'))).toBe('2026-12-31');
  });
});

describe('isValidDate', () => {
  it('accepts a leap day', () => {
    expect(isValidDate('2028-02-29')).toBe(true);
  });

  it.each(['2026-02-29', '2026-13-01', '2026-3-1', '0000-01-01', '2026-03-01T00:00', ''])('refuses %j', (date) => {
    expect(isValidDate(date)).toBe(false);
  });
});

describe('shiftDate', () => {
  it('stops at the end of a shorter month', () => {
    expect(shiftDate('2028-02-29', { months: -12 })).toBe('2027-02-28');
  });

  it('agrees with Luxon for any date and offset', () => {
    const count = fc.integer({ min: -400, max: 400 });
    const offsets = fc.record({ years: count, months: count, days: count });
    fc.assert(
      fc.property(fc.nat(60_000), offsets, (dayIndex, offset) => {
        const date = DateTime.utc(1900).plus({ days: dayIndex });

        expect(shiftDate(date.toFormat('yyyy-MM-dd'), offset)).toBe(date.plus(offset).toISODate());
      }),
    );
  });
});

describe('countDaysBetween', () => {
  it('counts whole days across a change to daylight time', () => {
    expect(countDaysBetween('2026-03-07', '2026-03-09')).toBe(2);
  });
});

describe('getRecurringPeriod', () => {
  it.each([
    [12, '2026-06-30', { startsOn: '2025-07-01', endsOn: '2026-06-30' }],
    [12, '2026-07-01', { startsOn: '2026-07-01', endsOn: '2027-06-30' }],
    [24, '2025-07-01', { startsOn: '2024-07-01', endsOn: '2026-06-30' }],
    [12, '2020-06-30', { startsOn: '2019-07-01', endsOn: '2020-06-30' }],
  ])('aligns the %i months that contain %s on July 1, 2020', (monthCount, date, expectedPeriod) => {
    expect(getRecurringPeriod('2020-07-01', monthCount, date)).toEqual(expectedPeriod);
  });

  it('contains the date, whatever the anchor', () => {
    const anchorArbitrary = fc.constantFrom('2020-01-01', '2020-01-31', '2020-02-29', '2021-02-28', '2020-08-31');
    const offsetArbitrary = fc.record({
      years: fc.integer({ min: -4, max: 8 }),
      days: fc.integer({ min: -3, max: 3 }),
    });
    const property = fc.property(anchorArbitrary, offsetArbitrary, (anchorDate, offset) => {
      const date = shiftDate(anchorDate, offset);
      return isWithinPeriod(date, getRecurringPeriod(anchorDate, 12, date));
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
