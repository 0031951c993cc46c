import { DEFAULT_ACTION_IDENTIFIER, type NotificationContent, type NotificationResponse } from 'expo-notifications';

import type { NotificationAction } from './Notifier';

/** The Android task receives the native payload unmapped, with the data as JSON in `dataString`. */
function readOccurrenceId(content: NotificationContent & { dataString?: string }): string | undefined {
  const { occurrenceId } = content.data ?? JSON.parse(content.dataString ?? '{}');
  return typeof occurrenceId === 'string' ? occurrenceId : undefined;
}

/** Returns null for a response that is none of the app's actions, such as an iOS dismissal. */
export function parseNotificationResponse(response: NotificationResponse): NotificationAction | null {
  const type = response.actionIdentifier === DEFAULT_ACTION_IDENTIFIER ? 'open' : response.actionIdentifier;
  if (type !== 'open' && type !== 'done' && type !== 'snooze') return null;
  const { identifier, content } = response.notification.request;
  return { type, notificationId: identifier, occurrenceId: readOccurrenceId(content) };
}
