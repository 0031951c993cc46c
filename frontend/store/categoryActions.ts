import { removeCategory, type CategoryFields } from '../domain/categories/categoryRules';
import { upsertRecord } from '../domain/records/recordLists';
import type { AppStore } from './AppStore';
import { commit } from './commit';
import { applyRule, pickReminders } from './reminderChanges';

/** Updates the category `categoryId`, or adds one without it. Returns its ID, or null when the write failed. */
export function saveCategory(
  store: AppStore,
  fields: CategoryFields,
  categoryId = store.services.device.createUuid(),
): string | null {
  const isStored = commit(store, ({ data }) => ({
    data: { categories: upsertRecord(data.categories, { id: categoryId, ...fields }) },
  }));
  return isStored ? categoryId : null;
}

export function deleteCategory(store: AppStore, categoryId: string): boolean {
  return commit(store, ({ data }) => ({ data: removeCategory(data, categoryId) }));
}

/** An undefined `categoryId` uncategorises the reminders. */
export function moveReminders(store: AppStore, reminderIds: string[], categoryId: string | undefined): boolean {
  return commit(store, (state) =>
    applyRule(state, pickReminders(state, reminderIds), (reminder) => ({ reminder: { ...reminder, categoryId } })),
  );
}
