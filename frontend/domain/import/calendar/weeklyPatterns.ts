import { getOrCreate } from '../../getOrCreate';
import type { DateRule } from '../../records/schedule';
import { listScheduleDates } from '../../recurrence/listScheduleDates';
import { addDays, countDaysBetween, getWeekday } from '../../time/dates';
import { createUnsupportedRuleError, matchesDayParts, type DatePattern, type RecurrenceRule } from './RecurrenceRule';

/** Returns the fewest weekly rules that repeat each of `firstDates` every `interval` weeks. */
function groupByWeek(firstDates: string[], interval: number): DateRule[] {
  const sortedDates = [...firstDates].sort();
  const [firstDate = ''] = sortedDates;
  const rulesByWeek = new Map<string, DateRule>();
  for (const date of sortedDates) {
    const weekIndex = Math.floor((countDaysBetween(firstDate, date) + getWeekday(firstDate) - 1) / 7) % interval;
    const createRule = (): DateRule => ({ recurrence: 'weekly', interval, startDate: date, weekdays: [] });
    getOrCreate(rulesByWeek, String(weekIndex), createRule).weekdays?.push(getWeekday(date));
  }
  return [...rulesByWeek.values()];
}

/** Aviso's weeks start on Monday, so with another WKST and an interval the weekdays can fall in two groups. */
function listWeeklyRules({ days, weekStart, interval }: RecurrenceRule, startDate: string): DateRule[] {
  const weekdays = days.length > 0 ? days.map(({ weekday }) => weekday) : [getWeekday(startDate)];
  const toDayIndex = (weekday: number): number => (weekday - weekStart + 7) % 7;
  const firstDates = weekdays.map((weekday) => {
    const dayCount = toDayIndex(weekday) - toDayIndex(getWeekday(startDate));
    return addDays(startDate, dayCount < 0 ? dayCount + 7 * interval : dayCount);
  });
  return groupByWeek(firstDates, interval);
}

/** A daily rule returns to the same weekday after seven steps, which is `interval` weeks. */
function listDailyRules({ days, interval }: RecurrenceRule, startDate: string): DateRule[] {
  const steps = Array.from({ length: 7 }, (_, index) => addDays(startDate, index * interval));
  const firstDates = steps.filter(
    (date) => days.length === 0 || days.some(({ weekday }) => weekday === getWeekday(date)),
  );
  return firstDates.length === 7 ? [{ recurrence: 'daily', interval, startDate }] : groupByWeek(firstDates, interval);
}

/** Converts a DAILY or WEEKLY `source` that starts on `startDate`. */
export function listWeeklyPatterns(source: RecurrenceRule, startDate: string): DatePattern[] {
  if (source.setPositions.length > 0 || source.days.some(({ ordinal }) => ordinal !== 0)) {
    throw createUnsupportedRuleError(`a position within FREQ=${source.frequency}`);
  }
  const rules = source.frequency === 'WEEKLY' ? listWeeklyRules(source, startDate) : listDailyRules(source, startDate);
  if (source.months.length === 0 && source.monthDays.length === 0) return rules.map((rule) => ({ rule }));
  return rules.map((rule) => ({
    rule,
    listExactDates: (range) => listScheduleDates(rule, range).filter((date) => matchesDayParts(source, date)),
  }));
}
