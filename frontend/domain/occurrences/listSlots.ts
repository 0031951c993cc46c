import type { NoticePeriod, Reminder, ReminderDraft } from '../records/reminder';
import { compareByDueAt, listOccurrences } from '../recurrence/listOccurrences';
import { addDays, addMonths, maxDate, type DateRange } from '../time/dates';
import { isSameDateTime, toInstant, type LocalDateTime } from '../time/timeZones';
import type { Slot } from './Occurrence';

export const WARRANTY_NOTICE_DAYS = 30;

type SlotSource = ReminderDraft & Pick<Reminder, 'excludedDates' | 'addedSlots' | 'pause' | 'endedAt'>;

function addNotice(date: string, { amount, unit }: NoticePeriod, direction: 1 | -1): string {
  return unit === 'days' ? addDays(date, amount * direction) : addMonths(date, amount * direction);
}

export function getLastDayToCancel(renewalDate: string, noticePeriod: NoticePeriod): string {
  return addNotice(renewalDate, noticePeriod, -1);
}

function isInRange({ date }: LocalDateTime, range: DateRange): boolean {
  return date >= range.fromDate && date <= range.toDate;
}

function addDueAt<T extends LocalDateTime>(slot: T, timeZone: string): T & Slot {
  return { ...slot, dueAt: toInstant(slot, timeZone) };
}

/** Returns `slots` in order of `dueAt`. Of two slots at one date and time, the later in `slots` stays. */
function mergeSlots(slots: Slot[]): Slot[] {
  return [...new Map(slots.map((slot) => [slot.date + slot.time, slot])).values()].sort(compareByDueAt);
}

function listCancellationSlots(draft: ReminderDraft, noticePeriod: NoticePeriod, range: DateRange): Slot[] {
  // Subtracting months clamps by up to 3 days, so the renewal range is that much wider.
  const renewalRange = {
    fromDate: addNotice(range.fromDate, noticePeriod, 1),
    toDate: addDays(addNotice(range.toDate, noticePeriod, 1), 3),
  };
  const slots = listOccurrences(draft, renewalRange)
    .map(({ date, time }) => ({ date: getLastDayToCancel(date, noticePeriod), time, renewsOn: date }))
    .filter((slot) => isInRange(slot, range));
  return mergeSlots(slots.map((slot) => addDueAt(slot, draft.timezone)));
}

/** Lists the slots that the fields of `draft` define, without exclusions, moves or pauses. */
export function listRuleSlots(draft: ReminderDraft, range: DateRange): Slot[] {
  const noticePeriod = draft.renewal?.noticePeriod;
  if (noticePeriod) return listCancellationSlots(draft, noticePeriod, range);

  const slots = listOccurrences(draft, range);
  const warrantyEnd = draft.purchase?.warrantyEnd;
  if (!warrantyEnd) return slots;
  const warrantySlot = { date: addDays(warrantyEnd, -WARRANTY_NOTICE_DAYS), time: draft.times[0]!, isWarranty: true };
  return isInRange(warrantySlot, range) ? mergeSlots([...slots, addDueAt(warrantySlot, draft.timezone)]) : slots;
}

/** Lists the slots of `reminder` within `range`, whether or not a pause or the end of the series suspends them. */
export function listUnsuspendedSlots(reminder: SlotSource, range: DateRange): Slot[] {
  const ruleSlots = listRuleSlots(reminder, range);
  if (!reminder.excludedDates && !reminder.addedSlots) return ruleSlots;

  const { excludedDates = [], addedSlots = [] } = reminder;
  const isReplaced = (slot: Slot): boolean =>
    excludedDates.includes(slot.date) ||
    addedSlots.some(({ movedFrom }) => movedFrom && isSameDateTime(movedFrom, slot));
  return mergeSlots([
    ...ruleSlots.filter((slot) => !isReplaced(slot)),
    ...addedSlots.filter((slot) => isInRange(slot, range)).map((slot) => addDueAt(slot, reminder.timezone)),
  ]);
}

/** Lists the slots of `reminder` within `range`, in order of `dueAt`. */
export function listSlots(reminder: SlotSource, range: DateRange): Slot[] {
  const { pause, endedAt } = reminder;
  if (endedAt !== undefined) return [];
  if (!pause) return listUnsuspendedSlots(reminder, range);
  if (pause.untilDate === undefined) return [];
  return listUnsuspendedSlots(reminder, { ...range, fromDate: maxDate(range.fromDate, pause.untilDate) });
}

export function toSingleDayRange(date: string): DateRange {
  return { fromDate: date, toDate: date };
}

export function hasSlot(reminder: SlotSource, dateTime: LocalDateTime): boolean {
  return listSlots(reminder, toSingleDayRange(dateTime.date)).some((slot) => slot.time === dateTime.time);
}
