import { MAX_DAILY_TIME_COUNT, MAX_DATE, MAX_INTERVAL } from '../../../constants/limits';
import { listScheduleDates } from '../../recurrence/listScheduleDates';
import { searchForward } from '../../recurrence/searchForward';
import { addDays, addMonths, fromMinuteOfDay, minDate, toMinuteOfDay, type DateRange } from '../../time/dates';
import type { LocalDateTime } from '../../time/timeZones';
import { EntryError, type Adaptation, type Series, type SeriesZone } from '../ImportEntry';
import { LISTED_DATES_MONTH_COUNT, MAX_REMINDERS_PER_ENTRY } from '../importLimits';
import { toZone } from './calendarTimes';
import { listMonthlyPatterns } from './monthlyPatterns';
import { createUnsupportedRuleError, type DatePattern, type RecurrenceRule } from './RecurrenceRule';
import { removeSlots } from './seriesExceptions';
import { listWeeklyPatterns } from './weeklyPatterns';

const MINUTES_PER_DAY = 1440;
const STEP_MINUTES: Record<string, number | undefined> = { HOURLY: 60, MINUTELY: 1, SECONDLY: 1 / 60 };

export interface RuleOptions extends SeriesZone {
  /** DTSTART, in `timezone`. */
  start: LocalDateTime;
  /** In `timezone`. Exceptions before it are not stored. */
  today: string;
}

export interface ConvertedRule {
  seriesList: Series[];
  adaptations: Adaptation[];
  /** False when DTSTART is not one of the rule's own dates. RFC 5545 makes it an occurrence all the same. */
  includesStart: boolean;
}

/** Returns the rule with a frequency of a day or more, and its sorted times of day. */
function separateTimes(rule: RecurrenceRule, startTime: string): { dateRule: RecurrenceRule; times: string[] } {
  const startMinute = toMinuteOfDay(startTime);
  const unitMin = STEP_MINUTES[rule.frequency];
  const stepMin = (unitMin ?? MINUTES_PER_DAY) * rule.interval;
  const interval = Math.max(1, stepMin / MINUTES_PER_DAY);
  const stepCount = Math.max(1, MINUTES_PER_DAY / stepMin);
  if (stepMin < 1) throw new EntryError('tooFrequent', `The rule repeats every ${stepMin} minutes`);
  if (!Number.isInteger(interval) || !Number.isInteger(stepCount)) {
    throw createUnsupportedRuleError(`a step of ${stepMin} minutes`);
  }

  const steps = Array.from({ length: stepCount }, (_, index) => (startMinute + index * stepMin) % MINUTES_PER_DAY);
  // A BY part adds values below the rule's frequency, and filters those at or above it.
  const applyPart = (part: number[], value: number, isFilter: boolean): number[] =>
    part.length === 0 ? [value] : part.filter((candidate) => !isFilter || candidate === value);
  const minutesOfDay = steps.flatMap((step) =>
    applyPart(rule.hours, Math.floor(step / 60), unitMin !== undefined).flatMap((hour) =>
      applyPart(rule.minutes, step % 60, unitMin !== undefined && unitMin < 60).map((minute) => hour * 60 + minute),
    ),
  );
  if (minutesOfDay.length > MAX_DAILY_TIME_COUNT) {
    throw new EntryError('tooFrequent', `The rule has ${minutesOfDay.length} times a day`);
  }
  const dateRule = unitMin === undefined ? rule : { ...rule, frequency: 'DAILY', interval };
  return { dateRule, times: minutesOfDay.map(fromMinuteOfDay).sort() };
}

function listPatterns(rule: RecurrenceRule, startDate: string): DatePattern[] {
  if (rule.interval > MAX_INTERVAL) throw createUnsupportedRuleError(`INTERVAL=${rule.interval}`);
  if (['DAILY', 'WEEKLY'].includes(rule.frequency)) return listWeeklyPatterns(rule, startDate);
  if (['MONTHLY', 'YEARLY'].includes(rule.frequency)) return listMonthlyPatterns(rule, startDate);
  throw createUnsupportedRuleError(`FREQ=${rule.frequency}`);
}

function listExactDates(patterns: DatePattern[], range: DateRange): string[] {
  return patterns
    .flatMap((pattern) => pattern.listExactDates?.(range) ?? listScheduleDates(pattern.rule, range))
    .sort();
}

/** Returns the `count`th occurrence from `start`, or undefined when it is beyond the last supported date. */
function findNthSlot(
  patterns: DatePattern[],
  times: string[],
  start: LocalDateTime,
  count: number,
): LocalDateTime | undefined {
  if (count === 0) return start;
  const hasStartDate = listExactDates(patterns, { fromDate: start.date, toDate: start.date }).length > 0;
  const index = count - 1 + (hasStartDate ? times.filter((time) => time < start.time).length : 0);
  const dateIndex = Math.floor(index / times.length);
  const date = searchForward(start.date, dateIndex + 1, (range) => listExactDates(patterns, range))[dateIndex];
  return date === undefined ? undefined : { date, time: times[index % times.length]! };
}

function readUntil({ until }: RecurrenceRule, timeZone: string): LocalDateTime | undefined {
  if (!until || until.date >= MAX_DATE) return undefined;
  return until.isAllDay ? { date: until.date, time: '23:59' } : toZone(until, timeZone);
}

/** Turns the differences between `series` and `exactDates` within `range` into exceptions. */
function fitToDates(series: Series, exactDates: string[], range: DateRange): Series {
  const ruleDates = new Set(listScheduleDates(series, range));
  const addedDates = exactDates.filter((date) => !ruleDates.has(date));
  for (const date of exactDates) ruleDates.delete(date);
  return {
    ...series,
    startDate: minDate(series.startDate, range.toDate),
    endDate: range.toDate,
    excludedDates: [...ruleDates, ...(series.startDate > range.toDate ? [range.toDate] : [])],
    addedSlots: addedDates.flatMap((date) => series.times.map((time) => ({ date, time }))),
  };
}

function createSeries(
  pattern: DatePattern,
  times: string[],
  end: LocalDateTime | undefined,
  { start, today, timezone, timezoneMode }: RuleOptions,
): { series: Series; adaptation?: Adaptation } {
  const endDate = end && (times[0]! <= end.time ? end.date : addDays(end.date, -1));
  let series: Series = { ...pattern.rule, times, endDate, timezone, timezoneMode };
  let adaptation: Adaptation | undefined;

  if (pattern.listExactDates) {
    const horizon = minDate(addMonths(start.date > today ? start.date : today, LISTED_DATES_MONTH_COUNT), MAX_DATE);
    const range = { fromDate: today, toDate: minDate(endDate ?? horizon, horizon) };
    if (pattern.isClamped && range.toDate !== endDate) {
      adaptation = { type: 'shortMonths' };
    } else {
      series = fitToDates(series, pattern.listExactDates(range), range);
      if (!pattern.isClamped) adaptation = { type: 'listedDates', date: range.toDate };
    }
  }

  const slotsBeforeStart = times.filter((time) => time < start.time).map((time) => ({ date: start.date, time }));
  const slotsAfterEnd = end ? times.filter((time) => time > end.time).map((time) => ({ date: end.date, time })) : [];
  return { series: removeSlots(series, [...slotsBeforeStart, ...slotsAfterEnd]), adaptation };
}

/** Converts `rule` to the schedules that together give its occurrences. Throws an `EntryError` when none do. */
export function convertRule(rule: RecurrenceRule, options: RuleOptions): ConvertedRule {
  const { start } = options;
  const { dateRule, times } = separateTimes(rule, start.time);
  const patterns = listPatterns(dateRule, start.date);
  const seriesCount = patterns.length * times.length;
  const hasPositionAmongTimes = times.length > 1 && rule.setPositions.length > 0;
  if (seriesCount === 0 || seriesCount > MAX_REMINDERS_PER_ENTRY || hasPositionAmongTimes) {
    throw createUnsupportedRuleError(`${patterns.length} date patterns at ${times.length} times`);
  }

  const startRange = { fromDate: start.date, toDate: start.date };
  const includesStart = times.includes(start.time) && listExactDates(patterns, startRange).length > 0;
  const end =
    rule.count === undefined
      ? readUntil(rule, options.timezone)
      : findNthSlot(patterns, times, start, includesStart ? rule.count : rule.count - 1);

  const results = patterns.flatMap((pattern) => {
    // Only a daily reminder has several times.
    const timeLists = pattern.rule.recurrence === 'daily' ? [times] : times.map((time) => [time]);
    return timeLists.map((seriesTimes) => createSeries(pattern, seriesTimes, end, options));
  });
  return {
    seriesList: results
      .map(({ series }) => series)
      .filter(({ startDate, endDate }) => startDate <= (endDate ?? startDate)),
    adaptations: results.flatMap(({ adaptation }) => adaptation ?? []).slice(0, 1),
    includesStart,
  };
}
