import { getOrCreate } from '../../domain/getOrCreate';
import type { Alert } from '../../domain/notifications/listAlerts';
import { createAlertId, REPEATING_REFRESH_PROMPT_ID } from '../../domain/notifications/notificationIds';
import type { NotificationSchedule } from '../../domain/notifications/notificationSchedule';
import { toLocalDate } from '../../domain/time/timeZones';
import type { NotificationRequest } from '../../services/notifier/Notifier';
import type { AppState } from '../AppStore';
import { getLocalization, type Localization } from '../localization';

/** Health reminders that share a time are numbered, since their names are hidden. */
function getPrivateTitle({ occurrence }: Alert, allAlerts: Alert[], { t }: Localization): string {
  const sameTimeAlerts = allAlerts.filter(
    (other) => other.reminder.type === 'health' && other.occurrence.dueAt === occurrence.dueAt,
  );
  const occurrenceIds = [...new Set(sameTimeAlerts.map((other) => other.occurrence.id))].sort();
  if (occurrenceIds.length === 1) return t('notifications.healthTitle');
  return t('notifications.numberedHealthTitle', { number: occurrenceIds.indexOf(occurrence.id) + 1 });
}

function describeDetail({ reminder, occurrence }: Alert, { t, format }: Localization): string | undefined {
  const warrantyEnd = occurrence.isWarranty && reminder.purchase?.warrantyEnd;
  if (warrantyEnd) return t('notifications.warrantyEnds', { date: format.formatMediumDate(warrantyEnd) });
  if (occurrence.renewsOn) {
    return t('notifications.lastDayToCancel', { date: format.formatMediumDate(occurrence.renewsOn) });
  }
  return occurrence.doseLabel;
}

function buildAlertRequest(
  alert: Alert,
  allAlerts: Alert[],
  state: AppState,
  localization: Localization,
): NotificationRequest {
  const { reminder, occurrence, fireAt, kind } = alert;
  const { t, format } = localization;
  const isPrivate = reminder.type === 'health' && state.data.settings.showsHealthDetailsInAlerts !== true;
  const bodyParts = [
    kind === 'snooze' && t('notifications.snoozed'),
    kind === 'repeat' && t('notifications.repeated'),
    t('notifications.dueAt', {
      day: format.formatRelativeDay(occurrence.localDate),
      time: format.formatTime(occurrence.localTime),
    }),
    !isPrivate && describeDetail(alert, localization),
  ];
  return {
    id: createAlertId(alert),
    title: isPrivate ? getPrivateTitle(alert, allAlerts, localization) : occurrence.title,
    body: bodyParts.filter(Boolean).join(' · '),
    trigger: { type: 'date', fireAt },
    occurrenceId: occurrence.id,
  };
}

/**
 * Returns the requests of `schedule` in the order to submit them, in case the process dies midway: snoozes, then the
 * refresh prompts, then the soonest alerts.
 */
export function buildRequests(schedule: NotificationSchedule, state: AppState): NotificationRequest[] {
  const { alerts, refreshPromptAlerts, refreshPromptPeriodMs } = schedule;
  const { t } = getLocalization(state);
  const allAlerts = [...alerts, ...refreshPromptAlerts];
  const localizationsByDate = new Map<string, Localization>();
  const toRequest = (alert: Alert): NotificationRequest => {
    const fireDate = toLocalDate(alert.fireAt, state.timeZone);
    const localization = getOrCreate(localizationsByDate, fireDate, () => getLocalization(state, alert.fireAt));
    return buildAlertRequest(alert, allAlerts, state, localization);
  };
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
