import { summarizeExpenses } from '../../../domain/expenses/summarizeExpenses';
import type { Expense, ExpensePeriod } from '../../../domain/records/expense';
import { buildExpense, TODAY } from '../../support/builders';

function buildBill(amount: number, period: ExpensePeriod, firstDueDate = TODAY, currency = 'EUR') {
  return buildExpense({ price: { amount, currency }, period, firstDueDate });
}

function summarizeBills(expenses: Expense[], today = TODAY) {
  return summarizeExpenses({ expenses, monthlyIncome: null }, today);
}

test.each([
  [10_000, 'yearly', 833, 10_000],
  [1_000, 'weekly', 4_333, 52_000],
  [13_500, 'quarterly', 4_500, 54_000],
  [5_000, 'monthly', 5_000, 60_000],
] as const)('%d %s is %d a month and %d a year', (amount, period, monthlyAmount, yearlyAmount) => {
  expect(summarizeBills([buildBill(amount, period)])).toMatchObject([{ monthlyAmount, yearlyAmount }]);
});

test('fractions are summed before rounding', () => {
  const expenses = Array.from({ length: 3 }, () => buildBill(10_000, 'yearly'));

  expect(summarizeBills(expenses)).toMatchObject([{ monthlyAmount: 2_500 }]);
});

test.each([
  ['2027-02-10', 5_000],
  ['2027-03-31', 65_000],
])('50 a month plus 600 each March averages 100, and on %s the month has %d due', (today, dueThisMonthAmount) => {
  const expenses = [buildBill(5_000, 'monthly', '2026-01-05'), buildBill(60_000, 'yearly', '2026-03-20')];

  expect(summarizeBills(expenses, today)).toMatchObject([{ monthlyAmount: 10_000, dueThisMonthAmount }]);
});

test('a weekly bill is due five times in a month with five of its weekday', () => {
  expect(summarizeBills([buildBill(1_000, 'weekly', '2027-02-01')])).toMatchObject([{ dueThisMonthAmount: 5_000 }]);
});

test('only the currency of the income has a remainder, and it comes first', () => {
  const expenses = [buildBill(3_000, 'monthly', TODAY, 'USD'), buildBill(5_000, 'monthly')];

  const summaries = summarizeExpenses({ expenses, monthlyIncome: { amount: 4_000, currency: 'EUR' } }, TODAY);

  expect(summaries.map(({ currency, income }) => [currency, income?.remainderAmount])).toEqual([
    ['EUR', -1_000],
    ['USD', undefined],
  ]);
});

test('an income without bills in its currency remains whole', () => {
  const summaries = summarizeExpenses({ expenses: [], monthlyIncome: { amount: 4_000, currency: 'EUR' } }, TODAY);

  expect(summaries).toMatchObject([{ monthlyAmount: 0, income: { remainderAmount: 4_000 } }]);
});
