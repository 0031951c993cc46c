/** The part of Web Storage that the fakes use to survive a page reload. `window.localStorage` satisfies it. */
export interface BackingStorage {
  readonly length: number;
  key(index: number): string | null;
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface Emitter<Event = void> {
  emit(event: Event): void;
  hasListeners(): boolean;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: Event) => void): () => void;
}

/** Fits `useSyncExternalStore`: `getState` returns the same object until the state changes. */
export interface Observable<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
}

export interface ObservableState<State> extends Observable<State> {
  update(changes: Partial<State>): void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    hasListeners: () => listeners.size > 0,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** With `persistence.backing`, the state is read from and written to `persistence.key` as JSON. */
export function createObservableState<State extends object>(
  initialState: State,
  persistence?: { backing: BackingStorage | undefined; key: string },
): ObservableState<State> {
  const changeEmitter = createEmitter();
  const storedJson = persistence?.backing?.getItem(persistence.key);
  let state: State = storedJson ? { ...initialState, ...JSON.parse(storedJson) } : initialState;

  return {
    getState: () => state,
    subscribe: changeEmitter.subscribe,
    update(changes) {
      state = { ...state, ...changes };
      persistence?.backing?.setItem(persistence.key, JSON.stringify(state));
      changeEmitter.emit();
    },
  };
}
