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
  rowCount: number;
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

/** Lists whole days, newest first, until they hold `minRowCount` rows. Older partitions stay unread. */
export function listHistoryPage(scope: HistoryScope, filter: RowFilter, minRowCount: number): HistoryPage {
  const page: HistoryPage = { days: [], rowCount: 0 };
  for (const month of listOverlappingMonths(scope, filter.range)) {
    for (const date of listCandidateDates(month, filter)) {
      const rows = scope.listRows(date).filter(({ state }) => filter.state === null || state === filter.state);
      if (rows.length > 0) page.days.push({ date, rows: rows.sort(compareLatestFirst) });
      page.rowCount += rows.length;
      if (page.rowCount >= minRowCount) return page;
    }
  }
  return page;
}
