import type { TFunction } from 'i18next';

import type { TripTiming } from '../../domain/lists/tripTiming';
import type { Trip } from '../../domain/records/lists';
import type { Formatters } from '../../i18n/createFormatters';

/** "22 Mar – 27 Mar" */
export function describeTripDates({ startDate, endDate }: Trip, { formatShortDate }: Formatters): string {
  const start = formatShortDate(startDate);
  return startDate === endDate ? start : `${start} – ${formatShortDate(endDate)}`;
}

/** "Tomorrow", "In 12 days", "Day 2 of 6" or "Finished" */
export function describeCountdown(timing: TripTiming, t: TFunction): string {
  if (timing.phase === 'past') return t('trips.countdown.past');
  if (timing.phase === 'ongoing') return t('trips.countdown.day', { day: timing.dayNumber, total: timing.dayCount });
  if (timing.daysUntilStart === 0) return t('common.days.today');
  if (timing.daysUntilStart === 1) return t('common.days.tomorrow');
  return t('trips.countdown.inDays', { count: timing.daysUntilStart });
}
