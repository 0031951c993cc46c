import { getOrCreate } from '../../domain/getOrCreate';
import type { Alert } from '../../domain/notifications/listAlerts';
import { createAlertId, REPEATING_REFRESH_PROMPT_ID } from '../../domain/notifications/notificationIds';
import type { NotificationSchedule } from '../../domain/notifications/notificationSchedule';
import { toLocalDate } from '../../domain/time/timeZones';
import type { NotificationRequest } from '../../services/notifier/Notifier';
import type { AppState } from '../AppStore';
import { getLocalization, type Localization } from '../localization';

/** Health reminders that share a time are numbered, since their names are hidden. */
function getPrivateTitle({ occurrence }: Alert, allAlerts: Alert[], t: Localization['t']): string {
  const sameTimeAlerts = allAlerts.filter(
    (other) => other.reminder.type === 'health' && other.occurrence.dueAt === occurrence.dueAt,
  );
  const occurrenceIds = [...new Set(sameTimeAlerts.map((other) => other.occurrence.id))].sort();
  if (occurrenceIds.length === 1) return t('notifications.healthTitle');
  return t('notifications.numberedHealthTitle', { number: occurrenceIds.indexOf(occurrence.id) + 1 });
}

function describeDetail({ reminder, occurrence, fireAt }: Alert, state: AppState): string | undefined {
  const warrantyEnd = occurrence.isWarranty ? reminder.purchase?.warrantyEnd : undefined;
  const date = warrantyEnd ?? occurrence.renewsOn;
  if (!date) return occurrence.doseLabel;
  const { t, format } = getLocalization(state, fireAt);
  return t(warrantyEnd ? 'notifications.warrantyEnds' : 'notifications.lastDayToCancel', {
    date: format.formatMediumDate(date),
  });
}

/** Returns a function that words an alert's due time. Most alerts share that text, and translating is slow. */
function createDueTimeDescriber(state: AppState): (alert: Alert) => string {
  const textsByKey = new Map<string, string>();
  return ({ occurrence: { localDate, localTime }, fireAt }) => {
    const fireDate = toLocalDate(fireAt, state.timeZone);
    return getOrCreate(textsByKey, fireDate === localDate ? localTime : fireDate + localDate + localTime, () => {
      const { t, format } = getLocalization(state, fireAt);
      return t('notifications.dueAt', { day: format.formatRelativeDay(localDate), time: format.formatTime(localTime) });
    });
  };
}

function createRequestBuilder(allAlerts: Alert[], state: AppState): (alert: Alert) => NotificationRequest {
  const { t } = getLocalization(state);
  const describeDueTime = createDueTimeDescriber(state);
  const prefixesByKind = {
    snooze: t('notifications.snoozed'),
    repeat: t('notifications.repeated'),
    regular: '',
    late: '',
  };

  return (alert) => {
    const { reminder, occurrence, fireAt, kind } = alert;
    const isPrivate = reminder.type === 'health' && state.data.settings.showsHealthDetailsInAlerts !== true;
    const bodyParts = [prefixesByKind[kind], describeDueTime(alert), !isPrivate && describeDetail(alert, state)];
    return {
      id: createAlertId(alert),
      title: isPrivate ? getPrivateTitle(alert, allAlerts, t) : occurrence.title,
      body: bodyParts.filter(Boolean).join(' · '),
      trigger: { type: 'date', fireAt },
      occurrenceId: occurrence.id,
    };
  };
}

/**
 * Returns the requests of `schedule` in the order to submit them, in case the process dies midway: snoozes, then the
 * refresh prompts, then the soonest alerts.
 */
export function buildRequests(schedule: NotificationSchedule, state: AppState): NotificationRequest[] {
  const { alerts, refreshPromptAlerts, refreshPromptPeriodMs } = schedule;
  const { t } = getLocalization(state);
  const toRequest = createRequestBuilder([...alerts, ...refreshPromptAlerts], state);
  const promptBody = t('notifications.refreshPrompt.body');

  const prompts = refreshPromptAlerts
    .map(toRequest)
    .map((request) => ({ ...request, body: `${request.body}\n${promptBody}` }));
  if (refreshPromptPeriodMs !== null) {
    prompts.push({
      id: REPEATING_REFRESH_PROMPT_ID,
      title: t('notifications.refreshPrompt.title'),
      body: promptBody,
      trigger: { type: 'repeating', periodSeconds: Math.ceil(refreshPromptPeriodMs / 1000) },
    });
  }
  return [
    ...alerts.filter(({ kind }) => kind === 'snooze').map(toRequest),
    ...prompts,
    ...alerts.filter(({ kind }) => kind !== 'snooze').map(toRequest),
  ];
}
