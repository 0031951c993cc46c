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
  listRows(date: string): readonly HistoryRow[];
  getIndex(reminderId: string): HistoryIndex;
  /** Increases with each write. It starts again at 0 when the store is loaded. */
  revision: number;
  /** Lists the reminders whose rows have changed after `revision`. Reads no stored data. */
  listChangedReminderIds(revision: number): string[];
}

export const EMPTY_HISTORY: HistoryReader = {
  getRow: () => undefined,
  listRows: () => [],
  getIndex: () => ({}),
  revision: 0,
  listChangedReminderIds: () => [],
};
