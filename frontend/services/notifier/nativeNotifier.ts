import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  NotificationAction,
  NotificationPermission,
  NotificationRequest,
  NotificationTrigger,
  Notifier,
  NotifierLabels,
} from './Notifier';
import { parseNotificationResponse } from './parseNotificationResponse';

const CHANNEL_ID = 'reminders';
/** A category ID may contain neither `:` nor `-`. */
const OCCURRENCE_CATEGORY_ID = 'occurrence';

/**
 * A date that is past when the native code reads it rejects on iOS, which first truncates it to a whole second, and is
 * dropped silently on Android. An imminent date is therefore postponed to this distance.
 */
const MINIMUM_LEAD_TIME_MS = 2000;

async function configure(labels: NotifierLabels): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: labels.channelName,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
  // iOS holds a background response in memory only and can lose it. Android runs the notification action task.
  const options = { opensAppToForeground: Platform.OS === 'ios' };
  await Notifications.setNotificationCategoryAsync(OCCURRENCE_CATEGORY_ID, [
    { identifier: 'done', buttonTitle: labels.doneAction, options },
    { identifier: 'snooze', buttonTitle: labels.snoozeAction, options },
  ]);
}

async function isChannelDisabled(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function resolvePermission(
  response: Notifications.NotificationPermissionsStatus,
): Promise<NotificationPermission> {
  const isProvisional = response.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  if (response.status === 'granted' || isProvisional) {
    return (await isChannelDisabled()) ? 'channelDisabled' : 'granted';
  }
  // Android 13+ reports `status: 'denied'` before the first prompt. It reports `granted: true` with that status when
  // the runtime permission is held but notifications are turned off, which no prompt can change.
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

function convertTrigger(trigger: NotificationTrigger, now: number): Notifications.NotificationTriggerInput {
  const { DATE, TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.type === 'repeating') {
    return { type: TIME_INTERVAL, seconds: trigger.periodSeconds, repeats: true, channelId: CHANNEL_ID };
  }
  return { type: DATE, date: Math.max(trigger.fireAt, now + MINIMUM_LEAD_TIME_MS), channelId: CHANNEL_ID };
}

async function schedule({ id, title, body, trigger, occurrenceId }: NotificationRequest): Promise<void> {
  const now = Date.now();
  const isDue = trigger.type === 'date' && trigger.fireAt <= now;
  // On Android an immediate delivery does not replace the scheduled request with the same ID.
  if (isDue) await Notifications.cancelScheduledNotificationAsync(id);

  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      priority: Notifications.AndroidNotificationPriority.HIGH,
      interruptionLevel: 'timeSensitive',
      ...(occurrenceId === undefined
        ? { data: {} }
        : { data: { occurrenceId }, categoryIdentifier: OCCURRENCE_CATEGORY_ID }),
    },
    // A trigger with only a channel is immediate on both platforms.
    trigger: isDue ? { channelId: CHANNEL_ID } : convertTrigger(trigger, now),
  });
}

function subscribeToActions(listener: (action: NotificationAction) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // The library keeps the last response for the life of the process, and the next subscriber would receive it again.
    Notifications.clearLastNotificationResponse();
    const action = parseNotificationResponse(response);
    if (action) listener(action);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNativeNotifier(): Notifier {
  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    dropsAlertsWhenUnused: Platform.OS === 'android',
    configure,
    getPermission: async () => resolvePermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      resolvePermission(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),
    schedule,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async listDisplayedIds() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    subscribeToActions,
  };
}
