import type { DateRule } from '../../records/schedule';
import { countDaysInMonth, getWeekday, splitDate, type DateRange } from '../../time/dates';
import { EntryError } from '../ImportEntry';
import { parseCalendarTime, type CalendarTime } from './calendarTimes';
import type { Property } from './components';

const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

/** The parts that Aviso reads. BYSECOND is among them because reminders have no seconds. */
const KNOWN_PART = /^(freq|interval|count|until|wkst|by(day|monthday|month|setpos|hour|minute|second)|x-.*|)$/;

/** An RRULE of RFC 5545. An absent BY part is an empty list. */
export interface RecurrenceRule {
  frequency: string;
  interval: number;
  count?: number;
  until?: CalendarTime;
  /** ISO weekday. */
  weekStart: number;
  /** `weekday` is ISO; ordinal 0 means every such weekday. */
  days: { ordinal: number; weekday: number }[];
  monthDays: number[];
  months: number[];
  setPositions: number[];
  hours: number[];
  minutes: number[];
}

/** The dates of a recurrence rule, or a part of them, as a schedule. */
export interface DatePattern {
  rule: DateRule;
  /** Present when `rule` only comes close to the real dates. */
  listExactDates?: (range: DateRange) => string[];
  /** The only difference is that `rule` also falls on the last day of months that lack its day. */
  isClamped?: boolean;
}

export function createUnsupportedRuleError(detail: string): EntryError {
  return new EntryError('unsupportedRule', `No schedule represents ${detail}`);
}

function toList<Value>(part: unknown): Value[] {
  return (part === undefined ? [] : [part].flat()) as Value[];
}

export function readRecurrenceRule(property: Property): RecurrenceRule {
  const parts = property[3] as Record<string, unknown>;
  const unknownPart = Object.keys(parts).find((name) => !KNOWN_PART.test(name));
  if (unknownPart) throw createUnsupportedRuleError(`the rule part ${unknownPart}`);
  return {
    frequency: String(parts.freq),
    interval: Number(parts.interval ?? 1),
    count: Number(parts.count) > 0 ? Number(parts.count) : undefined,
    until: parts.until === undefined ? undefined : parseCalendarTime(parts.until),
    // ical.js numbers the days from Sunday, 1, to Saturday, 7.
    weekStart: Number(parts.wkst ?? 2) - 1 || 7,
    days: toList<string>(parts.byday).map((day) => ({
      ordinal: Number(day.slice(0, -2)),
      weekday: WEEKDAY_CODES.indexOf(day.slice(-2)) + 1,
    })),
    monthDays: toList(parts.bymonthday),
    months: toList(parts.bymonth),
    setPositions: toList(parts.bysetpos),
    hours: toList(parts.byhour),
    minutes: toList(parts.byminute),
  };
}

/** Tells whether `date` passes the rule's BYMONTH, BYMONTHDAY and BYDAY, where ordinals count within the month. */
export function matchesDayParts({ months, monthDays, days }: RecurrenceRule, date: string): boolean {
  const { year, month, day } = splitDate(date);
  const dayFromEnd = day - countDaysInMonth(year, month) - 1;
  const ordinals = [0, Math.ceil(day / 7), Math.floor(dayFromEnd / 7)];
  return (
    (months.length === 0 || months.includes(month)) &&
    (monthDays.length === 0 || monthDays.includes(day) || monthDays.includes(dayFromEnd)) &&
    (days.length === 0 ||
      days.some(({ weekday, ordinal }) => weekday === getWeekday(date) && ordinals.includes(ordinal)))
  );
}
