import { screen } from '@testing-library/react-native';

import { pressButton, renderTrip, TRIP } from '../../support/aiScreens';
import type { RenderedApp } from '../../support/renderApp';

async function requestSuggestions(app: RenderedApp) {
  await pressButton(app, 'Suggest seasonal items');
  await pressButton(app, 'Send');
}

test('sends nothing when the consent is cancelled', async () => {
  const app = await renderTrip();
  await pressButton(app, 'Suggest seasonal items');
  await pressButton(app, 'Cancel');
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
  await pressButton(app, 'Add Jumper');
  expect(app.store.getState().data.trips[0]?.items.slice(1)).toMatchObject([
    { text: 'Jumper', done: false, fromAi: true },
  ]);
  expect(screen.queryByRole('button', { name: 'Add Jumper' })).toBeNull();
});

test('changes nothing on a malformed reply', async () => {
  const app = await renderTrip();
  const { aiUsage } = app.store.getState().local;
  app.services.api.setFault('malformedReply');
  await requestSuggestions(app);
  expect(screen.getByText('Service unavailable, try later')).toBeOnTheScreen();
  expect(app.store.getState()).toMatchObject({ data: { trips: [TRIP] }, local: { aiUsage } });
});
