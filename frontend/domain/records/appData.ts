import { z } from 'zod';

import { categorySchema } from './category';
import { expenseSchema } from './expense';
import { hasUniqueIds, idSchema, moneySchema } from './fields';
import { procedureSchema, shoppingListSchema, tripSchema } from './lists';
import { reminderSchema, type RemindersById } from './reminder';
import { settingsSchema, type Language } from './settings';

/** The records that a backup holds besides reminders and History. */
export const collectionsShape = {
  settings: settingsSchema,
  categories: z.array(categorySchema).refine(hasUniqueIds, 'duplicateId'),
  expenses: z.array(expenseSchema).refine(hasUniqueIds, 'duplicateId'),
  monthlyIncome: moneySchema.nullable(),
  shoppingLists: z.array(shoppingListSchema).refine(hasUniqueIds, 'duplicateId'),
  trips: z.array(tripSchema).refine(hasUniqueIds, 'duplicateId'),
  procedures: z.array(procedureSchema).refine(hasUniqueIds, 'duplicateId'),
};

/** The parts of `AppData` that are stored as one value each. */
export const storedValuesShape = {
  ...collectionsShape,
  /** Deleted reminders that Undo can still bring back. */
  deletedReminders: z.array(reminderSchema),
  /** Purged reminders whose History rows are still being removed. */
  purgedReminderIds: z.array(idSchema),
};

export type StoredValues = z.infer<z.ZodObject<typeof storedValuesShape>>;

/** All of the user's records except History, which is read on demand. */
export interface AppData extends StoredValues {
  reminders: RemindersById;
}

export function createEmptyData(language: Language): AppData {
  return {
    settings: {
      themeId: 'green-light',
      followsSystemAppearance: true,
      language,
      snoozeMin: 10,
      hasCompletedOnboarding: false,
      aiConsentLog: [],
    },
    categories: [],
    expenses: [],
    monthlyIncome: null,
    shoppingLists: [],
    trips: [],
    procedures: [],
    deletedReminders: [],
    purgedReminderIds: [],
    reminders: {},
  };
}

/** Tells whether `data` holds anything besides settings and categories. */
export function hasUserRecords({ reminders, expenses, shoppingLists, trips, procedures }: AppData): boolean {
  return [Object.keys(reminders), expenses, shoppingLists, trips, procedures].some((records) => records.length > 0);
}
