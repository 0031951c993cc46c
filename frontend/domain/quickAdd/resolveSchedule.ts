import type { DateRule, MonthlyRule } from '../records/schedule';
import { listScheduleDates } from '../recurrence/listScheduleDates';
import { searchForward } from '../recurrence/searchForward';
import { addDays, addMonths, maxDate, splitDate, toMinuteOfDay } from '../time/dates';
import { type DateFields, LAST, type ScheduleFields, type Span } from './fields';
import { listRemainingWeekdays } from './mergeMatches';
import { resolveDate } from './resolveDate';
import { formatTimes, isAfterMidnight, isAmbiguousTime, MINUTES_PER_DAY, resolveMinutes } from './resolveTimes';

type RecurrenceRule = Omit<DateRule, 'startDate' | 'endDate'>;

export interface PhraseSchedule extends Omit<DateRule, 'startDate'> {
  /** Null when the phrase has no date, time or recurrence. */
  startDate: string | null;
  /** Sorted; empty when the phrase has no time. */
  times: string[];
}

interface Clock {
  today: string;
  minuteOfDay: number;
}

const RECURRENCE_BY_UNIT = { day: 'daily', week: 'weekly', month: 'monthly', year: 'yearly' } as const;
const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;

function addSpan(date: string, { unit, count }: Span): string {
  if (unit === 'day' || unit === 'week') return addDays(date, unit === 'week' ? count * 7 : count);
  return addMonths(date, unit === 'year' ? count * 12 : count);
}

function listMinutes({ times = [], minuteOffset, hourInterval }: ScheduleFields, clock: Clock): number[] {
  if (minuteOffset !== undefined) return [(clock.minuteOfDay + minuteOffset) % MINUTES_PER_DAY];
  const minutes = resolveMinutes(times);
  if (!hourInterval) return minutes;
  return Array.from(
    { length: 24 / hourInterval },
    (_, index) => ((minutes[0] ?? 0) + index * hourInterval * 60) % MINUTES_PER_DAY,
  );
}

/** Returns the first day that still has one of `minutes` ahead. */
function findEarliestDate({ minuteOffset }: ScheduleFields, minutes: number[], clock: Clock): string {
  if (minuteOffset !== undefined) {
    return addDays(clock.today, Math.floor((clock.minuteOfDay + minuteOffset) / MINUTES_PER_DAY));
  }
  const hasPassed = minutes.length > 0 && minutes.every((minute) => minute < clock.minuteOfDay);
  return addDays(clock.today, hasPassed ? 1 : 0);
}

function resolveOneOff(fields: ScheduleFields, clock: Clock): Pick<PhraseSchedule, 'startDate' | 'times'> {
  const { today } = clock;
  const dateFields = fields.minuteOffset === undefined ? (fields.date ?? fields.start) : undefined;
  const minutes = listMinutes(fields, clock).slice(0, 1);
  const earliestDate = findEarliestDate(fields, minutes, clock);
  const times = formatTimes(minutes);
  if (!dateFields) return { startDate: minutes.length > 0 ? earliestDate : null, times };

  const startDate = resolveDate(dateFields, { today, earliestDate });
  const [time, minute] = [fields.times?.[0], minutes[0]];
  if (!time || minute === undefined) return { startDate, times };
  const hasPassed = startDate === today && minute < clock.minuteOfDay;
  if (hasPassed && isAmbiguousTime(time) && minute < HALF_DAY_MINUTES) {
    return { startDate, times: formatTimes([minute + HALF_DAY_MINUTES]) };
  }
  const isNextDay = isAfterMidnight(time, minute) || (hasPassed && minute === 0);
  return { startDate: addDays(startDate, isNextDay ? 1 : 0), times };
}

function readMonthlyRule({ day, month, monthOffset, ordinal, weekday }: DateFields): MonthlyRule | undefined {
  if (ordinal !== undefined && weekday !== undefined) return { ordinal, weekday };
  if (day === LAST) return 'lastDay';
  return day !== undefined && month === undefined && monthOffset === undefined ? { monthDay: day } : undefined;
}

function readRule(fields: ScheduleFields): RecurrenceRule {
  const { period: { unit, count: interval } = { unit: 'week', count: 1 }, date = {} } = fields;
  const weekdays = listRemainingWeekdays(fields);
  if (weekdays?.length === 7 && interval === 1) return { recurrence: 'daily', interval };
  if (weekdays) return { recurrence: 'weekly', interval, weekdays };
  const isPlainWeekday = date.weekday !== undefined && Object.keys(date).length === 1;
  if (unit === 'week' && isPlainWeekday) return { recurrence: 'weekly', interval, weekdays: [date.weekday ?? 1] };
  const monthlyRule = unit === 'month' ? readMonthlyRule(date) : undefined;
  return { recurrence: RECURRENCE_BY_UNIT[unit], interval, monthlyRule };
}

/** Returns the first date from `fromDate` of the series that starts on `startDate`. */
function findFirstDate(rule: RecurrenceRule, startDate: string, fromDate: string): string {
  return searchForward(fromDate, 1, (range) => listScheduleDates({ ...rule, startDate }, range))[0] ?? startDate;
}

function resolveEndDate({ end, duration }: ScheduleFields, startDate: string, today: string): string | undefined {
  if (duration) return addDays(addSpan(startDate, duration), -1);
  if (!end) return undefined;
  const isWholeMonth = end.month !== undefined && end.day === undefined && end.ordinal === undefined;
  return resolveDate(isWholeMonth ? { ...end, day: LAST } : end, { today, earliestDate: startDate });
}

function resolveRecurring(fields: ScheduleFields, clock: Clock): PhraseSchedule {
  const { today } = clock;
  const rule = readRule(fields);
  const minutes = listMinutes(fields, clock).slice(0, rule.recurrence === 'daily' ? undefined : 1);
  const earliestDate = findEarliestDate(fields, minutes, clock);

  let anchorDate = fields.start ? resolveDate(fields.start, { today, earliestDate: today }) : earliestDate;
  const isDateInRule = rule.monthlyRule
    ? (fields.date?.month ?? fields.date?.monthOffset) === undefined
    : rule.weekdays && !fields.weekdays;
  if (fields.date && !isDateInRule) anchorDate = resolveDate(fields.date, { today, earliestDate: anchorDate });

  // The interval counts from the first matching day, not from the anchor's week or month.
  const seriesStartDate = findFirstDate({ ...rule, interval: 1 }, anchorDate, anchorDate);
  const startDate = findFirstDate(rule, seriesStartDate, maxDate(seriesStartDate, earliestDate));

  const schedule: PhraseSchedule = {
    startDate,
    times: formatTimes(minutes),
    recurrence: rule.recurrence,
    interval: rule.interval,
  };
  if (rule.weekdays && rule.weekdays.length > 1) schedule.weekdays = rule.weekdays;
  if (rule.recurrence === 'monthly') {
    const monthlyRule = rule.monthlyRule ?? { monthDay: splitDate(seriesStartDate).day };
    const isImplied =
      typeof monthlyRule === 'object' && 'monthDay' in monthlyRule && monthlyRule.monthDay === splitDate(startDate).day;
    if (!isImplied) schedule.monthlyRule = monthlyRule;
  }
  const endDate = resolveEndDate(fields, startDate, today);
  return endDate ? { ...schedule, endDate } : schedule;
}

/** Converts what a phrase states to a schedule. `now` is local `YYYY-MM-DDTHH:mm`. */
export function resolveSchedule(fields: ScheduleFields, now: string): PhraseSchedule {
  const clock = { today: now.slice(0, 10), minuteOfDay: toMinuteOfDay(now.slice(11)) };
  if (fields.period || fields.weekdays) return resolveRecurring(fields, clock);
  return { ...resolveOneOff(fields, clock), recurrence: 'none', interval: 1 };
}
