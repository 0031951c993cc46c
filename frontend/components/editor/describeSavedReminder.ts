import type { TFunction } from 'i18next';

import { listNextOccurrences } from '../../domain/occurrences/listPendingOccurrences';
import type { OccurrenceContext } from '../../domain/occurrences/Occurrence';
import type { Reminder } from '../../domain/records/reminder';
import type { Formatters } from '../../i18n/createFormatters';
import { describeDateTime } from '../../i18n/describeOccurrence';

/** "Saved. Next: Tomorrow 09:00" */
export function describeSavedReminder(
  reminder: Reminder,
  context: OccurrenceContext,
  t: TFunction,
  format: Formatters,
): string {
  const [next] = listNextOccurrences(reminder, 1, context);
  if (!next) return t('editor.saved.noDate');
  const dateTime = describeDateTime(next.localDate, next.localTime, format);
  return t(next.dueAt > context.now ? 'editor.saved.next' : 'editor.saved.overdue', { dateTime });
}
