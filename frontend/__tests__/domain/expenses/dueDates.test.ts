import { findExpensePeriod, getNextDueDate, toReminderRule } from '../../../domain/expenses/dueDates';
import { buildDraft, buildExpense } from '../../support/builders';

test.each([
  ['monthly', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['monthly', '2027-01-31', '2027-03-01', '2027-03-31'],
  ['monthly', '2027-01-10', '2027-03-10', '2027-03-10'],
  ['weekly', '2027-03-02', '2027-03-10', '2027-03-16'],
  ['quarterly', '2026-11-30', '2026-12-01', '2027-02-28'],
  ['yearly', '2028-02-29', '2028-03-01', '2029-02-28'],
  ['yearly', '2030-06-01', '2027-03-10', '2030-06-01'],
] as const)('%s from %s, on %s, is next due on %s', (period, firstDueDate, today, expected) => {
  expect(getNextDueDate({ period, firstDueDate }, today)).toBe(expected);
});

test.each([
  [{ recurrence: 'weekly' }, 'weekly'],
  [{ recurrence: 'monthly' }, 'monthly'],
  [{ recurrence: 'monthly', interval: 3 }, 'quarterly'],
  [{ recurrence: 'monthly', interval: 12 }, 'yearly'],
  [{ recurrence: 'yearly' }, 'yearly'],
  [{ recurrence: 'none' }, undefined],
  [{ recurrence: 'monthly', interval: 6 }, undefined],
  [{ recurrence: 'monthly', monthlyRule: { ordinal: 5, weekday: 1 } }, undefined],
] as const)('the schedule %j has the period %s', (fields, expected) => {
  expect(findExpensePeriod(buildDraft(fields))).toBe(expected);
});

test('a schedule with two weekdays has no period', () => {
  expect(findExpensePeriod(buildDraft({ recurrence: 'weekly', weekdays: [1, 4] }))).toBeUndefined();
});

test('the reminder of a quarterly bill starts on its next due date', () => {
  const expense = buildExpense({ period: 'quarterly', firstDueDate: '2027-01-15' });

  expect(toReminderRule(expense, '2027-03-10')).toEqual({
    startDate: '2027-04-15',
    recurrence: 'monthly',
    interval: 3,
  });
});

test('the reminder of a bill on the 31st does not move to the 28th', () => {
  const expense = buildExpense({ firstDueDate: '2027-01-31' });

  expect(toReminderRule(expense, '2027-02-10').startDate).toBe('2027-01-31');
});
