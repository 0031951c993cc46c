import { tzOffset } from '@date-fns/tz/tzOffset';

import { DAY_MS, MINUTE_MS, fromDayNumber, fromMinuteOfDay, toDayNumber, toMinuteOfDay } from './dates';

export interface LocalDateTime {
  /** `YYYY-MM-DD`. */
  date: string;
  /** `HH:mm`. */
  time: string;
}

interface OffsetCache {
  byQuarterHour: Map<number, number>;
  /** Null for a local day close to a transition. */
  byDayNumber: Map<number, number | null>;
}

// Offset transitions fall on quarter hours.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

// `tzOffset` formats through Intl, which costs far more than the arithmetic around it.
const cachesByTimeZone = new Map<string, OffsetCache>();

function getOffsetCache(timeZone: string): OffsetCache {
  let cache = cachesByTimeZone.get(timeZone);
  if (!cache) {
    cache = { byQuarterHour: new Map(), byDayNumber: new Map() };
    cachesByTimeZone.set(timeZone, cache);
  }
  return cache;
}

/** Returns local time minus UTC at `instant`, in milliseconds; NaN for an unknown `timeZone`. */
export function getOffsetMs(timeZone: string, instant: number): number {
  const { byQuarterHour } = getOffsetCache(timeZone);
  const quarterHour = Math.floor(instant / QUARTER_HOUR_MS);
  let offsetMs = byQuarterHour.get(quarterHour);
  if (offsetMs === undefined) {
    offsetMs = Math.round(tzOffset(timeZone, new Date(quarterHour * QUARTER_HOUR_MS))) * MINUTE_MS;
    byQuarterHour.set(quarterHour, offsetMs);
  }
  return offsetMs;
}

/** Returns the offset that holds around the whole day `dayNumber`, or null when a transition is near. */
export function getConstantOffsetMs(timeZone: string, dayNumber: number): number | null {
  const { byDayNumber } = getOffsetCache(timeZone);
  let offsetMs = byDayNumber.get(dayNumber);
  if (offsetMs === undefined) {
    const offsetBeforeMs = getOffsetMs(timeZone, (dayNumber - 1) * DAY_MS);
    offsetMs = offsetBeforeMs === getOffsetMs(timeZone, (dayNumber + 2) * DAY_MS) ? offsetBeforeMs : null;
    byDayNumber.set(dayNumber, offsetMs);
  }
  return offsetMs;
}

export function isValidTimeZone(timeZone: string): boolean {
  return !Number.isNaN(getOffsetMs(timeZone, 0));
}

/** A time in a DST gap moves forward by the gap; a repeated time resolves to its first instant. */
export function toInstant({ date, time }: LocalDateTime, timeZone: string): number {
  const dayNumber = toDayNumber(date);
  const wallClockMs = dayNumber * DAY_MS + toMinuteOfDay(time) * MINUTE_MS;
  const constantOffsetMs = getConstantOffsetMs(timeZone, dayNumber);
  if (constantOffsetMs !== null) return wallClockMs - constantOffsetMs;

  const offsetBeforeMs = getOffsetMs(timeZone, (dayNumber - 1) * DAY_MS);
  const offsetAfterMs = getOffsetMs(timeZone, (dayNumber + 2) * DAY_MS);
  const isAfterTransition =
    getOffsetMs(timeZone, wallClockMs - offsetBeforeMs) !== offsetBeforeMs &&
    getOffsetMs(timeZone, wallClockMs - offsetAfterMs) === offsetAfterMs;
  return wallClockMs - (isAfterTransition ? offsetAfterMs : offsetBeforeMs);
}

function toWallClockMs(instant: number, timeZone: string): number {
  return instant + (getConstantOffsetMs(timeZone, Math.floor(instant / DAY_MS)) ?? getOffsetMs(timeZone, instant));
}

export function toLocalDate(instant: number, timeZone: string): string {
  return fromDayNumber(Math.floor(toWallClockMs(instant, timeZone) / DAY_MS));
}

export function toLocalDateTime(instant: number, timeZone: string): LocalDateTime {
  const wallClockMs = toWallClockMs(instant, timeZone);
  const dayNumber = Math.floor(wallClockMs / DAY_MS);
  const minuteOfDay = Math.floor((wallClockMs - dayNumber * DAY_MS) / MINUTE_MS);
  return { date: fromDayNumber(dayNumber), time: fromMinuteOfDay(minuteOfDay) };
}

export function isSameDateTime(first: LocalDateTime, second: LocalDateTime): boolean {
  return first.date === second.date && first.time === second.time;
}
