import { getPremiumStatus } from '../../domain/premium/access';
import { purchasePlan, refreshEntitlement, restorePurchases } from '../../store/billingActions';
import { launchTestStore, type TestStore } from '../support/launchTestStore';

const PLAN_ID = 'premium.monthly';

let app: TestStore;

beforeEach(async () => {
  app = await launchTestStore();
});

afterEach(() => jest.restoreAllMocks());

function getStatus() {
  const { local, now } = app.store.getState();
  return getPremiumStatus(local.entitlement, now);
}

test.each([
  ['succeed', 'purchased', 'active'],
  ['cancel', 'cancelled', 'free'],
  ['fail', 'failed', 'free'],
] as const)('a purchase set to %s is %s and leaves the status %s', async (storeOutcome, outcome, status) => {
  app.services.billing.setPurchaseOutcome(storeOutcome);

  expect(await purchasePlan(app.store, PLAN_ID)).toBe(outcome);
  expect(getStatus()).toBe(status);
});

test('a purchase applies although the cache write fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  app.services.storage.setWritesFail(true);

  await purchasePlan(app.store, PLAN_ID);

  expect(getStatus()).toBe('active');
});

test('a slow refresh does not undo a purchase', async () => {
  const { billing } = app.services;
  const staleEntitlement = await billing.getEntitlement();
  const purchase = purchasePlan(app.store, PLAN_ID);
  jest.spyOn(billing, 'getEntitlement').mockReturnValue(purchase.then(() => ({ ...staleEntitlement, expiresAt: 1 })));

  await refreshEntitlement(app.store);

  expect(getStatus()).toBe('active');
});

test.each([
  ['2027-04-08 07:00', 'active'],
  ['2027-04-10 07:00', 'lapsed'],
])('with the store unreachable, a month bought on 10 March is on %s %s', async (dateTime, expected) => {
  await purchasePlan(app.store, PLAN_ID);
  app.services.billing.setReachable(false);
  await app.setClock(dateTime);
  await app.restart();

  await refreshEntitlement(app.store);

  expect(getStatus()).toBe(expected);
});

test('a refresh finds that the subscription ended early', async () => {
  await purchasePlan(app.store, PLAN_ID);
  app.services.billing.expireSubscription();

  await refreshEntitlement(app.store);

  expect(getStatus()).toBe('lapsed');
});

test('a refresh that finds no change keeps the cached entitlement', async () => {
  await purchasePlan(app.store, PLAN_ID);
  const { entitlement } = app.store.getState().local;

  await refreshEntitlement(app.store);

  expect(app.store.getState().local.entitlement).toBe(entitlement);
});

test('an ended subscription is nothing to restore', async () => {
  app.services.billing.grantSubscription();
  app.services.billing.expireSubscription();

  expect(await restorePurchases(app.store)).toBe('nothingToRestore');
});

test('a purchase reports an unreachable store', async () => {
  app.services.billing.setReachable(false);

  expect(await purchasePlan(app.store, PLAN_ID)).toBe('unreachable');
});

test('a restore reports an unreachable store', async () => {
  app.services.billing.setReachable(false);

  expect(await restorePurchases(app.store)).toBe('unreachable');
});
