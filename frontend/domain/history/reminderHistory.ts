import type { HistoryRow } from '../records/historyRow';
import { compareByDueAt } from '../recurrence/listOccurrences';
import type { HistoryIndex, HistoryReader } from './HistoryReader';

/** Lists the dates in `index` from `fromDate` on, ascending. */
export function listIndexDates(index: HistoryIndex, fromDate = ''): string[] {
  return Object.keys(index)
    .filter((month) => month >= fromDate.slice(0, 7))
    .sort()
    .flatMap((month) => index[month]!.days.map((day) => `${month}-${String(day).padStart(2, '0')}`))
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
  const rows: HistoryRow[] = [];
  for (const date of listIndexDates(history.getIndex(reminderId)).reverse()) {
    if (rows.length >= maxCount) break;
    rows.push(...listReminderRowsOn(history, reminderId, date).reverse());
  }
  return rows.slice(0, maxCount);
}
