import type { TFunction } from 'i18next';

import type { CategoryEntry } from '../../domain/categories/summarizeCategory';
import type { Formatters } from '../../i18n/createFormatters';
import { describeDateTime, describeDeadline, joinDetails } from '../../i18n/describeOccurrence';
import { describeRecurrence } from '../../i18n/describeSchedule';
import { getStatusBadge, type StatusBadge } from '../occurrences/statusBadges';

export interface StatusDescription {
  detail: string;
  /** Absent for a reminder that is simply upcoming. */
  badge?: StatusBadge;
}

export function describeReminderStatus(
  { reminder, status }: CategoryEntry,
  t: TFunction,
  format: Formatters,
): StatusDescription {
  const recurrenceText = reminder.recurrence !== 'none' && describeRecurrence(reminder, t, format);
  const scheduleText = recurrenceText || format.formatMediumDate(reminder.startDate);
  if (status.type === 'finished') {
    return {
      detail: scheduleText,
      badge: { label: t('categories.status.finished'), icon: 'flag-checkered', tone: 'neutral' },
    };
  }
  if (status.type === 'paused') {
    const { untilDate } = status;
    return {
      detail: untilDate
        ? t('categories.status.pausedUntil', { date: format.formatMediumDate(untilDate) })
        : scheduleText,
      badge: { label: t('categories.status.paused'), icon: 'pause-circle', tone: 'neutral' },
    };
  }
  const { occurrence } = status;
  const dueText = describeDateTime(occurrence.localDate, occurrence.localTime, format);
  if (occurrence.status === 'upcoming') {
    return { detail: joinDetails(dueText, describeDeadline(reminder, occurrence, t, format) ?? recurrenceText) };
  }
  return { detail: dueText, badge: getStatusBadge(occurrence, format.today, t) };
}
