import type { HistoryRow } from '../records/historyRow';
import { splitDate } from '../time/dates';
import type { HistoryIndex } from './HistoryReader';

// Both functions mutate `index` but replace the month's summary, so a shallow copy of an index is safe to pass.

export function addRowToIndex(index: HistoryIndex, row: HistoryRow): void {
  const month = row.date.slice(0, 7);
  const { day } = splitDate(row.date);
  const summary = index[month] ?? { days: [], done: 0, skipped: 0, missed: 0 };
  const days = summary.days.includes(day) ? summary.days : [...summary.days, day].sort((a, b) => a - b);
  index[month] = { ...summary, days, [row.state]: summary[row.state] + 1 };
}

export function removeRowFromIndex(index: HistoryIndex, row: HistoryRow, isLastRowOfDay: boolean): void {
  const month = row.date.slice(0, 7);
  const summary = index[month];
  if (!summary) return;
  const days = isLastRowOfDay ? summary.days.filter((day) => day !== splitDate(row.date).day) : summary.days;
  if (days.length === 0) delete index[month];
  else index[month] = { ...summary, days, [row.state]: summary[row.state] - 1 };
}
