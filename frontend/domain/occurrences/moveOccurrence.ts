import type { AddedSlot, Reminder } from '../records/reminder';
import { editReminder } from '../reminders/saveReminder';
import { isSameDateTime, toInstant, toLocalDateTime, type LocalDateTime } from '../time/timeZones';
import { findOccurrence } from './findOccurrences';
import { hasSlot } from './listSlots';
import { isFinished, type Occurrence, type OccurrenceContext, type ReminderChange } from './Occurrence';
import { createOccurrenceId } from './occurrenceIds';
import { reopenOccurrence } from './occurrenceRules';
import { findOpenOccurrence, pinOccurrence, removeOpenOccurrence, updateOpenOccurrence } from './openOccurrences';

export type MoveError = 'inPast' | 'occupied';

function toReminderZone(reminder: Reminder, target: LocalDateTime, context: OccurrenceContext): LocalDateTime {
  return toLocalDateTime(toInstant(target, context.timeZone), reminder.timezone);
}

/** Returns why no occurrence of `reminder` can move to `target`, which is in the device's zone, or null. */
export function findMoveError(reminder: Reminder, target: LocalDateTime, context: OccurrenceContext): MoveError | null {
  if (toInstant(target, context.timeZone) <= context.now) return 'inPast';
  const targetId = createOccurrenceId(reminder.id, toReminderZone(reminder, target, context));
  return findOccurrence(reminder, targetId, context) ? 'occupied' : null;
}

/** A pending occurrence can move, and so can a missed one that Radar still shows. */
export function canMove(reminder: Reminder, occurrence: Occurrence): boolean {
  return !isFinished(occurrence) || reminder.unresolvedMissedIds.includes(occurrence.id);
}

function replaceSlot(reminder: Reminder, occurrence: Occurrence, target: LocalDateTime, now: number): Reminder {
  const { date, time, renewsOn, isWarranty } = occurrence;
  const currentSlot = reminder.addedSlots?.find((slot) => isSameDateTime(slot, occurrence));
  const otherSlots = (reminder.addedSlots ?? []).filter((slot) => slot !== currentSlot);
  const origin = currentSlot?.movedFrom ?? { date, time };
  const movedFrom = isSameDateTime(origin, target) ? undefined : origin;
  const movedSlot: AddedSlot = { ...target, movedFrom, renewsOn, isWarranty, movedAt: now };
  const restored = { ...reminder, addedSlots: otherSlots };
  // A move back to its origin needs no exception, unless that date is excluded.
  return !movedFrom && hasSlot(restored, target) ? restored : { ...reminder, addedSlots: [...otherSlots, movedSlot] };
}

/** Moves one occurrence to `target`, which is in the device's zone, with its check marks. The series is unchanged. */
export function moveOccurrence(
  reminder: Reminder,
  occurrenceId: string,
  target: LocalDateTime,
  context: OccurrenceContext,
): ReminderChange | null {
  const occurrence = findOccurrence(reminder, occurrenceId, context);
  if (!occurrence || !canMove(reminder, occurrence) || findMoveError(reminder, target, context)) return null;

  const reopened = reopenOccurrence(reminder, occurrenceId, context) ?? { reminder };
  const checkedItemIds = findOpenOccurrence(reopened.reminder, occurrence)?.checkedItemIds;
  const source = removeOpenOccurrence(reopened.reminder, occurrence);
  const slot = toReminderZone(reminder, target, context);
  // A new date and time would also change a warranty's occurrence and drop earlier moves.
  const isOnlyOccurrence =
    reminder.recurrence === 'none' &&
    !reminder.purchase?.warrantyEnd &&
    !reminder.renewal?.noticePeriod &&
    !reminder.addedSlots?.length &&
    isSameDateTime(occurrence, { date: reminder.startDate, time: reminder.times[0]! });

  let moved = isOnlyOccurrence
    ? editReminder(source, { ...source, startDate: slot.date, times: [slot.time] }, context)
    : replaceSlot(source, occurrence, slot, context.now);
  if (checkedItemIds) moved = updateOpenOccurrence(moved, slot, { checkedItemIds });
  // A paused or ended series yields no slot.
  if (!hasSlot(moved, slot)) moved = pinOccurrence(moved, { ...slot, dueAt: toInstant(slot, reminder.timezone) });
  return { ...reopened, reminder: { ...moved, updatedAt: context.now } };
}
