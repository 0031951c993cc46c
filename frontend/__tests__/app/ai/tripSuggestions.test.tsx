import { screen } from '@testing-library/react-native';

import { renderTrip, TRIP } from '../../support/aiScreens';
import { pressControl } from '../../support/reminderScreens';
import type { RenderedApp } from '../../support/renderApp';

async function requestSuggestions(app: RenderedApp) {
  await pressControl(app, 'Suggest seasonal items');
  await pressControl(app, 'Send');
}

test('sends nothing when the consent is cancelled', async () => {
  const app = await renderTrip();
  await pressControl(app, 'Suggest seasonal items');
  await pressControl(app, 'Cancel');
  expect(app.services.api.listRoutes()).toEqual([]);
});

test('sends only the destination and the dates', async () => {
  const app = await renderTrip();
  await requestSuggestions(app);
  const bodies = app.services.api.getState().requests.map(({ body }) => body);
  expect(bodies).toEqual([{ destination: 'Lisbon', startDate: '2027-03-22', endDate: '2027-03-27' }]);
});

test('proposes what is not on the list, marked "Verify", and adds nothing', async () => {
  const app = await renderTrip();
  await requestSuggestions(app);
  expect(screen.getAllByText('Verify')).toHaveLength(3);
  expect(screen.queryByRole('button', { name: 'Add Sunglasses' })).toBeNull();
  expect(app.store.getState().data.trips).toEqual([TRIP]);
});

test('adds one suggestion, unchecked', async () => {
  const app = await renderTrip();
  await requestSuggestions(app);
  await pressControl(app, 'Add Jumper');
  expect(app.store.getState().data.trips[0]?.items.slice(1)).toMatchObject([
    { text: 'Jumper', done: false, fromAi: true },
  ]);
  expect(screen.queryByRole('button', { name: 'Add Jumper' })).toBeNull();
});

test('shows the suggestions again after the user has left the trip', async () => {
  const app = await renderTrip();
  await requestSuggestions(app);
  await pressControl(app, 'Back');
  await app.navigate('Trip', { tripId: TRIP.id });
  expect(screen.getByRole('button', { name: 'Add Jumper' })).toBeOnTheScreen();
});

test('offers a new request once the suggestions are dismissed', async () => {
  const app = await renderTrip();
  await requestSuggestions(app);
  await pressControl(app, 'Dismiss suggestions');
  expect(screen.queryByRole('button', { name: 'Add Jumper' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Suggest seasonal items' })).toBeOnTheScreen();
});

test('changes nothing on a malformed reply', async () => {
  const app = await renderTrip();
  const { aiUsage } = app.store.getState().local;
  app.services.api.setFault('malformedReply');
  await requestSuggestions(app);
  expect(screen.getByText('Service unavailable, try later')).toBeOnTheScreen();
  expect(app.store.getState()).toMatchObject({ data: { trips: [TRIP] }, local: { aiUsage } });
});
