import type { TFunction } from 'i18next';

import { countRecords } from '../../domain/backup/countRecords';
import type { AppData } from '../../domain/records/appData';
import { toLocalDateTime } from '../../domain/time/timeZones';
import type { Formatters } from '../../i18n/createFormatters';

/** "12 reminders, 5 categories and 1 trip" */
export function describeRecords(data: AppData, t: TFunction, format: Formatters): string {
  return format.formatList(countRecords(data).map(({ type, count }) => t(`backup.counts.${type}`, { count })));
}

/** Returns the `date` and `time` values of a message. The date always has its year, as a backup can be old. */
export function formatInstantParts(
  instant: number,
  timeZone: string,
  format: Formatters,
): { date: string; time: string } {
  const { date, time } = toLocalDateTime(instant, timeZone);
  return { date: format.formatDateWithYear(date), time: format.formatTime(time) };
}
