import type { DateRule, MonthlyRule } from '../records/schedule';
import {
  addDays,
  fromDayNumber,
  getDateInMonth,
  getDayOfMonth,
  getWeekday,
  maxDate,
  minDate,
  toDayNumber,
  toMonthNumber,
  type DateRange,
} from '../time/dates';

/** Returns the last value of `anchor`, `anchor + step`, ... that is not above `target`. */
function alignToStep(anchor: number, step: number, target: number): number {
  return anchor + Math.floor((target - anchor) / step) * step;
}

/** Lists the days `dayOffsets` after the start of each period of `periodDays` days, counted from `anchorDay`. */
function listPeriodicDates(anchorDay: number, periodDays: number, dayOffsets: number[], range: DateRange): string[] {
  const fromDay = toDayNumber(range.fromDate);
  const toDay = toDayNumber(range.toDate);
  const dates: string[] = [];
  for (let periodStart = alignToStep(anchorDay, periodDays, fromDay); periodStart <= toDay; periodStart += periodDays) {
    for (let index = 0; index < dayOffsets.length; index++) {
      const day = periodStart + dayOffsets[index]!;
      if (day >= fromDay && day <= toDay) dates.push(fromDayNumber(day));
    }
  }
  return dates;
}

/** Returns null when the month has no fifth such weekday. */
function findDateInMonth(monthNumber: number, rule: MonthlyRule): string | null {
  if (rule === 'lastDay') return getDateInMonth(monthNumber, 31);
  if ('monthDay' in rule) return getDateInMonth(monthNumber, rule.monthDay);
  if (rule.ordinal === -1) {
    const lastDate = getDateInMonth(monthNumber, 31);
    return addDays(lastDate, -((getWeekday(lastDate) - rule.weekday + 7) % 7));
  }
  const firstDate = getDateInMonth(monthNumber, 1);
  const date = addDays(firstDate, ((rule.weekday - getWeekday(firstDate) + 7) % 7) + (rule.ordinal - 1) * 7);
  return toMonthNumber(date) === monthNumber ? date : null;
}

function listMonthlyDates(startDate: string, stepMonths: number, rule: MonthlyRule, range: DateRange): string[] {
  const firstMonth = alignToStep(toMonthNumber(startDate), stepMonths, toMonthNumber(range.fromDate));
  const lastMonth = toMonthNumber(range.toDate);
  const dates: string[] = [];
  for (let monthNumber = firstMonth; monthNumber <= lastMonth; monthNumber += stepMonths) {
    const date = findDateInMonth(monthNumber, rule);
    if (date !== null && date >= range.fromDate && date <= range.toDate) dates.push(date);
  }
  return dates;
}

/**
 * Lists the dates of `rule` within `range`, ascending. Each derives from `startDate`, never from the previous one, and
 * a day that a month lacks falls on that month's last day.
 */
export function listScheduleDates(rule: DateRule, range: DateRange): string[] {
  const { startDate, interval } = rule;
  const fromDate = maxDate(range.fromDate, startDate);
  const toDate = minDate(range.toDate, rule.endDate ?? range.toDate);
  if (fromDate > toDate) return [];
  const bounds = { fromDate, toDate };

  switch (rule.recurrence) {
    case 'none':
      return fromDate === startDate ? [startDate] : [];
    case 'daily':
      return listPeriodicDates(toDayNumber(startDate), interval, [0], bounds);
    case 'weekly': {
      const startWeekday = getWeekday(startDate);
      const monday = toDayNumber(startDate) - (startWeekday - 1);
      const dayOffsets = (rule.weekdays ?? [startWeekday])
        .map((weekday) => weekday - 1)
        .sort((first, second) => first - second);
      return listPeriodicDates(monday, interval * 7, dayOffsets, bounds);
    }
    case 'monthly':
      return listMonthlyDates(startDate, interval, rule.monthlyRule ?? { monthDay: getDayOfMonth(startDate) }, bounds);
    case 'yearly':
      return listMonthlyDates(startDate, interval * 12, { monthDay: getDayOfMonth(startDate) }, bounds);
  }
}
