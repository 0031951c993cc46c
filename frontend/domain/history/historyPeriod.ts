import { MAX_DATE } from '../../constants/limits';
import { addDays, minDate, type DateRange } from '../time/dates';
import type { HistoryScope } from './historyScope';

export type HistoryPeriod =
  { type: 'recent'; dayCount: number } | { type: 'all' } | { type: 'dates'; range: DateRange };

export interface PeriodRanges {
  /** The dates that the period names, which the chart shows. */
  chartRange: DateRange;
  /** A period that runs up to today also holds the occurrences that were finished ahead of their date. */
  rowRange: DateRange;
}

export function resolvePeriod(period: HistoryPeriod, scope: HistoryScope, today: string): PeriodRanges {
  if (period.type === 'dates') return { chartRange: period.range, rowRange: period.range };
  const fromDate =
    period.type === 'recent'
      ? addDays(today, 1 - period.dayCount)
      : minDate(scope.months.at(-1)?.fromDate ?? today, today);
  return { chartRange: { fromDate, toDate: today }, rowRange: { fromDate, toDate: MAX_DATE } };
}

/** Sets one bound of `range` to `date`. The other bound follows when the range would otherwise be reversed. */
export function setRangeBound(range: DateRange, bound: keyof DateRange, date: string): DateRange {
  const nextRange = { ...range, [bound]: date };
  return nextRange.fromDate <= nextRange.toDate ? nextRange : { fromDate: date, toDate: date };
}
