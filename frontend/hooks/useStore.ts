import { use } from 'react';
import { useStore as useZustandStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { StoreContext } from '../context/StoreContext';
import type { OccurrenceContext } from '../domain/occurrences/Occurrence';
import type { Services } from '../services/Services';
import type { AppState, AppStore } from '../store/AppStore';

/** Returns the store to pass to actions. It does not subscribe to the state. */
export function useStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore requires a StoreContext ancestor.');
  return store;
}

export function useServices(): Services {
  return useStore().services;
}

/** `selector` must return a part of the state or a primitive. Derive new objects with `useMemo`. */
export function useAppState<T>(selector: (state: AppState) => T): T {
  return useZustandStore(useStore(), selector);
}

/** Keeps its identity until History, the clock or the zone changes. */
export function useOccurrenceContext(): OccurrenceContext {
  return useAppState(useShallow(({ history, now, timeZone }) => ({ history, now, timeZone })));
}
