import { getOrCreate } from '../getOrCreate';
import type { Occurrence } from '../occurrences/Occurrence';
import type { RemindersById } from '../records/reminder';

const MAX_UNCONDENSED_ROW_COUNT = 28;

/**
 * In a long week, keeps only the first day of each daily reminder, so that doses do not bury a bill. A moved occurrence
 * always stays. `upcoming` is in order of date.
 */
export function condenseUpcoming(upcoming: Occurrence[], reminders: RemindersById): Occurrence[] {
  if (upcoming.length <= MAX_UNCONDENSED_ROW_COUNT) return upcoming;
  const firstDatesByReminderId = new Map<string, string>();
  return upcoming.filter(({ reminderId, localDate, movedFrom }) => {
    const { recurrence, interval } = reminders[reminderId]!;
    if (recurrence !== 'daily' || interval > 1 || movedFrom) return true;
    return localDate === getOrCreate(firstDatesByReminderId, reminderId, () => localDate);
  });
}
