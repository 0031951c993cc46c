import { EXPENSE_PERIODS, type Expense, type ExpensePeriod } from '../records/expense';
import type { DateRule, MonthlyRule } from '../records/schedule';
import { listScheduleDates } from '../recurrence/listScheduleDates';
import { addDays, maxDate, splitDate, type DateRange } from '../time/dates';

type Repetition = Pick<DateRule, 'recurrence' | 'interval'>;
export type DueDateSource = Pick<Expense, 'period' | 'firstDueDate'> & Pick<DateRule, 'monthlyRule'>;

const REPETITIONS: Record<ExpensePeriod, Repetition> = {
  weekly: { recurrence: 'weekly', interval: 1 },
  monthly: { recurrence: 'monthly', interval: 1 },
  quarterly: { recurrence: 'monthly', interval: 3 },
  yearly: { recurrence: 'yearly', interval: 1 },
};

/** The longest gap between two due dates. A weekday rule, such as the first Monday, rounds months up to whole weeks. */
const MAX_PERIOD_DAYS: Record<ExpensePeriod, number> = { weekly: 7, monthly: 35, quarterly: 98, yearly: 366 };

function toDateRule({ period, firstDueDate, monthlyRule }: DueDateSource): DateRule {
  const { recurrence, interval } = REPETITIONS[period];
  return { startDate: firstDueDate, recurrence, interval, monthlyRule };
}

export function listDueDates(expense: DueDateSource, range: DateRange): string[] {
  return listScheduleDates(toDateRule(expense), range);
}

/** Returns the first due date on or after `today`. */
export function getNextDueDate(expense: DueDateSource, today: string): string {
  const fromDate = maxDate(today, expense.firstDueDate);
  return listDueDates(expense, { fromDate, toDate: addDays(fromDate, MAX_PERIOD_DAYS[expense.period]) })[0]!;
}

/** Most months have no fifth such weekday. */
function isFifthWeekday(rule: MonthlyRule | undefined): boolean {
  return typeof rule === 'object' && 'ordinal' in rule && rule.ordinal === 5;
}

/** Returns the period that repeats as `rule` does, or undefined when none does, as for a one-off reminder. */
export function findExpensePeriod(
  rule: Repetition & Pick<DateRule, 'weekdays' | 'monthlyRule'>,
): ExpensePeriod | undefined {
  if (isFifthWeekday(rule.monthlyRule)) return undefined;
  if (rule.recurrence === 'monthly' && rule.interval === 12) return 'yearly';
  if (rule.recurrence === 'weekly' && (rule.weekdays?.length ?? 1) > 1) return undefined;
  return EXPENSE_PERIODS.find(
    (period) => REPETITIONS[period].recurrence === rule.recurrence && REPETITIONS[period].interval === rule.interval,
  );
}

/** Returns the first date of `rule`, which a weekday or a monthly rule can put after its start date. */
export function getFirstRuleDate(rule: DateRule): string {
  const range = { fromDate: rule.startDate, toDate: addDays(rule.startDate, MAX_PERIOD_DAYS.yearly) };
  return listScheduleDates(rule, range)[0] ?? rule.startDate;
}

/** Returns the rule of a reminder that falls on the due dates of `expense` from `today` on. */
export function toReminderRule(expense: DueDateSource, today: string): DateRule {
  const rule = toDateRule(expense);
  const nextDueDate = getNextDueDate(expense, today);
  // A date that was clamped to a short month would move every later one, so the original start date stays.
  const isClamped = rule.recurrence !== 'weekly' && splitDate(nextDueDate).day !== splitDate(rule.startDate).day;
  return { ...rule, startDate: isClamped ? rule.startDate : nextDueDate };
}
