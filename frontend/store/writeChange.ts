import type { AppData } from '../domain/records/appData';
import type { HistoryRow } from '../domain/records/historyRow';
import type { LocalState } from '../domain/records/localState';
import type { AppState, AppStore } from './AppStore';
import { reportUnreadableData } from './loadStore';
import { UnreadableDataError } from './persistence/storedValues';

export interface Change {
  data?: Partial<AppData>;
  local?: Partial<LocalState>;
  savedRows?: HistoryRow[];
  removedRowIds?: string[];
}

/** Computes a change from the state, whose `now` is current. Null means that there is nothing to change. */
export type ChangeBuilder = (state: AppState) => Change | null;

export function reportWriteFailure(store: AppStore, error: unknown): void {
  console.warn('Writing to storage failed', error);
  store.setState(({ writeFailureCount }) => ({ writeFailureCount: writeFailureCount + 1 }));
}

/**
 * Stores a change atomically, then puts it in the state. Returns false, and changes nothing, when it could not be
 * stored. Actions call `commit`, which also refreshes the notifications.
 */
export function writeChange(store: AppStore, buildChange: ChangeBuilder): boolean {
  const { database } = store.runtime;
  if (!database) return false;
  const state = { ...store.getState(), now: store.services.device.getNow() };
  let changedState: Partial<AppState>;
  try {
    const change = buildChange(state);
    if (!change) return true;
    const { savedRows = [], removedRowIds = [] } = change;
    const data = change.data ? { ...state.data, ...change.data } : state.data;
    const local = change.local && { ...state.local, ...change.local };
    database.write({ data, previousData: state.data, local, savedRows, removedRowIds });
    const history = savedRows.length + removedRowIds.length > 0 ? database.history.createReader() : state.history;
    changedState = { data, local: local ?? state.local, history, now: state.now };
  } catch (error) {
    if (error instanceof UnreadableDataError) reportUnreadableData(store, error);
    else reportWriteFailure(store, error);
    return false;
  }
  store.setState(changedState);
  return true;
}
