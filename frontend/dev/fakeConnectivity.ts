import type { Connectivity } from '../services/connectivity/Connectivity';
import { createObservableState, type BackingStorage, type Observable } from './observableState';

export interface FakeConnectivity extends Connectivity, Observable<{ isOffline: boolean }> {
  setOffline(isOffline: boolean): void;
}

export function createFakeConnectivity({ backing }: { backing?: BackingStorage } = {}): FakeConnectivity {
  const { getState, subscribe, update } = createObservableState(
    { isOffline: false },
    { backing, key: 'aviso.dev.connectivity' },
  );
  return {
    isOffline: async () => getState().isOffline,
    setOffline: (isOffline) => update({ isOffline }),
    getState,
    subscribe,
  };
}
