import { z } from 'zod';

import { createMoneyInputSchema, toMoneyInput, type MoneyInput } from '../money/moneyInput';
import { expenseSchema, type Expense, type ExpensePeriod } from '../records/expense';
import type { Money } from '../records/fields';
import type { Reminder } from '../records/reminder';
import { findExpensePeriod, getFirstRuleDate } from './dueDates';

export const DEFAULT_EXPENSE_ICON = 'receipt-text';

/** `new` denotes a reminder that the Editor creates once the expense is saved. */
export type ReminderChoice = { type: 'none' } | { type: 'new' } | { type: 'existing'; reminderId: string };

export interface ExpenseFormValues {
  name: string;
  price: MoneyInput;
  /** Null until the user chooses, when the linked reminder's schedule matches no period. */
  period: ExpensePeriod | null;
  firstDueDate: string;
  icon: string;
  reminder: ReminderChoice;
  /** Applies only when `buildRescheduledDraft` returns a draft. */
  reschedulesReminder: boolean;
}

export type ValidExpenseForm = Omit<Expense, 'id' | 'reminderId'> &
  Pick<ExpenseFormValues, 'reminder' | 'reschedulesReminder'>;

/** What a form starts from: the expense to edit, or the reminder and price that a new expense is offered for. */
export interface ExpenseFormSource {
  expense?: Expense;
  reminder?: Reminder;
  price?: Money;
}

interface FormDefaults {
  today: string;
  currency: string;
  locale: string;
}

export function createExpenseFormSchema(locale: string): z.ZodType<ValidExpenseForm, ExpenseFormValues> {
  const { name, period, firstDueDate, icon } = expenseSchema.shape;
  return z.object({
    name,
    price: createMoneyInputSchema(locale),
    period: period.nullable().pipe(period),
    firstDueDate,
    icon: icon.unwrap(),
    reminder: z.custom<ReminderChoice>(),
    reschedulesReminder: z.boolean(),
  });
}

export function toExpenseFormValues(
  { expense, reminder, price }: ExpenseFormSource,
  { today, currency, locale }: FormDefaults,
): ExpenseFormValues {
  const reminderId = expense?.reminderId ?? reminder?.id;
  return {
    name: expense?.name ?? reminder?.title ?? '',
    price: toMoneyInput(price ?? expense?.price, currency, locale),
    period: expense?.period ?? (reminder ? (findExpensePeriod(reminder) ?? null) : 'monthly'),
    firstDueDate: expense?.firstDueDate ?? (reminder ? getFirstRuleDate(reminder) : today),
    icon: expense?.icon ?? DEFAULT_EXPENSE_ICON,
    reminder: reminderId ? { type: 'existing', reminderId } : { type: 'none' },
    reschedulesReminder: true,
  };
}

export function toExpense(id: string, { reminder, reschedulesReminder, ...fields }: ValidExpenseForm): Expense {
  return reminder.type === 'existing' ? { id, ...fields, reminderId: reminder.reminderId } : { id, ...fields };
}
