import { findExpensePeriod, getFirstRuleDate } from '../domain/expenses/dueDates';
import { removeInvalidLink } from '../domain/expenses/expenseLinks';
import { findLinkedExpense } from '../domain/radar/findReminderPrice';
import type { Expense } from '../domain/records/expense';
import type { Money } from '../domain/records/fields';
import { removeRecord, upsertRecord } from '../domain/records/recordLists';
import type { AppStore } from './AppStore';
import { commit } from './commit';

/** Adds `expense`, or replaces the one with its ID. It also undoes `deleteExpense`. */
export function saveExpense(store: AppStore, expense: Expense): boolean {
  return commit(store, ({ data }) => ({
    data: { expenses: upsertRecord(data.expenses, removeInvalidLink(expense, data)) },
  }));
}

/** A linked reminder stays. */
export function deleteExpense(store: AppStore, expenseId: string): boolean {
  return commit(store, ({ data }) => ({ data: { expenses: removeRecord(data.expenses, expenseId) } }));
}

export function setMonthlyIncome(store: AppStore, monthlyIncome: Money | null): boolean {
  return commit(store, () => ({ data: { monthlyIncome } }));
}

/**
 * Adds an expense that follows the reminder's schedule, or updates the price of the one already linked to it. Returns
 * false when the write failed, or when `findExpensePeriod` finds no period: the `ExpenseForm` route then asks for one.
 */
export function addExpenseForReminder(store: AppStore, reminderId: string, price: Money): boolean {
  const { expenses, reminders } = store.getState().data;
  const linkedExpense = findLinkedExpense(expenses, reminderId);
  if (linkedExpense) return saveExpense(store, { ...linkedExpense, price });

  const reminder = reminders[reminderId];
  const period = reminder && findExpensePeriod(reminder);
  if (!period) return false;
  const id = store.services.device.createUuid();
  const firstDueDate = getFirstRuleDate(reminder);
  return saveExpense(store, { id, name: reminder.title, price, period, firstDueDate, reminderId });
}
