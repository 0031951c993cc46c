import { TEST_NOTIFICATION_ID } from '../domain/notifications/notificationIds';
import type { ReminderRule } from '../domain/occurrences/Occurrence';
import { parseOccurrenceId } from '../domain/occurrences/occurrenceIds';
import { setFinishedState, snoozeOccurrence } from '../domain/occurrences/occurrenceRules';
import type { NotificationAction } from '../services/notifier/Notifier';
import type { AppStore } from './AppStore';
import { refreshClock } from './clockActions';
import { commit } from './commit';
import { loadStore } from './loadStore';
import { getLocalization } from './localization';
import { configureNotifier, refreshNotifications } from './notifications/refreshNotifications';
import { applyRule, pickReminders } from './reminderChanges';

const MAX_HANDLED_ACTION_COUNT = 100;
const TEST_ALERT_DELAY_MS = 5_000;

/** An action never overrides a state that the user chose. It does apply to an automatic miss. */
function createActionRule(type: NotificationAction['type'], occurrenceId: string, snoozeMin: number): ReminderRule {
  return (reminder, context) => {
    if (type === 'open' || context.history.getRow(occurrenceId)?.actedAt !== undefined) return null;
    if (type === 'snooze') return snoozeOccurrence(reminder, occurrenceId, snoozeMin, context);
    return setFinishedState(reminder, occurrenceId, 'done', context);
  };
}

/** Stores the effect of `action` together with its key, so that a second delivery of the same tap counts once. */
function applyAction(store: AppStore, { type, notificationId }: NotificationAction, occurrenceId: string): boolean {
  const actionKey = `${type}:${notificationId}`;
  const { handledActionKeys = [] } = store.getState().local;
  if (handledActionKeys.includes(actionKey)) return true;

  if (type === 'open') store.setState({ openedOccurrenceId: occurrenceId });
  return commit(store, (state) => {
    const reminders = pickReminders(state, [parseOccurrenceId(occurrenceId).reminderId]);
    return {
      ...applyRule(state, reminders, createActionRule(type, occurrenceId, state.data.settings.snoozeMin)),
      local: { handledActionKeys: [...handledActionKeys, actionKey].slice(-MAX_HANDLED_ACTION_COUNT) },
    };
  });
}

/** Handles a tap on an alert, in the app or headless. The alert stays displayed when its action could not be stored. */
export async function handleNotificationAction(store: AppStore, action: NotificationAction): Promise<void> {
  if (store.getState().loadStatus.type === 'loading') loadStore(store);
  refreshClock(store);
  const isApplied = action.occurrenceId === undefined || applyAction(store, action, action.occurrenceId);
  await refreshNotifications(store);
  if (isApplied) await store.services.notifier.dismiss(action.notificationId);
}

export function clearOpenedOccurrence(store: AppStore): void {
  store.setState({ openedOccurrenceId: null });
}

/** Shows the system prompt while that is possible, and opens the system settings otherwise. */
export async function enableNotifications(store: AppStore): Promise<void> {
  const { notifier, links } = store.services;
  await configureNotifier(store);
  const permission = await notifier.getPermission();
  if (permission === 'undetermined') await notifier.requestPermission();
  else if (permission !== 'granted') await links.openAppSettings();
  await refreshNotifications(store);
}

/** Schedules an alert a few seconds ahead, which leaves time to lock the phone. Rejects when the system refuses it. */
export async function sendTestAlert(store: AppStore): Promise<void> {
  const { notifier, device } = store.services;
  const { t } = getLocalization(store.getState());
  await notifier.schedule({
    id: TEST_NOTIFICATION_ID,
    title: t('notifications.test.title'),
    body: t('notifications.test.body'),
    trigger: { type: 'date', fireAt: device.getNow() + TEST_ALERT_DELAY_MS },
  });
}
