import type { FinishedState, HistoryRow } from '../records/historyRow';
import type { Reminder } from '../records/reminder';
import { toLocalDateTime } from '../time/timeZones';
import type { Occurrence } from './Occurrence';
import { getRowId } from './occurrenceIds';

/** Copies what History must keep of the pending `occurrence`. Omit `actedAt` for an automatic miss. */
export function createHistoryRow(
  reminder: Reminder,
  occurrence: Occurrence,
  state: FinishedState,
  actedAt?: number,
): HistoryRow {
  const { date, time, dueAt, title, doseLabel, checkedItemIds = [] } = occurrence;
  const checklist = reminder.checklist.map(({ id, text }) => ({ text, done: checkedItemIds.includes(id) }));
  return {
    reminderId: reminder.id,
    date,
    time,
    dueAt,
    state,
    actedAt,
    title,
    doseLabel,
    checklist: checklist.length > 0 ? checklist : undefined,
  };
}

export function toFinishedOccurrence(reminder: Reminder, row: HistoryRow, timeZone: string): Occurrence {
  // A reminder that follows the device keeps its clock time after a journey, for finished occurrences too.
  const local = reminder.timezone === timeZone ? row : toLocalDateTime(row.dueAt, timeZone);
  return {
    id: getRowId(row),
    reminderId: row.reminderId,
    date: row.date,
    time: row.time,
    dueAt: row.dueAt,
    status: row.state,
    title: row.title,
    doseLabel: row.doseLabel,
    localDate: local.date,
    localTime: local.time,
    actedAt: row.actedAt,
  };
}

/** An unpaid bill must not leave Radar, whereas a missed dose or daily chore is not caught up. */
export function keepsMissedOnRadar(reminder: Reminder): boolean {
  return reminder.recurrence !== 'daily' && reminder.type !== 'health';
}

/** Returns `reminder` itself when nothing changes. */
export function setUnresolvedMissed(reminder: Reminder, occurrenceIds: string[], isUnresolved: boolean): Reminder {
  const ids = new Set(reminder.unresolvedMissedIds);
  for (const id of occurrenceIds) {
    if (isUnresolved) ids.add(id);
    else ids.delete(id);
  }
  if (ids.size === reminder.unresolvedMissedIds.length) return reminder;
  return { ...reminder, unresolvedMissedIds: [...ids].sort() };
}
