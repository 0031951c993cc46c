import { fireEvent, screen, within } from '@testing-library/react-native';

import type { ReminderDraft } from '../../../domain/records/reminder';
import { finishOccurrence } from '../../../store/occurrenceActions';
import { PARIS, TODAY, TORONTO } from '../../support/builders';
import { chooseRecurrence, listReminders, typeText } from '../../support/editorScreens';
import { getOccurrenceId } from '../../support/launchTestStore';
import { pressControl, renderWithReminders } from '../../support/reminderScreens';
import { renderApp, type RenderedApp } from '../../support/renderApp';

async function openNewReminder(draft: Partial<ReminderDraft> = {}): Promise<RenderedApp> {
  const app = await renderApp();
  await app.navigate('Editor', { draft: { title: 'Swimming', ...draft } });
  return app;
}

test('the Repeats sheet sets an interval and weekdays', async () => {
  const app = await openNewReminder();
  await pressControl(app, /^Repeats/);
  await pressControl(app, 'Weekly', 'radio');
  await pressControl(app, 'Increase: Interval');
  await pressControl(app, 'Monday', 'checkbox');
  await pressControl(app, 'Done');

  await pressControl(app, 'Save');

  expect(listReminders(app)).toMatchObject([{ recurrence: 'weekly', interval: 2, weekdays: [1, 3], startDate: TODAY }]);
});

test('the Alerts sheet sets a custom offset', async () => {
  const app = await openNewReminder();
  await pressControl(app, /^Alerts/);
  await pressControl(app, 'Another time');
  await pressControl(app, 'Hours', 'radio');
  await typeText(app, 'Duration', '3');
  await pressControl(app, 'Add');
  await pressControl(app, 'Done');

  await pressControl(app, 'Save');

  expect(listReminders(app)).toMatchObject([{ alertOffsetsMin: [0, 180] }]);
});

test('the Alerts sheet sets an alert to repeat until handled', async () => {
  const app = await openNewReminder();
  await pressControl(app, /^Alerts/);
  await app.act(() => fireEvent(screen.getByRole('switch'), 'valueChange', true));
  await pressControl(app, '30 min', 'radio');
  await pressControl(app, 'Done');

  await pressControl(app, 'Save');

  expect(listReminders(app)).toMatchObject([{ alertRepeat: { intervalMin: 30, count: 3 } }]);
});

test('a fourth alert cannot be chosen', async () => {
  const app = await openNewReminder({ alertOffsetsMin: [0, 10, 60] });

  await pressControl(app, /^Alerts/);

  expect(screen.getByRole('checkbox', { name: '1 day before' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Another time' })).toBeDisabled();
});

test('leaving Daily names the time that would be dropped', async () => {
  const app = await openNewReminder({ recurrence: 'daily', times: ['08:00', '20:00'] });

  await chooseRecurrence(app, 'Weekly');

  expect(screen.getByText(/so 20:00 won’t be saved/)).toBeOnTheScreen();
});

test('returning to Daily restores the dropped time', async () => {
  const app = await openNewReminder({ recurrence: 'daily', times: ['08:00', '20:00'] });
  await chooseRecurrence(app, 'Weekly');

  await chooseRecurrence(app, 'Daily');

  expect(screen.getByText('Every day at 08:00 and 20:00')).toBeOnTheScreen();
});

test('a change of times after a completed dose is announced for tomorrow', async () => {
  const app = await renderWithReminders([{ recurrence: 'daily', times: ['08:00'] }]);
  const reminderId = listReminders(app)[0]!.id;
  await app.act(() => finishOccurrence(app.store, getOccurrenceId(reminderId, '08:00'), 'done'));
  await app.navigate('Editor', { reminderId });

  await pressControl(app, '08:00');
  await pressControl(app, '12:00', 'radio');

  expect(screen.getByText(/^The new times apply from tomorrow/)).toBeOnTheScreen();
  expect(screen.getByText('Next: 11 Mar · 12 Mar · 13 Mar')).toBeOnTheScreen();
});

test('a fixed reminder that follows the phone again takes the zone of the device', async () => {
  const fields = { recurrence: 'daily', timezone: PARIS, timezoneMode: 'fixed' } as const;
  const app = await renderWithReminders([fields], { timeZone: TORONTO });
  await app.navigate('Editor', { reminderId: listReminders(app)[0]!.id });

  await pressControl(app, 'Time zone, Paris time');
  await pressControl(app, /^Follows my phone/, 'radio');
  await pressControl(app, 'Save');

  expect(listReminders(app)).toMatchObject([{ timezone: TORONTO, timezoneMode: 'device' }]);
});

test('pressing the selected time zone option keeps the zone of a health reminder after a time zone change', async () => {
  const app = await renderWithReminders([{ type: 'health', recurrence: 'daily' }]);
  await app.restart(() => app.services.device.setTimeZone(TORONTO));
  await app.navigate('Editor', { reminderId: listReminders(app)[0]!.id });

  await pressControl(app, /^Time zone/);
  await pressControl(app, /^Follows my phone/, 'radio');
  await pressControl(app, 'Save');

  expect(listReminders(app)).toMatchObject([{ timezone: PARIS, timezoneMode: 'device' }]);
});

test('a checklist item that is typed but not added is saved', async () => {
  const app = await openNewReminder();
  await pressControl(app, /^Checklist/);
  await typeText(app, 'Add an item', 'Towel');
  await pressControl(app, 'Done');

  await pressControl(app, 'Save');

  expect(listReminders(app)).toMatchObject([{ checklist: [{ text: 'Towel' }] }]);
});

test('a category created from the Editor is selected', async () => {
  const app = await openNewReminder();
  await pressControl(app, /^Category/);
  await pressControl(app, 'New category');
  await typeText(app, 'Name', 'Sport');

  await app.act(() =>
    fireEvent.press(within(screen.getByTestId('category-form')).getByRole('button', { name: 'Save' })),
  );

  expect(screen.getByRole('button', { name: 'Category, Sport' })).toBeOnTheScreen();
});

test('a locked type leads through the Paywall back to the form, with its default alerts', async () => {
  const app = await openNewReminder();

  await pressControl(app, 'Renewal, requires Premium', 'radio');
  await pressControl(app, /^Buy for/);
  await app.act();

  expect(screen.getByRole('radio', { name: 'Renewal' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Alerts, 7 days before and on time' })).toBeOnTheScreen();
});

test('a renewal is read-only after a lapse', async () => {
  const app = await renderWithReminders([{ type: 'renewal' }], { premium: 'expired' });

  await app.navigate('Editor', { reminderId: listReminders(app)[0]!.id });

  expect(screen.getByTestId('read-only-banner')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
