import {
  addDays,
  countDaysBetween,
  getMonthRange,
  getWeekday,
  joinDate,
  listDates,
  maxDate,
  minDate,
  splitDate,
  type DateRange,
} from '../time/dates';
import type { PeriodRanges } from './historyPeriod';
import type { StateCounts } from './HistoryReader';
import { listOverlappingMonths, type HistoryScope } from './historyScope';

export type BucketUnit = 'day' | 'week' | 'month' | 'year';

export interface HistoryBucket extends DateRange {
  counts: StateCounts;
}

export interface HistorySummary {
  unit: BucketUnit;
  /** Consecutive, oldest first. The first and the last may be partial. */
  buckets: HistoryBucket[];
  /** Includes the rows after the chart's range. */
  totals: StateCounts;
  /** The number of rows after the chart's range. */
  aheadCount: number;
}

function sumStates({ done, skipped, missed }: StateCounts): number {
  return done + skipped + missed;
}

function sumCounts(countsList: readonly StateCounts[]): StateCounts {
  const totals = { done: 0, skipped: 0, missed: 0 };
  for (const { done, skipped, missed } of countsList) {
    totals.done += done;
    totals.skipped += skipped;
    totals.missed += missed;
  }
  return totals;
}

function countRowsByDate(scope: HistoryScope, range: DateRange): StateCounts {
  const counts = { done: 0, skipped: 0, missed: 0 };
  for (const date of listDates(range)) {
    for (const { state } of scope.listRows(date)) counts[state] += 1;
  }
  return counts;
}

/** A month whose rows all lie in `range` is counted from the indexes, without reading its partitions. */
function countRows(scope: HistoryScope, range: DateRange): StateCounts {
  return sumCounts(
    listOverlappingMonths(scope, range).map((month) => {
      const fromDate = maxDate(month.fromDate, range.fromDate);
      const toDate = minDate(month.toDate, range.toDate);
      const isWholeMonth = fromDate === month.fromDate && toDate === month.toDate;
      return isWholeMonth ? sumCounts(month.summaries) : countRowsByDate(scope, { fromDate, toDate });
    }),
  );
}

function getBucketUnit({ fromDate, toDate }: DateRange): BucketUnit {
  const dayCount = countDaysBetween(fromDate, toDate) + 1;
  if (dayCount <= 31) return 'day';
  if (dayCount <= 92) return 'week';
  return dayCount <= 3 * 366 ? 'month' : 'year';
}

function getBucketEnd(date: string, unit: BucketUnit, firstWeekday: number): string {
  switch (unit) {
    case 'day':
      return date;
    case 'week':
      return addDays(date, (firstWeekday + 6 - getWeekday(date)) % 7);
    case 'month':
      return getMonthRange(date).toDate;
    case 'year':
      return joinDate(splitDate(date).year, 12, 31);
  }
}

/** `firstWeekday` is the ISO weekday on which a bucket of one week starts. */
export function summarizeHistory(
  scope: HistoryScope,
  { chartRange, rowRange }: PeriodRanges,
  firstWeekday: number,
): HistorySummary {
  const unit = getBucketUnit(chartRange);
  const buckets: HistoryBucket[] = [];
  let fromDate = chartRange.fromDate;
  while (fromDate <= chartRange.toDate) {
    const toDate = minDate(getBucketEnd(fromDate, unit, firstWeekday), chartRange.toDate);
    buckets.push({ fromDate, toDate, counts: countRows(scope, { fromDate, toDate }) });
    fromDate = addDays(toDate, 1);
  }
  const aheadCounts = countRows(scope, { fromDate, toDate: rowRange.toDate });
  const totals = sumCounts([...buckets.map(({ counts }) => counts), aheadCounts]);
  return { unit, buckets, totals, aheadCount: sumStates(aheadCounts) };
}
