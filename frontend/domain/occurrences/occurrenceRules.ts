import type { FinishedState, HistoryRow } from '../records/historyRow';
import type { Reminder } from '../records/reminder';
import { HOUR_MS, MINUTE_MS } from '../time/dates';
import { toInstant } from '../time/timeZones';
import { findPendingOccurrence } from './findOccurrences';
import { createHistoryRow, keepsMissedOnRadar, setUnresolvedMissed } from './finishedOccurrences';
import { getTrackingStart } from './listPendingOccurrences';
import { hasSlot } from './listSlots';
import type { OccurrenceContext, ReminderChange } from './Occurrence';
import { getRowId } from './occurrenceIds';
import { pinOccurrence, removeOpenOccurrence, updateOpenOccurrence } from './openOccurrences';

// Each rule returns null when it does not apply to the occurrence.

/** Leaves time to act on the alert that ends a snooze. */
const MISSED_AFTER_SNOOZE_MS = HOUR_MS;

/** Finishes a pending occurrence, or corrects the state of a finished one. */
export function setFinishedState(
  reminder: Reminder,
  occurrenceId: string,
  state: FinishedState,
  context: OccurrenceContext,
): ReminderChange | null {
  const existingRow = context.history.getRow(occurrenceId);
  if (existingRow?.state === state) return null;
  const pending = findPendingOccurrence(reminder, occurrenceId, context);
  const row = existingRow
    ? { ...existingRow, state, actedAt: context.now }
    : pending && createHistoryRow(reminder, pending, state, context.now);
  if (!row) return null;

  const isUnresolved = state === 'missed' && keepsMissedOnRadar(reminder);
  return {
    reminder: setUnresolvedMissed(removeOpenOccurrence(reminder, row), [occurrenceId], isUnresolved),
    savedRows: [row],
  };
}

/** Completes or skips every missed occurrence that Radar still shows for `reminder`. */
export function resolveMissed(
  reminder: Reminder,
  state: 'done' | 'skipped',
  context: OccurrenceContext,
): ReminderChange | null {
  const rows = reminder.unresolvedMissedIds.flatMap((id) => context.history.getRow(id) ?? []);
  if (rows.length === 0) return null;
  return {
    reminder: { ...reminder, unresolvedMissedIds: [] },
    savedRows: rows.map((row) => ({ ...row, state, actedAt: context.now })),
  };
}

/** Returns `reminder` with the state that makes `row`'s occurrence pending once the row is removed. */
export function restorePendingState(reminder: Reminder, row: HistoryRow): Reminder {
  const checkedTexts = (row.checklist ?? []).filter((item) => item.done).map((item) => item.text);
  const checkedItemIds = reminder.checklist.filter((item) => checkedTexts.includes(item.text)).map((item) => item.id);
  let restored = setUnresolvedMissed(reminder, [getRowId(row)], false);
  if (checkedItemIds.length > 0) restored = updateOpenOccurrence(restored, row, { checkedItemIds });

  const slot = { date: row.date, time: row.time, dueAt: toInstant(row, reminder.timezone) };
  const wasEarlier = reminder.recurrence !== 'none' && slot.dueAt <= reminder.createdAt;
  const isTracked = slot.dueAt > getTrackingStart(reminder) && hasSlot(reminder, slot);
  return wasEarlier || isTracked ? restored : pinOccurrence(restored, slot);
}

/** Makes a finished occurrence pending again. One that is over 24 hours old becomes missed at the next refresh. */
export function reopenOccurrence(
  reminder: Reminder,
  occurrenceId: string,
  context: OccurrenceContext,
): ReminderChange | null {
  const row = context.history.getRow(occurrenceId);
  return row ? { reminder: restorePendingState(reminder, row), removedRowIds: [occurrenceId] } : null;
}

/** Snoozes a pending occurrence, or a missed one that Radar still shows. */
export function snoozeOccurrence(
  reminder: Reminder,
  occurrenceId: string,
  durationMin: number,
  context: OccurrenceContext,
): ReminderChange | null {
  const missedRow = reminder.unresolvedMissedIds.includes(occurrenceId) && context.history.getRow(occurrenceId);
  const pending = findPendingOccurrence(reminder, occurrenceId, context);
  const slot = missedRow || (pending?.status !== 'earlier' && pending);
  if (!slot) return null;

  const snoozedUntil = context.now + durationMin * MINUTE_MS;
  const reopened = missedRow ? restorePendingState(reminder, missedRow) : reminder;
  const pinned = pinOccurrence(reopened, slot, snoozedUntil + MISSED_AFTER_SNOOZE_MS);
  return {
    reminder: updateOpenOccurrence(pinned, slot, { snoozedAt: context.now, snoozedUntil }),
    removedRowIds: missedRow ? [occurrenceId] : [],
  };
}

/** Toggles a check mark of a pending occurrence. */
export function toggleCheckMark(
  reminder: Reminder,
  occurrenceId: string,
  itemId: string,
  context: OccurrenceContext,
): ReminderChange | null {
  const pending = findPendingOccurrence(reminder, occurrenceId, context);
  if (!pending) return null;
  const { checkedItemIds = [] } = pending;
  const toggledIds = checkedItemIds.includes(itemId)
    ? checkedItemIds.filter((id) => id !== itemId)
    : [...checkedItemIds, itemId];
  return { reminder: updateOpenOccurrence(reminder, pending, { checkedItemIds: toggledIds }) };
}
