import type { OpenOccurrence, Reminder } from '../records/reminder';
import { isSameDateTime, type LocalDateTime } from '../time/timeZones';
import { MISSED_AFTER_MS, type Slot } from './Occurrence';

export function findOpenOccurrence(reminder: Reminder, dateTime: LocalDateTime): OpenOccurrence | undefined {
  return reminder.openOccurrences.find((open) => isSameDateTime(open, dateTime));
}

/** Returns `reminder` itself when it has no state for `dateTime`. */
export function removeOpenOccurrence(reminder: Reminder, dateTime: LocalDateTime): Reminder {
  const open = findOpenOccurrence(reminder, dateTime);
  return open ? { ...reminder, openOccurrences: reminder.openOccurrences.filter((other) => other !== open) } : reminder;
}

/** Merges `fields` into the state of the occurrence at `dateTime`. */
export function updateOpenOccurrence(
  reminder: Reminder,
  dateTime: LocalDateTime,
  fields: Partial<OpenOccurrence>,
): Reminder {
  const open = { ...findOpenOccurrence(reminder, dateTime), ...fields, date: dateTime.date, time: dateTime.time };
  return { ...reminder, openOccurrences: [...removeOpenOccurrence(reminder, dateTime).openOccurrences, open] };
}

/** Returns the instant at which the pending occurrence at `slot` becomes missed. */
export function getMissAt(reminder: Reminder, slot: Slot): number {
  return Math.max(slot.dueAt + MISSED_AFTER_MS, findOpenOccurrence(reminder, slot)?.missAt ?? -Infinity);
}

/** Keeps the occurrence at `slot` pending whatever the schedule yields, and at least until `minMissAt`. */
export function pinOccurrence(reminder: Reminder, slot: Slot, minMissAt = -Infinity): Reminder {
  return updateOpenOccurrence(reminder, slot, { missAt: Math.max(getMissAt(reminder, slot), minMissAt) });
}
