import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('check 7: a free user sees the price and period on the Paywall, and reminders still work', async () => {
  const app = await renderApp();
  await app.navigate('Tabs', { screen: 'Premium' });

  await app.act(() => fireEvent.press(screen.getByRole('button', { name: /^Expenses/ })));

  expect(screen.getByRole('radio', { name: 'Monthly, €2.99 a month' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy for €19.99 a year' })).toBeOnTheScreen();

  await app.act(() => fireEvent.press(screen.getByRole('button', { name: 'Close' })));
  await app.navigate('Editor');
  fireEvent.changeText(screen.getByLabelText(app.t('editor.fields.title')), 'Call the plumber');
  await app.act(() => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

  expect(Object.values(app.store.getState().data.reminders)).toMatchObject([{ title: 'Call the plumber' }]);
  expect(app.services.notifier.getState().pending).toMatchObject([{ title: 'Call the plumber' }]);
});
