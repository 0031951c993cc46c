import { DEFAULT_TIME } from '../../reminders/reminderDrafts';
import { countDaysInMonth, splitDate } from '../../time/dates';
import { toInstant, toLocalDateTime, type LocalDateTime } from '../../time/timeZones';
import { EntryError } from '../ImportEntry';
import { listValues, type Property } from './components';
import type { ZoneResolver } from './createZoneResolver';

/** ical.js writes a date without VALUE=DATE as `2027-03-10T::`. */
const JCAL_DATE_TIME = /^([1-9]\d{3}-(?:0[1-9]|1[0-2])-\d\d)(?:T::|T((?:[01]\d|2[0-3]):[0-5]\d):\d{0,2}(Z?))?$/;

export interface CalendarTime extends LocalDateTime {
  /** Then `time` is `DEFAULT_TIME`. */
  isAllDay: boolean;
  /** Null for a floating time, an all-day date and an unknown zone. */
  timeZone: string | null;
  unknownZoneId?: string;
}

/** Reads a jCal date or date-time that is UTC or floating. */
export function parseCalendarTime(value: unknown): CalendarTime {
  const [, date = '', time, utcMarker] = JCAL_DATE_TIME.exec(String(value)) ?? [];
  const { year, month, day } = splitDate(date);
  if (!(day >= 1 && day <= countDaysInMonth(year, month))) {
    throw new EntryError('invalidDate', `The value ${String(value)} is not a date or date-time`);
  }
  return { date, time: time ?? DEFAULT_TIME, isAllDay: time === undefined, timeZone: utcMarker ? 'UTC' : null };
}

/** Reads every value of `property`. A period gives its start. */
export function readTimes(property: Property, resolveZone: ZoneResolver): CalendarTime[] {
  const zoneId = property[1].tzid?.trim();
  return listValues(property).map((value) => {
    const parsed = parseCalendarTime(Array.isArray(value) ? value[0] : value);
    if (!zoneId || parsed.isAllDay || parsed.timeZone) return parsed;
    const timeZone = resolveZone(zoneId);
    return { ...parsed, timeZone, unknownZoneId: timeZone ? undefined : zoneId };
  });
}

export function readTime(property: Property | undefined, resolveZone: ZoneResolver): CalendarTime | undefined {
  return property && readTimes(property, resolveZone)[0];
}

/**
 * Returns the day that `value` stands for in an all-day entry. Outlook writes such a day as its local midnight, with a
 * TZID or converted to UTC; other producers write the first or last minute of the UTC day.
 */
export function toAllDay(value: CalendarTime, timeZone: string): CalendarTime {
  const isConvertedToUtc = value.timeZone === 'UTC' && !['00:00', '23:59'].includes(value.time);
  const { date } = isConvertedToUtc ? toZone(value, timeZone) : value;
  return { date, time: DEFAULT_TIME, isAllDay: true, timeZone: null };
}

/** Returns the clock time of `value` in `timeZone`. A floating time is the same everywhere. */
export function toZone(value: CalendarTime, timeZone: string): LocalDateTime {
  const { date, time } = value;
  if (value.timeZone === null || value.timeZone === timeZone) return { date, time };
  return toLocalDateTime(toInstant(value, value.timeZone), timeZone);
}
