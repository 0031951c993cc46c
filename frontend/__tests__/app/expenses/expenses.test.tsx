import { fireEvent, screen } from '@testing-library/react-native';

import { DatePicker } from '../../../components/DatePicker';
import { saveExpense, setMonthlyIncome } from '../../../store/expenseActions';
import { addReminder } from '../../../store/reminderActions';
import { buildDraft, buildExpense } from '../../support/builders';
import { pressControl } from '../../support/reminderScreens';
import { renderApp, type RenderedApp } from '../../support/renderApp';

let app: RenderedApp;

async function typeText(label: string, text: string) {
  await app.act(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

function getData() {
  return app.store.getState().data;
}

beforeEach(async () => {
  app = await renderApp({ premium: true, locale: { regionCode: 'US', currencyCode: 'EUR' } });
});

afterEach(() => jest.restoreAllMocks());

describe('a new bill', () => {
  beforeEach(async () => {
    await app.navigate('ExpenseForm');
    await typeText('Name', 'Gym');
    await typeText('Amount', '1 234,5');
  });

  test('the amount is shown back as it was read', () => {
    expect(screen.getByText('Read as €1,234.50')).toBeOnTheScreen();
  });

  test.each([
    ['0', 'The amount must be more than zero.'],
    ['-5', 'Enter the amount without a minus sign.'],
    ['1,2,3', 'This isn’t an amount. Write it like €1,234.50.'],
    ['1000000000', 'The amount can’t be more than 999,999,999.'],
  ])('the amount %s is refused with its own message', async (text, message) => {
    await typeText('Amount', text);

    await pressControl(app, 'Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getData().expenses).toEqual([]);
  });

  test('a failed write keeps the form and its text', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    app.services.storage.setWritesFail(true);

    await pressControl(app, 'Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym');
  });

  test('closing asks before discarding', async () => {
    await pressControl(app, 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('it can be linked to an existing reminder', async () => {
    await app.act(() => addReminder(app.store, buildDraft({ title: 'Pay the gym', recurrence: 'monthly' })));
    await pressControl(app, /^Reminder/);
    await pressControl(app, /^Pay the gym/, 'radio');

    await pressControl(app, 'Save');

    expect(getData().expenses).toMatchObject([{ reminderId: Object.keys(getData().reminders)[0] }]);
  });

  test('a new reminder is set up in the Editor and linked', async () => {
    await pressControl(app, /^Reminder/);
    await pressControl(app, /^New reminder/, 'radio');
    await pressControl(app, 'Save and set the reminder');

    await pressControl(app, 'Save');

    const reminderId = getData().expenses[0]!.reminderId!;
    expect(getData().reminders[reminderId]).toMatchObject({ title: 'Gym', recurrence: 'monthly' });
  });
});

test('a bill offered for a one-off reminder asks for its period', async () => {
  await app.act(() => addReminder(app.store, buildDraft()));
  const [reminderId] = Object.keys(getData().reminders);
  await app.navigate('ExpenseForm', { reminderId, price: { amount: 13_500, currency: 'EUR' } });

  await pressControl(app, 'Save');

  expect(screen.getByText('Choose how often you pay it.')).toBeOnTheScreen();
});

test('a monthly bill shows that its linked reminder does not repeat', async () => {
  await app.act(() => addReminder(app.store, buildDraft()));
  const expense = buildExpense({ period: 'monthly', reminderId: Object.keys(getData().reminders)[0] });
  await app.act(() => saveExpense(app.store, expense));

  await app.navigate('ExpenseForm', { expenseId: expense.id });

  expect(screen.getByRole('button', { name: new RegExp(`^Reminder.*${app.t('schedule.once')}`) })).toBeOnTheScreen();
});

describe('a new due date for a bill whose reminder has the same dates', () => {
  function getReminderStartDate() {
    return Object.values(getData().reminders)[0]?.startDate;
  }

  beforeEach(async () => {
    await app.act(() => addReminder(app.store, buildDraft({ startDate: '2027-03-15', recurrence: 'monthly' })));
    const expense = buildExpense({ firstDueDate: '2027-03-15', reminderId: Object.keys(getData().reminders)[0] });
    await app.act(() => saveExpense(app.store, expense));
    await app.navigate('ExpenseForm', { expenseId: expense.id });
    await app.act(() => fireEvent(screen.UNSAFE_getByType(DatePicker), 'select', '2027-03-12'));
  });

  test('moves the reminder by default', async () => {
    await pressControl(app, 'Save');

    expect(getReminderStartDate()).toBe('2027-03-12');
  });

  test('keeps the reminder when the switch is off', async () => {
    await app.act(() => fireEvent(screen.getByLabelText('Move the reminder too'), 'valueChange', false));

    await pressControl(app, 'Save');

    expect(getReminderStartDate()).toBe('2027-03-15');
  });
});

test('Undo brings a deleted bill back', async () => {
  const expense = buildExpense();
  await app.act(() => saveExpense(app.store, expense));
  await app.navigate('ExpenseForm', { expenseId: expense.id });
  await pressControl(app, 'Delete this bill');
  expect(getData().expenses).toEqual([]);

  await pressControl(app, 'Undo');

  expect(getData().expenses).toEqual([expense]);
});

test('a negative remainder has a text label', async () => {
  await app.act(() => saveExpense(app.store, buildExpense()));
  await app.act(() => setMonthlyIncome(app.store, { amount: 4_000, currency: 'EUR' }));

  await app.navigate('Expenses');

  expect(screen.getByText('Over income by €10.00')).toBeOnTheScreen();
});
