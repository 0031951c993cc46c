import type { Occurrence } from '../occurrences/Occurrence';
import type { Reminder } from '../records/reminder';
import { HOUR_MS } from '../time/dates';

/** Snooze is offered from an hour before the due time, for as long as the occurrence awaits an action. */
export function canSnooze(reminder: Reminder, { id, status, dueAt }: Occurrence, now: number): boolean {
  if (status === 'upcoming') return dueAt - now <= HOUR_MS;
  return status === 'overdue' || status === 'snoozed' || reminder.unresolvedMissedIds.includes(id);
}
