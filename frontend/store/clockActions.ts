import type { ReminderRule } from '../domain/occurrences/Occurrence';
import { recordMissed, rewindMissed } from '../domain/occurrences/recordMissed';
import { followDeviceZone } from '../domain/reminders/timeZoneChange';
import type { AppStore } from './AppStore';
import { commit } from './commit';
import { refreshNotifications } from './notifications/refreshNotifications';
import { applyRule, pickReminders, toRule } from './reminderChanges';

// Misses are recorded in the zone in which they happened, so the zone changes last.
const CLOCK_RULES = [rewindMissed, recordMissed, toRule(followDeviceZone)];

/** Brings the given reminders, or all of them, up to the present time and zone. Returns false when a write failed. */
export function applyClockRules(store: AppStore, reminderIds?: string[]): boolean {
  return CLOCK_RULES.every((rule) =>
    commit(store, (state) =>
      applyRule(state, reminderIds ? pickReminders(state, reminderIds) : Object.values(state.data.reminders), rule),
    ),
  );
}

/** Reads the device's clock, zone and locale into the state, and applies what follows from them. */
export function refreshClock(store: AppStore): void {
  const { device } = store.services;
  const { deviceLocale, timeZone } = store.getState();
  const currentLocale = device.getLocale();
  store.setState({
    now: device.getNow(),
    timeZone: device.getTimeZone(),
    deviceLocale: JSON.stringify(currentLocale) === JSON.stringify(deviceLocale) ? deviceLocale : currentLocale,
  });
  applyClockRules(store);
  // An alert's text gives its time in the device's zone, also when no reminder follows that zone.
  if (store.getState().timeZone !== timeZone) void refreshNotifications(store);
}

/** Applies `rule` to the reminders `reminderIds`, after recording what they have missed. */
export function commitRule(store: AppStore, reminderIds: string[], rule: ReminderRule): boolean {
  return (
    applyClockRules(store, reminderIds) &&
    commit(store, (state) => applyRule(state, pickReminders(state, reminderIds), rule))
  );
}
