import { fromMinuteOfDay } from '../time/dates';
import type { TimeFields } from './fields';

export const MINUTES_PER_DAY = 24 * 60;

const NOON = 12;
const EVENING = 19;
const NIGHT = 21;
/** A bare hour up to this one is in the afternoon. */
const LAST_AFTERNOON_HOUR = 6;
/** An hour of the night up to this one is after midnight. */
const LAST_NIGHT_HOUR = 5;

/** True for a time such as "at 8", which the phrase leaves on either side of noon. */
export function isAmbiguousTime({ hour, meridiem, dayPart, isExact }: TimeFields): boolean {
  return hour !== undefined && hour >= 1 && hour < NOON && meridiem === undefined && dayPart === undefined && !isExact;
}

function applyDayPart(hour: number, dayPart: number): number {
  if (dayPart < NOON) return hour;
  if (dayPart === NOON) return hour <= LAST_AFTERNOON_HOUR ? hour + NOON : hour;
  if (dayPart >= EVENING && hour === NOON) return 0;
  if (dayPart === NIGHT && hour <= LAST_NIGHT_HOUR) return hour;
  return hour > 0 && hour < NOON ? hour + NOON : hour;
}

function resolveHour(time: TimeFields, previousHour: number | undefined, nextHour: number | undefined): number {
  const { hour, meridiem, dayPart } = time;
  if (hour === undefined) return dayPart ?? 0;
  if (hour > NOON) return hour;
  if (meridiem !== undefined) return (hour % NOON) + meridiem;
  if (dayPart !== undefined) return applyDayPart(hour, dayPart);
  if (!isAmbiguousTime(time)) return hour;
  // A list ascends: "8, 2 and 8" ends at 20:00, and "6, 14 and 22" starts at 06:00.
  if (previousHour !== undefined) return hour <= previousHour ? hour + NOON : hour;
  if (nextHour !== undefined && nextHour > NOON && nextHour <= hour + NOON) return hour;
  return hour <= LAST_AFTERNOON_HOUR && nextHour !== hour ? hour + NOON : hour;
}

/** Returns the minute of the day of each of `times`, in the order written. */
export function resolveMinutes(times: TimeFields[]): number[] {
  let previous: { hour: number; minute: number } | undefined;
  return times.map((time, index) => {
    const minute = time.minute ?? 0;
    // "8:00 and 8:30" stays in the same hour.
    const previousHour = previous && (minute > previous.minute ? previous.hour - 1 : previous.hour);
    const hour = resolveHour(time, previousHour, times[index + 1]?.hour);
    previous = { hour, minute };
    return (hour * 60 + minute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  });
}

/** True for "Friday night at 1", which falls on the day after the date. */
export function isAfterMidnight({ dayPart = 0 }: TimeFields, minuteOfDay: number): boolean {
  return dayPart >= EVENING && minuteOfDay < (LAST_NIGHT_HOUR + 1) * 60;
}

export function formatTimes(minutes: number[]): string[] {
  return [...new Set(minutes)].sort((first, second) => first - second).map(fromMinuteOfDay);
}

/**
 * Joins times stated in two places, as in "every morning walk the dog at 6:30". Returns null unless one list has
 * only parts of the day and the other has the matching hours.
 */
export function combineTimes(first: TimeFields[], second: TimeFields[]): TimeFields[] | null {
  const hasHour = (time: TimeFields): boolean => time.hour !== undefined;
  const [clocks, dayParts] = first.some(hasHour) ? [first, second] : [second, first];
  if (!clocks.every(hasHour) || dayParts.some(hasHour)) return null;
  if (dayParts.length !== 1 && dayParts.length !== clocks.length) return null;
  return clocks.map((clock, index) => ({ ...(dayParts[index] ?? dayParts[0]), ...clock }));
}
