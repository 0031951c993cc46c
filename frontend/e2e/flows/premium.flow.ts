import assert from 'node:assert/strict';

import type { AppDriver } from '../support/openApp';
import { pressButton } from '../support/pressSteps';
import { testFlow } from '../support/testFlow';

async function returnToHub(app: AppDriver, screenCount: number): Promise<void> {
  for (let index = 0; index < screenCount; index++) await pressButton(app, 'Back');
}

async function waitForText(app: AppDriver, text: string | RegExp): Promise<void> {
  await app.page.getByText(text).filter({ visible: true }).first().waitFor();
}

async function typeText(app: AppDriver, label: string, text: string): Promise<void> {
  await app.page.getByRole('textbox', { name: label }).fill(text);
}

async function chooseDate(app: AppDriver, rowName: RegExp, shortcut: string): Promise<void> {
  await pressButton(app, rowName);
  await app.page.getByRole('dialog').getByLabel(shortcut, { exact: true }).click();
  await app.waitUntilSettled();
}

async function addBill(app: AppDriver): Promise<void> {
  await pressButton(app, 'Add a bill');
  await typeText(app, 'Name', 'Gym');
  await typeText(app, 'Amount', '29,90');
  await pressButton(app, 'Save');
  await returnToHub(app, 1);
  await waitForText(app, '€29.90 a month');
}

async function readBriefing(app: AppDriver): Promise<void> {
  await pressButton(app, /^Briefing/);
  await app.page.getByRole('button', { name: /^Gym.*€29\.90$/ }).waitFor();
  await returnToHub(app, 1);
}

async function addShoppingList(app: AppDriver): Promise<void> {
  await pressButton(app, /^Shopping/);
  await pressButton(app, 'New list');
  await typeText(app, 'Name', 'Market');
  await pressButton(app, 'Create');
  await typeText(app, 'Add an item', 'Bread');
  await app.page.keyboard.press('Enter');
  await returnToHub(app, 2);
  await waitForText(app, '1 item to buy');
}

async function addTrip(app: AppDriver): Promise<void> {
  await pressButton(app, /^Trips/);
  await pressButton(app, 'New trip');
  await typeText(app, 'Destination', 'Lisbon');
  await chooseDate(app, /^Departure/, 'Tomorrow');
  await chooseDate(app, /^Return/, 'In a week');
  await pressButton(app, 'Save');
  await returnToHub(app, 2);
  await waitForText(app, 'Lisbon tomorrow');
}

async function startProcedure(app: AppDriver): Promise<void> {
  await pressButton(app, /^Procedures/);
  await pressButton(app, /^Moving house/);
  await pressButton(app, 'Start this procedure');
  await returnToHub(app, 2);
  await waitForText(app, 'Moving house: step 1 of');
}

async function openScan(app: AppDriver): Promise<void> {
  await pressButton(app, /^Scan/);
  await app.page.getByRole('heading', { name: 'Scan', exact: true }).waitFor();
  await returnToHub(app, 1);
}

async function endSubscription(app: AppDriver): Promise<void> {
  await app.evaluate(({ services }) => {
    services.billing.expireSubscription();
    services.device.enterForeground();
  });
  await waitForText(app, /^Ended on/);
}

testFlow('a user buys Premium, uses each tile, lapses and restores', {}, async (app) => {
  await app.page.getByRole('tab', { name: 'Premium' }).click();
  await pressButton(app, /^Expenses.*requires Premium$/);
  await pressButton(app, 'Buy for €19.99 a year');

  await addBill(app);
  await readBriefing(app);
  await addShoppingList(app);
  await addTrip(app);
  await startProcedure(app);
  await openScan(app);

  await endSubscription(app);
  await pressButton(app, /^Expenses.*Read-only$/s);
  await waitForText(app, '€358.80 a year');
  await pressButton(app, 'Add a bill');

  await app.evaluate(({ services }) => services.billing.grantSubscription());
  await pressButton(app, 'Restore purchases');
  await app.page.getByRole('heading', { name: 'New bill' }).waitFor();

  await app.evaluate(({ services }) => services.billing.setReachable(false));
  await app.restart();
  assert.equal(await app.evaluate(({ store }) => store.getState().local.entitlement?.premium), true);
});
