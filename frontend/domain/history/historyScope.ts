import type { HistoryRow } from '../records/historyRow';
import type { DateRange } from '../time/dates';
import type { HistoryReader, MonthSummary } from './HistoryReader';

/** The range runs from the month's first date with a row to its last. */
export interface HistoryMonth extends DateRange {
  /** `YYYY-MM`. */
  yearMonth: string;
  /** One for each reminder that has rows in the month. */
  summaries: MonthSummary[];
}

/** The History of a set of reminders. */
export interface HistoryScope {
  /** The months that have rows, newest first. */
  months: HistoryMonth[];
  /** Reads the partition of `date`. The rows are in no particular order. */
  listRows(date: string): HistoryRow[];
}

export function toDateInMonth(yearMonth: string, day: number): string {
  return `${yearMonth}-${String(day).padStart(2, '0')}`;
}

function createMonth(yearMonth: string, summaries: MonthSummary[]): HistoryMonth {
  let firstDay = Infinity;
  let lastDay = 0;
  for (const { days } of summaries) {
    firstDay = Math.min(firstDay, days[0]!);
    lastDay = Math.max(lastDay, days[days.length - 1]!);
  }
  return {
    yearMonth,
    summaries,
    fromDate: toDateInMonth(yearMonth, firstDay),
    toDate: toDateInMonth(yearMonth, lastDay),
  };
}

/** Reads the indexes of `reminderIds` and no partition. */
export function createHistoryScope(history: HistoryReader, reminderIds: readonly string[]): HistoryScope {
  const summariesByMonth: Record<string, MonthSummary[]> = {};
  for (const reminderId of reminderIds) {
    const index = history.getIndex(reminderId);
    const months = Object.keys(index);
    Object.values(index).forEach((summary, position) => (summariesByMonth[months[position]!] ??= []).push(summary));
  }
  const idSet = new Set(reminderIds);
  return {
    months: Object.keys(summariesByMonth)
      .sort()
      .reverse()
      .map((month) => createMonth(month, summariesByMonth[month]!)),
    listRows: (date) => history.listRows(date).filter(({ reminderId }) => idSet.has(reminderId)),
  };
}

export function listOverlappingMonths({ months }: HistoryScope, range: DateRange): HistoryMonth[] {
  return months.filter(({ fromDate, toDate }) => fromDate <= range.toDate && toDate >= range.fromDate);
}
