import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeDevice } from '../../dev/fakeDevice';
import { createUnavailableBilling } from '../../services/billing/unavailableBilling';
import { createBackingStorage } from './support/backingStorage';

const NOW = Date.UTC(2027, 2, 10);
const MONTH_END = NOW + 30 * 86_400_000;
const MONTHLY_PLAN_ID = 'premium.monthly';

function createFakeHarness() {
  const options = { device: createFakeDevice({ now: NOW }), backing: createBackingStorage() };
  return { device: options.device, billing: createFakeBilling(options), reopen: () => createFakeBilling(options) };
}

function createUnreachableFake() {
  const { billing } = createFakeHarness();
  billing.grantSubscription();
  billing.setReachable(false);
  return billing;
}

describe.each([
  ['fake', createUnreachableFake],
  ['release', createUnavailableBilling],
])('Billing contract while the store is unreachable: %s', (_name, createBilling) => {
  it.each(['getPlans', 'purchase', 'restore', 'getEntitlement', 'getReceipt'] as const)(
    'rejects %s',
    async (method) => {
      await expect(createBilling()[method](MONTHLY_PLAN_ID)).rejects.toThrow('unreachable');
    },
  );
});

describe('fakeBilling', () => {
  it('has no entitlement or receipt before a purchase', async () => {
    const { billing } = createFakeHarness();
    expect(await billing.getEntitlement()).toEqual({ premium: false, checkedAt: NOW });
    expect(await billing.getReceipt()).toBeNull();
  });

  it('grants Premium for the period of the plan', async () => {
    expect(await createFakeHarness().billing.purchase(MONTHLY_PLAN_ID)).toEqual({
      status: 'purchased',
      entitlement: { premium: true, expiresAt: MONTH_END, checkedAt: NOW },
    });
  });

  it.each([
    ['cancel', 'cancelled'],
    ['fail', 'failed'],
  ] as const)('grants nothing for the outcome %s', async (outcome, status) => {
    const { billing } = createFakeHarness();
    billing.setPurchaseOutcome(outcome);
    expect(await billing.purchase(MONTHLY_PLAN_ID)).toEqual({ status });
    expect((await billing.getEntitlement()).premium).toBe(false);
  });

  it('lapses when the clock reaches the expiry', async () => {
    const { billing, device } = createFakeHarness();
    await billing.purchase(MONTHLY_PLAN_ID);
    device.setNow(MONTH_END);
    expect(await billing.getEntitlement()).toMatchObject({ premium: false, expiresAt: MONTH_END });
  });

  it('keeps the subscription ID in the receipt after a lapse and a new purchase', async () => {
    const { billing } = createFakeHarness();
    billing.grantSubscription();
    const subscriptionId = billing.getState().subscription?.id;
    billing.expireSubscription();
    await billing.purchase(MONTHLY_PLAN_ID);
    expect(await billing.getReceipt()).toBe(`fake-store:${subscriptionId}:${MONTH_END}`);
  });

  it('restores a purchase after a reload', async () => {
    const { billing, reopen } = createFakeHarness();
    await billing.purchase(MONTHLY_PLAN_ID);
    expect((await reopen().restore()).premium).toBe(true);
  });

  it('answers only after its delay', async () => {
    jest.useFakeTimers();
    const { billing } = createFakeHarness();
    const onPlans = jest.fn();
    billing.setDelay(3000);
    void billing.getPlans().then(onPlans);
    await jest.advanceTimersByTimeAsync(2999);
    expect(onPlans).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onPlans).toHaveBeenCalled();
  });
});
