import { screen } from '@testing-library/react-native';

import { renderTrip, TRIP } from '../support/aiScreens';
import { pressControl } from '../support/reminderScreens';

test('in airplane mode, asking for suggestions shows an error and leaves the trip unchanged', async () => {
  const app = await renderTrip();
  app.services.connectivity.setOffline(true);

  await pressControl(app, 'Suggest seasonal items');

  expect(screen.getByText('Service unavailable, try later')).toBeOnTheScreen();
  expect(app.services.api.listRoutes()).toEqual([]);
  expect(app.store.getState().data.trips).toEqual([TRIP]);
});
