import { keepsMissedOnRadar } from '../occurrences/finishedOccurrences';
import { listPendingThrough } from '../occurrences/listPendingOccurrences';
import { hasSlot } from '../occurrences/listSlots';
import type { Occurrence, OccurrenceContext, Slot } from '../occurrences/Occurrence';
import { createOccurrenceId } from '../occurrences/occurrenceIds';
import { pinOccurrence } from '../occurrences/openOccurrences';
import type { Reminder } from '../records/reminder';
import { isSameDateTime, toInstant } from '../time/timeZones';

/** Lists the unpaid bills that were due and were moved to a later time, which a pause or an end must not drop. */
function listPostponedBills(reminder: Reminder, { now, history }: OccurrenceContext): Slot[] {
  if (!keepsMissedOnRadar(reminder)) return [];
  return (reminder.addedSlots ?? [])
    .filter(({ movedFrom }) => movedFrom && toInstant(movedFrom, reminder.timezone) <= now)
    .map((slot) => ({ ...slot, dueAt: toInstant(slot, reminder.timezone) }))
    .filter((slot) => slot.dueAt > now && !history.getRow(createOccurrenceId(reminder.id, slot)));
}

/**
 * Makes the schedule of `next` apply from now on, so that it adds no occurrence in the past. Of the occurrences that
 * are already due under `previous`, those that `shouldCarry` accepts stay pending.
 */
export function rebaseSchedule(
  previous: Reminder,
  next: Reminder,
  context: OccurrenceContext,
  shouldCarry: (dueOccurrence: Occurrence) => boolean = () => true,
): Reminder {
  const dueOccurrences = listPendingThrough(previous, context.now, context);
  const carried = [...dueOccurrences.filter(shouldCarry), ...listPostponedBills(next, context)];
  const openOccurrences = next.openOccurrences.filter((open) => {
    const isAtOpenTime = (slot: Slot): boolean => isSameDateTime(slot, open);
    if (carried.some(isAtOpenTime)) return true;
    if (dueOccurrences.some(isAtOpenTime)) return false;
    const isOutsideSchedule = open.missAt !== undefined && !hasSlot(previous, open);
    return isOutsideSchedule || hasSlot(next, open);
  });
  const rebased: Reminder = { ...next, activeFrom: context.now, openOccurrences };
  return carried.reduce((reminder, slot) => pinOccurrence(reminder, slot), rebased);
}
