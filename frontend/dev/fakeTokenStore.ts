import type { Session, TokenStore } from '../services/tokenStore/TokenStore';
import { createObservableState, type BackingStorage, type Observable } from './observableState';

interface FakeTokenStoreState {
  session: Session | null;
  isLocked: boolean;
}

export interface FakeTokenStore extends TokenStore, Observable<FakeTokenStoreState> {
  /** While locked, every method rejects. */
  setLocked(isLocked: boolean): void;
}

export function createFakeTokenStore({ backing }: { backing?: BackingStorage } = {}): FakeTokenStore {
  const { getState, subscribe, update } = createObservableState<FakeTokenStoreState>(
    { session: null, isLocked: false },
    { backing, key: 'aviso.dev.tokenStore' },
  );

  function assertUnlocked(): void {
    if (getState().isLocked) throw new Error('The fake token store is locked');
  }

  return {
    async readSession() {
      assertUnlocked();
      return getState().session;
    },
    async writeSession(session) {
      assertUnlocked();
      update({ session });
    },
    async clearSession() {
      assertUnlocked();
      update({ session: null });
    },
    setLocked: (isLocked) => update({ isLocked }),
    getState,
    subscribe,
  };
}
