import type { FinishedState, HistoryRow } from '../records/historyRow';

export type StateCounts = Record<FinishedState, number>;

export interface MonthSummary extends StateCounts {
  /** The days of the month on which the reminder has rows, ascending. */
  days: number[];
}

/** Where one reminder's rows are, by `YYYY-MM`. */
export type HistoryIndex = Record<string, MonthSummary>;

/** Read access to finished occurrences. Every method throws when the stored data is unreadable. */
export interface HistoryReader {
  getRow(occurrenceId: string): HistoryRow | undefined;
  /** Lists the rows whose `date` is `date`, in no particular order. Rows of deleted reminders may be among them. */
  listRows(date: string): HistoryRow[];
  getIndex(reminderId: string): HistoryIndex;
}
