import type { TFunction } from 'i18next';

import type { ReminderDraft } from '../domain/records/reminder';
import type { Formatters } from './createFormatters';

/** "on time", "1 day before" */
export function describeAlertOffset(offsetMin: number, t: TFunction, format: Formatters): string {
  if (offsetMin === 0) return t('schedule.alerts.onTime');
  return t('schedule.alerts.before', { duration: format.formatMinutes(offsetMin) });
}

/** "No alert", "1 day before and on time, then every 10 min". Alerts are listed in firing order. */
export function describeAlerts(
  { alertOffsetsMin, alertRepeat }: Pick<ReminderDraft, 'alertOffsetsMin' | 'alertRepeat'>,
  t: TFunction,
  format: Formatters,
): string {
  if (alertOffsetsMin.length === 0) return t('schedule.alerts.none');
  const offsets = [...alertOffsetsMin].sort((first, second) => second - first);
  const alerts = format.capitalize(format.formatList(offsets.map((offset) => describeAlertOffset(offset, t, format))));
  if (!alertRepeat) return alerts;
  return t('schedule.alerts.repeated', { alerts, duration: format.formatDuration(alertRepeat.intervalMin, 'minute') });
}
