import type { HistoryReader } from '../history/HistoryReader';
import type { Reminder } from '../records/reminder';
import { setUnresolvedMissed } from './finishedOccurrences';
import { getTrackingStart } from './listPendingOccurrences';
import type { ReminderChange, ReminderRule } from './Occurrence';
import { createOccurrenceId, getRowId, parseOccurrenceId } from './occurrenceIds';
import { restorePendingState } from './occurrenceRules';
import { findOpenOccurrence, removeOpenOccurrence, updateOpenOccurrence } from './openOccurrences';

function listAffectedIds(
  previous: Reminder,
  { reminder, savedRows = [], removedRowIds = [] }: ReminderChange,
): string[] {
  const changedOpenIds = reminder.openOccurrences
    .filter((open) => !previous.openOccurrences.includes(open))
    .map((open) => createOccurrenceId(reminder.id, open));
  return [...new Set([...savedRows.map(getRowId), ...removedRowIds, ...changedOpenIds])];
}

/**
 * Returns the rule that undoes `change` for the occurrences that it affects, and leaves later changes to others intact.
 * Call it before `change` is stored, while `history` still has the rows of `previous`.
 */
export function createRevertRule(previous: Reminder, change: ReminderChange, history: HistoryReader): ReminderRule {
  const occurrenceIds = listAffectedIds(previous, change);
  const previousRows = occurrenceIds.flatMap((id) => history.getRow(id) ?? []);
  const previousRowIds = previousRows.map(getRowId);

  return (reminder, context) => {
    let reverted = reminder;
    for (const id of occurrenceIds) {
      const key = parseOccurrenceId(id);
      const currentRow = context.history.getRow(id);
      const previousOpen = findOpenOccurrence(previous, key);
      reverted = removeOpenOccurrence(reverted, key);
      if (previousOpen) reverted = updateOpenOccurrence(reverted, key, previousOpen);
      // `previousOpen` is the whole state of an Earlier or pinned occurrence. Another one may need a pin by now.
      const wasTracked = currentRow && !previousRowIds.includes(id) && currentRow.dueAt > getTrackingStart(previous);
      if (wasTracked) reverted = restorePendingState(reverted, currentRow);
      reverted = setUnresolvedMissed(reverted, [id], previous.unresolvedMissedIds.includes(id));
    }
    return { reminder: reverted, removedRowIds: occurrenceIds, savedRows: previousRows };
  };
}
