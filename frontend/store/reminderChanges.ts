import type { OccurrenceContext, ReminderRule } from '../domain/occurrences/Occurrence';
import { indexById } from '../domain/records/recordLists';
import type { Reminder } from '../domain/records/reminder';
import type { AppState } from './AppStore';
import type { Change } from './writeChange';

/** Applies `rule` to each of `reminders`. Returns null when it changes none. */
export function applyRule(state: AppState, reminders: Reminder[], rule: ReminderRule): Change | null {
  const changes = reminders.flatMap((reminder) => rule(reminder, state) ?? []);
  if (changes.length === 0) return null;
  const current = state.data.reminders;
  const changedReminders = changes
    .map(({ reminder }) => reminder)
    .filter((reminder) => reminder !== current[reminder.id]);
  return {
    data: changedReminders.length > 0 ? { reminders: { ...current, ...indexById(changedReminders) } } : undefined,
    savedRows: changes.flatMap(({ savedRows = [] }) => savedRows),
    removedRowIds: changes.flatMap(({ removedRowIds = [] }) => removedRowIds),
  };
}

/** Returns the reminders among `reminderIds` that exist and are not deleted. */
export function pickReminders(state: AppState, reminderIds: string[]): Reminder[] {
  return reminderIds.flatMap((id) => state.data.reminders[id] ?? []);
}

/** Turns a function that returns a reminder, the same object when nothing changes, into a rule. */
export function toRule(update: (reminder: Reminder, context: OccurrenceContext) => Reminder): ReminderRule {
  return (reminder, context) => {
    const updated = update(reminder, context);
    return updated === reminder ? null : { reminder: updated };
  };
}
