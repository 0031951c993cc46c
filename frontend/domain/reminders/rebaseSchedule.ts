import { listPendingThrough } from '../occurrences/listPendingOccurrences';
import { hasSlot } from '../occurrences/listSlots';
import type { Occurrence, OccurrenceContext } from '../occurrences/Occurrence';
import { pinOccurrence } from '../occurrences/openOccurrences';
import type { Reminder } from '../records/reminder';
import { isSameDateTime } from '../time/timeZones';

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
  const carried = dueOccurrences.filter(shouldCarry);
  const openOccurrences = next.openOccurrences.filter((open) => {
    const dueOccurrence = dueOccurrences.find((occurrence) => isSameDateTime(occurrence, open));
    return dueOccurrence ? carried.includes(dueOccurrence) : hasSlot(next, open);
  });
  const rebased: Reminder = { ...next, activeFrom: context.now, openOccurrences };
  return carried.reduce((reminder, occurrence) => pinOccurrence(reminder, occurrence), rebased);
}
