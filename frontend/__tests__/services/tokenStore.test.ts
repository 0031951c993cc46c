import { keychain, secureStoreModule } from './support/networkSimulator';

import { createFakeTokenStore } from '../../dev/fakeTokenStore';
import { createNativeTokenStore } from '../../services/tokenStore/nativeTokenStore';

const SESSION = { token: 'secret', sentAgeDeclaration: true, sentEntitlementKey: 'true:1' };

const SUBJECTS = {
  fake() {
    const tokenStore = createFakeTokenStore();
    return { tokenStore, lock: () => tokenStore.setLocked(true) };
  },
  native: () => ({ tokenStore: createNativeTokenStore(), lock: () => void (keychain.isLocked = true) }),
};

beforeEach(() => {
  keychain.items.clear();
  keychain.isLocked = false;
});

describe.each(Object.entries(SUBJECTS))('%s TokenStore', (_, createSubject) => {
  it('starts without a session', async () => {
    expect(await createSubject().tokenStore.readSession()).toBeNull();
  });

  it('returns the last written session', async () => {
    const { tokenStore } = createSubject();
    await tokenStore.writeSession({ token: 'earlier' });
    await tokenStore.writeSession(SESSION);
    expect(await tokenStore.readSession()).toEqual(SESSION);
  });

  it('clears the session', async () => {
    const { tokenStore } = createSubject();
    await tokenStore.writeSession(SESSION);
    await tokenStore.clearSession();
    expect(await tokenStore.readSession()).toBeNull();
  });

  it('rejects while the phone is locked', async () => {
    const { tokenStore, lock } = createSubject();
    lock();
    await expect(tokenStore.readSession()).rejects.toThrow();
  });
});

it('binds the keychain item to this device', async () => {
  await createNativeTokenStore().writeSession(SESSION);
  const [, , options] = secureStoreModule.setValueWithKeyAsync.mock.lastCall!;
  expect(options).toEqual({ keychainAccessible: secureStoreModule.WHEN_UNLOCKED_THIS_DEVICE_ONLY });
});
