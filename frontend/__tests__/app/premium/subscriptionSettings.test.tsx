import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';

test('Settings restores a subscription and shows its end date', async () => {
  const app = await renderApp();
  await app.navigate('Settings');
  app.services.billing.grantSubscription('monthly');

  await app.act(() => fireEvent.press(screen.getByRole('button', { name: 'Restore purchases' })));

  expect(screen.getByText('Active until 9 April')).toBeOnTheScreen();
});

test('Settings opens the store to manage the subscription', async () => {
  const app = await renderApp({ premium: true });
  const openSubscriptionSettings = jest.spyOn(app.services.links, 'openSubscriptionSettings');
  await app.navigate('Settings');

  await app.act(() => fireEvent.press(screen.getByRole('button', { name: /^Manage in the store/ })));

  expect(openSubscriptionSettings).toHaveBeenCalledTimes(1);
});
