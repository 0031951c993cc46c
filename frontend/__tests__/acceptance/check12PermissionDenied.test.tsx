import { screen } from '@testing-library/react-native';

import { typeText } from '../support/editorScreens';
import { listAlertTimes, listRowLabels, pressControl, renderWithReminders } from '../support/reminderScreens';

test('the banner shows and a reminder still saves', async () => {
  const app = await renderWithReminders([], { permission: 'denied' });

  await pressControl(app, 'New reminder');
  await typeText(app, 'Title', 'Dentist');
  await pressControl(app, 'Save');
  await app.restart();

  expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
  expect(listRowLabels()).toEqual(['Dentist, 09:00, Today']);
});

test('allowing notifications in the system settings removes the banner and schedules the alerts', async () => {
  const app = await renderWithReminders([{}], { permission: 'denied' });
  await pressControl(app, 'Open settings');
  expect(app.services.links.getState().opened).toHaveLength(1);

  app.services.notifier.setPermission('granted');
  await app.act(() => app.services.device.enterForeground());

  expect(screen.queryByText('Alerts are off')).toBeNull();
  expect(listAlertTimes(app)).toEqual(['09:00']);
});
