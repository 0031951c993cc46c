import { MIN_DATE } from '../../../constants/limits';
import type { DateRule, MonthlyRule } from '../../records/schedule';
import { listScheduleDates } from '../../recurrence/listScheduleDates';
import { searchForward } from '../../recurrence/searchForward';
import {
  getDateInMonth,
  getMonthRange,
  listDates,
  maxDate,
  splitDate,
  toMonthNumber,
  type DateRange,
} from '../../time/dates';
import { createUnsupportedRuleError, matchesDayParts, type DatePattern, type RecurrenceRule } from './RecurrenceRule';

const ORDINALS = [1, 2, 3, 4, 5, -1] as const;
const SHORTEST_MONTH_LENGTH = 28;
const MONTHS_IN_LEAP_CYCLE = 48;

/** The months `firstMonthNumber`, `firstMonthNumber + interval`, and so on. */
interface MonthSequence {
  firstMonthNumber: number;
  interval: number;
}

function listYearlySequences({ months, interval }: RecurrenceRule, startDate: string): MonthSequence[] {
  const { year, month: startMonth } = splitDate(startDate);
  const sortedMonths = months.length > 0 ? [...months].sort((first, second) => first - second) : [startMonth];
  const toSequence = (month: number, step: number): MonthSequence => ({
    firstMonthNumber: year * 12 + month - 1,
    interval: step,
  });
  const step = 12 / sortedMonths.length;
  const isEvenlySpaced =
    interval === 1 && sortedMonths.every((month, index) => month === sortedMonths[0]! + index * step);
  if (isEvenlySpaced) return [toSequence(sortedMonths[0]!, step)];
  return sortedMonths.map((month) => toSequence(month, 12 * interval));
}

function listMonthSequences(source: RecurrenceRule, startDate: string): MonthSequence[] {
  const { frequency, months, interval } = source;
  if (frequency === 'YEARLY' || (months.length > 0 && interval === 1)) return listYearlySequences(source, startDate);
  if (months.length > 0) throw createUnsupportedRuleError(`BYMONTH with a monthly INTERVAL of ${interval}`);
  return [{ firstMonthNumber: toMonthNumber(startDate), interval }];
}

function toOrdinalRule(position: number, weekday: number): MonthlyRule | null {
  const ordinal = ORDINALS.find((candidate) => candidate === position);
  return ordinal === undefined ? null : { ordinal, weekday };
}

function toMonthDayRule(monthDay: number): MonthlyRule | null {
  if (monthDay === -1) return 'lastDay';
  return monthDay > 0 ? { monthDay } : null;
}

/** Outlook writes "the 30th, or the last day of a shorter month" as BYMONTHDAY=28,29,30;BYSETPOS=-1. */
function isClampedMonthDay({ monthDays, days, setPositions }: RecurrenceRule): boolean {
  const isRunFrom28 = monthDays.every((day, index) => day === SHORTEST_MONTH_LENGTH + index);
  return days.length === 0 && monthDays.length > 0 && isRunFrom28 && setPositions.join() === '-1';
}

/** Returns a rule for each day that `source` picks in a month; null stands for a day that no rule describes. */
function listDayRules(source: RecurrenceRule): (MonthlyRule | null)[] {
  const { days, monthDays, setPositions } = source;
  if (isClampedMonthDay(source)) return [{ monthDay: Math.max(...monthDays) }];
  if (days.length === 0) return setPositions.length === 0 ? monthDays.map(toMonthDayRule) : [null];
  if (monthDays.length > 0) return [null];
  if (setPositions.length === 0) return days.map(({ ordinal, weekday }) => toOrdinalRule(ordinal, weekday));
  if (days.some(({ ordinal }) => ordinal !== 0)) return [null];
  if (days.length === 7) return setPositions.map(toMonthDayRule);
  return setPositions.map((position) => (days.length === 1 ? toOrdinalRule(position, days[0]!.weekday) : null));
}

function canCoincide(first: MonthlyRule, second: MonthlyRule): boolean {
  const toMonthEndKey = (rule: MonthlyRule): number | null => {
    if (rule === 'lastDay') return 0;
    if ('monthDay' in rule) return rule.monthDay >= SHORTEST_MONTH_LENGTH ? 0 : null;
    return rule.ordinal === -1 || rule.ordinal >= 4 ? rule.weekday : null;
  };
  return first !== second && toMonthEndKey(first) !== null && toMonthEndKey(first) === toMonthEndKey(second);
}

function toAnchoredRule({ firstMonthNumber, interval }: MonthSequence, monthlyRule: MonthlyRule): DateRule {
  return { recurrence: 'monthly', interval, monthlyRule, startDate: getDateInMonth(firstMonthNumber, 1) };
}

/** Starts `anchored` at its first date from `fromDate`, as a yearly rule where that says the same. */
function startRuleFrom(anchored: DateRule, fromDate: string, monthDay: number | undefined): DateRule {
  const [startDate = fromDate] = searchForward(fromDate, 1, (range) => listScheduleDates(anchored, range));
  const isYearly = anchored.interval % 12 === 0 && splitDate(startDate).day === monthDay;
  return isYearly ? { recurrence: 'yearly', interval: anchored.interval / 12, startDate } : { ...anchored, startDate };
}

function createPattern(
  sequence: MonthSequence,
  dayRule: MonthlyRule,
  fromDate: string,
  skipsShortMonths: boolean,
): DatePattern {
  const monthDay = typeof dayRule === 'object' && 'monthDay' in dayRule ? dayRule.monthDay : undefined;
  const rule = startRuleFrom(toAnchoredRule(sequence, dayRule), fromDate, monthDay);
  if (!skipsShortMonths || monthDay === undefined || monthDay <= SHORTEST_MONTH_LENGTH) return { rule };

  const hasMonthDay = (date: string): boolean => splitDate(date).day === monthDay;
  const toDate = getDateInMonth(toMonthNumber(rule.startDate) + MONTHS_IN_LEAP_CYCLE * sequence.interval, 31);
  if (listScheduleDates(rule, { fromDate, toDate }).every(hasMonthDay)) return { rule };
  return { rule, isClamped: true, listExactDates: (range) => listScheduleDates(rule, range).filter(hasMonthDay) };
}

/** For days that no monthly rule describes, such as the last working day. */
function createListedPattern(source: RecurrenceRule, sequence: MonthSequence, startDate: string): DatePattern {
  const { setPositions } = source;
  const isAtSetPosition = (_: string, index: number, dates: string[]): boolean =>
    setPositions.length === 0 || setPositions.includes(index + 1) || setPositions.includes(index - dates.length);
  const listExactDates = ({ fromDate, toDate }: DateRange): string[] =>
    listScheduleDates(toAnchoredRule(sequence, { monthDay: 1 }), { fromDate: getMonthRange(fromDate).fromDate, toDate })
      .flatMap((firstDate) =>
        listDates(getMonthRange(firstDate))
          .filter((date) => matchesDayParts(source, date))
          .filter(isAtSetPosition),
      )
      .filter((date) => date >= maxDate(fromDate, startDate) && date <= toDate);

  const [position = 0] = setPositions;
  const closestDayRule = position < 0 ? 'lastDay' : { monthDay: Math.min(position, 31) || splitDate(startDate).day };
  return { rule: startRuleFrom(toAnchoredRule(sequence, closestDayRule), startDate, undefined), listExactDates };
}

/** Converts a MONTHLY or YEARLY rule that starts on `startDate`. */
export function listMonthlyPatterns(rule: RecurrenceRule, startDate: string): DatePattern[] {
  const hasDayPart = rule.days.length > 0 || rule.monthDays.length > 0;
  const countsWithinYear =
    rule.months.length === 0 ? hasDayPart : rule.months.length > 1 && rule.setPositions.length > 0;
  if (rule.frequency === 'YEARLY' && countsWithinYear) throw createUnsupportedRuleError('a position within the year');

  const source = hasDayPart ? rule : { ...rule, monthDays: [splitDate(startDate).day] };
  // Apple dates a birthday without a year in 1604.
  const fromDate = maxDate(startDate, MIN_DATE);
  const candidates = listDayRules(source);
  const dayRules = candidates.filter((dayRule) => dayRule !== null);
  const isExact =
    dayRules.length === candidates.length &&
    !dayRules.some((first) => dayRules.some((second) => canCoincide(first, second)));
  return listMonthSequences(source, startDate).flatMap((sequence) =>
    isExact
      ? dayRules.map((dayRule) => createPattern(sequence, dayRule, fromDate, !isClampedMonthDay(source)))
      : [createListedPattern(source, sequence, fromDate)],
  );
}
