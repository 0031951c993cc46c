import * as moveRules from '../domain/occurrences/moveOccurrence';
import type { ReminderRule } from '../domain/occurrences/Occurrence';
import { parseOccurrenceId } from '../domain/occurrences/occurrenceIds';
import * as rules from '../domain/occurrences/occurrenceRules';
import { createRevertRule } from '../domain/occurrences/revertChange';
import type { FinishedState } from '../domain/records/historyRow';
import type { LocalDateTime } from '../domain/time/timeZones';
import type { AppStore } from './AppStore';
import { applyClockRules, commitRule } from './clockActions';

/** Reverts the action that returned it. Returns false when the write failed. */
export type Undo = () => boolean;

/** Returns null when the write failed. */
function commitWithUndo(store: AppStore, reminderId: string, rule: ReminderRule): Undo | null {
  let revert: ReminderRule = () => null;
  const isStored = commitRule(store, [reminderId], (reminder, context) => {
    const change = rule(reminder, context);
    if (change) revert = createRevertRule(reminder, change, context.history);
    return change;
  });
  return isStored ? () => commitRule(store, [reminderId], revert) && applyClockRules(store, [reminderId]) : null;
}

function getReminderId(occurrenceId: string): string {
  return parseOccurrenceId(occurrenceId).reminderId;
}

/** Completes or skips a pending occurrence, or corrects a finished one. Returns null when the write failed. */
export function finishOccurrence(store: AppStore, occurrenceId: string, state: FinishedState): Undo | null {
  return commitWithUndo(store, getReminderId(occurrenceId), (reminder, context) =>
    rules.setFinishedState(reminder, occurrenceId, state, context),
  );
}

/** Completes or skips all of a reminder's missed occurrences on Radar. Returns null when the write failed. */
export function resolveMissedOccurrences(store: AppStore, reminderId: string, state: 'done' | 'skipped'): Undo | null {
  return commitWithUndo(store, reminderId, (reminder, context) => rules.resolveMissed(reminder, state, context));
}

/** `durationMin` defaults to the user's setting. Returns null when the write failed. */
export function snoozeOccurrence(
  store: AppStore,
  occurrenceId: string,
  durationMin: number = store.getState().data.settings.snoozeMin,
): Undo | null {
  return commitWithUndo(store, getReminderId(occurrenceId), (reminder, context) =>
    rules.snoozeOccurrence(reminder, occurrenceId, durationMin, context),
  );
}

/** Makes a finished occurrence pending again, or missed when its time is up. Returns null when the write failed. */
export function reopenOccurrence(store: AppStore, occurrenceId: string): Undo | null {
  const reminderId = getReminderId(occurrenceId);
  const undo = commitWithUndo(store, reminderId, (reminder, context) =>
    rules.reopenOccurrence(reminder, occurrenceId, context),
  );
  if (undo) applyClockRules(store, [reminderId]);
  return undo;
}

export function toggleOccurrenceCheckMark(store: AppStore, occurrenceId: string, itemId: string): boolean {
  return commitRule(store, [getReminderId(occurrenceId)], (reminder, context) =>
    rules.toggleCheckMark(reminder, occurrenceId, itemId, context),
  );
}

/** `target` is in the device's zone. Check it with `findMoveError` first: an invalid one changes nothing. */
export function moveOccurrence(store: AppStore, occurrenceId: string, target: LocalDateTime): boolean {
  return commitRule(store, [getReminderId(occurrenceId)], (reminder, context) =>
    moveRules.moveOccurrence(reminder, occurrenceId, target, context),
  );
}
