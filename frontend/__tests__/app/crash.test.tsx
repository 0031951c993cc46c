import { screen } from '@testing-library/react-native';

import * as heroModule from '../../domain/radar/getHeroView';
import { listRowLabels, pressControl, renderWithReminders } from '../support/reminderScreens';

test('after a render error, "Try again" shows the app with its data', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getHeroView = jest.spyOn(heroModule, 'getHeroView').mockImplementation(() => {
    throw new Error('getHeroView failed');
  });
  const app = await renderWithReminders([{ title: 'Rent' }]);
  expect(screen.getByText(app.t('app.crash.title'))).toBeOnTheScreen();
  getHeroView.mockRestore();

  await pressControl(app, 'Try again');

  expect(listRowLabels()).toEqual(['Rent, 09:00, Today']);
});
