import { screen } from '@testing-library/react-native';

import { listReminders, typePhrase } from '../support/editorScreens';
import { pressControl } from '../support/reminderScreens';
import { renderApp } from '../support/renderApp';

test('a phrase opens the Editor with its schedule, and nothing is stored before Save', async () => {
  const app = await renderApp();
  await typePhrase(app, 'pay rent every month on 1 at 9:00');

  await pressControl(app, 'Review');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('pay rent');
  expect(screen.getByRole('button', { name: 'Repeats, Every month on day 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Time, 09:00' })).toBeOnTheScreen();
  expect(listReminders(app)).toEqual([]);

  await pressControl(app, 'Save');

  expect(listReminders(app)).toMatchObject([
    { title: 'pay rent', recurrence: 'monthly', startDate: '2027-04-01', times: ['09:00'] },
  ]);
});
