import { createObservableState, type Observable } from './observableState';

export interface FaultState {
  readsFail: boolean;
  writesFail: boolean;
  /** Counts attempted writes and removals, failed ones included. */
  writeCount: number;
}

export interface FaultControls extends Observable<FaultState> {
  setReadsFail(readsFail: boolean): void;
  setWritesFail(writesFail: boolean): void;
  /** Fails only the `ordinal`-th write from now; 1 is the next write. */
  failNthWrite(ordinal: number): void;
  /** Fails the `ordinal`-th write from now and every later one, as if the process were killed there. */
  failFromNthWrite(ordinal: number): void;
  clearFaults(): void;
}

export interface FaultInjector {
  controls: FaultControls;
  assertReadable(): void;
  /** Counts one write, and throws when it must fail. */
  beginWrite(): void;
}

export function createFaultInjector(resourceName: string): FaultInjector {
  const state = createObservableState<FaultState>({ readsFail: false, writesFail: false, writeCount: 0 });
  let failingWrites: { first: number; last: number } | null = null;

  return {
    controls: {
      getState: state.getState,
      subscribe: state.subscribe,
      setReadsFail: (readsFail) => state.update({ readsFail }),
      setWritesFail: (writesFail) => state.update({ writesFail }),
      failNthWrite(ordinal) {
        const first = state.getState().writeCount + ordinal;
        failingWrites = { first, last: first };
      },
      failFromNthWrite(ordinal) {
        failingWrites = { first: state.getState().writeCount + ordinal, last: Infinity };
      },
      clearFaults() {
        failingWrites = null;
        state.update({ readsFail: false, writesFail: false });
      },
    },
    assertReadable() {
      if (state.getState().readsFail) throw new Error(`Injected read failure in ${resourceName}`);
    },
    beginWrite() {
      const writeCount = state.getState().writeCount + 1;
      state.update({ writeCount });
      const isTargeted = failingWrites && writeCount >= failingWrites.first && writeCount <= failingWrites.last;
      if (state.getState().writesFail || isTargeted) {
        throw new Error(`Injected failure of write ${writeCount} in ${resourceName}`);
      }
    },
  };
}

/** Returns the first half of `text`, which is no longer valid JSON. */
export function truncateText(text: string): string {
  return text.slice(0, Math.floor(text.length / 2));
}
