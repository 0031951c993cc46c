import { keepsMissedOnRadar } from '../occurrences/finishedOccurrences';
import { listPendingThrough } from '../occurrences/listPendingOccurrences';
import { MISSED_AFTER_MS, type Occurrence, type OccurrenceContext } from '../occurrences/Occurrence';
import { getMissAt, pinOccurrence } from '../occurrences/openOccurrences';
import type { Reminder } from '../records/reminder';
import { rebaseSchedule } from '../reminders/rebaseSchedule';

/**
 * Prepares a restored `reminder`, which could not alert after `inactiveSince`, so that this time adds no missed rows.
 * A one-off reminder or the latest bill that fell due meanwhile shows as overdue. Returns `reminder` itself when
 * nothing fell due or expired.
 */
export function skipInactiveTime(reminder: Reminder, inactiveSince: number, context: OccurrenceContext): Reminder {
  const { now } = context;
  const isUnaffected = (due: Occurrence): boolean => due.dueAt <= inactiveSince && getMissAt(reminder, due) > now;
  const dueOccurrences = listPendingThrough(reminder, now, context);
  if (dueOccurrences.every(isUnaffected)) return reminder;

  const showsLatest = reminder.recurrence === 'none' || keepsMissedOnRadar(reminder);
  const latest = showsLatest ? dueOccurrences[dueOccurrences.length - 1] : undefined;
  const rebased = rebaseSchedule(reminder, reminder, context, (due) => due.id === latest?.id || isUnaffected(due));
  return latest ? pinOccurrence(rebased, latest, now + MISSED_AFTER_MS) : rebased;
}
