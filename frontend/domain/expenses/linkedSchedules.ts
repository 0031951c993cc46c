import { findLinkedExpense } from '../radar/findReminderPrice';
import type { AppData } from '../records/appData';
import type { Expense } from '../records/expense';
import type { Reminder, ReminderDraft } from '../records/reminder';
import type { DateRule } from '../records/schedule';
import { listScheduleDates } from '../recurrence/listScheduleDates';
import { toDraft } from '../reminders/reminderDrafts';
import { maxDate } from '../time/dates';
import { findExpensePeriod, getFirstRuleDate, listDueDates, toReminderRule, type DueDateSource } from './dueDates';

// An expense and its reminder each store a schedule, because a reminder may be set before the due date on purpose.
// An edit of one schedule applies to the other only when both had the same dates before it.

/** Compares the periods, and the first date on which both schedules have started. */
function hasSameDates(expense: DueDateSource, rule: DateRule): boolean {
  if (findExpensePeriod(rule) !== expense.period) return false;
  const date = maxDate(expense.firstDueDate, getFirstRuleDate(rule));
  const range = { fromDate: date, toDate: date };
  return listDueDates(expense, range).length > 0 && listScheduleDates(rule, range).length > 0;
}

/** An expense cannot store a rule such as "last day of the month", so it takes that of a reminder with the same dates. */
export function getDueDateSource(expense: DueDateSource, reminder: DateRule | undefined): DueDateSource {
  return reminder?.monthlyRule && hasSameDates(expense, reminder)
    ? { ...expense, monthlyRule: reminder.monthlyRule }
    : expense;
}

/**
 * Returns `expenses` as they are once the reminder `reminderId` has `editedRule`. A change of period is not applied,
 * because the price is for one period.
 */
export function rescheduleLinkedExpense(
  { expenses, reminders }: Pick<AppData, 'expenses' | 'reminders'>,
  reminderId: string,
  editedRule: DateRule,
): Expense[] {
  const reminder = reminders[reminderId];
  const linkedExpense = findLinkedExpense(expenses, reminderId);
  if (!reminder || !linkedExpense || !hasSameDates(linkedExpense, reminder)) return expenses;

  const firstDueDate = getFirstRuleDate(editedRule);
  const isDateUnchanged = firstDueDate === getFirstRuleDate(reminder);
  if (isDateUnchanged || findExpensePeriod(editedRule) !== linkedExpense.period) return expenses;
  return expenses.map((expense) => (expense === linkedExpense ? { ...expense, firstDueDate } : expense));
}

/** Returns the draft that puts `reminder` on the dates of `editedExpense`, or undefined when it keeps its schedule. */
export function buildRescheduledDraft(
  reminder: Reminder,
  previousExpense: Expense,
  editedExpense: DueDateSource,
  today: string,
): ReminderDraft | undefined {
  const hadSameDates = previousExpense.reminderId === reminder.id && hasSameDates(previousExpense, reminder);
  if (!hadSameDates || hasSameDates(editedExpense, reminder)) return undefined;
  // A contract renews at the same interval when it is paid in instalments.
  if (reminder.type === 'renewal' && editedExpense.period !== previousExpense.period) return undefined;

  const rule = toReminderRule(editedExpense, today);
  // A new schedule would resume an ended series, and cannot start after `endDate`.
  const hasEnded = reminder.endedAt !== undefined || (reminder.endDate ?? rule.startDate) < rule.startDate;
  return hasEnded ? undefined : { ...toDraft(reminder), ...rule, weekdays: undefined, monthlyRule: undefined };
}
