import { isEntitlementExpired } from '../../domain/premium/entitlement';
import type { AppState, AppStore } from '../AppStore';
import { refreshEntitlement } from '../billingActions';
import { runWithTimeout } from './requests';
import { endSession } from './session';
import { getEntitlementKey, syncAccount } from './syncAccount';

interface SyncState {
  pauseCount: number;
  /** Aborts the running sync. */
  controller: AbortController | null;
}

const syncStates = new WeakMap<AppStore, SyncState>();

function getSyncState(store: AppStore): SyncState {
  const syncState = syncStates.get(store) ?? { pauseCount: 0, controller: null };
  syncStates.set(store, syncState);
  return syncState;
}

/** A failure is not reported: what was not sent stays pending for the next run. */
function runAccountSync(store: AppStore): void {
  const syncState = getSyncState(store);
  if (syncState.pauseCount > 0 || store.getState().local.accountEmail === undefined) return;
  syncState.controller?.abort();
  syncState.controller = new AbortController();
  void runWithTimeout(syncState.controller.signal, (signal) => syncAccount(store, signal));
}

/** Reads the entitlement from the app store and sends the server what it lacks. */
function runSync(store: AppStore): void {
  if (getSyncState(store).pauseCount > 0) return;
  void refreshEntitlement(store);
  runAccountSync(store);
}

function hasExpired({ local, now }: AppState): boolean {
  return isEntitlementExpired(local.entitlement, now);
}

/** Aborts the running account sync and prevents every background request, until the returned function is called, once. */
export function pauseBackgroundSync(store: AppStore): () => void {
  const syncState = getSyncState(store);
  syncState.pauseCount += 1;
  syncState.controller?.abort();
  return () => {
    syncState.pauseCount -= 1;
    runSync(store);
  };
}

/**
 * Syncs now, on return to the foreground, when the entitlement expires (it may have renewed), and when the declaration
 * or the entitlement changes. Returns its stop function.
 */
export function startBackgroundSync(store: AppStore): () => void {
  // Deletes a token that an earlier installation left in the iOS keychain.
  if (store.getState().local.accountEmail === undefined) void endSession(store);
  runSync(store);
  const unsubscribeFromForeground = store.services.device.subscribeToForeground(() => runSync(store));
  const unsubscribeFromState = store.subscribe((state, previous) => {
    const hasAgeChanged = state.data.settings.ageDeclared16 !== previous.data.settings.ageDeclared16;
    if (hasExpired(state) && !hasExpired(previous)) runSync(store);
    else if (hasAgeChanged || getEntitlementKey(state) !== getEntitlementKey(previous)) runAccountSync(store);
  });
  return () => {
    unsubscribeFromForeground();
    unsubscribeFromState();
    getSyncState(store).controller?.abort();
  };
}
