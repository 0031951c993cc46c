import { registerTaskAsync, type NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { NotificationAction } from './Notifier';
import { parseNotificationResponse } from './parseNotificationResponse';

const TASK_NAME = 'notificationAction';

/**
 * Runs `handleAction` for a Done or Snooze tap while the Android app is in the background or killed. The task ends when
 * its promise settles. Call this synchronously while the entry module loads: expo-task-manager unregisters a task
 * that is not defined when its event arrives. Does nothing on iOS, where every action opens the app.
 */
export function registerNotificationActionTask(handleAction: (action: NotificationAction) => Promise<void>): void {
  if (Platform.OS !== 'android') return;

  defineTask<NotificationTaskPayload>(TASK_NAME, async ({ data, error }) => {
    if (error) throw new Error(`Task ${TASK_NAME} received error ${error.code}: ${error.message}`);
    const action = 'actionIdentifier' in data ? parseNotificationResponse(data) : null;
    if (action) await handleAction(action);
  });
  registerTaskAsync(TASK_NAME).catch((error: unknown) => console.error(`Task ${TASK_NAME} was not registered`, error));
}
