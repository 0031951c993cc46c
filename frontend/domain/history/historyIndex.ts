import type { HistoryRow } from '../records/historyRow';
import { getDayOfMonth } from '../time/dates';
import type { HistoryIndex, MonthSummary } from './HistoryReader';

const EMPTY_SUMMARY: MonthSummary = { days: [], done: 0, skipped: 0, missed: 0 };

function insertDay(days: number[], day: number): number[] {
  if (days.includes(day)) return days;
  const isLast = day > (days[days.length - 1] ?? 0);
  return isLast ? [...days, day] : [...days, day].sort((first, second) => first - second);
}

// Both functions mutate `index` but replace the month's summary, so a shallow copy of an index is safe to pass.

export function addRowToIndex(index: HistoryIndex, row: HistoryRow): void {
  const month = row.date.slice(0, 7);
  const day = getDayOfMonth(row.date);
  const { days, done, skipped, missed } = index[month] ?? EMPTY_SUMMARY;
  const summary = { days: insertDay(days, day), done, skipped, missed };
  summary[row.state] += 1;
  index[month] = summary;
}

export function removeRowFromIndex(index: HistoryIndex, row: HistoryRow, isLastRowOfDay: boolean): void {
  const month = row.date.slice(0, 7);
  const summary = index[month];
  if (!summary) return;
  const days = isLastRowOfDay ? summary.days.filter((day) => day !== getDayOfMonth(row.date)) : summary.days;
  if (days.length === 0) delete index[month];
  else index[month] = { ...summary, days, [row.state]: summary[row.state] - 1 };
}
