import type { FinishedState, HistoryRow } from '../records/historyRow';
import type { DateRange } from '../time/dates';
import { listOverlappingMonths, toDateInMonth, type HistoryMonth, type HistoryScope } from './historyScope';

export const HISTORY_PAGE_ROW_COUNT = 50;

export interface RowFilter {
  range: DateRange;
  /** Null keeps every state. */
  state: FinishedState | null;
}

export interface HistoryDay {
  date: string;
  /** Latest first. */
  rows: HistoryRow[];
}

export interface HistoryPage {
  /** Newest first. */
  days: HistoryDay[];
  /** The rows in `days`, plus the partitions that were read without a match. */
  scanCount: number;
}

function listCandidateDates(month: HistoryMonth, { range, state }: RowFilter): string[] {
  const dayNumbers = new Set<number>();
  for (const summary of month.summaries) {
    if (state === null || summary[state] > 0) summary.days.forEach((day) => dayNumbers.add(day));
  }
  return [...dayNumbers]
    .sort((first, second) => second - first)
    .map((day) => toDateInMonth(month.yearMonth, day))
    .filter((date) => date >= range.fromDate && date <= range.toDate);
}

/** Ties go by reminder ID, so a row keeps its index when its state is corrected. */
function compareLatestFirst(first: HistoryRow, second: HistoryRow): number {
  return second.dueAt - first.dueAt || (first.reminderId < second.reminderId ? -1 : 1);
}

/**
 * Lists whole days, newest first, until `scanCount` reaches `minScanCount`. Older partitions stay unread, and a filter
 * that few rows match gives a shorter page instead of a longer read.
 */
export function listHistoryPage(scope: HistoryScope, filter: RowFilter, minScanCount: number): HistoryPage {
  const page: HistoryPage = { days: [], scanCount: 0 };
  for (const month of listOverlappingMonths(scope, filter.range)) {
    for (const date of listCandidateDates(month, filter)) {
      const rows = scope.listRows(date).filter(({ state }) => filter.state === null || state === filter.state);
      page.scanCount += Math.max(1, rows.length);
      if (rows.length === 0) continue;
      page.days.push({ date, rows: rows.sort(compareLatestFirst) });
      if (page.scanCount >= minScanCount) return page;
    }
  }
  return page;
}
