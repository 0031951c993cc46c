import { findLeastUsedColor } from '../categories/categoryRules';
import { getOrCreate } from '../getOrCreate';
import type { OccurrenceContext } from '../occurrences/Occurrence';
import type { AppData } from '../records/appData';
import type { Category } from '../records/category';
import { indexById } from '../records/recordLists';
import type { Reminder, RemindersById } from '../records/reminder';
import { removeDanglingLinks } from '../reminders/reminderLinks';
import { createReminder } from '../reminders/saveReminder';
import { foldText } from '../text/foldText';
import type { ImportableEntry, ImportEntry } from './ImportEntry';

const IMPORTED_CATEGORY_ICON = 'tag';

export interface ImportedRecords {
  reminders: Reminder[];
  categories: Category[];
}

/** Marks the entries that one of `reminders` came from, and those that repeat an earlier one of `entries`. */
export function markDuplicates(entries: readonly ImportEntry[], reminders: RemindersById): ImportEntry[] {
  const knownKeys = new Set(Object.values(reminders).map(({ importKey }) => importKey));
  return entries.map((entry) => {
    if (entry.status !== 'importable') return entry;
    if (knownKeys.has(entry.importKey)) return { status: 'duplicate', title: entry.title };
    knownKeys.add(entry.importKey);
    return entry;
  });
}

export function countReminders(entries: readonly ImportableEntry[]): number {
  return entries.reduce((count, entry) => count + entry.seriesList.length, 0);
}

/** Creates the reminders of the `entries` that `data` lacks, and the categories that no existing name matches. */
export function createImportedRecords(
  entries: readonly ImportableEntry[],
  data: AppData,
  context: OccurrenceContext,
  createId: () => string,
): ImportedRecords {
  const categories = [...data.categories];
  const categoryIdsByName = new Map(categories.map(({ id, name }) => [foldText(name), id]));
  const resolveCategoryId = (name: string): string =>
    getOrCreate(categoryIdsByName, foldText(name), () => {
      const id = createId();
      categories.push({ id, name, color: findLeastUsedColor(categories), icon: IMPORTED_CATEGORY_ICON });
      return id;
    });

  const reminders = markDuplicates(entries, data.reminders).flatMap((entry) => {
    if (entry.status !== 'importable') return [];
    const { title, notes, alertOffsetsMin, importKey } = entry;
    const categoryId = entry.categoryName === undefined ? undefined : resolveCategoryId(entry.categoryName);
    return entry.seriesList.map(({ excludedDates, addedSlots, ...schedule }) => {
      const checklist = entry.checklistTexts.map((text) => ({ id: createId(), text, done: false }));
      const draft = { ...schedule, type: 'standard' as const, title, notes, alertOffsetsMin, categoryId, checklist };
      return createReminder(createId(), draft, context, { excludedDates, addedSlots, importKey });
    });
  });
  return { reminders, categories: categories.slice(data.categories.length) };
}

/** Removes `imported` from `data`. A category that another reminder has joined since stays. */
export function removeImportedRecords(data: AppData, imported: ImportedRecords): Partial<AppData> {
  const importedReminders = indexById(imported.reminders);
  const importedCategories = indexById(imported.categories);
  const remaining = Object.values(data.reminders).filter(({ id }) => !importedReminders[id]);
  const usedCategoryIds = new Set([...remaining, ...data.deletedReminders].map(({ categoryId }) => categoryId));
  const reminders = indexById(remaining);
  return {
    ...removeDanglingLinks({ ...data, reminders: { ...reminders, ...indexById(data.deletedReminders) } }),
    reminders,
    categories: data.categories.filter(({ id }) => !importedCategories[id] || usedCategoryIds.has(id)),
    purgedReminderIds: [...data.purgedReminderIds, ...Object.keys(data.reminders).filter((id) => !reminders[id])],
  };
}
