import { screen } from '@testing-library/react-native';

import * as radarModule from '../../domain/radar/buildRadar';
import { listRowLabels, pressControl, renderWithReminders } from '../support/reminderScreens';

test('after a render error, "Try again" shows the app with its data', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const buildRadar = jest.spyOn(radarModule, 'buildRadar').mockImplementation(() => {
    throw new Error('buildRadar failed');
  });
  const app = await renderWithReminders([{ title: 'Rent' }]);
  expect(screen.getByText(app.t('app.crash.title'))).toBeOnTheScreen();
  buildRadar.mockRestore();

  await pressControl(app, 'Try again');

  expect(listRowLabels()).toEqual(['Rent, 09:00, Today']);
});
