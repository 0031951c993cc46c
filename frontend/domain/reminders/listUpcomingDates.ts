import { listRuleSlots } from '../occurrences/listSlots';
import type { Slot } from '../occurrences/Occurrence';
import type { ReminderDraft } from '../records/reminder';
import { searchForward } from '../recurrence/searchForward';
import { toLocalDate } from '../time/timeZones';

/** Returns the first slot after `now` on each of the next `dateCount` dates of `draft`, which must be normalized. */
export function listUpcomingDates(draft: ReminderDraft, dateCount: number, now: number): Slot[] {
  return searchForward(toLocalDate(now, draft.timezone), dateCount, (range) =>
    listRuleSlots(draft, range)
      .filter((slot) => slot.dueAt > now)
      .filter((slot, index, slots) => slot.date !== slots[index - 1]?.date),
  ).slice(0, dateCount);
}
