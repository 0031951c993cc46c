import { buildBriefing } from '../../domain/briefing/buildBriefing';
import { getNextDueDate } from '../../domain/expenses/dueDates';
import { getDueDateSource } from '../../domain/expenses/linkedSchedules';
import type { Expense } from '../../domain/records/expense';
import type { ReminderDraft } from '../../domain/records/reminder';
import { addExpenseForReminder, rescheduleLinkedReminder, saveExpense } from '../../store/expenseActions';
import { endReminder } from '../../store/reminderActions';
import { buildExpense } from '../support/builders';
import { launchTestStore, type TestStore } from '../support/launchTestStore';

const SCHEDULE = { startDate: '2027-03-15', recurrence: 'monthly' } as const;

let app: TestStore;
let reminderId: string;
let expense: Expense;

beforeEach(async () => {
  app = await launchTestStore();
});

/** Stores a monthly bill that is due on the 15th, and its reminder. */
function addLinkedRecords(reminderFields: Partial<ReminderDraft> = {}) {
  reminderId = app.addReminder({ ...SCHEDULE, ...reminderFields });
  expense = buildExpense({ firstDueDate: '2027-01-15', reminderId });
  saveExpense(app.store, expense);
}

function getData() {
  return app.store.getState().data;
}

describe('editing a reminder', () => {
  test('moves the bill that had the same dates', () => {
    addLinkedRecords();

    app.editReminder(reminderId, { startDate: '2027-03-20' });

    expect(getData().expenses).toEqual([{ ...expense, firstDueDate: '2027-03-20' }]);
  });

  test('leaves nothing due in the briefing on the previous date', () => {
    addLinkedRecords();

    app.editReminder(reminderId, { startDate: '2027-03-20' });

    expect(buildBriefing(getData(), app.store.getState()).dueTotals).toEqual([]);
  });

  test.each([
    ['the reminder was earlier than the bill', { startDate: '2027-03-12' }, { startDate: '2027-03-11' }],
    ['only the title changes', {}, { title: 'Fibre' }],
    ['the period changes', {}, { startDate: '2027-03-20', recurrence: 'weekly' }],
  ] as const)('keeps the bill when %s', (_name, initialFields, editedFields) => {
    addLinkedRecords(initialFields);

    app.editReminder(reminderId, editedFields);

    expect(getData().expenses).toEqual([expense]);
  });

  test('accepting a price for a new period gives the bill that period', () => {
    addLinkedRecords();
    app.editReminder(reminderId, { startDate: '2027-09-01', recurrence: 'yearly' });
    const price = { amount: 55_000, currency: 'EUR' };

    addExpenseForReminder(app.store, reminderId, price);

    expect(getData().expenses).toEqual([{ ...expense, price, period: 'yearly', firstDueDate: '2027-09-01' }]);
  });
});

test.each([
  ['the last day', { startDate: '2027-02-28', monthlyRule: 'lastDay' }, '2027-03-31'],
  ['the first Monday', { startDate: '2027-03-01', monthlyRule: { ordinal: 1, weekday: 1 } }, '2027-04-05'],
] as const)('the bill of a reminder on %s of the month is next due on that day', (_name, fields, expected) => {
  reminderId = app.addReminder({ ...SCHEDULE, ...fields });
  addExpenseForReminder(app.store, reminderId, { amount: 5_000, currency: 'EUR' });

  const source = getDueDateSource(getData().expenses[0]!, app.getReminder(reminderId));

  expect(getNextDueDate(source, '2027-03-02')).toBe(expected);
});

describe('editing a bill', () => {
  function editExpense(fields: Partial<Expense>) {
    saveExpense(app.store, { ...expense, ...fields });
    rescheduleLinkedReminder(app.store, expense, { ...expense, ...fields });
  }

  test.each([
    [{ firstDueDate: '2027-01-12' }, { startDate: '2027-03-12', interval: 1 }],
    [{ period: 'quarterly' }, { startDate: '2027-04-15', interval: 3 }],
  ] as const)('to %j gives the reminder that had the same dates %j', (fields, expected) => {
    addLinkedRecords({ monthlyRule: { monthDay: 15 } });

    editExpense(fields);

    expect(getData().reminders[reminderId]).toMatchObject({ ...expected, monthlyRule: undefined });
  });

  test.each([
    ['was earlier than the bill', { startDate: '2027-03-12' }],
    ['ends before the next due date', { endDate: '2027-03-16' }],
  ])('keeps a reminder that %s', (_name, reminderFields) => {
    addLinkedRecords(reminderFields);
    const expected = getData().reminders;

    editExpense({ firstDueDate: '2027-03-20' });

    expect(getData().reminders).toEqual(expected);
  });

  test('to another period keeps the schedule of a renewal', () => {
    addLinkedRecords({ type: 'renewal' });
    const expected = getData().reminders;

    editExpense({ period: 'weekly' });

    expect(getData().reminders).toEqual(expected);
  });

  test('does not resume an ended series', () => {
    addLinkedRecords();
    endReminder(app.store, reminderId);

    editExpense({ firstDueDate: '2027-03-20' });

    expect(getData().reminders[reminderId]?.endedAt).toBeDefined();
  });
});
