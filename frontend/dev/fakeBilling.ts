import { DAY_MS } from '../domain/time/dates';
import type { Billing, Entitlement, Plan } from '../services/billing/Billing';
import type { Device } from '../services/device/Device';
import { createObservableState, type BackingStorage, type Observable } from './observableState';

const PERIOD_DURATION_MS: Record<Plan['period'], number> = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

const FAKE_PLANS = [
  { id: 'premium.yearly', period: 'yearly', priceInEuros: 19.99 },
  { id: 'premium.monthly', period: 'monthly', priceInEuros: 2.99 },
] as const;

export type PurchaseOutcome = 'succeed' | 'cancel' | 'fail';

export interface FakeBillingState {
  purchaseOutcome: PurchaseOutcome;
  reachable: boolean;
  delayMs: number;
  /** It lapses, without renewal, when the device clock reaches `expiresAt`. */
  subscription: { id: string; expiresAt: number } | null;
}

export interface FakeBillingOptions {
  device: Pick<Device, 'getNow' | 'getLocale' | 'createUuid'>;
  backing?: BackingStorage;
}

export interface FakeBilling extends Billing, Observable<FakeBillingState> {
  setPurchaseOutcome(purchaseOutcome: PurchaseOutcome): void;
  setReachable(reachable: boolean): void;
  /** Delays every call by `delayMs` of timer time. */
  setDelay(delayMs: number): void;
  /** Starts or renews the subscription outside the app. `period` defaults to yearly. */
  grantSubscription(period?: Plan['period']): void;
  /** Ends the subscription now. */
  expireSubscription(): void;
  /** Returns to a store account that never subscribed. */
  clearSubscription(): void;
}

export function createFakeBilling({ device, backing }: FakeBillingOptions): FakeBilling {
  const { getState, subscribe, update } = createObservableState<FakeBillingState>(
    { purchaseOutcome: 'succeed', reachable: true, delayMs: 0, subscription: null },
    { backing, key: 'aviso.dev.billing' },
  );

  async function connectToStore(): Promise<void> {
    const { delayMs } = getState();
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (!getState().reachable) throw new Error('The fake store is unreachable');
  }

  function readEntitlement(): Entitlement {
    const { subscription } = getState();
    const checkedAt = device.getNow();
    if (!subscription) return { premium: false, checkedAt };
    return { premium: subscription.expiresAt > checkedAt, expiresAt: subscription.expiresAt, checkedAt };
  }

  async function getEntitlement(): Promise<Entitlement> {
    await connectToStore();
    return readEntitlement();
  }

  function grantSubscription(period: Plan['period'] = 'yearly'): void {
    const id = getState().subscription?.id ?? device.createUuid();
    update({ subscription: { id, expiresAt: device.getNow() + PERIOD_DURATION_MS[period] } });
  }

  return {
    async getPlans() {
      await connectToStore();
      const { format } = new Intl.NumberFormat(device.getLocale().languageCodes, {
        style: 'currency',
        currency: 'EUR',
      });
      return FAKE_PLANS.map(({ id, period, priceInEuros }) => ({ id, period, localizedPrice: format(priceInEuros) }));
    },
    async purchase(planId) {
      await connectToStore();
      const plan = FAKE_PLANS.find(({ id }) => id === planId);
      const { purchaseOutcome } = getState();
      if (!plan || purchaseOutcome === 'fail') return { status: 'failed' };
      if (purchaseOutcome === 'cancel') return { status: 'cancelled' };
      grantSubscription(plan.period);
      return { status: 'purchased', entitlement: readEntitlement() };
    },
    restore: getEntitlement,
    getEntitlement,
    async getReceipt() {
      await connectToStore();
      const { subscription } = getState();
      return subscription && `fake-store:${subscription.id}:${subscription.expiresAt}`;
    },
    getState,
    subscribe,
    setPurchaseOutcome: (purchaseOutcome) => update({ purchaseOutcome }),
    setReachable: (reachable) => update({ reachable }),
    setDelay: (delayMs) => update({ delayMs }),
    grantSubscription,
    expireSubscription() {
      const { subscription } = getState();
      if (subscription) update({ subscription: { ...subscription, expiresAt: device.getNow() } });
    },
    clearSubscription: () => update({ subscription: null }),
  };
}
