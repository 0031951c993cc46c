import { screen } from '@testing-library/react-native';

import { listAlertTimes, listRowLabels, pressControl, renderWithReminders } from '../support/reminderScreens';

async function renderAndDelete() {
  const app = await renderWithReminders([{ title: 'Dentist', alertOffsetsMin: [0, 60] }]);
  await pressControl(app, 'Dentist, 09:00, Today');
  await pressControl(app, 'More options');
  await pressControl(app, 'Delete');
  return app;
}

test('Undo within 6 s brings back the reminder and its notifications', async () => {
  const app = await renderAndDelete();
  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  expect(listAlertTimes(app)).toEqual([]);

  await app.advanceTime(5_000);
  await pressControl(app, 'Undo');

  expect(listRowLabels()).toEqual(['Dentist, 09:00, Today']);
  expect(listAlertTimes(app)).toEqual(['08:00', '09:00']);
});

test('the reminder is purged after 6 s', async () => {
  const app = await renderAndDelete();

  await app.advanceTime(6_000);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  expect(app.store.getState().data).toMatchObject({ reminders: {}, deletedReminders: [] });
});
