import type { OccurrenceContext } from '../occurrences/Occurrence';
import type { RemindersById } from '../records/reminder';
import { searchForward } from '../recurrence/searchForward';
import { DAY_MS } from '../time/dates';
import { toInstant, toLocalDate } from '../time/timeZones';
import { listAlertsThrough, type Alert } from './listAlerts';

/** iOS keeps only this many pending requests. */
const MAX_PENDING_NOTIFICATION_COUNT = 64;
/** Two dated refresh prompts, the repeating one and the test alert. */
const RESERVED_NOTIFICATION_COUNT = 4;
const MAX_SCHEDULED_ALERT_COUNT = MAX_PENDING_NOTIFICATION_COUNT - RESERVED_NOTIFICATION_COUNT;

/** Repeats displace at most this many first alerts, and none that fires within `PROTECTED_SPAN_MS`. */
const MAX_DISPLACED_ALERT_COUNT = 15;
const PROTECTED_SPAN_MS = 2 * DAY_MS;

/** Android stops the alarms of an app that is unused for about three months. */
const MAX_UNUSED_MS = 60 * DAY_MS;

export interface NotificationSchedule {
  /** In order of `fireAt`. */
  alerts: Alert[];
  /** The first unscheduled alert and the first unscheduled repeat. Each fires as a refresh prompt. */
  refreshPromptAlerts: Alert[];
  /** The period of the generic refresh prompt, or null when none is needed. */
  refreshPromptPeriodMs: number | null;
  /** The time of the last scheduled alert that is not a repeat, or null when there is none. */
  scheduledThrough: number | null;
  hasUnscheduledAlerts: boolean;
}

function compareAlerts(first: Alert, second: Alert): number {
  return first.fireAt - second.fireAt || (first.occurrence.id < second.occurrence.id ? -1 : 1);
}

/** Returns more first alerts than can be scheduled, or all of them, with the repeats of the same span. */
function listSoonestAlerts(
  reminders: RemindersById,
  context: OccurrenceContext,
): Record<'firstAlerts' | 'repeats', Alert[]> {
  let repeats: Alert[] = [];
  const firstAlerts = searchForward(
    toLocalDate(context.now, context.timeZone),
    MAX_SCHEDULED_ALERT_COUNT + 1,
    (range) => {
      const rangeEnd = toInstant({ date: range.toDate, time: '23:59' }, context.timeZone);
      const alerts = Object.values(reminders).flatMap((reminder) => listAlertsThrough(reminder, rangeEnd, context));
      repeats = alerts.filter((alert) => alert.kind === 'repeat');
      return alerts.filter((alert) => alert.kind !== 'repeat');
    },
  );
  return { firstAlerts: firstAlerts.sort(compareAlerts), repeats: repeats.sort(compareAlerts) };
}

function countSchedulableRepeats(firstAlerts: Alert[], repeats: Alert[], now: number): number {
  const protectedCount = firstAlerts.filter((alert) => alert.fireAt <= now + PROTECTED_SPAN_MS).length;
  const displaceableCount = Math.min(MAX_DISPLACED_ALERT_COUNT, MAX_SCHEDULED_ALERT_COUNT - protectedCount);
  const budget = Math.max(0, MAX_SCHEDULED_ALERT_COUNT - firstAlerts.length, displaceableCount);
  // A repeat never takes the request of a first alert that fires before it.
  const firstUnfitIndex = repeats.slice(0, budget).findIndex((repeat, index) => {
    const displacedAlert = firstAlerts[MAX_SCHEDULED_ALERT_COUNT - 1 - index];
    return displacedAlert !== undefined && displacedAlert.fireAt <= repeat.fireAt;
  });
  return firstUnfitIndex === -1 ? Math.min(budget, repeats.length) : firstUnfitIndex;
}

/** Chooses what to hand to the system: the soonest alerts, and prompts that keep the rest from stopping in silence. */
export function planNotificationSchedule(
  reminders: RemindersById,
  context: OccurrenceContext,
  { dropsAlertsWhenUnused }: { dropsAlertsWhenUnused: boolean },
): NotificationSchedule {
  const { firstAlerts, repeats } = listSoonestAlerts(reminders, context);
  const repeatCount = countSchedulableRepeats(firstAlerts, repeats, context.now);
  const scheduledFirstAlerts = firstAlerts.slice(0, MAX_SCHEDULED_ALERT_COUNT - repeatCount);
  const alerts = [...scheduledFirstAlerts, ...repeats.slice(0, repeatCount)].sort(compareAlerts);
  const unscheduledFirst = firstAlerts[scheduledFirstAlerts.length];
  const unscheduledRepeat = repeats[repeatCount];

  const refreshPromptAlerts = unscheduledFirst ? [unscheduledFirst] : [];
  if (unscheduledRepeat && unscheduledRepeat.fireAt < (unscheduledFirst?.fireAt ?? Infinity)) {
    refreshPromptAlerts.unshift(unscheduledRepeat);
  }

  const scheduledThrough = scheduledFirstAlerts[scheduledFirstAlerts.length - 1]?.fireAt ?? null;
  const periodMs = Math.min(
    unscheduledFirst && scheduledThrough !== null ? scheduledThrough - context.now + DAY_MS : Infinity,
    dropsAlertsWhenUnused && alerts.length > 0 ? MAX_UNUSED_MS : Infinity,
  );
  return {
    alerts,
    refreshPromptAlerts,
    refreshPromptPeriodMs: periodMs === Infinity ? null : periodMs,
    scheduledThrough,
    hasUnscheduledAlerts: unscheduledFirst !== undefined,
  };
}
