import { useSyncExternalStore } from 'react';
import type { Observable } from '../observableState';

export function useObservable<State>({ subscribe, getState }: Observable<State>): State {
  return useSyncExternalStore(subscribe, getState);
}
