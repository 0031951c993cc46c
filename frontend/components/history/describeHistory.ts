import type { TFunction } from 'i18next';

import type { BucketUnit, HistorySummary } from '../../domain/history/summarizeHistory';
import type { Occurrence } from '../../domain/occurrences/Occurrence';
import type { FinishedState } from '../../domain/records/historyRow';
import { splitDate, type DateRange } from '../../domain/time/dates';
import { toLocalDateTime } from '../../domain/time/timeZones';
import type { Formatters } from '../../i18n/createFormatters';

/** "9 Feb – 10 Mar", or one date for a single day. */
export function describeRange({ fromDate, toDate }: DateRange, t: TFunction, format: Formatters): string {
  if (fromDate === toDate) return format.formatShortDate(fromDate);
  return t('history.period.range', { from: format.formatShortDate(fromDate), to: format.formatShortDate(toDate) });
}

/**
 * "done at 08:04" on the day itself, otherwise "recorded on 12 March": `actedAt` may be the time of a correction.
 * Undefined for a missed occurrence.
 */
export function describeAction(
  { status, actedAt, localDate }: Occurrence,
  timeZone: string,
  t: TFunction,
  format: Formatters,
): string | undefined {
  if (actedAt === undefined || (status !== 'done' && status !== 'skipped')) return undefined;
  const { date, time } = toLocalDateTime(actedAt, timeZone);
  return date === localDate
    ? t(`history.actedAt.${status}`, { time: format.formatTime(time) })
    : t('history.actedOn', { date: format.formatShortDate(date) });
}

/** Names the bar that contains `date`: "2027", "March 2027" or "10 Mar". */
export function formatAxisDate(date: string, unit: BucketUnit, format: Formatters): string {
  if (unit === 'year') return String(splitDate(date).year);
  return unit === 'month' ? format.formatMonthYear(date) : format.formatShortDate(date);
}

/** The chart's text alternative: its span, then the highest bar of each of `states`. */
export function describeChart(
  { unit, buckets }: HistorySummary,
  states: readonly FinishedState[],
  t: TFunction,
  format: Formatters,
): string {
  const spanText = t('history.chart.description', {
    unit: t(`history.chart.unit.${unit}`),
    from: format.formatMediumDate(buckets[0]!.fromDate),
    to: format.formatMediumDate(buckets.at(-1)!.toDate),
  });
  const peakTexts = states.flatMap((state) => {
    const peak = buckets.reduce((highest, bucket) =>
      bucket.counts[state] >= highest.counts[state] ? bucket : highest,
    );
    if (peak.counts[state] === 0) return [];
    return t('history.chart.peak', {
      state: t(`history.states.${state}`),
      value: format.formatNumber(peak.counts[state]),
      period: describeRange(peak, t, format),
    });
  });
  return [spanText, ...peakTexts].join(' ');
}
