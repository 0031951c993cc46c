// Payloads of expo-notifications 57 as its native code serializes them: NotificationRecords.swift and
// ExpoNotificationsPermissionsRequester.swift on iOS, NotificationSerializer.java and NotificationPermissionsModule.kt
// on Android.
import { Platform } from 'react-native';

export interface NativeRequest {
  identifier: string;
  content: { title: string; body: string; data?: object; categoryIdentifier?: string };
  trigger: { type: string; channelId?: string; timestamp?: number; seconds?: number; repeats?: boolean } | null;
}

export type SystemPermission = 'granted' | 'undetermined' | 'denied';

const isIos = Platform.OS === 'ios';

export function serializeRequest({ identifier, content, trigger }: NativeRequest) {
  const { title, body, data, categoryIdentifier } = content;
  const common = { title, subtitle: null, body, badge: null, sound: 'default' };
  if (isIos) {
    return {
      identifier,
      content: { ...common, data: data ?? {}, categoryIdentifier: categoryIdentifier ?? '', attachments: [] },
      // A date trigger comes back as an interval without its fire date.
      trigger: trigger && { class: 'UNTimeIntervalNotificationTrigger', type: 'timeInterval', seconds: 60 },
    };
  }
  return {
    identifier,
    content: { ...common, dataString: JSON.stringify(data), categoryIdentifier, autoDismiss: true, sticky: false },
    trigger: trigger && { type: trigger.type, channelId: trigger.channelId, value: trigger.timestamp },
  };
}

export function serializeNotification(request: NativeRequest) {
  return { date: isIos ? Date.now() / 1000 : Date.now(), request: serializeRequest(request) };
}

export function serializePermission(permission: SystemPermission) {
  const common = { expires: 'never', granted: permission === 'granted', canAskAgain: permission !== 'denied' };
  if (isIos) {
    return { ...common, status: permission, ios: { status: { undetermined: 0, denied: 1, granted: 2 }[permission] } };
  }
  // From Android 13, notifications are disabled until the permission is granted, which the library reports as denied.
  return { ...common, status: permission === 'granted' ? 'granted' : 'denied', android: { importance: -1000 } };
}
