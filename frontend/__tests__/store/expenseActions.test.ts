import { deleteReminders, purgeDeletedReminders } from '../../store/deletionActions';
import { addExpenseForReminder, deleteExpense, saveExpense } from '../../store/expenseActions';
import { buildExpense } from '../support/builders';
import { launchTestStore, type TestStore } from '../support/launchTestStore';

const PRICE = { amount: 61_200, currency: 'EUR' };

let app: TestStore;

beforeEach(async () => {
  app = await launchTestStore();
});

function listExpenses() {
  return app.store.getState().data.expenses;
}

test('an expense survives a restart', async () => {
  const expense = buildExpense({ icon: 'wifi', reminderId: app.addReminder() });
  saveExpense(app.store, expense);

  await app.restart();

  expect(listExpenses()).toEqual([expense]);
});

test('the expense of a renewal is due on the renewal date, not on the last day to cancel', () => {
  const reminderId = app.addReminder({
    title: 'Insurance',
    type: 'renewal',
    startDate: '2027-09-01',
    recurrence: 'yearly',
    renewal: { noticePeriod: { amount: 3, unit: 'months' } },
  });

  addExpenseForReminder(app.store, reminderId, PRICE);

  expect(listExpenses()).toMatchObject([
    { name: 'Insurance', price: PRICE, period: 'yearly', firstDueDate: '2027-09-01', reminderId },
  ]);
});

test('a second price for a reminder updates its expense', () => {
  const reminderId = app.addReminder({ recurrence: 'monthly' });
  addExpenseForReminder(app.store, reminderId, { amount: 100, currency: 'EUR' });

  addExpenseForReminder(app.store, reminderId, PRICE);

  expect(listExpenses()).toMatchObject([{ price: PRICE }]);
});

test('no period is guessed for a one-off reminder', () => {
  expect(addExpenseForReminder(app.store, app.addReminder(), PRICE)).toBe(false);
  expect(listExpenses()).toEqual([]);
});

test('deleting an expense keeps its reminder', () => {
  const reminderId = app.addReminder();
  const expense = buildExpense({ reminderId });
  saveExpense(app.store, expense);

  deleteExpense(app.store, expense.id);

  expect(app.store.getState().data.reminders).toHaveProperty([reminderId]);
});

test('an expense saved after its reminder was purged has no link', async () => {
  const reminderId = app.addReminder();
  deleteReminders(app.store, [reminderId]);
  await purgeDeletedReminders(app.store);

  saveExpense(app.store, buildExpense({ reminderId }));

  expect(listExpenses().map((expense) => expense.reminderId)).toEqual([undefined]);
});

test('a reminder is linked to one expense at most', () => {
  const reminderId = app.addReminder();
  saveExpense(app.store, buildExpense({ reminderId }));

  saveExpense(app.store, buildExpense({ reminderId }));

  expect(listExpenses().map((expense) => expense.reminderId)).toEqual([reminderId, undefined]);
});
