import { findOccurrence } from '../occurrences/findOccurrences';
import { listNextOccurrences, listPendingThrough } from '../occurrences/listPendingOccurrences';
import type { Occurrence, OccurrenceContext } from '../occurrences/Occurrence';
import type { Reminder } from '../records/reminder';
import { isPaused } from '../reminders/suspendSeries';

/** The state of a whole reminder. `occurrence` is the oldest overdue or unresolved missed one, or else the next. */
export type ReminderStatus =
  | { type: 'overdue' | 'upcoming'; occurrence: Occurrence }
  | { type: 'paused'; untilDate: string | undefined }
  | { type: 'finished' };

function findOverdueOccurrence(reminder: Reminder, context: OccurrenceContext): Occurrence | undefined {
  const oldestMissedId = reminder.unresolvedMissedIds[0];
  if (oldestMissedId) return findOccurrence(reminder, oldestMissedId, context);
  return listPendingThrough(reminder, context.now, context).find(({ status }) => status === 'overdue');
}

export function getReminderStatus(reminder: Reminder, context: OccurrenceContext): ReminderStatus {
  const overdueOccurrence = findOverdueOccurrence(reminder, context);
  if (overdueOccurrence) return { type: 'overdue', occurrence: overdueOccurrence };
  const [nextOccurrence] = listNextOccurrences(reminder, 1, context);
  // A snoozed occurrence stays pending through a pause.
  if (isPaused(reminder, context.now) && nextOccurrence?.status !== 'snoozed') {
    return { type: 'paused', untilDate: reminder.pause?.untilDate };
  }
  return nextOccurrence ? { type: 'upcoming', occurrence: nextOccurrence } : { type: 'finished' };
}
