import { MIN_DATE } from '../../constants/limits';
import type { OpenOccurrence, Reminder } from '../records/reminder';
import type { Recurrence } from '../records/schedule';
import { compareByDueAt } from '../recurrence/listOccurrences';
import { searchForward } from '../recurrence/searchForward';
import { maxDate, toDayNumber, type DateRange } from '../time/dates';
import {
  getConstantOffsetMs,
  isSameDateTime,
  toInstant,
  toLocalDate,
  toLocalDateTime,
  type LocalDateTime,
} from '../time/timeZones';
import { listSlots, listUnsuspendedSlots, toSingleDayRange } from './listSlots';
import type { Occurrence, OccurrenceContext, OccurrenceStatus, Slot } from './Occurrence';
import { createOccurrenceId } from './occurrenceIds';
import { findOpenOccurrence } from './openOccurrences';

/** A span in which a schedule usually has its next occurrence. A one-off has so few that one search covers all dates. */
const SEARCH_DAY_COUNTS: Record<Recurrence, number> = { none: Infinity, daily: 2, weekly: 7, monthly: 31, yearly: 366 };

/** Returns the instant after which every slot of `reminder` is an occurrence. */
export function getTrackingStart(reminder: Reminder): number {
  return Math.max(reminder.activeFrom, reminder.missedRecordedThrough);
}

/** Returns null for a slot that is not a pending occurrence. */
function getPendingStatus(
  reminder: Reminder,
  slot: Slot,
  open: OpenOccurrence | undefined,
  now: number,
): OccurrenceStatus | null {
  if (open?.missAt === undefined && slot.dueAt <= getTrackingStart(reminder)) {
    return slot.date === toLocalDate(now, reminder.timezone) ? 'earlier' : null;
  }
  if (open?.snoozedUntil !== undefined && open.snoozedUntil > now) return 'snoozed';
  return slot.dueAt <= now ? 'overdue' : 'upcoming';
}

function toPinnedSlot(reminder: Reminder, { date, time }: OpenOccurrence): Slot {
  const slot = listUnsuspendedSlots(reminder, toSingleDayRange(date)).find((candidate) => candidate.time === time);
  return slot ?? { date, time, dueAt: toInstant({ date, time }, reminder.timezone) };
}

function listCandidateSlots(reminder: Reminder, range: DateRange): Slot[] {
  const fromDate = maxDate(range.fromDate, toLocalDate(getTrackingStart(reminder), reminder.timezone));
  const slots = listSlots(reminder, { fromDate, toDate: range.toDate });
  if (reminder.openOccurrences.length === 0) return slots;

  const pinnedSlots = reminder.openOccurrences
    .filter((open) => open.missAt !== undefined && open.date >= range.fromDate && open.date <= range.toDate)
    .filter((open) => !slots.some((slot) => isSameDateTime(slot, open)))
    .map((open) => toPinnedSlot(reminder, open));
  return [...pinnedSlots, ...slots].sort(compareByDueAt);
}

function toDeviceDateTime(reminder: Reminder, slot: Slot, timeZone: string): LocalDateTime {
  // Near a transition, a DST gap may have moved the slot's clock time.
  const isUnchanged = reminder.timezone === timeZone && getConstantOffsetMs(timeZone, toDayNumber(slot.date)) !== null;
  return isUnchanged ? slot : toLocalDateTime(slot.dueAt, timeZone);
}

/** Lists the unfinished occurrences whose date, in the reminder's zone, is within `range`, in order of `dueAt`. */
export function listPendingOccurrences(reminder: Reminder, range: DateRange, context: OccurrenceContext): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const slot of listCandidateSlots(reminder, range)) {
    const open = findOpenOccurrence(reminder, slot);
    const status = getPendingStatus(reminder, slot, open, context.now);
    if (status === null) continue;
    const id = createOccurrenceId(reminder.id, slot);
    // Most dates have no rows, and a lookup by date is cheaper than one by ID.
    if (context.history.listRows(slot.date).length > 0 && context.history.getRow(id)) continue;

    const local = toDeviceDateTime(reminder, slot, context.timeZone);
    occurrences.push({
      id,
      reminderId: reminder.id,
      date: slot.date,
      time: slot.time,
      dueAt: slot.dueAt,
      movedFrom: slot.movedFrom,
      movedAt: slot.movedAt,
      renewsOn: slot.renewsOn,
      isWarranty: slot.isWarranty,
      status,
      title: reminder.title,
      doseLabel: reminder.health?.doseLabel,
      localDate: local.date,
      localTime: local.time,
      snoozedUntil: status === 'snoozed' ? open?.snoozedUntil : undefined,
      checkedItemIds: open?.checkedItemIds,
    });
  }
  return occurrences;
}

/** Lists the overdue and snoozed occurrences that fell due at or before `instant`, and upcoming ones up to it. */
export function listPendingThrough(reminder: Reminder, instant: number, context: OccurrenceContext): Occurrence[] {
  const range = { fromDate: MIN_DATE, toDate: toLocalDate(instant, reminder.timezone) };
  return listPendingOccurrences(reminder, range, context).filter(
    ({ status, dueAt }) => status !== 'earlier' && dueAt <= instant,
  );
}

/** Lists the first `count` occurrences that await an action, overdue ones included, at any distance. */
export function listNextOccurrences(reminder: Reminder, count: number, context: OccurrenceContext): Occurrence[] {
  const listAwaiting = ({ toDate }: DateRange): Occurrence[] =>
    listPendingOccurrences(reminder, { fromDate: MIN_DATE, toDate }, context).filter(
      ({ status }) => status !== 'earlier',
    );
  const today = toLocalDate(context.now, reminder.timezone);
  return searchForward(today, count, listAwaiting, SEARCH_DAY_COUNTS[reminder.recurrence]).slice(0, count);
}
