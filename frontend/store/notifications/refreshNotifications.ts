import type { Alert } from '../../domain/notifications/listAlerts';
import {
  createAlertId,
  parseAlertId,
  REPEATING_REFRESH_PROMPT_ID,
  TEST_NOTIFICATION_ID,
} from '../../domain/notifications/notificationIds';
import { planNotificationSchedule } from '../../domain/notifications/notificationSchedule';
import { findOccurrence } from '../../domain/occurrences/findOccurrences';
import { isFinished, type Occurrence } from '../../domain/occurrences/Occurrence';
import { parseOccurrenceId } from '../../domain/occurrences/occurrenceIds';
import { findOpenOccurrence, updateOpenOccurrence } from '../../domain/occurrences/openOccurrences';
import { HOUR_MS } from '../../domain/time/dates';
import type { NotificationRequest } from '../../services/notifier/Notifier';
import type { AppState, AppStore } from '../AppStore';
import { getLocalization } from '../localization';
import { applyRule, pickReminders, toRule } from '../reminderChanges';
import { writeChange } from '../writeChange';
import { buildRequests } from './buildRequests';

/** Android can deliver an alarm this late. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

function findOccurrenceById(state: AppState, occurrenceId: string): Occurrence | undefined {
  const reminder = state.data.reminders[parseOccurrenceId(occurrenceId).reminderId];
  return reminder && findOccurrence(reminder, occurrenceId, state);
}

function isAwaitingDelivery(state: AppState, notificationId: string): boolean {
  const alert = parseAlertId(notificationId);
  if (!alert) return notificationId === TEST_NOTIFICATION_ID;
  if (alert.fireAt > state.now || alert.fireAt < state.now - MAX_DELIVERY_DELAY_MS) return false;
  const occurrence = findOccurrenceById(state, alert.occurrenceId);
  return occurrence !== undefined && !isFinished(occurrence);
}

/** The user may not have seen a displayed alert of a missed occurrence, or one that came during a snooze. */
function isHandled(state: AppState, notificationId: string): boolean {
  const alert = parseAlertId(notificationId);
  if (!alert) return notificationId === REPEATING_REFRESH_PROMPT_ID;
  const occurrence = findOccurrenceById(state, alert.occurrenceId);
  if (!occurrence || occurrence.status === 'done' || occurrence.status === 'skipped') return true;
  const snoozedAt = findOpenOccurrence(state.data.reminders[occurrence.reminderId]!, occurrence)?.snoozedAt;
  return occurrence.status === 'snoozed' && snoozedAt !== undefined && alert.fireAt <= snoozedAt;
}

export async function configureNotifier(store: AppStore): Promise<void> {
  const state = store.getState();
  const { language } = state.data.settings;
  if (store.runtime.notifierLanguage === language) return;
  const { t } = getLocalization(state);
  await store.services.notifier.configure({
    channelName: t('notifications.channelName'),
    doneAction: t('notifications.doneAction'),
    snoozeAction: t('notifications.snoozeAction'),
  });
  store.runtime.notifierLanguage = language;
}

/** Submits the requests that are new or changed. One refusal does not stop the others; returns false after any. */
async function submitRequests(
  store: AppStore,
  requests: NotificationRequest[],
  scheduledIds: string[],
  deliveredIds: string[],
): Promise<boolean> {
  const { notifier, device } = store.services;
  const { submittedRequests } = store.runtime;
  let hasSucceeded = true;
  for (const request of requests) {
    const serialized = JSON.stringify(request);
    const isScheduled = scheduledIds.includes(request.id);
    if (isScheduled && submittedRequests.get(request.id) === serialized) continue;
    // Submitting a request again after its time would show it twice.
    const hasFallenDue = request.trigger.type === 'date' && request.trigger.fireAt <= device.getNow();
    const wasSubmitted = isScheduled || deliveredIds.includes(request.id) || submittedRequests.has(request.id);
    if (hasFallenDue && wasSubmitted) continue;
    try {
      await notifier.schedule(request);
      submittedRequests.set(request.id, serialized);
    } catch (error) {
      console.warn(`Scheduling notification ${request.id} failed`, error);
      hasSucceeded = false;
    }
  }
  return hasSucceeded;
}

function clearLateAlerts(store: AppStore, lateAlerts: Alert[]): void {
  const isSubmitted = (alert: Alert): boolean => store.runtime.submittedRequests.has(createAlertId(alert));
  for (const { reminder, occurrence } of lateAlerts.filter(isSubmitted)) {
    const rule = toRule((current) => updateOpenOccurrence(current, occurrence, { needsLateAlert: undefined }));
    writeChange(store, (state) => applyRule(state, pickReminders(state, [reminder.id]), rule));
  }
}

async function reconcileNotifications(store: AppStore): Promise<void> {
  const { notifier } = store.services;
  await configureNotifier(store);
  const [permission, scheduledIds, displayedIds] = await Promise.all([
    notifier.getPermission(),
    notifier.listScheduledIds(),
    notifier.listDisplayedIds(),
  ]);
  store.setState({ permission });
  // Data that is not loaded would plan no alerts and cancel the real ones.
  if (!store.runtime.database) return;

  const state = store.getState();
  const schedule = planNotificationSchedule(state.data.reminders, state, notifier);
  const requests = buildRequests(schedule, state);
  const requestIds = new Set(requests.map(({ id }) => id));
  const obsoleteIds = scheduledIds.filter((id) => !requestIds.has(id) && !isAwaitingDelivery(state, id));
  const handledIds = displayedIds.filter((id) => isHandled(state, id));
  const lateAlerts = [...schedule.alerts, ...schedule.refreshPromptAlerts].filter(({ kind }) => kind === 'late');
  // A displayed alert with a late alert's ID can predate the time zone change, so it does not count as its delivery.
  const lateAlertIds = lateAlerts.map(createAlertId);
  const deliveredIds = displayedIds.filter((id) => !lateAlertIds.includes(id));

  // Obsolete requests go first, because iOS drops those beyond 64. `cancelAll` would leave none if the process died.
  for (const id of obsoleteIds) await notifier.cancel(id);
  for (const id of store.runtime.submittedRequests.keys()) {
    if (!requestIds.has(id)) store.runtime.submittedRequests.delete(id);
  }
  const canSchedule = permission === 'granted' || permission === 'channelDisabled';
  const isScheduled = canSchedule && (await submitRequests(store, requests, scheduledIds, deliveredIds));
  clearLateAlerts(store, lateAlerts);
  for (const id of handledIds) await notifier.dismiss(id);

  store.runtime.nextAlertAt = schedule.alerts[0]?.fireAt ?? null;
  store.setState({
    alertStatus: {
      scheduledThrough: isScheduled ? schedule.scheduledThrough : null,
      hasUnscheduledAlerts: schedule.hasUnscheduledAlerts,
      hasFailed: canSchedule && !isScheduled,
    },
  });
}

/**
 * Makes the system's pending notifications match the state. Refreshes run one at a time, and calls made before one
 * starts share it. Never rejects: a failure shows in `alertStatus`.
 */
export function refreshNotifications(store: AppStore): Promise<void> {
  const { runtime } = store;
  if (!runtime.hasQueuedNotificationRefresh) {
    runtime.hasQueuedNotificationRefresh = true;
    runtime.lastNotificationRefresh = runtime.lastNotificationRefresh
      .then(() => {
        runtime.hasQueuedNotificationRefresh = false;
        return reconcileNotifications(store);
      })
      .catch((error: unknown) => {
        console.warn('Refreshing the notifications failed', error);
        store.setState(({ alertStatus }) => ({ alertStatus: { ...alertStatus, hasFailed: true } }));
      });
  }
  return runtime.lastNotificationRefresh;
}

/** Submits every request again, since Android still lists alarms that it has deleted. */
export function resubmitNotifications(store: AppStore): Promise<void> {
  store.runtime.submittedRequests.clear();
  return refreshNotifications(store);
}
