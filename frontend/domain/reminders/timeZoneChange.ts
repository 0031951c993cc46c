import { MAX_ALERT_OFFSET_MIN } from '../../constants/limits';
import { listNextOccurrences, listPendingThrough } from '../occurrences/listPendingOccurrences';
import { MISSED_AFTER_MS, type OccurrenceContext } from '../occurrences/Occurrence';
import { getMissAt, pinOccurrence, updateOpenOccurrence } from '../occurrences/openOccurrences';
import type { Reminder, RemindersById } from '../records/reminder';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/dates';
import { getOffsetMs, toInstant } from '../time/timeZones';

const MAX_ZONE_DIFFERENCE_MS = 26 * HOUR_MS;
const WEEKS_IN_YEAR = 53;

/** Keeps the clock times of `reminder` in `timeZone`. What this moves into the past stays pending and alerts once. */
export function moveToTimeZone(reminder: Reminder, timeZone: string, context: OccurrenceContext): Reminder {
  if (reminder.timezone === timeZone) return reminder;
  const { now } = context;
  const affectedThrough = now + MAX_ZONE_DIFFERENCE_MS + MAX_ALERT_OFFSET_MIN * MINUTE_MS;
  let moved: Reminder = { ...reminder, timezone: timeZone, activeFrom: now, declinedTimeZone: undefined };

  for (const occurrence of listPendingThrough(reminder, affectedThrough, context)) {
    const slot = { ...occurrence, dueAt: toInstant(occurrence, timeZone) };
    if (slot.dueAt <= now) {
      moved = pinOccurrence(moved, slot, Math.min(getMissAt(reminder, occurrence), now + MISSED_AFTER_MS));
    }
    const skipsAlert = reminder.alertOffsetsMin.some(
      (offsetMin) => occurrence.dueAt - offsetMin * MINUTE_MS > now && slot.dueAt - offsetMin * MINUTE_MS <= now,
    );
    if (skipsAlert) moved = updateOpenOccurrence(moved, slot, { needsLateAlert: true });
  }
  return moved;
}

/** Tells whether two zones show the same time throughout the coming year, as Paris and Madrid do. */
function hasSameOffsets(firstZone: string, secondZone: string, now: number): boolean {
  const today = Math.floor(now / DAY_MS) * DAY_MS;
  const instants = Array.from({ length: WEEKS_IN_YEAR }, (_, week) => today + week * 7 * DAY_MS);
  return instants.every((instant) => getOffsetMs(firstZone, instant) === getOffsetMs(secondZone, instant));
}

function isOutsideDeviceZone(reminder: Reminder, timeZone: string): boolean {
  return reminder.timezoneMode === 'device' && reminder.timezone !== timeZone;
}

/** Moves `reminder` to the device's zone where that needs no question. Returns `reminder` itself otherwise. */
export function followDeviceZone(reminder: Reminder, context: OccurrenceContext): Reminder {
  const { timeZone, now } = context;
  if (reminder.declinedTimeZone !== undefined && reminder.declinedTimeZone !== timeZone) {
    return followDeviceZone({ ...reminder, declinedTimeZone: undefined }, context);
  }
  if (!isOutsideDeviceZone(reminder, timeZone)) return reminder;
  const needsAnswer = reminder.type === 'health' && !hasSameOffsets(reminder.timezone, timeZone, now);
  return needsAnswer ? reminder : moveToTimeZone(reminder, timeZone, context);
}

/** Lists the health reminders that keep their instants until the user chooses between the two zones. */
export function listRemindersAwaitingZoneAnswer(reminders: RemindersById, context: OccurrenceContext): Reminder[] {
  return Object.values(reminders).filter(
    (reminder) =>
      reminder.type === 'health' &&
      isOutsideDeviceZone(reminder, context.timeZone) &&
      reminder.declinedTimeZone !== context.timeZone &&
      listNextOccurrences(reminder, 1, context).length > 0,
  );
}
