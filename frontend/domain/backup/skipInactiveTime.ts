import { keepsMissedOnRadar } from '../occurrences/finishedOccurrences';
import { listPendingThrough } from '../occurrences/listPendingOccurrences';
import { MISSED_AFTER_MS, type Occurrence, type OccurrenceContext } from '../occurrences/Occurrence';
import { getMissAt, pinOccurrence } from '../occurrences/openOccurrences';
import type { Reminder } from '../records/reminder';
import { rebaseSchedule } from '../reminders/rebaseSchedule';

/**
 * Prepares a restored `reminder`, which could not alert after `inactiveSince`, so that this time adds no missed rows.
 * A one-off reminder, a bill that was overdue already and the latest bill that fell due meanwhile show as overdue.
 * Returns `reminder` itself when nothing fell due or expired.
 */
export function skipInactiveTime(reminder: Reminder, inactiveSince: number, context: OccurrenceContext): Reminder {
  const { now } = context;
  const isUnaffected = (due: Occurrence): boolean => due.dueAt <= inactiveSince && getMissAt(reminder, due) > now;
  const dueOccurrences = listPendingThrough(reminder, now, context);
  if (dueOccurrences.every(isUnaffected)) return reminder;

  const staysOverdue = reminder.recurrence === 'none' || keepsMissedOnRadar(reminder);
  const overdue = staysOverdue
    ? dueOccurrences.filter((due, index) => due.dueAt <= inactiveSince || index === dueOccurrences.length - 1)
    : [];
  const shouldCarry = (due: Occurrence): boolean => isUnaffected(due) || overdue.some(({ id }) => id === due.id);
  const rebased = rebaseSchedule(reminder, reminder, context, shouldCarry);
  return overdue.reduce((pinned, due) => pinOccurrence(pinned, due, now + MISSED_AFTER_MS), rebased);
}
