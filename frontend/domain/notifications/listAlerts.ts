import { MIN_DATE } from '../../constants/limits';
import { listPendingOccurrences } from '../occurrences/listPendingOccurrences';
import type { Occurrence, OccurrenceContext } from '../occurrences/Occurrence';
import { findOpenOccurrence, getMissAt } from '../occurrences/openOccurrences';
import type { Reminder } from '../records/reminder';
import { MINUTE_MS } from '../time/dates';
import { toLocalDate } from '../time/timeZones';

export interface Alert {
  reminder: Reminder;
  occurrence: Occurrence;
  fireAt: number;
  /** `late` replaces an alert that a time zone change moved into the past. */
  kind: 'regular' | 'snooze' | 'late' | 'repeat';
}

function listRegularTimes(reminder: Reminder, { dueAt, movedAt = -Infinity }: Occurrence): number[] {
  const times = reminder.alertOffsetsMin.map((offsetMin) => dueAt - offsetMin * MINUTE_MS);
  // An occurrence saved or moved after all of its advance alerts would otherwise have no alert.
  const savedAt = Math.max(reminder.activeFrom, movedAt);
  return times.length > 0 && times.every((time) => time <= savedAt) ? [dueAt] : times;
}

/** Lists the alerts of `occurrence` that have not fired yet, each instant once. */
function listOccurrenceAlerts(reminder: Reminder, occurrence: Occurrence, now: number): Alert[] {
  if (occurrence.status === 'earlier') return [];
  const open = findOpenOccurrence(reminder, occurrence);
  const alerts: Alert[] = open?.needsLateAlert ? [{ reminder, occurrence, fireAt: now, kind: 'late' }] : [];
  const addAlert = (fireAt: number, kind: Alert['kind']): void => {
    if (fireAt > now && !alerts.some((alert) => alert.fireAt === fireAt)) {
      alerts.push({ reminder, occurrence, fireAt, kind });
    }
  };

  const regularTimes = listRegularTimes(reminder, occurrence);
  for (const fireAt of regularTimes) addAlert(fireAt, 'regular');
  if (open?.snoozedUntil !== undefined) addAlert(open.snoozedUntil, 'snooze');

  if (reminder.alertRepeat && regularTimes.length > 0) {
    // A snooze postpones the repeats.
    const lastAlertAt = Math.max(...regularTimes, open?.snoozedUntil ?? -Infinity);
    const missAt = getMissAt(reminder, occurrence);
    for (let index = 1; index <= reminder.alertRepeat.count; index++) {
      const fireAt = lastAlertAt + index * reminder.alertRepeat.intervalMin * MINUTE_MS;
      if (fireAt < missAt) addAlert(fireAt, 'repeat');
    }
  }
  return alerts;
}

/** Lists the alerts of `reminder` that fire from now through `instant`, unsorted. */
export function listAlertsThrough(reminder: Reminder, instant: number, context: OccurrenceContext): Alert[] {
  const { alertOffsetsMin, openOccurrences, timezone } = reminder;
  const latestDueAt = instant + Math.max(0, ...alertOffsetsMin) * MINUTE_MS;
  const toDate = alertOffsetsMin.length > 0 ? toLocalDate(latestDueAt, timezone) : '';
  const occurrences = toDate ? listPendingOccurrences(reminder, { fromDate: MIN_DATE, toDate }, context) : [];

  // A snoozed occurrence alerts even when it is far ahead or its reminder has no alerts.
  const laterOpenDates = new Set(openOccurrences.map((open) => open.date).filter((date) => date > toDate));
  for (const date of laterOpenDates) {
    occurrences.push(...listPendingOccurrences(reminder, { fromDate: date, toDate: date }, context));
  }
  return occurrences
    .flatMap((occurrence) => listOccurrenceAlerts(reminder, occurrence, context.now))
    .filter((alert) => alert.fireAt <= instant);
}
