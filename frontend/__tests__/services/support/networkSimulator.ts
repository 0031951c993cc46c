// Stands in for the native modules of NetInfo and expo-secure-store.
import { installNativeModule } from './nativeModules';

import { NativeModules } from 'react-native';

export const netInfoModule = {
  getCurrentState: jest.fn(async (): Promise<object> => ({ type: 'wifi', isConnected: true, details: {} })),
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
// The preset defines `RNCNetInfo` with a getter, so it cannot be replaced.
Object.assign(NativeModules.RNCNetInfo, netInfoModule);

export const keychain = { items: new Map<string, string>(), isLocked: false };

function getItems() {
  if (keychain.isLocked) throw new Error('User interaction is not allowed');
  return keychain.items;
}

export const secureStoreModule = installNativeModule('ExpoSecureStore', {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getValueWithKeyAsync: async (key: string) => getItems().get(key) ?? null,
  setValueWithKeyAsync: jest.fn(
    async (value: string, key: string, _options: object) => void getItems().set(key, value),
  ),
  deleteValueWithKeyAsync: async (key: string) => void getItems().delete(key),
});
