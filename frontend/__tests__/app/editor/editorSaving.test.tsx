import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import type { ReminderDraft } from '../../../domain/records/reminder';
import { saveExpense } from '../../../store/expenseActions';
import { buildExpense } from '../../support/builders';
import { listReminders, typeText } from '../../support/editorScreens';
import { pressControl, renderWithReminders } from '../../support/reminderScreens';
import { renderApp, type RenderAppOptions, type RenderedApp } from '../../support/renderApp';

const HEALTH = { title: 'Vitamin D', type: 'health' } as const;
const RENEWAL = { title: 'Insurance', type: 'renewal', startDate: '2027-09-01', recurrence: 'yearly' } as const;

async function openEditor(draft?: Partial<ReminderDraft>, options?: RenderAppOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await app.navigate('Editor', { draft });
  return app;
}

test('a blank title is refused at its field', async () => {
  const app = await openEditor();

  await pressControl(app, 'Save');

  expect(screen.getByText('Give the reminder a title.')).toBeOnTheScreen();
  expect(listReminders(app)).toEqual([]);
});

test('an invalid warranty end scrolls to the purchase section', async () => {
  const purchase = { purchaseDate: '2027-03-06', warrantyEnd: '2027-03-01' };
  const app = await openEditor({ title: 'Dishwasher', type: 'purchase', purchase }, { premium: true });
  fireEvent(screen.getByText('Purchase and warranty'), 'layout', { nativeEvent: { layout: { y: 480 } } });

  await pressControl(app, 'Save');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 480 });
});

test('a double tap on Save creates one reminder', async () => {
  const app = await openEditor({ title: 'Call the plumber' });
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await app.act(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(listReminders(app)).toHaveLength(1);
});

test('a toast says when the saved reminder is due', async () => {
  const app = await openEditor({ title: 'Call the plumber' });

  await pressControl(app, 'Save');

  expect(screen.getByText('Saved. Next: Today 13:00')).toBeOnTheScreen();
});

test('a failed write keeps the form, and Save works again', async () => {
  const app = await openEditor({ title: 'Call the plumber' });
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  app.services.storage.setWritesFail(true);
  await pressControl(app, 'Save');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call the plumber');

  app.services.storage.setWritesFail(false);
  await pressControl(app, 'Save');

  expect(listReminders(app)).toHaveLength(1);
});

test('closing a changed form asks before discarding', async () => {
  const app = await openEditor();
  await typeText(app, 'Notes', 'Gate code 4411');

  await pressControl(app, 'Close');
  await pressControl(app, 'Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Gate code 4411');
});

test('an unchanged form closes without a question', async () => {
  const app = await renderWithReminders([{ recurrence: 'weekly', notes: 'Blue bin' }]);
  await app.navigate('Editor', { reminderId: listReminders(app)[0]!.id });

  await pressControl(app, 'Close');

  expect(screen.queryByTestId('editor')).toBeNull();
});

test('the first health reminder is stored with private alerts until the user allows details', async () => {
  const app = await openEditor(HEALTH);
  const getAlertTitle = () => app.services.notifier.getState().pending[0]?.title;

  await pressControl(app, 'Save');
  expect(getAlertTitle()).toBe('Health reminder');

  await pressControl(app, 'Show name and dose');
  expect(getAlertTitle()).toBe('Vitamin D');
  expect(screen.queryByTestId('editor')).toBeNull();
});

test('dismissing the lock screen question keeps the reminder and records no answer', async () => {
  const app = await openEditor(HEALTH);
  await pressControl(app, 'Save');

  await pressControl(app, 'Close panel');

  expect(listReminders(app)).toHaveLength(1);
  expect(app.store.getState().data.settings.showsHealthDetailsInAlerts).toBeUndefined();
});

test('the price of a renewal becomes a linked expense on request', async () => {
  const app = await openEditor(RENEWAL, { premium: true });
  await typeText(app, 'Price', '612,50');

  await pressControl(app, 'Save');
  await pressControl(app, 'Add the expense');

  expect(app.store.getState().data.expenses).toMatchObject([
    { reminderId: listReminders(app)[0]!.id, period: 'yearly', price: { amount: 61_250, currency: 'EUR' } },
  ]);
});

test('an amount from a document opens the expense form when the reminder does not repeat', async () => {
  const app = await renderApp({ premium: true });
  await app.navigate('Editor', { draft: { title: 'Water bill' }, offeredPrice: { amount: 13_500, currency: 'EUR' } });

  await pressControl(app, 'Save');
  await pressControl(app, 'Add the expense');

  expect(screen.queryByTestId('editor')).toBeNull();
  expect(screen.getByDisplayValue('135.00')).toBeOnTheScreen();
});

test('a reminder created for an expense is linked to it', async () => {
  const expense = buildExpense();
  const app = await renderApp({ premium: true, seed: (store) => saveExpense(store, expense) });
  await app.navigate('Editor', { draft: { title: 'Internet' }, link: { type: 'expense', expenseId: expense.id } });

  await pressControl(app, 'Save');

  expect(app.store.getState().data.expenses).toMatchObject([{ reminderId: listReminders(app)[0]!.id }]);
});
