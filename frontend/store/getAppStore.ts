import type { Services } from '../services/Services';
import type { AppStore } from './AppStore';
import { createAppStore } from './createAppStore';

const storesByServices = new WeakMap<Services, AppStore>();

/**
 * Returns the one store of a `services` object, creating it on the first call. `App` and Android's notification action
 * task can run in the same process, where two stores would overwrite each other's changes.
 */
export function getAppStore(services: Services): AppStore {
  const store = storesByServices.get(services) ?? createAppStore(services);
  storesByServices.set(services, store);
  return store;
}
