import { findExpensePeriod, getFirstRuleDate } from '../domain/expenses/dueDates';
import { removeInvalidLink } from '../domain/expenses/expenseLinks';
import { buildRescheduledDraft } from '../domain/expenses/linkedSchedules';
import { findLinkedExpense } from '../domain/radar/findReminderPrice';
import type { Expense } from '../domain/records/expense';
import type { Money } from '../domain/records/fields';
import { removeRecord, upsertRecord } from '../domain/records/recordLists';
import { toLocalDate } from '../domain/time/timeZones';
import type { AppStore } from './AppStore';
import { commit } from './commit';
import { updateReminder } from './reminderActions';

/** Adds `expense`, or replaces the one with its ID. It also undoes `deleteExpense`. */
export function saveExpense(store: AppStore, expense: Expense): boolean {
  return commit(store, ({ data }) => ({
    data: { expenses: upsertRecord(data.expenses, removeInvalidLink(expense, data)) },
  }));
}

/** Applies the edit from `previousExpense` to `expense` to the linked reminder. Returns false when the write failed. */
export function rescheduleLinkedReminder(store: AppStore, previousExpense: Expense, expense: Expense): boolean {
  const { data, now, timeZone } = store.getState();
  const reminder = expense.reminderId === undefined ? undefined : data.reminders[expense.reminderId];
  const draft = reminder && buildRescheduledDraft(reminder, previousExpense, expense, toLocalDate(now, timeZone));
  return !draft || updateReminder(store, reminder.id, draft);
}

/** A linked reminder stays. */
export function deleteExpense(store: AppStore, expenseId: string): boolean {
  return commit(store, ({ data }) => ({ data: { expenses: removeRecord(data.expenses, expenseId) } }));
}

export function setMonthlyIncome(store: AppStore, monthlyIncome: Money | null): boolean {
  return commit(store, () => ({ data: { monthlyIncome } }));
}

/**
 * Adds an expense with the reminder's schedule, or updates the one already linked to it. `price` is for one period of
 * the reminder, so a linked expense with another period also takes that schedule. Returns false when the write failed,
 * or when `findExpensePeriod` finds no period for a new expense: the `ExpenseForm` route then asks for one.
 */
export function addExpenseForReminder(store: AppStore, reminderId: string, price: Money): boolean {
  const { expenses, reminders } = store.getState().data;
  const reminder = reminders[reminderId];
  if (!reminder) return false;
  const period = findExpensePeriod(reminder);
  const schedule = period && { period, firstDueDate: getFirstRuleDate(reminder) };

  const linkedExpense = findLinkedExpense(expenses, reminderId);
  if (linkedExpense) {
    return saveExpense(store, { ...linkedExpense, price, ...(period !== linkedExpense.period && schedule) });
  }
  if (!schedule) return false;
  const id = store.services.device.createUuid();
  return saveExpense(store, { id, name: reminder.title, price, ...schedule, reminderId });
}
