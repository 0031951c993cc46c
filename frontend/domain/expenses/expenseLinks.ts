import type { AppData } from '../records/appData';
import type { Expense } from '../records/expense';
import type { Reminder } from '../records/reminder';

type LinkData = Pick<AppData, 'expenses' | 'reminders' | 'deletedReminders'>;

/** Lists the reminders that the expense `expenseId` can link to. A reminder has at most one expense. */
export function listLinkableReminders(
  { expenses, reminders }: Pick<AppData, 'expenses' | 'reminders'>,
  expenseId: string,
): Reminder[] {
  const linkedIds = new Set(expenses.filter(({ id }) => id !== expenseId).map(({ reminderId }) => reminderId));
  return Object.values(reminders).filter(({ id, type }) => type !== 'health' && !linkedIds.has(id));
}

/** Returns `expense` without its link when the reminder is purged or belongs to another expense. */
export function removeInvalidLink(expense: Expense, { expenses, reminders, deletedReminders }: LinkData): Expense {
  const { reminderId } = expense;
  if (reminderId === undefined) return expense;
  const exists = reminderId in reminders || deletedReminders.some(({ id }) => id === reminderId);
  const isTaken = expenses.some((other) => other.id !== expense.id && other.reminderId === reminderId);
  return exists && !isTaken ? expense : { ...expense, reminderId: undefined };
}
