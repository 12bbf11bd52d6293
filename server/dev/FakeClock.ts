import type { Clock } from '@tandem/core';
import { DateTime, type DurationLikeObject } from 'luxon';

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  private time: Date;

  constructor(time: Date | string) {
    this.time = new Date(time);
  }

  now(): Date {
    return new Date(this.time);
  }

  set(time: Date | string): void {
    this.time = new Date(time);
  }

  advance(duration: DurationLikeObject): void {
    this.time = DateTime.fromJSDate(this.time, { zone: 'utc' }).plus(duration).toJSDate();
  }
}
