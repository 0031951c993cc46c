/**
 * `undetermined` means that the system prompt can still be shown. `channelDisabled` is Android only: the permission is
 * granted but the reminders channel is turned off.
 */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied' | 'channelDisabled';

export type NotificationTrigger = { type: 'date'; fireAt: number } | { type: 'repeating'; periodSeconds: number };

export interface NotificationRequest {
  /** Deterministic; scheduling an existing ID replaces its request. */
  id: string;
  title: string;
  body: string;
  trigger: NotificationTrigger;
  /** A notification with an occurrence shows the Done and Snooze actions. */
  occurrenceId?: string;
}

export interface NotificationAction {
  type: 'done' | 'snooze' | 'open';
  notificationId: string;
  occurrenceId?: string;
}

/** Translated text that the system shows outside a notification's own content. */
export interface NotifierLabels {
  channelName: string;
  doneAction: string;
  snoozeAction: string;
}

export interface Notifier {
  /** True on Android, which stops the alarms of an app that is unused for months. */
  readonly dropsAlertsWhenUnused: boolean;
  /** Registers the Android channel and the action buttons. Call it before a prompt and after a language change. */
  configure(labels: NotifierLabels): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** A `fireAt` that is not in the future is delivered at once. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Lists the delivered notifications that the system still displays. */
  listDisplayedIds(): Promise<string[]>;
  dismiss(id: string): Promise<void>;
  /**
   * Delivers actions, including the one that launched the app. One tap may be delivered more than once.
   * Returns the function that unsubscribes.
   */
  subscribeToActions(listener: (action: NotificationAction) => void): () => void;
}
