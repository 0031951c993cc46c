import { z } from 'zod';

import { toSingleLine } from '../checklist/checklistText';
import type { AppData } from '../records/appData';
import { CATEGORY_COLORS, categorySchema, type Category, type CategoryColor } from '../records/category';
import { indexById, removeRecord } from '../records/recordLists';
import type { Reminder } from '../records/reminder';
import { foldText } from '../text/foldText';

export type CategoryFields = Omit<Category, 'id'>;

/** A name that equals one of `usedNames`, ignoring case and accents, fails with the code `duplicateName`. */
export function createCategoryFormSchema(usedNames: readonly string[]): z.ZodType<CategoryFields, CategoryFields> {
  const foldedNames = usedNames.map((name) => foldText(toSingleLine(name)));
  return categorySchema.omit({ id: true }).extend({
    name: z
      .string()
      .transform(toSingleLine)
      .pipe(categorySchema.shape.name)
      .refine((name) => !foldedNames.includes(foldText(name)), 'duplicateName'),
  });
}

/** Returns the first of the colours that the fewest `categories` use. */
export function findLeastUsedColor(categories: readonly Category[]): CategoryColor {
  const countUses = (color: CategoryColor): number => categories.filter((category) => category.color === color).length;
  return CATEGORY_COLORS.reduce((leastUsed, color) => (countUses(color) < countUses(leastUsed) ? color : leastUsed));
}

/** Removes the category and uncategorises its reminders, including those that Undo can still bring back. */
export function removeCategory(data: AppData, categoryId: string): Partial<AppData> {
  const clearCategory = (reminder: Reminder): Reminder =>
    reminder.categoryId === categoryId ? { ...reminder, categoryId: undefined } : reminder;
  return {
    categories: removeRecord(data.categories, categoryId),
    reminders: indexById(Object.values(data.reminders).map(clearCategory)),
    deletedReminders: data.deletedReminders.map(clearCategory),
  };
}
