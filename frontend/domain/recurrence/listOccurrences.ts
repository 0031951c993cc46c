import type { Schedule } from '../records/schedule';
import { DAY_MS, MINUTE_MS, toDayNumber, toMinuteOfDay, type DateRange } from '../time/dates';
import { getConstantOffsetMs, toInstant, type LocalDateTime } from '../time/timeZones';
import { listScheduleDates } from './listScheduleDates';

export interface ScheduledTime extends LocalDateTime {
  /** Epoch milliseconds. */
  dueAt: number;
}

export function compareByDueAt(first: { dueAt: number }, second: { dueAt: number }): number {
  return first.dueAt - second.dueAt;
}

/** Lists the occurrences of `schedule` whose local date is within `range`, in order of `dueAt`. */
export function listOccurrences(schedule: Schedule, range: DateRange): ScheduledTime[] {
  const dates = listScheduleDates(schedule, range);
  if (dates.length === 0) return [];
  const times = [...schedule.times].sort();
  const timesOfDayMs = times.map((time) => toMinuteOfDay(time) * MINUTE_MS);
  const occurrences: ScheduledTime[] = [];

  for (const date of dates) {
    const dayNumber = toDayNumber(date);
    const offsetMs = getConstantOffsetMs(schedule.timezone, dayNumber);
    if (offsetMs === null) {
      // A time that a DST gap moves forward can pass a later one.
      const dayOccurrences = times.map((time) => ({ date, time, dueAt: toInstant({ date, time }, schedule.timezone) }));
      occurrences.push(...dayOccurrences.sort(compareByDueAt));
      continue;
    }
    const midnight = dayNumber * DAY_MS - offsetMs;
    for (let index = 0; index < times.length; index++) {
      occurrences.push({ date, time: times[index]!, dueAt: midnight + timesOfDayMs[index]! });
    }
  }
  return occurrences;
}
