import type { Session } from '../../services/tokenStore/TokenStore';
import type { AppStore } from '../AppStore';
import { updateLocalState } from '../commit';

/** `local.accountEmail` decides whether the user is signed in, because an iOS keychain item outlives an uninstall. */
export async function readSession(store: AppStore): Promise<Session | null> {
  return store.getState().local.accountEmail === undefined ? null : store.services.tokenStore.readSession();
}

export async function updateSession(store: AppStore, fields: Partial<Omit<Session, 'token'>>): Promise<void> {
  const session = await readSession(store);
  if (session) await store.services.tokenStore.writeSession({ ...session, ...fields });
}

/** Never rejects. A token that cannot be deleted now is unused, and the next launch deletes it. */
export async function endSession(store: AppStore): Promise<void> {
  if (store.getState().local.accountEmail !== undefined) {
    updateLocalState(store, { accountEmail: undefined, aiUsage: undefined });
  }
  await store.services.tokenStore.clearSession().catch((error) => console.warn('Deleting the session failed', error));
}
