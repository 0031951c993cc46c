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

function findLeadingOccurrence(reminder: Reminder, context: OccurrenceContext): Occurrence | undefined {
  const oldestMissedId = reminder.unresolvedMissedIds[0];
  if (oldestMissedId) return findOccurrence(reminder, oldestMissedId, context);
  const [first] = listNextOccurrences(reminder, 1, context);
  if (first?.status !== 'snoozed') return first;
  // A snoozed occurrence must not hide a later one that is overdue.
  return listPendingThrough(reminder, context.now, context).find(({ status }) => status === 'overdue') ?? first;
}

export function getReminderStatus(reminder: Reminder, context: OccurrenceContext): ReminderStatus {
  const occurrence = findLeadingOccurrence(reminder, context);
  if (occurrence?.status === 'overdue' || occurrence?.status === 'missed') return { type: 'overdue', occurrence };
  // A snoozed occurrence stays pending through a pause.
  if (isPaused(reminder, context.now) && occurrence?.status !== 'snoozed') {
    return { type: 'paused', untilDate: reminder.pause?.untilDate };
  }
  return occurrence ? { type: 'upcoming', occurrence } : { type: 'finished' };
}
