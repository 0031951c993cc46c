import type { TFunction } from 'i18next';

import type { Occurrence } from '../domain/occurrences/Occurrence';
import type { Reminder } from '../domain/records/reminder';
import { countDaysBetween, DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time/dates';
import { toLocalDateTime } from '../domain/time/timeZones';
import type { Formatters } from './createFormatters';

/** From this distance on, minutes are left out of a relative time. */
const WHOLE_HOURS_FROM_MS = 3 * HOUR_MS;

export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** "Tomorrow 19:00" */
export function describeDateTime(date: string, time: string, format: Formatters): string {
  const day = format.formatRelativeDay(date);
  // A comma keeps the time apart from a day or year number.
  return `${day}${/\d/.test(day) ? ',' : ''} ${format.formatTime(time)}`;
}

export function describeInstant(instant: number, timeZone: string, format: Formatters): string {
  const { date, time } = toLocalDateTime(instant, timeZone);
  return describeDateTime(date, time, format);
}

/** "in 25 min", "3 h ago", "in 83 days" */
export function describeTimeUntil(occurrence: Occurrence, now: number, t: TFunction, format: Formatters): string {
  const minuteCount = Math.ceil((occurrence.dueAt - now) / MINUTE_MS);
  if (minuteCount === 0) return t('occurrences.relative.now');
  const distanceMs = Math.abs(minuteCount) * MINUTE_MS;
  const dayCount = Math.abs(countDaysBetween(format.today, occurrence.localDate));

  let duration = format.formatMinutes(Math.abs(minuteCount));
  if (dayCount > 0 && distanceMs >= DAY_MS) duration = format.formatDuration(dayCount, 'day');
  else if (distanceMs >= WHOLE_HOURS_FROM_MS)
    duration = format.formatDuration(Math.round(distanceMs / HOUR_MS), 'hour');
  return t(minuteCount > 0 ? 'occurrences.relative.future' : 'occurrences.relative.past', { duration });
}

/** "alert at 16:25". Returns undefined unless `occurrence` is snoozed. */
export function describeSnooze(
  { snoozedUntil }: Occurrence,
  timeZone: string,
  t: TFunction,
  format: Formatters,
): string | undefined {
  if (snoozedUntil === undefined) return undefined;
  return t('occurrences.snoozedUntil', { time: format.formatTime(toLocalDateTime(snoozedUntil, timeZone).time) });
}

/** Says what falls due on a renewal or a purchase, such as "Last day to cancel". Returns undefined for other types. */
export function describeDeadline(
  reminder: Reminder,
  occurrence: Occurrence,
  t: TFunction,
  format: Formatters,
): string | undefined {
  if (reminder.type === 'renewal') {
    return t(reminder.renewal?.noticePeriod ? 'occurrences.lastDayToCancel' : 'occurrences.renewalDay');
  }
  const warrantyEnd = reminder.purchase?.warrantyEnd;
  if (warrantyEnd === occurrence.date) return t('occurrences.warrantyLastDay');
  if (!warrantyEnd || !occurrence.isWarranty) return undefined;
  return t('occurrences.warrantyEndsOn', { date: format.formatMediumDate(warrantyEnd) });
}
