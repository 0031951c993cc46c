import { listSlots } from '../occurrences/listSlots';
import type { Slot } from '../occurrences/Occurrence';
import type { Reminder, ReminderDraft } from '../records/reminder';
import { searchForward } from '../recurrence/searchForward';
import { toLocalDate } from '../time/timeZones';

/** Returns the first slot after `now` on each of the next `dateCount` dates of `source`. */
export function listUpcomingDates(source: Reminder | ReminderDraft, dateCount: number, now: number): Slot[] {
  return searchForward(toLocalDate(now, source.timezone), dateCount, (range) =>
    listSlots(source, range)
      .filter((slot) => slot.dueAt > now)
      .filter((slot, index, slots) => slot.date !== slots[index - 1]?.date),
  ).slice(0, dateCount);
}
