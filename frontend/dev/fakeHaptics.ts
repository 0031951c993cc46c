import type { Haptics } from '../services/haptics/Haptics';
import { createObservableState, type Observable } from './observableState';

export interface FakeHapticsState {
  played: ('success' | 'selection')[];
}

export type FakeHaptics = Haptics & Observable<FakeHapticsState>;

export function createFakeHaptics(): FakeHaptics {
  const { getState, subscribe, update } = createObservableState<FakeHapticsState>({ played: [] });
  return {
    playSuccess: () => update({ played: [...getState().played, 'success'] }),
    playSelection: () => update({ played: [...getState().played, 'selection'] }),
    getState,
    subscribe,
  };
}
