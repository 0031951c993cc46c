import { listRecentReminderRows } from '../history/reminderHistory';
import { listAlertsThrough } from '../notifications/listAlerts';
import { findOccurrence } from '../occurrences/findOccurrences';
import { toFinishedOccurrence } from '../occurrences/finishedOccurrences';
import { listNextOccurrences, listPendingThrough } from '../occurrences/listPendingOccurrences';
import type { Occurrence, OccurrenceContext } from '../occurrences/Occurrence';
import type { Reminder } from '../records/reminder';
import { isPaused } from '../reminders/suspendSeries';
import { DAY_MS } from '../time/dates';
import { toLocalDate } from '../time/timeZones';

const NEXT_COUNT = 3;
const RECENT_COUNT = 5;

export type Suspension = { type: 'paused'; untilDate: string | undefined } | { type: 'ended'; date: string };

export interface ReminderDetail {
  /** The occurrence of the hero and the checklist. Absent when a suspension takes the hero, or nothing ever fell due. */
  shown: Occurrence | undefined;
  suspension: Suspension | undefined;
  /** The first occurrences that await an action, other than `shown`. */
  next: Occurrence[];
  nextAlertAt: number | undefined;
  /** Finished occurrences, newest first. */
  recent: Occurrence[];
}

function getSuspension(reminder: Reminder, { now, timeZone }: OccurrenceContext): Suspension | undefined {
  if (reminder.endedAt !== undefined) return { type: 'ended', date: toLocalDate(reminder.endedAt, timeZone) };
  return isPaused(reminder, now) ? { type: 'paused', untilDate: reminder.pause?.untilDate } : undefined;
}

function findNextAlertAt(reminder: Reminder, pending: Occurrence[], context: OccurrenceContext): number | undefined {
  const searchEnd = Math.max(context.now, ...pending.map(({ dueAt }) => dueAt)) + DAY_MS;
  const instants = listAlertsThrough(reminder, searchEnd, context).map(({ fireAt }) => fireAt);
  return instants.length > 0 ? Math.min(...instants) : undefined;
}

/** Shows `selectedId` while it exists, and otherwise the oldest occurrence that awaits an action, or the last one. */
export function buildReminderDetail(
  reminder: Reminder,
  selectedId: string | undefined,
  context: OccurrenceContext,
): ReminderDetail {
  const suspension = getSuspension(reminder, context);
  const due = listPendingThrough(reminder, context.now, context);
  const pending = listNextOccurrences(reminder, due.length + NEXT_COUNT + 1, context);
  const recent = listRecentReminderRows(context.history, reminder.id, RECENT_COUNT).map((row) =>
    toFinishedOccurrence(reminder, row, context.timeZone),
  );
  const findById = (id: string | undefined): Occurrence | undefined =>
    id === undefined ? undefined : findOccurrence(reminder, id, context);

  const shown =
    findById(selectedId) ??
    findById(reminder.unresolvedMissedIds[0]) ??
    (suspension ? due[0] : (pending[0] ?? recent[0]));
  return {
    shown,
    suspension,
    next: pending.filter(({ id }) => id !== shown?.id).slice(0, NEXT_COUNT),
    nextAlertAt: findNextAlertAt(reminder, pending, context),
    recent,
  };
}
