import { listScheduleDates } from '../recurrence/listScheduleDates';
import {
  addDays,
  addMonths,
  countDaysInMonth,
  getDateInMonth,
  getMonthRange,
  getWeekday,
  splitDate,
  toMonthNumber,
} from '../time/dates';
import { type DateFields, LAST } from './fields';

interface DateContext {
  /** Origin of relative dates. */
  today: string;
  /** A date that omits its month or year is the first such date from this one. */
  earliestDate: string;
}

/** The longest gap between two 29 Februaries. */
const MAX_SEARCH_MONTHS = 8 * 12;

function findWeekdayFrom(date: string, weekday: number): string {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

function findDateInMonth({ day = 1, ordinal, weekday }: DateFields, monthNumber: number): string {
  const date = getDateInMonth(monthNumber, day === LAST ? 31 : day);
  if (ordinal === undefined || weekday === undefined) return date;
  const monthlyRule = { ordinal, weekday };
  return (
    listScheduleDates({ startDate: date, recurrence: 'monthly', interval: 1, monthlyRule }, getMonthRange(date))[0] ??
    date
  );
}

function resolveCalendarDate(fields: DateFields, { today, earliestDate }: DateContext): string {
  const { day = 1, month, year, monthOffset } = fields;
  if (monthOffset !== undefined) return findDateInMonth(fields, toMonthNumber(today) + monthOffset);
  if (year !== undefined && month !== undefined) return findDateInMonth(fields, year * 12 + month - 1);
  const firstMonthNumber = toMonthNumber(earliestDate);
  for (let monthNumber = firstMonthNumber; monthNumber <= firstMonthNumber + MAX_SEARCH_MONTHS; monthNumber += 1) {
    if (month !== undefined && month !== (monthNumber % 12) + 1) continue;
    const date = findDateInMonth(fields, monthNumber);
    const parts = splitDate(date);
    if (date >= earliestDate && day <= countDaysInMonth(parts.year, parts.month)) return date;
  }
  throw new RangeError(`No date has day ${day} and month ${month}`);
}

/** Converts a date as it was written to `YYYY-MM-DD`. */
export function resolveDate(fields: DateFields, context: DateContext): string {
  const { today, earliestDate } = context;
  const { day, month, ordinal, weekday, dayOffset = 0, weekOffset, monthOffset = 0 } = fields;
  if (day !== undefined || month !== undefined || ordinal !== undefined) return resolveCalendarDate(fields, context);
  if (weekday === undefined) return addDays(addMonths(today, monthOffset), dayOffset);
  if (weekOffset !== undefined) return addDays(today, weekOffset * 7 + weekday - getWeekday(today));
  const fromDate = fields.canBeToday || earliestDate > today ? earliestDate : addDays(today, 1);
  return addDays(findWeekdayFrom(fromDate, weekday), dayOffset);
}
