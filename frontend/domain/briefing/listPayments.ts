import { listDueDates } from '../expenses/dueDates';
import { getDueDateSource } from '../expenses/linkedSchedules';
import { listSlots } from '../occurrences/listSlots';
import type { AppData } from '../records/appData';
import type { Expense } from '../records/expense';
import type { Money } from '../records/fields';
import type { Reminder, RemindersById } from '../records/reminder';
import { listScheduleDates } from '../recurrence/listScheduleDates';
import type { DateRange } from '../time/dates';

/** One due date of a bill or of a renewal. */
export interface Payment {
  id: string;
  title: string;
  date: string;
  /** A renewal may have none. */
  price?: Money;
  expense?: Expense;
  reminderId?: string;
}

function listExpensePayments(expense: Expense, reminders: RemindersById, range: DateRange): Payment[] {
  const { id, name, price, reminderId } = expense;
  const reminder = reminderId === undefined ? undefined : reminders[reminderId];
  return listDueDates(getDueDateSource(expense, reminder), range).map((date) => ({
    id: `${id}|${date}`,
    title: name,
    date,
    price,
    expense,
    reminderId,
  }));
}

function listRenewalDates(reminder: Reminder, range: DateRange): string[] {
  if (!reminder.renewal?.noticePeriod) return [...new Set(listSlots(reminder, range).map(({ date }) => date))];
  // The slots are the last days to cancel; the price is due on the schedule's own dates.
  return reminder.endedAt === undefined ? listScheduleDates(reminder, range) : [];
}

function listRenewalPayments(reminder: Reminder, range: DateRange): Payment[] {
  const { id, title, renewal } = reminder;
  return listRenewalDates(reminder, range).map((date) => ({
    id: `${id}|${date}`,
    title,
    date,
    price: renewal?.price,
    reminderId: id,
  }));
}

/** Lists the bills and renewals due within `range`. A renewal that has a linked expense is due as that expense. */
export function listPayments(
  { expenses, reminders }: Pick<AppData, 'expenses' | 'reminders'>,
  range: DateRange,
): Payment[] {
  const linkedReminderIds = new Set(expenses.map(({ reminderId }) => reminderId));
  const renewals = Object.values(reminders).filter(({ id, type }) => type === 'renewal' && !linkedReminderIds.has(id));
  return [
    ...expenses.flatMap((expense) => listExpensePayments(expense, reminders, range)),
    ...renewals.flatMap((reminder) => listRenewalPayments(reminder, range)),
  ];
}
