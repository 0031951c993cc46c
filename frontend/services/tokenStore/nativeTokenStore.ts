import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import type { TokenStore } from './TokenStore';

const SESSION_KEY = 'session';

/** Keeps the token out of a backup that is restored on another iPhone. */
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createNativeTokenStore(): TokenStore {
  return {
    readSession: async () => JSON.parse((await getItemAsync(SESSION_KEY, OPTIONS)) ?? 'null'),
    writeSession: (session) => setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
    clearSession: () => deleteItemAsync(SESSION_KEY, OPTIONS),
  };
}
