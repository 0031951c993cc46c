import { getOrCreate } from '../getOrCreate';
import type { AppData } from '../records/appData';
import type { Expense, ExpensePeriod } from '../records/expense';
import { getMonthRange } from '../time/dates';
import { listDueDates } from './dueDates';

const PAYMENTS_PER_YEAR: Record<ExpensePeriod, number> = { weekly: 52, monthly: 12, quarterly: 4, yearly: 1 };

/** Amounts are in the minor unit of `currency`. */
export interface CurrencySummary {
  currency: string;
  /** Sorted by yearly amount, descending. */
  expenses: Expense[];
  monthlyAmount: number;
  yearlyAmount: number;
  /** What falls due in the current calendar month, as opposed to the average. */
  dueThisMonthAmount: number;
  /** Only in the income's currency. `remainderAmount` is negative when the bills exceed the income. */
  income?: { amount: number; remainderAmount: number };
}

/** A yearly amount is an exact integer, so sums use it and only `toMonthlyAmount` rounds. */
export function getYearlyAmount({ price, period }: Pick<Expense, 'price' | 'period'>): number {
  return price.amount * PAYMENTS_PER_YEAR[period];
}

export function toMonthlyAmount(yearlyAmount: number): number {
  return Math.round(yearlyAmount / 12);
}

function summarizeCurrency(currency: string, expenses: Expense[], today: string): CurrencySummary {
  const monthRange = getMonthRange(today);
  let yearlyAmount = 0;
  let dueThisMonthAmount = 0;
  for (const expense of expenses) {
    yearlyAmount += getYearlyAmount(expense);
    dueThisMonthAmount += expense.price.amount * listDueDates(expense, monthRange).length;
  }
  return {
    currency,
    expenses: [...expenses].sort((first, second) => getYearlyAmount(second) - getYearlyAmount(first)),
    monthlyAmount: toMonthlyAmount(yearlyAmount),
    yearlyAmount,
    dueThisMonthAmount,
  };
}

/** Returns one summary a currency: the income's first, even without bills, then by number of bills. */
export function summarizeExpenses(
  { expenses, monthlyIncome }: Pick<AppData, 'expenses' | 'monthlyIncome'>,
  today: string,
): CurrencySummary[] {
  const expensesByCurrency = new Map<string, Expense[]>();
  for (const expense of expenses) getOrCreate(expensesByCurrency, expense.price.currency, () => []).push(expense);
  const otherSummaries = [...expensesByCurrency]
    .filter(([currency]) => currency !== monthlyIncome?.currency)
    .map(([currency, currencyExpenses]) => summarizeCurrency(currency, currencyExpenses, today))
    .sort((first, second) => second.expenses.length - first.expenses.length);
  if (!monthlyIncome) return otherSummaries;

  const { amount, currency } = monthlyIncome;
  const summary = summarizeCurrency(currency, expensesByCurrency.get(currency) ?? [], today);
  return [{ ...summary, income: { amount, remainderAmount: amount - summary.monthlyAmount } }, ...otherSummaries];
}
