import { listSlots } from '../occurrences/listSlots';
import type { OccurrenceContext, Slot } from '../occurrences/Occurrence';
import { createOccurrenceId } from '../occurrences/occurrenceIds';
import type { Reminder, ReminderDraft } from '../records/reminder';
import { searchForward } from '../recurrence/searchForward';
import { toLocalDate } from '../time/timeZones';

/** Returns the first unfinished future slot on each of the next `dateCount` dates of `source`. */
export function listUpcomingDates(
  source: Reminder | ReminderDraft,
  dateCount: number,
  { now, history }: OccurrenceContext,
): Slot[] {
  const isFinished = (slot: Slot): boolean =>
    'id' in source && Boolean(history.getRow(createOccurrenceId(source.id, slot)));
  return searchForward(toLocalDate(now, source.timezone), dateCount, (range) =>
    listSlots(source, range)
      .filter((slot) => slot.dueAt > now && !isFinished(slot))
      .filter((slot, index, slots) => slot.date !== slots[index - 1]?.date),
  ).slice(0, dateCount);
}
