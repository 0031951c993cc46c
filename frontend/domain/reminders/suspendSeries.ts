import type { OccurrenceContext } from '../occurrences/Occurrence';
import type { Reminder } from '../records/reminder';
import { toLocalDate } from '../time/timeZones';
import { rebaseSchedule } from './rebaseSchedule';

// Occurrences that are already due stay pending through all of these, and suspended time adds nothing to History.

function setSuspension(
  reminder: Reminder,
  suspension: Pick<Reminder, 'pause' | 'endedAt'>,
  context: OccurrenceContext,
): Reminder {
  const next = { ...reminder, pause: suspension.pause, endedAt: suspension.endedAt, updatedAt: context.now };
  return rebaseSchedule(reminder, next, context);
}

/** `untilDate` is the first day with occurrences again. */
export function pauseSeries(reminder: Reminder, untilDate: string | undefined, context: OccurrenceContext): Reminder {
  return setSuspension(reminder, { pause: { untilDate } }, context);
}

export function endSeries(reminder: Reminder, context: OccurrenceContext): Reminder {
  return setSuspension(reminder, { endedAt: context.now }, context);
}

/** Resumes a paused or ended series. */
export function resumeSeries(reminder: Reminder, context: OccurrenceContext): Reminder {
  return setSuspension(reminder, {}, context);
}

export function isPaused({ pause, timezone }: Reminder, now: number): boolean {
  return pause !== undefined && (pause.untilDate === undefined || pause.untilDate > toLocalDate(now, timezone));
}
