import { getOrCreate } from '../getOrCreate';
import type { HistoryRow } from '../records/historyRow';
import { getMonthRange, type DateRange } from '../time/dates';
import type { HistoryReader, MonthSummary } from './HistoryReader';

export interface HistoryMonth extends DateRange {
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

/** Reads the indexes of `reminderIds` and no partition. */
export function createHistoryScope(history: HistoryReader, reminderIds: readonly string[]): HistoryScope {
  const summariesByMonth = new Map<string, MonthSummary[]>();
  for (const reminderId of reminderIds) {
    for (const [month, summary] of Object.entries(history.getIndex(reminderId))) {
      getOrCreate(summariesByMonth, month, () => []).push(summary);
    }
  }
  const idSet = new Set(reminderIds);
  return {
    months: [...summariesByMonth.keys()]
      .sort()
      .reverse()
      .map((month) => ({ ...getMonthRange(`${month}-01`), summaries: summariesByMonth.get(month)! })),
    listRows: (date) => history.listRows(date).filter(({ reminderId }) => idSet.has(reminderId)),
  };
}

export function listOverlappingMonths({ months }: HistoryScope, range: DateRange): HistoryMonth[] {
  return months.filter(({ fromDate, toDate }) => fromDate <= range.toDate && toDate >= range.fromDate);
}
