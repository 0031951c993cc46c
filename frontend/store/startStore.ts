import { MINUTE_MS } from '../domain/time/dates';
import type { AppStore } from './AppStore';
import { refreshClock } from './clockActions';
import { getUndoDeadline, purgeDeletedReminders, removePurgedHistory } from './deletionActions';
import { writeSnapshotIfDue } from './exportActions';
import { loadStore } from './loadStore';
import { handleNotificationAction } from './notificationActions';
import { refreshNotifications, resubmitNotifications } from './notifications/refreshNotifications';
import { removeObsoleteData } from './restoreActions';

/** Keeps the snapshot and clean-up off the first frames after a launch or a return to the foreground. */
const MAINTENANCE_DELAY_MS = 3_000;

/** Catches up with the time that passed, and the settings that changed, while the app was not in the foreground. */
export function resumeStore(store: AppStore): Promise<void> {
  refreshClock(store);
  return resubmitNotifications(store);
}

/** Loads the stored data and catches up. The recovery screen calls it to try again. */
export async function launchStore(store: AppStore): Promise<void> {
  if (!store.runtime.database) loadStore(store);
  const undoDeadline = getUndoDeadline(store.getState().data);
  const hasUndoEnded = undoDeadline !== null && undoDeadline <= store.services.device.getNow();
  await Promise.all([resumeStore(store), hasUndoEnded && purgeDeletedReminders(store)]);
}

export async function runMaintenance(store: AppStore): Promise<void> {
  await Promise.all([writeSnapshotIfDue(store), removePurgedHistory(store), removeObsoleteData(store)]);
}

function handleMinuteTick(store: AppStore): void {
  refreshClock(store);
  const { now, alertStatus, hasSnapshotFailed } = store.getState();
  const { nextAlertAt } = store.runtime;
  if (alertStatus.hasFailed || (nextAlertAt !== null && nextAlertAt <= now)) void refreshNotifications(store);
  if (!hasSnapshotFailed) void writeSnapshotIfDue(store);
}

/** Launches the store and keeps it current while the app is mounted. Returns the function that stops it. */
export function startStore(store: AppStore): () => void {
  const { device, notifier } = store.services;
  let tickTimer: ReturnType<typeof setTimeout> | undefined;
  let maintenanceTimer: ReturnType<typeof setTimeout> | undefined;

  const scheduleTick = (): void => {
    clearTimeout(tickTimer);
    tickTimer = setTimeout(
      () => {
        handleMinuteTick(store);
        scheduleTick();
      },
      MINUTE_MS - (device.getNow() % MINUTE_MS),
    );
  };
  const restartTimers = (): void => {
    scheduleTick();
    clearTimeout(maintenanceTimer);
    maintenanceTimer = setTimeout(() => void runMaintenance(store), MAINTENANCE_DELAY_MS);
  };

  void launchStore(store);
  restartTimers();
  const unsubscribeFromActions = notifier.subscribeToActions((action) => void handleNotificationAction(store, action));
  const unsubscribeFromForeground = device.subscribeToForeground(() => {
    void resumeStore(store);
    restartTimers();
  });

  return () => {
    clearTimeout(tickTimer);
    clearTimeout(maintenanceTimer);
    unsubscribeFromActions();
    unsubscribeFromForeground();
  };
}
