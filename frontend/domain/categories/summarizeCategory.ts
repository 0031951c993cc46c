import type { Occurrence, OccurrenceContext } from '../occurrences/Occurrence';
import type { AppData } from '../records/appData';
import type { Reminder } from '../records/reminder';
import { getReminderStatus, type ReminderStatus } from './reminderStatus';

export const REMINDER_GROUPS = ['overdue', 'upcoming', 'paused', 'finished'] as const;

export type CategorizedData = Pick<AppData, 'reminders' | 'categories'>;

export interface CategoryEntry {
  reminder: Reminder;
  status: ReminderStatus;
}

export interface CategorySummary {
  reminderCount: number;
  /** Overdue and upcoming reminders are ordered by due time, the others by their last change, newest first. */
  groups: Record<ReminderStatus['type'], CategoryEntry[]>;
  nextOccurrence: Occurrence | undefined;
}

/** A null `categoryId` lists the reminders that belong to none of `categories`. */
export function listCategoryReminders(
  { reminders, categories }: CategorizedData,
  categoryId: string | null,
): Reminder[] {
  if (categoryId !== null) return Object.values(reminders).filter((reminder) => reminder.categoryId === categoryId);
  const categoryIds = new Set(categories.map(({ id }) => id));
  return Object.values(reminders).filter((reminder) => !categoryIds.has(reminder.categoryId ?? ''));
}

/** True when the category `categoryId` has reminders, and another category exists to move them to. */
export function canMoveReminders(data: CategorizedData, categoryId: string | null): boolean {
  return data.categories.some(({ id }) => id !== categoryId) && listCategoryReminders(data, categoryId).length > 0;
}

function getSortKey({ reminder, status }: CategoryEntry): number {
  return 'occurrence' in status ? status.occurrence.dueAt : -reminder.updatedAt;
}

export function summarizeCategory(
  data: CategorizedData,
  categoryId: string | null,
  context: OccurrenceContext,
): CategorySummary {
  const entries = listCategoryReminders(data, categoryId)
    .map((reminder) => ({ reminder, status: getReminderStatus(reminder, context) }))
    .sort((first, second) => getSortKey(first) - getSortKey(second));
  const groups: CategorySummary['groups'] = { overdue: [], upcoming: [], paused: [], finished: [] };
  for (const entry of entries) groups[entry.status.type].push(entry);
  const nextStatus = groups.upcoming[0]?.status;
  const nextOccurrence = nextStatus?.type === 'upcoming' ? nextStatus.occurrence : undefined;
  return { reminderCount: entries.length, groups, nextOccurrence };
}
