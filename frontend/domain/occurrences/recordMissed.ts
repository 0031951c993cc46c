import { listReminderRowsFrom } from '../history/reminderHistory';
import type { Reminder } from '../records/reminder';
import { toInstant, toLocalDate } from '../time/timeZones';
import { createHistoryRow, keepsMissedOnRadar, setUnresolvedMissed } from './finishedOccurrences';
import { getTrackingStart, listPendingThrough } from './listPendingOccurrences';
import { listSlots } from './listSlots';
import { MISSED_AFTER_MS, type OccurrenceContext, type ReminderChange } from './Occurrence';
import { getRowId } from './occurrenceIds';
import { restorePendingState } from './occurrenceRules';
import { getMissAt } from './openOccurrences';

function hasTrackedSlotThrough(reminder: Reminder, instant: number): boolean {
  const trackingStart = getTrackingStart(reminder);
  const range = {
    fromDate: toLocalDate(trackingStart, reminder.timezone),
    toDate: toLocalDate(instant, reminder.timezone),
  };
  return listSlots(reminder, range).some(({ dueAt }) => dueAt > trackingStart && dueAt <= instant);
}

/** Records as missed each pending occurrence whose time is up. Returns null when there is nothing to record. */
export function recordMissed(reminder: Reminder, context: OccurrenceContext): ReminderChange | null {
  const cutoff = context.now - MISSED_AFTER_MS;
  const openOccurrences = reminder.openOccurrences.filter(
    (open) => getMissAt(reminder, { ...open, dueAt: toInstant(open, reminder.timezone) }) > context.now,
  );
  const hasExpiredState = openOccurrences.length < reminder.openOccurrences.length;
  if (!hasExpiredState && !hasTrackedSlotThrough(reminder, cutoff)) return null;

  const savedRows = listPendingThrough(reminder, cutoff, context)
    .filter((occurrence) => getMissAt(reminder, occurrence) <= context.now)
    .map((occurrence) => createHistoryRow(reminder, occurrence, 'missed'));
  const advanced = { ...reminder, openOccurrences, missedRecordedThrough: cutoff };
  return { reminder: setUnresolvedMissed(advanced, savedRows.map(getRowId), keepsMissedOnRadar(reminder)), savedRows };
}

/** After the clock moved back, removes the automatic missed rows whose time is not up. Returns null otherwise. */
export function rewindMissed(reminder: Reminder, context: OccurrenceContext): ReminderChange | null {
  const cutoff = context.now - MISSED_AFTER_MS;
  if (reminder.missedRecordedThrough <= cutoff && reminder.activeFrom <= context.now) return null;

  // A row's date is in the zone that the reminder had then, so the search starts two days early.
  const fromDate = toLocalDate(cutoff - 2 * MISSED_AFTER_MS, reminder.timezone);
  const prematureRows = listReminderRowsFrom(context.history, reminder.id, fromDate).filter(
    (row) => row.state === 'missed' && row.actedAt === undefined && row.dueAt > cutoff,
  );
  const removedRowIds = prematureRows.map(getRowId);
  const rewound = {
    ...setUnresolvedMissed(reminder, removedRowIds, false),
    activeFrom: Math.min(reminder.activeFrom, context.now),
    missedRecordedThrough: Math.min(reminder.missedRecordedThrough, cutoff),
  };
  // The schedule yields the future ones again; those already due need their pending state back.
  const dueRows = prematureRows.filter((row) => toInstant(row, reminder.timezone) <= context.now);
  return { reminder: dueRows.reduce(restorePendingState, rewound), removedRowIds };
}
