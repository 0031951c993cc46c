import type { Reminder, RemindersById } from '../records/reminder';
import { addDays, listDates, type DateRange } from '../time/dates';
import { toFinishedOccurrence } from './finishedOccurrences';
import { listPendingOccurrences } from './listPendingOccurrences';
import { toSingleDayRange } from './listSlots';
import type { Occurrence, OccurrenceContext } from './Occurrence';
import { parseOccurrenceId } from './occurrenceIds';

// Local dates of one instant differ by at most 2 days between zones.
const MAX_ZONE_DIFFERENCE_DAYS = 2;

export function findPendingOccurrence(
  reminder: Reminder,
  occurrenceId: string,
  context: OccurrenceContext,
): Occurrence | undefined {
  const range = toSingleDayRange(parseOccurrenceId(occurrenceId).date);
  return listPendingOccurrences(reminder, range, context).find(({ id }) => id === occurrenceId);
}

export function findOccurrence(
  reminder: Reminder,
  occurrenceId: string,
  context: OccurrenceContext,
): Occurrence | undefined {
  const row = context.history.getRow(occurrenceId);
  if (row) return toFinishedOccurrence(reminder, row, context.timeZone);
  return findPendingOccurrence(reminder, occurrenceId, context);
}

function widenRange({ fromDate, toDate }: DateRange): DateRange {
  return { fromDate: addDays(fromDate, -MAX_ZONE_DIFFERENCE_DAYS), toDate: addDays(toDate, MAX_ZONE_DIFFERENCE_DAYS) };
}

/** Orders by displayed date and time. Ties go by ID, so a row keeps its index when its state changes. */
export function compareByLocalTime(first: Occurrence, second: Occurrence): number {
  if (first.localDate !== second.localDate) return first.localDate < second.localDate ? -1 : 1;
  if (first.localTime !== second.localTime) return first.localTime < second.localTime ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

function isInLocalRange({ localDate }: Occurrence, range: DateRange): boolean {
  return localDate >= range.fromDate && localDate <= range.toDate;
}

/** Returns a range of dates in the zone of `reminder` that covers `range`, which is in the device's zone. */
export function toReminderRange(reminder: Reminder, range: DateRange, context: OccurrenceContext): DateRange {
  return reminder.timezone === context.timeZone ? range : widenRange(range);
}

/** Lists the finished occurrences whose date in the device's zone is within `range`, unsorted. */
export function listFinishedInRange(
  reminders: RemindersById,
  range: DateRange,
  context: OccurrenceContext,
): Occurrence[] {
  const hasOtherZone = Object.values(reminders).some(({ timezone }) => timezone !== context.timeZone);
  const occurrences: Occurrence[] = [];
  for (const date of listDates(hasOtherZone ? widenRange(range) : range)) {
    for (const row of context.history.listRows(date)) {
      const reminder = reminders[row.reminderId];
      if (reminder) occurrences.push(toFinishedOccurrence(reminder, row, context.timeZone));
    }
  }
  return hasOtherZone ? occurrences.filter((occurrence) => isInLocalRange(occurrence, range)) : occurrences;
}

/** Lists the pending and finished occurrences whose date in the device's zone is within `range`, unsorted. */
export function listOccurrencesInRange(
  reminders: RemindersById,
  range: DateRange,
  context: OccurrenceContext,
): Occurrence[] {
  const occurrences = listFinishedInRange(reminders, range, context);
  for (const reminder of Object.values(reminders)) {
    for (const occurrence of listPendingOccurrences(reminder, toReminderRange(reminder, range, context), context)) {
      if (isInLocalRange(occurrence, range)) occurrences.push(occurrence);
    }
  }
  return occurrences;
}
