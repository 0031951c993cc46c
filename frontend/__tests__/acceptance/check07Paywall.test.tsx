import { screen } from '@testing-library/react-native';

import { listReminders, typeText } from '../support/editorScreens';
import { pressControl } from '../support/reminderScreens';
import { renderApp } from '../support/renderApp';

test('a free user sees the price and period on the Paywall, and reminders still work', async () => {
  const app = await renderApp();
  await app.navigate('Tabs', { screen: 'Premium' });

  await pressControl(app, /^Expenses/);

  expect(screen.getByRole('radio', { name: 'Monthly, €2.99 a month' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy for €19.99 a year' })).toBeOnTheScreen();

  await pressControl(app, 'Close');
  await app.navigate('Editor');
  await typeText(app, 'Title', 'Call the plumber');
  await pressControl(app, 'Save');

  expect(listReminders(app)).toMatchObject([{ title: 'Call the plumber' }]);
  expect(app.services.notifier.getState().pending).toMatchObject([{ title: 'Call the plumber' }]);
});
