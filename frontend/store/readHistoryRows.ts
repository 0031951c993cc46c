import { listOverlappingMonths, type HistoryScope } from '../domain/history/historyScope';
import { listHistoryPage, type RowFilter } from '../domain/history/listHistoryPage';
import type { HistoryRow } from '../domain/records/historyRow';
import { createProgressCallback } from './longTasks';

/** Lists every row that matches `filter`, newest first, and yields to the event loop between months. */
export async function readHistoryRows(scope: HistoryScope, filter: RowFilter): Promise<HistoryRow[]> {
  const onProgress = createProgressCallback();
  const months = listOverlappingMonths(scope, filter.range);
  const rowsByDay: HistoryRow[][] = [];
  for (const [index, month] of months.entries()) {
    const { days } = listHistoryPage({ ...scope, months: [month] }, filter, Infinity);
    rowsByDay.push(...days.map(({ rows }) => rows));
    await onProgress((index + 1) / months.length);
  }
  return rowsByDay.flat();
}
