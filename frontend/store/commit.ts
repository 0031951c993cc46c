import type { LocalState } from '../domain/records/localState';
import type { AppStore } from './AppStore';
import { refreshNotifications } from './notifications/refreshNotifications';
import { writeChange, type ChangeBuilder } from './writeChange';

/**
 * The path of every action: builds a change, stores it, updates the state, then refreshes the notifications in the
 * background. Returns false when the write failed, which the app reports to the user.
 */
export function commit(store: AppStore, buildChange: ChangeBuilder): boolean {
  const previous = store.getState();
  const isStored = writeChange(store, buildChange);
  const { data, history } = store.getState();
  const affectsAlerts =
    data.reminders !== previous.data.reminders ||
    data.settings !== previous.data.settings ||
    history !== previous.history;
  if (affectsAlerts) void refreshNotifications(store);
  return isStored;
}

export function updateLocalState(store: AppStore, local: Partial<LocalState>): boolean {
  return commit(store, () => ({ local }));
}
