import { isPremiumActive } from '../domain/premium/entitlement';
import type { Entitlement, Plan } from '../services/billing/Billing';
import type { AppStore } from './AppStore';
import { updateLocalState } from './commit';

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'failed' | 'unreachable';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'unreachable';

/** Resolves to null when `request` rejects, which is how `Billing` reports an unreachable store. */
function awaitBilling<T>(request: Promise<T>): Promise<T | null> {
  return request.catch(() => null);
}

function cacheEntitlement(store: AppStore, entitlement: Entitlement): void {
  if (updateLocalState(store, { entitlement })) return;
  // The subscription is paid for, so it applies although the cache write failed. The next launch reads it again.
  store.setState(({ local }) => ({ local: { ...local, entitlement }, now: store.services.device.getNow() }));
}

/** Reads the entitlement from the app store. While that is unreachable, the cached one applies up to its expiry. */
export async function refreshEntitlement(store: AppStore): Promise<void> {
  const cached = store.getState().local.entitlement;
  const entitlement = await awaitBilling(store.services.billing.getEntitlement());
  // A purchase or a restore that ended during the request is newer than its result.
  if (!entitlement || store.getState().local.entitlement !== cached) return;
  const hasChanged = entitlement.premium !== (cached?.premium ?? false) || entitlement.expiresAt !== cached?.expiresAt;
  if (hasChanged) cacheEntitlement(store, entitlement);
}

/** Resolves to an empty array while the app store is unreachable. */
export async function loadPlans(store: AppStore): Promise<Plan[]> {
  return (await awaitBilling(store.services.billing.getPlans())) ?? [];
}

export async function purchasePlan(store: AppStore, planId: string): Promise<PurchaseOutcome> {
  const result = await awaitBilling(store.services.billing.purchase(planId));
  if (!result) return 'unreachable';
  if (result.status === 'purchased') cacheEntitlement(store, result.entitlement);
  return result.status;
}

export async function restorePurchases(store: AppStore): Promise<RestoreOutcome> {
  const entitlement = await awaitBilling(store.services.billing.restore());
  if (!entitlement) return 'unreachable';
  cacheEntitlement(store, entitlement);
  return isPremiumActive(entitlement, store.services.device.getNow()) ? 'restored' : 'nothingToRestore';
}
