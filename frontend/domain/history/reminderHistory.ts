import type { HistoryRow } from '../records/historyRow';
import { compareByDueAt } from '../recurrence/listOccurrences';
import type { HistoryIndex, HistoryReader } from './HistoryReader';
import { toDateInMonth } from './historyScope';

function listMonthDates(index: HistoryIndex, month: string): string[] {
  return index[month]!.days.map((day) => toDateInMonth(month, day));
}

/** Lists the dates in `index` from `fromDate` on, ascending. */
export function listIndexDates(index: HistoryIndex, fromDate = ''): string[] {
  return Object.keys(index)
    .filter((month) => month >= fromDate.slice(0, 7))
    .sort()
    .flatMap((month) => listMonthDates(index, month))
    .filter((date) => date >= fromDate);
}

export function listReminderRowsOn(history: HistoryReader, reminderId: string, date: string): HistoryRow[] {
  return history
    .listRows(date)
    .filter((row) => row.reminderId === reminderId)
    .sort(compareByDueAt);
}

/** Lists the reminder's rows from `fromDate` on, oldest first. */
export function listReminderRowsFrom(history: HistoryReader, reminderId: string, fromDate: string): HistoryRow[] {
  return listIndexDates(history.getIndex(reminderId), fromDate).flatMap((date) =>
    listReminderRowsOn(history, reminderId, date),
  );
}

/** Lists the reminder's `maxCount` most recent rows, newest first. */
export function listRecentReminderRows(history: HistoryReader, reminderId: string, maxCount: number): HistoryRow[] {
  const index = history.getIndex(reminderId);
  const rows: HistoryRow[] = [];
  for (const month of Object.keys(index).sort().reverse()) {
    for (const date of listMonthDates(index, month).reverse()) {
      rows.push(...listReminderRowsOn(history, reminderId, date).reverse());
      if (rows.length >= maxCount) return rows.slice(0, maxCount);
    }
  }
  return rows;
}
