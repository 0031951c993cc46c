import type { Expense } from '../records/expense';
import type { Money } from '../records/fields';
import type { Reminder } from '../records/reminder';

export function findLinkedExpense(expenses: readonly Expense[], reminderId: string): Expense | undefined {
  return expenses.find((expense) => expense.reminderId === reminderId);
}

/** Returns what an occurrence of `reminder` costs: the price of its linked expense, or else of its renewal. */
export function findReminderPrice(expenses: readonly Expense[], reminder: Reminder): Money | undefined {
  return findLinkedExpense(expenses, reminder.id)?.price ?? reminder.renewal?.price;
}
