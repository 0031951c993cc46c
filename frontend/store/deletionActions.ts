import { UNDO_DURATION_MS } from '../constants/limits';
import { listIndexDates, listReminderRowsOn } from '../domain/history/reminderHistory';
import { getRowId } from '../domain/occurrences/occurrenceIds';
import type { AppData } from '../domain/records/appData';
import { indexById } from '../domain/records/recordLists';
import { removeDanglingLinks } from '../domain/reminders/reminderLinks';
import type { AppStore } from './AppStore';
import { commit } from './commit';
import { createProgressCallback, runExclusively } from './longTasks';
import { pickReminders } from './reminderChanges';
import { writeChange } from './writeChange';

const PURGED_DATES_PER_WRITE = 5;

/** Hides the reminders and cancels their alerts. `undoDeletion` brings them back until they are purged. */
export function deleteReminders(store: AppStore, reminderIds: string[]): boolean {
  return commit(store, (state) => {
    const deleted = pickReminders(state, reminderIds).map((reminder) => ({ ...reminder, deletedAt: state.now }));
    const reminders = { ...state.data.reminders };
    for (const { id } of deleted) delete reminders[id];
    return { data: { reminders, deletedReminders: [...state.data.deletedReminders, ...deleted] } };
  });
}

/** Brings back every deleted reminder, since quick deletes share one snackbar. */
export function undoDeletion(store: AppStore): boolean {
  return commit(store, ({ data }) => {
    const restored = data.deletedReminders.map(({ deletedAt, ...reminder }) => reminder);
    return { data: { reminders: { ...data.reminders, ...indexById(restored) }, deletedReminders: [] } };
  });
}

/** Returns when Undo ends, or null when nothing is deleted. Timers die with the process, so it derives from the data. */
export function getUndoDeadline({ deletedReminders }: AppData): number | null {
  const deletedAt = deletedReminders[deletedReminders.length - 1]?.deletedAt;
  return deletedAt === undefined ? null : deletedAt + UNDO_DURATION_MS;
}

/** Removes some rows of the purged reminders, and forgets those that have none left. */
function removeNextPurgedRows(store: AppStore): boolean {
  return writeChange(store, ({ data, history }) => {
    const index = data.purgedReminderIds.findIndex((id) => Object.keys(history.getIndex(id)).length > 0);
    const reminderId = data.purgedReminderIds[index];
    if (reminderId === undefined) return { data: { purgedReminderIds: [] } };
    const dates = listIndexDates(history.getIndex(reminderId)).slice(0, PURGED_DATES_PER_WRITE);
    const removedRowIds = dates.flatMap((date) => listReminderRowsOn(history, reminderId, date)).map(getRowId);
    // An index whose partitions are gone would otherwise never empty.
    const nextIndex = removedRowIds.length > 0 ? index : index + 1;
    return { data: { purgedReminderIds: data.purgedReminderIds.slice(nextIndex) }, removedRowIds };
  });
}

/** Removes the History of purged reminders in small writes. An interrupted run continues at the next launch. */
export function removePurgedHistory(store: AppStore): Promise<void> {
  return runExclusively(store, async () => {
    const onProgress = createProgressCallback();
    while (store.getState().data.purgedReminderIds.length > 0 && removeNextPurgedRows(store)) await onProgress(0);
  });
}

/** Ends Undo: removes the deleted reminders and the links to them at once, then their History. */
export async function purgeDeletedReminders(store: AppStore): Promise<void> {
  commit(store, ({ data }) => {
    if (data.deletedReminders.length === 0) return null;
    const purgedReminderIds = [...data.purgedReminderIds, ...data.deletedReminders.map(({ id }) => id)];
    return { data: { ...removeDanglingLinks(data), deletedReminders: [], purgedReminderIds } };
  });
  await removePurgedHistory(store);
}
