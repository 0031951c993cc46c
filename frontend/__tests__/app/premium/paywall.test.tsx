import { fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../app/navigation/navigationRef';
import { DAY_MS } from '../../../domain/time/dates';
import { saveExpense } from '../../../store/expenseActions';
import { saveList } from '../../../store/listActions';
import { addReminder } from '../../../store/reminderActions';
import { updateSettings } from '../../../store/settingsActions';
import { buildDraft, buildExpense, TODAY } from '../../support/builders';
import { buildTripRecord } from '../../support/listBuilders';
import { pressControl } from '../../support/reminderScreens';
import { renderApp, type RenderAppOptions, type RenderedApp } from '../../support/renderApp';

let app: RenderedApp;

async function renderHub(options?: RenderAppOptions) {
  app = await renderApp(options);
  await app.navigate('Tabs', { screen: 'Premium' });
}

function getRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

describe('the Paywall, opened from the Expenses tile', () => {
  beforeEach(async () => {
    await renderHub();
    await pressControl(app, /^Expenses/);
  });

  test('a purchase of the chosen plan continues to the tile', async () => {
    fireEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));

    await pressControl(app, 'Buy for €2.99 a month');

    expect(getRouteName()).toBe('Expenses');
    expect(app.store.getState().local.entitlement?.expiresAt).toBe(app.services.device.getNow() + 30 * DAY_MS);
  });

  test('a restored subscription continues to the tile', async () => {
    app.services.billing.grantSubscription();

    await pressControl(app, 'Restore purchases');

    expect(getRouteName()).toBe('Expenses');
  });

  test('closing it forgets the tile', async () => {
    await pressControl(app, 'Close');
    await pressControl(app, 'See the plans');

    await pressControl(app, /^Buy/);

    expect(getRouteName()).toBe('Premium');
  });

  test('a purchase that ends after closing it still applies', async () => {
    app.services.billing.setDelay(5_000);
    await pressControl(app, /^Buy/);
    await pressControl(app, 'Close');

    await app.advanceTime(5_000);

    expect(screen.getByText(/^Active until/)).toBeOnTheScreen();
  });

  test.each([
    ['cancel', 'cancelled'],
    ['fail', 'failed'],
  ] as const)('a purchase set to %s says that it %s', async (storeOutcome, outcome) => {
    app.services.billing.setPurchaseOutcome(storeOutcome);

    await pressControl(app, /^Buy/);

    expect(screen.getByText(app.t(`premium.outcome.${outcome}`))).toBeOnTheScreen();
  });

  test('Restore says when there is nothing to restore', async () => {
    await pressControl(app, 'Restore purchases');

    expect(screen.getByText(app.t('premium.outcome.nothingToRestore'))).toBeOnTheScreen();
  });
});

test('the hub has no Scan row once the age declaration is declined', async () => {
  await renderHub({ premium: true });
  expect(screen.getByRole('button', { name: /^Scan/ })).toBeOnTheScreen();

  await app.act(() => updateSettings(app.store, { ageDeclared16: false }));

  expect(screen.queryByRole('button', { name: /^Scan/ })).toBeNull();
});

test('the hub says that a trip leaves today, as the trip does', async () => {
  const trip = buildTripRecord({ destination: 'Oviedo', startDate: TODAY });

  await renderHub({ premium: true, seed: (store) => saveList(store, 'trips', trip) });

  expect(screen.getByText('Oviedo today')).toBeOnTheScreen();
});

test('Buy is offered only once the store has given its prices', async () => {
  await renderHub({ beforeLaunch: ({ billing }) => billing.setReachable(false) });
  await pressControl(app, 'See the plans');
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();

  app.services.billing.setReachable(true);
  await pressControl(app, 'Try again');

  expect(screen.getByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
});

describe('after a lapse', () => {
  beforeEach(() => renderHub({ premium: 'expired', seed: (store) => saveExpense(store, buildExpense()) }));

  test('a tile with records opens read-only', async () => {
    await pressControl(app, /^Expenses/);
    await pressControl(app, /^Internet/);

    expect(screen.getByLabelText('Amount')).toHaveProp('editable', false);
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('an empty tile opens the Paywall', async () => {
    await pressControl(app, /^Trips/);

    expect(getRouteName()).toBe('Paywall');
  });

  test('the Paywall offers no purchase after a renewal that the cache lacks', async () => {
    app.services.billing.grantSubscription();

    await pressControl(app, /^Trips/);

    expect(screen.getByText('You already have Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
  });

  test('a renewal made in the store applies on return to the foreground', async () => {
    app.services.billing.grantSubscription();

    await app.act(() => app.services.device.enterForeground());

    expect(screen.getByText(/^Active until/)).toBeOnTheScreen();
  });
});

test.each<[string, RenderAppOptions]>([
  ['lapsed', { premium: 'expired' }],
  ['unreachable', { beforeLaunch: ({ billing }) => billing.setReachable(false) }],
  ['stalled', { beforeLaunch: ({ billing }) => billing.setDelay(DAY_MS) }],
])('a reminder can be completed while billing is %s', async (_, options) => {
  app = await renderApp({ ...options, seed: (store) => addReminder(store, buildDraft({ times: ['18:00'] })) });

  await app.act(() => fireEvent.press(screen.getByRole('checkbox', { name: /^Water the plants/ })));

  expect(screen.getByRole('checkbox', { name: /^Water the plants/ })).toBeChecked();
});
